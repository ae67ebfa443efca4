import type { BrowserApi, HeaderRule } from '../../extension/browserApi'

import { checkHeaderRule, checkPriorities, rejectFeature } from './headerRuleRestrictions'

/** Chromium ignores the higher bits of a priority. */
const MAX_PRIORITY = 2 ** 24 - 1
const CLIENT_HINT_SUFFIXES = [
  '',
  '-Arch',
  '-Bitness',
  '-Full-Version-List',
  '-Mobile',
  '-Model',
  '-Platform',
  '-Platform-Version',
]

/** Safari sends no client hints and never modifies a WebSocket handshake. */
const SAFARI_BEHAVIOR_RULES: HeaderRule[] = [
  { id: 1, priority: MAX_PRIORITY - 1, action: { type: 'allow' }, condition: { resourceTypes: ['websocket'] } },
  {
    id: 2,
    priority: MAX_PRIORITY,
    action: {
      type: 'modifyHeaders',
      requestHeaders: CLIENT_HINT_SUFFIXES.map(suffix => ({ header: `Sec-CH-UA${suffix}`, operation: 'remove' })),
    },
    condition: { excludedResourceTypes: ['csp_report'] },
  },
]

function renameCondition(rule: HeaderRule, oldKey: string, newKey: string): HeaderRule {
  const entries = Object.entries(rule.condition).map(([key, value]) => [key === oldKey ? newKey : key, value])
  return { ...rule, condition: Object.fromEntries(entries) }
}

export function adaptHeaderRules(
  api: typeof chrome.declarativeNetRequest,
  maxRuleCount: number,
): BrowserApi['declarativeNetRequest'] {
  const sessionRulesAdded = api.updateSessionRules({
    removeRuleIds: SAFARI_BEHAVIOR_RULES.map(rule => rule.id),
    addRules: SAFARI_BEHAVIOR_RULES,
  })
  let installedRules: HeaderRule[] | undefined

  return {
    isRegexSupported: options => api.isRegexSupported(options),
    // Safari's `domains` tests the top page, as Chromium's `topDomains` does.
    getDynamicRules: async filter =>
      (await api.getDynamicRules(filter)).map(rule => renameCondition(rule, 'topDomains', 'domains')),
    async updateDynamicRules({ removeRuleIds, addRules }) {
      addRules.forEach(checkHeaderRule)
      installedRules ??= await api.getDynamicRules()
      const removedIds = new Set(removeRuleIds)
      const nextRules = [...installedRules.filter(rule => !removedIds.has(rule.id)), ...addRules]
      checkPriorities(nextRules)
      if (installedRules.length + nextRules.length > 2 * maxRuleCount) {
        rejectFeature(`${nextRules.length} rules, because its quota check counts the installed rules twice`)
      }
      await sessionRulesAdded
      await api.updateDynamicRules({
        removeRuleIds,
        addRules: addRules.map(rule => renameCondition(rule, 'domains', 'topDomains')),
      })
      installedRules = nextRules
    },
  }
}
