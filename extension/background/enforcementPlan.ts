import { validateStoredPattern } from '../../core/rules/patterns/validateStoredPattern'
import { createPolicy, type Policy } from '../../core/rules/policy'
import { getPatternKey, type Rule } from '../../core/rules/rule'
import type { ExtensionData } from '../../core/storage/extensionReplica'

import { compileHeaderRules, type HeaderRuleDraft } from './headers/compileHeaderRules'
import { DOMAIN_RULE_COST, type RuleQuotas } from './headers/headerRuleLayout'

/** Everything derived from the data. The header, the page and the popup read the same plan, so they agree. */
export interface EnforcementPlan {
  data: ExtensionData
  /** Sorted rules that are valid and not deleted, paused ones included. */
  validRules: readonly Rule[]
  /** Contains only the rules that fit the quotas. */
  policy: Policy
  headerRules: readonly HeaderRuleDraft[]
  firstUnappliedRuleId: string | undefined
  /** True when a domain rule appended to the list would be applied. */
  hasSpareQuota: boolean
  unappliedRuleCount: number
  skippedRecordCount: number
}

export function createEnforcementPlan(
  data: ExtensionData,
  quotas: RuleQuotas,
  unsupportedPatternKeys: ReadonlySet<string>,
): EnforcementPlan {
  const liveRules = data.rules.filter(rule => !rule.deleted)
  const validRules = liveRules.filter(
    rule => validateStoredPattern(rule) === null && !unsupportedPatternKeys.has(getPatternKey(rule)),
  )
  const policy = createPolicy(validRules, data.identities, data.defaultIdentityId)
  const { headerRules, appliedRuleCount } = compileHeaderRules(policy, quotas)
  const unappliedRuleCount = policy.rules.length - appliedRuleCount
  return {
    data,
    validRules,
    policy: { ...policy, rules: policy.rules.slice(0, appliedRuleCount) },
    headerRules,
    firstUnappliedRuleId: policy.rules[appliedRuleCount]?.id,
    hasSpareQuota: unappliedRuleCount === 0 && headerRules.length + DOMAIN_RULE_COST <= quotas.maxRuleCount,
    unappliedRuleCount,
    skippedRecordCount: data.skippedRecordCount + liveRules.length - validRules.length,
  }
}
