import * as v from 'valibot'

import type { StoredRecord } from '../storage/mergeRecords'
import { ENTITIES, getRecordKey, getReference } from '../storage/recordKeys'

/** `upsert` and `delete` upload the record's current version. `purge` removes its expired tombstone from the server. */
export const PendingChangeSchema = v.object({
  entity: v.picklist(ENTITIES),
  id: v.string(),
  op: v.picklist(['upsert', 'delete', 'purge']),
})

export type PendingChange = v.InferOutput<typeof PendingChangeSchema>

/** The sync queue, by record key. The functions below return the same map when they change nothing. */
export type PendingChanges = ReadonlyMap<string, PendingChange>

export function enqueueRecords(queue: PendingChanges, records: readonly StoredRecord[], op?: 'purge'): PendingChanges {
  let nextQueue: Map<string, PendingChange> | undefined
  for (const record of records) {
    const key = getRecordKey(record)
    const change: PendingChange = { ...getReference(record), op: op ?? (record.deleted ? 'delete' : 'upsert') }
    if (queue.get(key)?.op !== change.op) (nextQueue ??= new Map(queue)).set(key, change)
  }
  return nextQueue ?? queue
}

export function dequeueKeys(queue: PendingChanges, keys: readonly string[]): PendingChanges {
  if (!keys.some(key => queue.has(key))) return queue
  const nextQueue = new Map(queue)
  for (const key of keys) nextQueue.delete(key)
  return nextQueue
}
