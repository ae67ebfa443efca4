import type { Identity } from '../../../core/identities/identity'
import { escapeRegex } from '../../../core/rules/patterns/regex/characterSet'
import { rewriteRegex } from '../../../core/rules/patterns/rewriteRegex'
import type { Policy, PolicyRule } from '../../../core/rules/policy'
import type { TypedPattern } from '../../../core/rules/rule'
import type { HeaderRule } from '../../browserApi'

import { DEFAULT_PRIORITY, getRank, getSubresourcePriority, getUrlPriority, type RuleQuotas } from './headerRuleLayout'

/** The installer assigns ids. */
export type HeaderRuleDraft = Omit<HeaderRule, 'id'> & { priority: number }
type Condition = HeaderRule['condition']

export interface CompiledHeaderRules {
  headerRules: HeaderRuleDraft[]
  /** The length of the longest prefix of `policy.rules` that fits the quotas. */
  appliedRuleCount: number
}

// Safari lacks the ResourceType enum, omits main_frame by default, and mistranslates a list with any other type.
const SUBRESOURCE_TYPES: NonNullable<Condition['resourceTypes']> = [
  'sub_frame',
  'stylesheet',
  'script',
  'image',
  'font',
  'xmlhttprequest',
  'ping',
  'media',
  'websocket',
  'other',
]
const ALL_TYPES: NonNullable<Condition['resourceTypes']> = ['main_frame', ...SUBRESOURCE_TYPES]
const ANY_WEB_URL = '|http'

/** Every pattern in `policy` must have passed `validateStoredPattern`. */
export function compileHeaderRules(policy: Policy, quotas: RuleQuotas): CompiledHeaderRules {
  const headerRules: HeaderRuleDraft[] = []
  if (policy.defaultIdentity) {
    const condition = { urlFilter: ANY_WEB_URL, resourceTypes: ALL_TYPES }
    headerRules.push({ priority: DEFAULT_PRIORITY, action: createAction(policy.defaultIdentity), condition })
  }

  let appliedRuleCount = 0
  let regexRuleCount = 0
  let rank = -1
  for (const rule of policy.rules) {
    rank = getRank(rule.order, rank, policy.rules.length - appliedRuleCount - 1)
    const drafts = compileRule(rule, rank)
    regexRuleCount += drafts.filter(draft => draft.condition.regexFilter).length
    if (headerRules.length + drafts.length > quotas.maxRuleCount || regexRuleCount > quotas.maxRegexRuleCount) break
    headerRules.push(...drafts)
    appliedRuleCount++
  }
  return { headerRules, appliedRuleCount }
}

function compileRule(rule: PolicyRule, rank: number): HeaderRuleDraft[] {
  const action = createAction(rule.identity)
  const drafts = createUrlConditions(rule).map(condition => ({ priority: getUrlPriority(rank), action, condition }))
  if (rule.matchType === 'domain') {
    // In Safari, `domains` tests the top page.
    const condition = { urlFilter: ANY_WEB_URL, domains: [rule.pattern], resourceTypes: SUBRESOURCE_TYPES }
    drafts.push({ priority: getSubresourcePriority(rank), action, condition })
  }
  return drafts
}

export function createUrlConditions({ matchType, pattern }: TypedPattern): Condition[] {
  // Safari's `requestDomains` would also match example.com.other.org.
  if (matchType === 'domain') return [{ urlFilter: `||${pattern}^`, resourceTypes: ALL_TYPES }]

  const options = { isUrlFilterCaseSensitive: true, resourceTypes: ALL_TYPES }
  if (matchType === 'prefix') {
    // `urlFilter` has no escape for its three operators.
    return /[*^|]/.test(pattern)
      ? [{ regexFilter: `^${escapeRegex(pattern)}`, ...options }]
      : [{ urlFilter: `|${pattern}`, ...options }]
  }
  const filters = rewriteRegex(pattern)
  if (!filters.ok) throw new Error(`pattern ${pattern} is invalid: ${filters.error.message}`)
  return filters.value.map(regexFilter => ({ regexFilter, ...options }))
}

function createAction(identity: Identity | null): HeaderRule['action'] {
  if (!identity) return { type: 'allow' }
  return {
    type: 'modifyHeaders',
    requestHeaders: [{ header: 'User-Agent', operation: 'set', value: identity.uaString }],
  }
}
