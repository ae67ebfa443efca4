import type { BrowserApi, HeaderRule } from '../../extension/browserApi'

import { excludeFragment, restoreFilter } from './fragmentFilters'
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

/** Safari's `domains` tests the top page, as Chromium's `topDomains` does. */
function toChromiumRule({ condition: { domains, regexFilter, ...fields }, ...rule }: HeaderRule): HeaderRule {
  return {
    ...rule,
    condition: { ...fields, topDomains: domains, regexFilter: regexFilter && excludeFragment(regexFilter) },
  }
}

function toSafariRule({ condition: { topDomains, regexFilter, ...fields }, ...rule }: HeaderRule): HeaderRule {
  return {
    ...rule,
    condition: { ...fields, domains: topDomains, regexFilter: regexFilter && restoreFilter(regexFilter) },
  }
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
    isRegexSupported: options => api.isRegexSupported({ ...options, regex: excludeFragment(options.regex) }),
    getDynamicRules: async filter => (await api.getDynamicRules(filter)).map(toSafariRule),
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
      await api.updateDynamicRules({ removeRuleIds, addRules: addRules.map(toChromiumRule) })
      installedRules = nextRules
    },
  }
}
