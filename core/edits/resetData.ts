import { INITIAL_LOCAL_DATA, type LocalData } from '../storage/localData'
import { listRecords } from '../storage/recordKeys'
import { applyUserEdit, getTimestampAfter } from '../timestamps'

import { mergeIncomingRecords } from './applyRecords'

export type ResetScope = 'allDevices' | 'thisDevice'

/** `allDevices` writes a tombstone for every record. `thisDevice` writes none, and turns sync off. */
export function resetData(data: LocalData, scope: ResetScope, nowMs: number): LocalData {
  const resetAt = getTimestampAfter(data.resetAt, nowMs)
  const settings = { ...data.settings, defaultIdentityId: null }
  if (scope === 'thisDevice') {
    return { ...INITIAL_LOCAL_DATA, resetAt, settings: { ...settings, syncEnabled: false, lastSyncAt: null } }
  }
  const tombstones = listRecords(data)
    .filter(record => !record.deleted)
    .map(record => applyUserEdit(record, { deleted: true }, nowMs))
  return { ...mergeIncomingRecords(data, tombstones), resetAt, settings, hasPendingReset: true }
}
