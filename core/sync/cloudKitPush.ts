import type { StoredRecord } from '../storage/mergeRecords'
import { getRecordKey } from '../storage/recordKeys'

import { awaitCall, type CloudKitSession, hasErrorCode, unwrapOptionalResult, unwrapResult } from './cloudKitCalls'
import type { CloudKitSave } from './cloudKitModule'
import { purgeBatch } from './cloudKitPurge'
import { createSave, decodeRecord, encodeRecord } from './cloudKitRecords'
import { type OutgoingChanges, type PushResult, toSyncError } from './syncTransport'

export const MAX_BATCH_SIZE = 200

/** Never rejects, so that the batches before a failure leave the queue. */
export async function pushChanges(session: CloudKitSession, changes: OutgoingChanges): Promise<PushResult> {
  const result: PushResult = { serverRecords: [], purgedKeys: [], error: null }
  try {
    await processBatches(changes.records, result, async records => {
      if (!changes.isCancelled?.()) await saveBatch(session, records, result)
    })
    await processBatches(changes.purgeKeys, result, async keys => {
      if (changes.isCancelled?.()) return
      await purgeBatch(session, keys, changes.nowMs)
      result.purgedKeys.push(...keys)
    })
  } catch (error) {
    result.error = toSyncError(error)
  }
  return result
}

/** Reports a failure that concerns only some records in `result`, and throws any other. */
function reportRecordFailure(error: unknown, result: PushResult): void {
  if (!hasErrorCode(error, 'serverRecordChanged', 'unknownItem', 'limitExceeded', 'unknown')) throw error
  result.error ??= toSyncError(error)
}

async function processBatches<Item>(
  items: readonly Item[],
  result: PushResult,
  processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  let batchSize = MAX_BATCH_SIZE
  for (let startIndex = 0; startIndex < items.length;) {
    const batch = items.slice(startIndex, startIndex + batchSize)
    try {
      await processBatch(batch)
    } catch (error) {
      if (hasErrorCode(error, 'limitExceeded') && batch.length > 1) {
        batchSize = Math.ceil(batch.length / 2)
        continue
      }
      reportRecordFailure(error, result)
    }
    startIndex += batch.length
  }
}

async function saveBatch(
  { cloudKit, verifyAccount }: CloudKitSession,
  records: StoredRecord[],
  result: PushResult,
): Promise<void> {
  const fetchResults = await awaitCall(cloudKit.fetchRecords(records.map(getRecordKey)))
  const recordsBySave = new Map<CloudKitSave, StoredRecord>()
  for (const record of records) {
    try {
      const recordName = getRecordKey(record)
      const fetchedRecord = unwrapOptionalResult(fetchResults[recordName])
      const fields = encodeRecord(record)
      if (fetchedRecord) {
        const serverRecord = decodeRecord(recordName, fetchedRecord)
        // A record that this release cannot read stays on the server, and the local version stays pending.
        if (!serverRecord) continue
        if (fetchedRecord.recordVersion >= fields.recordVersion) {
          result.serverRecords.push(serverRecord)
          continue
        }
      }
      recordsBySave.set(createSave(recordName, fields, fetchedRecord), record)
    } catch (error) {
      reportRecordFailure(error, result)
    }
  }
  if (recordsBySave.size === 0) return

  await verifyAccount()
  const { saveResults } = await awaitCall(cloudKit.modifyRecords([...recordsBySave.keys()], []))
  for (const [{ recordName }, record] of recordsBySave) {
    try {
      unwrapResult(saveResults[recordName])
      result.serverRecords.push(record)
    } catch (error) {
      reportRecordFailure(error, result)
    }
  }
}
