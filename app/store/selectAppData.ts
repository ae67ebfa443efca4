import { shallow } from 'zustand/shallow'

import type { AppReplica } from '../../core/storage/appReplica'
import { UNKNOWN_EXTENSION } from '../../core/storage/extensionSummary'
import { INITIAL_SETTINGS } from '../../core/storage/settings'
import { reuseEqualArray } from '../../core/storage/shallowEquality'
import type { SyncEngine } from '../../core/sync/syncEngine'

import type { AppData } from './appState'

export const INITIAL_APP_DATA: AppData = {
  loadStatus: 'loading',
  storageProblem: null,
  rules: [],
  activeRuleCount: 0,
  customIdentities: [],
  settings: INITIAL_SETTINGS,
  extension: UNKNOWN_EXTENSION,
  syncStatus: { state: 'syncing' },
  resetScope: 'thisDevice',
  importProgress: null,
}

/** Returns a function that derives the screens' data. It scans the rules only after they have changed. */
export function createAppDataSelector(replica: AppReplica, engine: SyncEngine): (state: AppData) => Partial<AppData> {
  let scannedRules: AppData['rules'] | null = null

  return state => {
    const { rules, identities, settings } = replica.getData()
    const syncStatus = engine.getStatus()
    const liveIdentities = identities.filter(identity => !identity.deleted)
    const appData: Partial<AppData> = {
      storageProblem: replica.getProblem(),
      customIdentities: reuseEqualArray(state.customIdentities, liveIdentities),
      settings,
      syncStatus: shallow(syncStatus, state.syncStatus) ? state.syncStatus : syncStatus,
      resetScope: engine.getResetScope(),
    }
    if (rules === scannedRules) return appData
    scannedRules = rules
    const liveRules = rules.filter(rule => !rule.deleted)
    const activeRuleCount = liveRules.reduce((count, rule) => count + Number(rule.enabled), 0)
    return { ...appData, rules: reuseEqualArray(state.rules, liveRules), activeRuleCount }
  }
}
