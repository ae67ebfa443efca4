import { shallow } from 'zustand/shallow'

import type { AppReplica } from '../../core/storage/appReplica'
import { adjustUnappliedRuleCount, type ExtensionSummary, UNKNOWN_EXTENSION } from '../../core/storage/extensionSummary'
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

export type AppDataSelector = (state: AppData, extension: ExtensionSummary) => Partial<AppData>

/** The selector derives the screens' data, and scans the rules only after they have changed. */
export function createAppDataSelector(replica: AppReplica, engine: SyncEngine): AppDataSelector {
  let scannedRules: AppData['rules'] | null = null

  return (state, extension) => {
    const data = replica.getData()
    let { rules, activeRuleCount } = state
    if (data.rules !== scannedRules) {
      scannedRules = data.rules
      const liveRules = data.rules.filter(rule => !rule.deleted)
      rules = reuseEqualArray(rules, liveRules)
      activeRuleCount = rules.reduce((count, rule) => count + Number(rule.enabled), 0)
    }
    const liveIdentities = data.identities.filter(identity => !identity.deleted)
    return {
      storageProblem: replica.getProblem(),
      rules,
      activeRuleCount,
      customIdentities: reuseEqualArray(state.customIdentities, liveIdentities),
      settings: data.settings,
      extension: reuseEqualObject(state.extension, adjustUnappliedRuleCount(extension, activeRuleCount)),
      syncStatus: reuseEqualObject(state.syncStatus, engine.getStatus()),
      resetScope: engine.getResetScope(),
    }
  }
}

function reuseEqualObject<Item>(previous: Item, next: Item): Item {
  return shallow(previous, next) ? previous : next
}
