import { indexIdentities } from '../../../core/identities/presets'
import { NO_CHANGE_IDENTITY_ID } from '../../../core/identities/reservedIds'
import { matchesDomain, type MatchTarget, toMatchTarget } from '../../../core/rules/matcher'
import type { Rule } from '../../../core/rules/rule'
import { applyUserEdit } from '../../../core/timestamps'
import type { CommandOutcome, PopupCommand, PopupTab, RedirectOffer, SwitchCommand } from '../../messages'
import type { EnforcementPlan } from '../enforcementPlan'

import { formatPattern } from './formatPattern'
import { canSwitchHost, findDomainRule, findSiteRule, getParentDomain, selectSiteDomain } from './siteScope'
import { upsertDomainRule } from './upsertDomainRule'

export type EditRequest = Exclude<PopupCommand, { type: 'popup/getState' | 'popup/retry' }> & { tab: PopupTab }

export interface PopupEdit {
  changedRules: Rule[]
  outcome: CommandOutcome
}

export interface EditContext {
  plan: EnforcementPlan
  /** The URL that the edit applies to. */
  target: MatchTarget
  /** The URL that redirected the tab to its current page. */
  redirectSourceUrl?: string
  nowMs: number
}

export function planPopupEdit(request: EditRequest, context: EditContext): PopupEdit {
  const { plan, target, nowMs } = context
  if (request.type === 'popup/switch') return planSwitch(request, request.tab.isPrivate, context)

  if (request.type === 'popup/reset') {
    const rule = findSiteRule(plan.validRules, target.host)
    if (!rule) return { changedRules: [], outcome: { kind: 'done' } }
    return {
      changedRules: [applyUserEdit(rule, { deleted: true }, nowMs)],
      outcome: { kind: 'removed', ruleId: rule.id, pattern: formatPattern(rule) },
    }
  }

  const rule = plan.data.rules.find(({ id }) => id === request.ruleId)
  if (!rule) throw new Error(`No rule has id ${request.ruleId}`)
  const fields = request.type === 'popup/restore' ? { deleted: false } : { enabled: request.enabled }
  return { changedRules: [applyUserEdit(rule, fields, nowMs)], outcome: { kind: 'done' } }
}

function planSwitch(command: SwitchCommand, isPrivate: boolean, context: EditContext): PopupEdit {
  const { plan, target, redirectSourceUrl, nowMs } = context
  const { identityId } = command
  const identity = indexIdentities(plan.data.identities).get(identityId)
  if (!identity && identityId !== NO_CHANGE_IDENTITY_ID) throw new Error(`No identity has id ${identityId}`)
  if (!canSwitchHost(target.host)) throw new Error(`host ${target.host} is not a valid domain pattern`)

  const domain = command.includesAllSubdomains
    ? (getParentDomain(target.host) ?? target.host)
    : selectSiteDomain(plan.validRules, target.host, identity?.deviceClass ?? null)
  if (isPrivate && !command.hasConsent && !findDomainRule(plan.validRules, domain)) {
    const pattern = formatPattern({ matchType: 'domain', pattern: domain })
    return { changedRules: [], outcome: { kind: 'needsConsent', pattern } }
  }

  const parentDomain = getParentDomain(domain)
  return {
    changedRules: upsertDomainRule(plan, target, domain, identityId, nowMs),
    outcome: {
      kind: 'switched',
      parentDomain: parentDomain && formatPattern({ matchType: 'domain', pattern: parentDomain }),
      redirect: redirectSourceUrl && !command.reopenUrl ? createRedirectOffer(redirectSourceUrl, domain) : null,
    },
  }
}

function createRedirectOffer(url: string, switchedDomain: string): RedirectOffer | null {
  const host = toMatchTarget(url)?.host
  return host && canSwitchHost(host) ? { url, needsRule: !matchesDomain(switchedDomain, host) } : null
}
