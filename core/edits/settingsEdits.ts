import type { LocalData } from '../storage/localData'
import type { Settings } from '../storage/settings'
import { hasEqualFields } from '../storage/shallowEquality'

export function updateSettings(data: LocalData, fields: Partial<Settings>): LocalData {
  return hasEqualFields(fields, data.settings) ? data : { ...data, settings: { ...data.settings, ...fields } }
}

/** The queue and the token are kept while sync is off, so turning it on merges in both directions. */
export function setSyncEnabled(data: LocalData, syncEnabled: boolean): LocalData {
  if (syncEnabled === data.settings.syncEnabled) return data
  return { ...updateSettings(data, { syncEnabled }), syncStopReason: null }
}
