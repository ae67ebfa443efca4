import type { LocalData } from '../storage/localData'
import type { StoredRecord } from '../storage/mergeRecords'
import { extendPurgeLog } from '../storage/purgeLog'
import { getRecordKey, listRecords } from '../storage/recordKeys'
import { reuseEqualArray } from '../storage/shallowEquality'
import { dequeueKeys, enqueueRecords } from '../sync/pendingChanges'
import { DAY_MS } from '../timestamps'

const TOMBSTONE_RETENTION_MS = 30 * DAY_MS

export function isExpiredTombstone(record: StoredRecord, nowMs: number): boolean {
  return record.deleted && nowMs - Date.parse(record.updatedAt) > TOMBSTONE_RETENTION_MS
}

/** Removes expired tombstones and queues their removal from the server. One that the server still needs is kept. */
export function purgeTombstones(data: LocalData, nowMs: number): LocalData {
  const tombstones = listRecords(data).filter(record => isExpiredTombstone(record, nowMs))
  if (data.accountId === null) return removeRecords(data, tombstones)
  const uploadedTombstones = tombstones.filter(record => !data.pendingChanges.has(getRecordKey(record)))
  if (uploadedTombstones.length === 0) return data
  const pendingChanges = enqueueRecords(data.pendingChanges, uploadedTombstones, 'purge')
  return { ...removeRecords(data, uploadedTombstones), pendingChanges }
}

/** Removes `records` and their queue entries, and logs each `updatedAt` as a deletion time. */
export function removeRecords(data: LocalData, records: readonly StoredRecord[]): LocalData {
  if (records.length === 0) return data
  const removedKeys = new Set(records.map(getRecordKey))
  const isKept = (record: StoredRecord): boolean => !removedKeys.has(getRecordKey(record))
  return {
    ...data,
    rules: reuseEqualArray(data.rules, data.rules.filter(isKept)),
    identities: reuseEqualArray(data.identities, data.identities.filter(isKept)),
    purgeLog: extendPurgeLog(data.purgeLog, records),
    pendingChanges: dequeueKeys(data.pendingChanges, [...removedKeys]),
  }
}
