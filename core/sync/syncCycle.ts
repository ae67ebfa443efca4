import { removeRecords } from '../edits/purgeTombstones'
import { updateSettings } from '../edits/settingsEdits'
import type { AppReplica, DataTransform } from '../storage/appReplica'
import type { LocalData } from '../storage/localData'
import { getRecordKey, listRecords } from '../storage/recordKeys'
import { toTimestamp } from '../timestamps'

import { applyPullResult, applyPushResult } from './applyServerChanges'
import { enqueueRecords } from './pendingChanges'
import type { SyncStopReason } from './syncStatus'
import { type OutgoingChanges, SyncError, type SyncTransport, toSyncError } from './syncTransport'

export interface SyncDependencies {
  replica: AppReplica
  transport: SyncTransport
  getTime(): number
}

/** Pulls, then pushes the queue. Resolves to the failure, if there was one. Calls must not overlap. */
export async function runSyncCycle({ replica, transport, getTime }: SyncDependencies): Promise<SyncError | null> {
  const { resetAt, lastServerToken, accountId: approvedAccountId } = replica.getData()

  /** A response that arrives after a reset, or after sync was turned off, is discarded. */
  function isCancelled(): boolean {
    const data = replica.getData()
    return !data.settings.syncEnabled || data.resetAt !== resetAt
  }

  async function updateData(transform: DataTransform): Promise<void> {
    if (!isCancelled()) await replica.updateData(transform)
  }

  async function exchangeChanges(): Promise<SyncError | null> {
    const { accountId } = await transport.getStatus()
    if (accountId === null) return new SyncError('signedOut', 'No iCloud account is signed in')
    if (approvedAccountId !== null && accountId !== approvedAccountId) {
      await updateData(data => stopSync({ ...data, accountId }, 'accountChanged'))
      return null
    }
    if (isCancelled()) return null

    const pull = await transport.pullChanges(lastServerToken)
    await updateData(data => applyPullResult({ ...data, accountId }, pull))
    if (!isCancelled() && replica.getData().pendingChanges.size > 0) {
      const push = await transport.pushChanges({ ...selectOutgoingChanges(replica.getData(), getTime()), isCancelled })
      await updateData(data => applyPushResult(data, push))
      if (push.error) return push.error
    }
    if (!pull.error) await updateData(data => updateSettings(data, { lastSyncAt: toTimestamp(getTime()) }))
    return pull.error
  }

  if (isCancelled()) return null
  const error = await exchangeChanges().catch(toSyncError)
  if (error?.reason !== 'cloudDataDeleted') return error
  await updateData(data => stopSync(data, 'cloudDataDeleted'))
  return null
}

/** Tombstones go first, so that a partial upload cannot make a re-created rule the duplicate of a deleted one. */
function selectOutgoingChanges(data: LocalData, nowMs: number): OutgoingChanges {
  const records = listRecords(data).filter(record => data.pendingChanges.has(getRecordKey(record)))
  return {
    records: [...records.filter(record => record.deleted), ...records.filter(record => !record.deleted)],
    purgeKeys: [...data.pendingChanges].flatMap(([key, { op }]) => (op === 'purge' ? key : [])),
    nowMs,
  }
}

/** Turns sync off and queues every record, for the upload that follows if the user turns it on again. */
function stopSync(data: LocalData, syncStopReason: SyncStopReason): LocalData {
  // Another account must not receive deleted patterns, so the tombstones are reduced to purge log entries.
  const liveData = removeRecords(
    data,
    listRecords(data).filter(record => record.deleted),
  )
  return {
    ...updateSettings(liveData, { syncEnabled: false, lastSyncAt: null }),
    pendingChanges: enqueueRecords(liveData.pendingChanges, listRecords(liveData)),
    hasPendingReset: false,
    lastServerToken: null,
    syncStopReason,
  }
}
