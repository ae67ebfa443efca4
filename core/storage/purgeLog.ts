import * as v from 'valibot'

import { TimestampSchema } from '../timestamps'

import type { StoredRecord } from './mergeRecords'
import { getRecordKey } from './recordKeys'

export const MAX_PURGE_LOG_SIZE = 1000

export const PurgeLogSchema = v.record(v.string(), TimestampSchema)

/**
 * The deletion times of the most recently deleted of the purged tombstones, by record key. Without it, an edit that
 * was queued for longer than the retention period could not be ordered against a delete.
 */
export type PurgeLog = Readonly<v.InferOutput<typeof PurgeLogSchema>>

export function extendPurgeLog(purgeLog: PurgeLog, tombstones: readonly StoredRecord[]): PurgeLog {
  const deletedAtByKey = new Map(Object.entries(purgeLog))
  for (const tombstone of tombstones) {
    if (!isPurged(tombstone, purgeLog)) deletedAtByKey.set(getRecordKey(tombstone), tombstone.updatedAt)
  }
  const entries = [...deletedAtByKey].sort(([firstKey, firstTime], [secondKey, secondTime]) =>
    (firstTime === secondTime ? firstKey < secondKey : firstTime < secondTime) ? -1 : 1,
  )
  return Object.fromEntries(entries.slice(-MAX_PURGE_LOG_SIZE))
}

/** Whether `purgeLog` has a delete that supersedes this version of `record`. */
export function isPurged(record: StoredRecord, purgeLog: PurgeLog): boolean {
  return record.updatedAt <= (purgeLog[getRecordKey(record)] ?? '')
}

/** Returns an upper bound of the deletion times that `purgeLog` has evicted, or an empty string if it is not full. */
export function getEvictionTime(purgeLog: PurgeLog): string {
  const deletionTimes = Object.values(purgeLog)
  return deletionTimes.length < MAX_PURGE_LOG_SIZE ? '' : deletionTimes.reduce((min, time) => (time < min ? time : min))
}

/** Replaces each record that a purged tombstone supersedes with that tombstone. */
export function restoreTombstones<Item extends StoredRecord>(records: readonly Item[], purgeLog: PurgeLog): Item[] {
  return records.map(record =>
    !record.deleted && isPurged(record, purgeLog)
      ? { ...record, deleted: true, updatedAt: purgeLog[getRecordKey(record)] }
      : record,
  )
}
