import { indexIdentities } from '../../../core/identities/presets'
import { NO_CHANGE_IDENTITY_ID } from '../../../core/identities/reservedIds'
import { matchesPattern, type MatchTarget } from '../../../core/rules/matcher'
import { resolveIdentityId } from '../../../core/rules/policy'
import type { Rule } from '../../../core/rules/rule'
import { NO_CHANGE_NAME } from '../../../core/strings'
import type { BackgroundHealth, PopupState, RuleSummary } from '../../messages'
import type { EnforcementPlan } from '../enforcementPlan'

import { formatPattern } from './formatPattern'
import { canSwitchHost, findSiteRule } from './siteScope'

export function describeSite(
  plan: EnforcementPlan,
  target: MatchTarget,
): Omit<PopupState, keyof BackgroundHealth | 'tab'> {
  const { defaultIdentity } = plan.policy
  const identitiesById = indexIdentities(plan.data.identities)

  function summarizeRule(rule: Rule): RuleSummary {
    const identity = resolveIdentityId(rule.identityId, identitiesById, defaultIdentity)
    return {
      id: rule.id,
      matchType: rule.matchType,
      pattern: formatPattern(rule),
      enabled: rule.enabled,
      identityId: identity?.id ?? NO_CHANGE_IDENTITY_ID,
      identityName: identity?.name ?? NO_CHANGE_NAME,
    }
  }

  const pausedRules: Rule[] = []
  let winningRule: Rule | null = null
  for (const rule of plan.validRules) {
    if (winningRule || rule.id === plan.firstUnappliedRuleId) break
    if (!matchesPattern(rule, target)) continue
    if (rule.enabled) winningRule = rule
    else pausedRules.push(rule)
  }

  return {
    unicodeHost: formatPattern({ matchType: 'domain', pattern: target.host }),
    canSwitch: canSwitchHost(target.host),
    canReset: findSiteRule(plan.validRules, target.host) !== undefined,
    identity: winningRule
      ? resolveIdentityId(winningRule.identityId, identitiesById, defaultIdentity)
      : defaultIdentity,
    winningRule: winningRule && summarizeRule(winningRule),
    pausedRules: pausedRules.map(summarizeRule),
    customIdentities: plan.data.identities.filter(({ deleted }) => !deleted).map(({ id, name }) => ({ id, name })),
    unappliedRuleCount: plan.unappliedRuleCount,
    skippedRecordCount: plan.skippedRecordCount,
  }
}
