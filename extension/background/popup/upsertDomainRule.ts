import { findFirstMatch, type MatchTarget } from '../../../core/rules/matcher'
import { createRule, type Rule } from '../../../core/rules/rule'
import { allocateOrder, compareRules } from '../../../core/rules/ruleOrder'
import { applyUserEdit } from '../../../core/timestamps'
import type { EnforcementPlan } from '../enforcementPlan'
import { DOMAIN_RULE_COST } from '../headers/headerRuleLayout'

import { findDomainRule } from './siteScope'

/**
 * Returns the changed records that make an enabled, applied rule for `domain` win `target`. When `domain` is a parent
 * of the target's host, that rule replaces the host's own.
 */
export function upsertDomainRule(
  plan: EnforcementPlan,
  target: MatchTarget,
  domain: string,
  identityId: string,
  nowMs: number,
): Rule[] {
  const existingRule = findDomainRule(plan.validRules, domain)
  const replacedRule = domain === target.host ? undefined : findDomainRule(plan.validRules, target.host)
  const otherRules = plan.data.rules.filter(rule => !rule.deleted && rule !== existingRule)
  const otherAppliedRules = plan.policy.rules.filter(rule => rule.id !== existingRule?.id)

  const successorIds = [findFirstMatch(otherAppliedRules, target)?.id]
  const isApplied = otherAppliedRules.length < plan.policy.rules.length
  if (!isApplied && !plan.hasSpareQuota) {
    // Each displaced rule frees at least one header rule.
    successorIds.push((otherAppliedRules.at(-DOMAIN_RULE_COST) ?? otherRules[0])?.id)
  }
  const successor = otherRules.find(rule => successorIds.includes(rule.id))

  const { order, renumberedRules } =
    existingRule && (!successor || compareRules(existingRule, successor) < 0)
      ? { order: existingRule.order, renumberedRules: [] }
      : allocateOrder(otherRules, successor ? otherRules.indexOf(successor) : otherRules.length)
  const fields = { identityId, enabled: true, order }
  return [
    existingRule
      ? applyUserEdit(existingRule, fields, nowMs)
      : createRule({ id: crypto.randomUUID(), matchType: 'domain', pattern: domain, ...fields }, nowMs),
    ...renumberedRules.filter(rule => rule.id !== replacedRule?.id),
    ...(replacedRule ? [applyUserEdit(replacedRule, { deleted: true }, nowMs)] : []),
  ]
}
