import * as v from 'valibot'

import { isExpiredTombstone } from '../edits/purgeTombstones'
import { parseFile, serializeFile } from '../storage/containerFiles'
import { extendPurgeLog, type PurgeLog, PurgeLogSchema } from '../storage/purgeLog'
import { getRecordKey } from '../storage/recordKeys'
import { hasEqualFields } from '../storage/shallowEquality'

import { awaitCall, type CloudKitSession, unwrapOptionalResult, unwrapResult } from './cloudKitCalls'
import type { CloudKitModule, CloudKitRecord } from './cloudKitModule'
import { createSave, decodeRecord } from './cloudKitRecords'

export const PURGE_LOG_RECORD_NAME = 'purgeLog'

const PurgeLogPayloadSchema = v.object({ purgeLog: PurgeLogSchema })

interface ServerPurgeLog {
  record: CloudKitRecord | null
  /** Null when the record is malformed or has a newer format. */
  purgeLog: PurgeLog | null
}

export async function fetchPurgeLog(cloudKit: CloudKitModule): Promise<ServerPurgeLog> {
  const results = await awaitCall(cloudKit.fetchRecords([PURGE_LOG_RECORD_NAME]))
  const record = unwrapOptionalResult(results[PURGE_LOG_RECORD_NAME])
  if (!record) return { record, purgeLog: {} }
  const file = parseFile(record.payload, PurgeLogPayloadSchema)
  return { record, purgeLog: file.status === 'ok' ? file.value.purgeLog : null }
}

/** Deletes those of `recordNames` that are expired tombstones on the server, after adding them to its purge log. */
export async function purgeBatch(
  { cloudKit, verifyAccount }: CloudKitSession,
  recordNames: string[],
  nowMs: number,
): Promise<void> {
  const results = await awaitCall(cloudKit.fetchRecords(recordNames))
  const tombstones = recordNames.flatMap(recordName => {
    const serverRecord = unwrapOptionalResult(results[recordName])
    const record = serverRecord && decodeRecord(recordName, serverRecord)
    return record && isExpiredTombstone(record, nowMs) ? record : []
  })
  if (tombstones.length === 0) return
  const serverLog = await fetchPurgeLog(cloudKit)
  if (!serverLog.purgeLog) return

  await verifyAccount()
  const purgeLog = extendPurgeLog(serverLog.purgeLog, tombstones)
  if (!hasEqualFields(purgeLog, serverLog.purgeLog)) {
    const fields = { payload: serializeFile({ purgeLog }), recordVersion: '' }
    const save = createSave(PURGE_LOG_RECORD_NAME, fields, serverLog.record)
    unwrapResult((await awaitCall(cloudKit.modifyRecords([save], []))).saveResults[PURGE_LOG_RECORD_NAME])
  }
  // CloudKit has no conditional delete. If this removes a concurrent edit, the log tells its device to upload it again.
  const { deleteResults } = await awaitCall(cloudKit.modifyRecords([], tombstones.map(getRecordKey)))
  for (const result of Object.values(deleteResults)) unwrapOptionalResult(result)
}
