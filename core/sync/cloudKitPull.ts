import type { StoredRecord } from '../storage/mergeRecords'

import { awaitCall, CloudKitFailure, type CloudKitSession, hasErrorCode } from './cloudKitCalls'
import type { CloudKitChangePage, CloudKitModule } from './cloudKitModule'
import { fetchPurgeLog, PURGE_LOG_RECORD_NAME } from './cloudKitPurge'
import { decodeRecord } from './cloudKitRecords'
import type { PullResult, SyncError } from './syncTransport'

export async function pullChanges(
  { cloudKit, verifyAccount }: CloudKitSession,
  sinceToken: string | null,
): Promise<PullResult> {
  const result = await fetchChanges(cloudKit, sinceToken).catch(async (error: unknown) => {
    await verifyAccount()
    // After the user deletes the zone, the token is null only once they have turned sync on again.
    if (hasErrorCode(error, 'zoneNotFound') || (hasErrorCode(error, 'userDeletedZone') && sinceToken === null)) {
      await awaitCall(cloudKit.saveZone())
    } else if (!hasErrorCode(error, 'changeTokenExpired')) {
      throw error
    }
    return fetchChanges(cloudKit, null)
  })
  await verifyAccount()
  return result
}

async function fetchChanges(cloudKit: CloudKitModule, sinceToken: string | null): Promise<PullResult> {
  // A record that changes during the fetch appears in two pages, and the later one counts.
  const changesByKey = new Map<string, StoredRecord | 'ignored' | 'deleted'>()
  let error: SyncError | null = null
  let page: CloudKitChangePage | undefined
  do {
    page = await awaitCall(cloudKit.fetchZoneChanges(page?.changeToken ?? sinceToken))
    for (const recordName of page.deletedRecordNames) changesByKey.set(recordName, 'deleted')
    for (const [recordName, result] of Object.entries(page.modificationResults)) {
      if (result.ok) changesByKey.set(recordName, decodeRecord(recordName, result.value) ?? 'ignored')
      else error ??= new CloudKitFailure(result.error)
    }
  } while (page.moreComing)
  changesByKey.delete(PURGE_LOG_RECORD_NAME)

  const listKeys = (change: 'ignored' | 'deleted'): string[] =>
    [...changesByKey.keys()].filter(key => changesByKey.get(key) === change)
  const deletedKeys = listKeys('deleted')
  const isComplete = sinceToken === null && !error
  const serverLog = isComplete || deletedKeys.length > 0 ? await fetchPurgeLog(cloudKit) : null
  return {
    records: [...changesByKey.values()].filter(change => typeof change !== 'string'),
    isComplete,
    ignoredKeys: listKeys('ignored'),
    deletedKeys,
    purgeLog: serverLog?.purgeLog ?? {},
    token: error ? sinceToken : page.changeToken,
    error,
  }
}
