import { mergeIncomingRecords } from '../edits/applyRecords'
import { removeRecords } from '../edits/purgeTombstones'
import type { LocalData } from '../storage/localData'
import { isNewerRecord, type StoredRecord } from '../storage/mergeRecords'
import { getEvictionTime, isPurged, restoreTombstones } from '../storage/purgeLog'
import { getRecordKey, listRecords } from '../storage/recordKeys'

import { dequeueKeys, enqueueRecords } from './pendingChanges'
import type { PullResult, PushResult } from './syncTransport'

export function applyPullResult(data: LocalData, pull: PullResult): LocalData {
  // Purged rules are removed first, because one of them could otherwise supersede a pulled rule as its duplicate.
  const merged = mergeServerRecords(completeReset(reconcileAbsentRecords(data, pull), pull), pull.records)
  return { ...merged, lastServerToken: pull.token }
}

export function applyPushResult(data: LocalData, { serverRecords, purgedKeys }: PushResult): LocalData {
  const completedKeys = purgedKeys.filter(key => data.pendingChanges.get(key)?.op === 'purge')
  return mergeServerRecords({ ...data, pendingChanges: dequeueKeys(data.pendingChanges, completedKeys) }, serverRecords)
}

/** Extends a reset of all devices to the earlier records that this device had not pulled yet. */
function completeReset(data: LocalData, pull: PullResult): LocalData {
  const { hasPendingReset, resetAt } = data
  if (!hasPendingReset || resetAt === null) return data
  const liveKeys = new Set(listRecords(data).flatMap(record => (record.deleted ? [] : getRecordKey(record))))
  const tombstones = pull.records
    .filter(record => !record.deleted && record.updatedAt < resetAt && !liveKeys.has(getRecordKey(record)))
    .map(record => ({ ...record, deleted: true, updatedAt: resetAt }))
  return { ...mergeIncomingRecords(data, tombstones), hasPendingReset: pull.error !== null }
}

/** Afterwards, each of `serverRecords` is pending exactly when the local version is newer. */
function mergeServerRecords(data: LocalData, serverRecords: readonly StoredRecord[]): LocalData {
  if (serverRecords.length === 0) return data
  let merged = data
  let comparison = compareVersions(data, serverRecords)
  // Most responses only repeat what this device pushed, and those need no merge.
  if (comparison.newerRecords.length + comparison.equalKeys.length < serverRecords.length) {
    merged = mergeIncomingRecords(data, serverRecords)
    comparison = compareVersions(merged, serverRecords)
  }
  const { newerRecords, equalKeys } = comparison
  return { ...merged, pendingChanges: enqueueRecords(dequeueKeys(merged.pendingChanges, equalKeys), newerRecords) }
}

/** Finds the local records that are newer than, or equal to, their version in `serverRecords`. */
function compareVersions(
  data: LocalData,
  serverRecords: readonly StoredRecord[],
): { newerRecords: StoredRecord[]; equalKeys: string[] } {
  const serverRecordsByKey = new Map(serverRecords.map(record => [getRecordKey(record), record]))
  const newerRecords: StoredRecord[] = []
  const equalKeys: string[] = []
  for (const record of listRecords(data)) {
    const key = getRecordKey(record)
    const serverRecord = serverRecordsByKey.get(key)
    if (!serverRecord || isNewerRecord(serverRecord, record)) continue
    if (isNewerRecord(record, serverRecord)) newerRecords.push(record)
    else equalKeys.push(key)
  }
  return { newerRecords, equalKeys }
}

/**
 * A local record that the server lacks is removed if a purged tombstone superseded it, and uploaded otherwise. A new
 * zone has an empty purge log, so it never causes a removal.
 */
function reconcileAbsentRecords(data: LocalData, pull: PullResult): LocalData {
  if (!pull.isComplete && pull.deletedKeys.length === 0) return data
  const presentKeys = new Set([...pull.records.map(getRecordKey), ...pull.ignoredKeys])
  const deletedKeys = new Set(pull.deletedKeys)
  const evictionTime = getEvictionTime(pull.purgeLog)
  const purgedRecords: StoredRecord[] = []
  const missingRecords: StoredRecord[] = []
  for (const record of listRecords(data)) {
    const key = getRecordKey(record)
    if (pull.isComplete ? presentKeys.has(key) : !deletedKeys.has(key)) continue
    // A record that is not pending was on the server once, so an evicted log entry explains its absence.
    const isEvicted = !data.pendingChanges.has(key) && record.updatedAt <= evictionTime
    if (isEvicted || isPurged(record, pull.purgeLog)) purgedRecords.push(record)
    else missingRecords.push(record)
  }
  const pendingChanges = enqueueRecords(data.pendingChanges, missingRecords)
  return removeRecords({ ...data, pendingChanges }, restoreTombstones(purgedRecords, pull.purgeLog))
}
