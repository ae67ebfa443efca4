import type { PendingChanges } from '../sync/pendingChanges'
import type { SyncStopReason } from '../sync/syncStatus'

import type { RecordSet } from './mergeRecords'
import type { PurgeLog } from './purgeLog'
import { INITIAL_SETTINGS, type Settings } from './settings'

/** Everything that the app stores. It is immutable, and a field keeps its object identity until it changes. */
export interface LocalData extends RecordSet {
  resetAt: string | null
  purgeLog: PurgeLog
  settings: Settings
  pendingChanges: PendingChanges
  /** True from a reset of all devices until a pull has found the records that this device did not have. */
  hasPendingReset: boolean
  lastServerToken: string | null
  /** The only iCloud account that may receive this data. Null before the first sync. */
  accountId: string | null
  syncStopReason: SyncStopReason | null
}

export const INITIAL_LOCAL_DATA: LocalData = {
  rules: [],
  identities: [],
  resetAt: null,
  purgeLog: {},
  settings: INITIAL_SETTINGS,
  pendingChanges: new Map(),
  hasPendingReset: false,
  lastServerToken: null,
  accountId: null,
  syncStopReason: null,
}
