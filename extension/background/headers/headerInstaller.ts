import type { BrowserApi, HeaderRule } from '../../browserApi'

import type { HeaderRuleDraft } from './compileHeaderRules'

export interface HeaderInstaller {
  /** Makes `drafts` the installed rules with at most one update. Calls must not overlap. */
  install(drafts: readonly HeaderRuleDraft[]): Promise<void>
}

/** Identifies a rule by its effect, whatever key order and defaults the browser reports it with. */
function getRuleKey({ priority, action, condition }: Omit<HeaderRule, 'id'>): string {
  const { urlFilter, regexFilter, domains, resourceTypes } = condition
  const userAgent = action.requestHeaders?.[0]?.value
  return [priority, action.type, userAgent, urlFilter, regexFilter, domains, resourceTypes?.length].join('\n')
}

export function createHeaderInstaller(api: BrowserApi['declarativeNetRequest']): HeaderInstaller {
  /** Null at start and after a failure, when only the browser knows what is installed. */
  let knownKeysById: Map<number, string> | null = null

  async function readKeysById(filter?: { ruleIds: number[] }): Promise<Map<number, string>> {
    const rules = await (filter ? api.getDynamicRules(filter) : api.getDynamicRules())
    return new Map(rules.map(rule => [rule.id, getRuleKey(rule)]))
  }

  return {
    async install(drafts) {
      const installedKeysById = knownKeysById ?? (await readKeysById())
      // After a restart Safari can list rules that are inactive. Adding one of them again recompiles them all.
      let mustReinstallRule = knownKeysById === null
      knownKeysById = null

      const missingDrafts = new Map(drafts.map(draft => [getRuleKey(draft), draft]))
      const expectedKeysById = new Map<number, string>()
      const removeRuleIds: number[] = []
      for (const [id, key] of installedKeysById) {
        if (!mustReinstallRule && missingDrafts.delete(key)) expectedKeysById.set(id, key)
        else removeRuleIds.push(id)
        mustReinstallRule = false
      }

      let id = 0
      const addRules = [...missingDrafts].map(([key, draft]) => {
        do id++
        while (installedKeysById.has(id))
        expectedKeysById.set(id, key)
        return { id, ...draft }
      })

      const ruleIds = [...removeRuleIds, ...addRules.map(rule => rule.id)]
      if (ruleIds.length > 0) {
        await api.updateDynamicRules({ removeRuleIds, addRules })
        // Safari resolves an update that it rolled back after a compile failure.
        const actualKeysById = await readKeysById({ ruleIds })
        const staleId = ruleIds.find(ruleId => actualKeysById.get(ruleId) !== expectedKeysById.get(ruleId))
        if (staleId !== undefined) throw new Error(`updateDynamicRules resolved without changing rule id ${staleId}`)
      }
      knownKeysById = expectedKeysById
    },
  }
}
