import { enqueueRecords } from '../sync/pendingChanges'

import { INITIAL_LOCAL_DATA, type LocalData } from './localData'
import type { LocalStore } from './localStore'
import { mergeRecords } from './mergeRecords'
import { listRecords } from './recordKeys'
import type { RuleStore } from './ruleStore'

export type LocalLoad =
  { status: 'ok'; data: LocalData; notice: 'recovered' | 'unrecoverable' | null } | { status: 'newerFormat' }

/** Reads the app's copy. If it is missing or corrupt, backs it up and rebuilds it from the snapshot. */
export async function loadLocalData(
  localStore: LocalStore,
  ruleStore: RuleStore,
  createId: () => string,
): Promise<LocalLoad> {
  const { content, file, checkpoint } = await localStore.readData()
  if (file.status === 'newerFormat') return { status: 'newerFormat' }
  if (file.status === 'ok' && file.skippedRecordCount === 0) return { status: 'ok', data: file.value, notice: null }

  const snapshotFile = await ruleStore.readSnapshot()
  if (snapshotFile.status === 'newerFormat') return { status: 'newerFormat' }
  if (content !== null) await ruleStore.writeBackup(createId(), content)

  let data = file.status === 'ok' ? file.value : { ...INITIAL_LOCAL_DATA, ...checkpoint }
  if (snapshotFile.status === 'ok') {
    const { resetAt, settings, purgeLog = {} } = snapshotFile.value
    if (file.status !== 'ok') data = { ...data, resetAt, settings, purgeLog, ...checkpoint }
    if (data.resetAt === resetAt) data = { ...data, ...mergeRecords(data, snapshotFile.value) }
  }

  const isSnapshotIntact = snapshotFile.status === 'ok' && snapshotFile.skippedRecordCount === 0
  const hasNoCorruption = content === null && (isSnapshotIntact || snapshotFile.status === 'missing')
  return {
    status: 'ok',
    // The queue and the token may not describe these records, so the next sync compares all of them.
    data: { ...data, lastServerToken: null, pendingChanges: enqueueRecords(data.pendingChanges, listRecords(data)) },
    notice: hasNoCorruption ? null : isSnapshotIntact ? 'recovered' : 'unrecoverable',
  }
}
