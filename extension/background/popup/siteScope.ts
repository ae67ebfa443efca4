import { getDomain } from 'tldts'

import type { DeviceClass } from '../../../core/identities/identity'
import { validateStoredPattern } from '../../../core/rules/patterns/validateStoredPattern'
import type { Rule } from '../../../core/rules/rule'

/** Returns null for an IP address, a public suffix and a host that is itself the registrable domain. */
export function getParentDomain(host: string): string | null {
  const domain = getDomain(host, { allowPrivateDomains: true })
  return domain === host ? null : domain
}

/** Splits a `www.`, `m.` or `mobile.` host, unless the remainder is a public suffix. */
function parseVariantHost(host: string): { isMobile: boolean; parentHost: string } | null {
  const [, label, parentHost] = /^(www|m|mobile)\.(.+)$/.exec(host) ?? []
  return parentHost && getParentDomain(host) ? { isMobile: label !== 'www', parentHost } : null
}

export function findDomainRule(rules: readonly Rule[], domain: string | undefined): Rule | undefined {
  return rules.find(rule => rule.matchType === 'domain' && rule.pattern === domain)
}

/** Returns the rule that a tap updates and that "Reset for this site" removes. */
export function findSiteRule(rules: readonly Rule[], host: string): Rule | undefined {
  return findDomainRule(rules, host) ?? findDomainRule(rules, parseVariantHost(host)?.parentHost)
}

/** Returns the domain that a tap on `host` writes a rule for. */
export function selectSiteDomain(rules: readonly Rule[], host: string, deviceClass: DeviceClass | null): string {
  const variant = parseVariantHost(host)
  // The site would redirect to its other variant, which would see the real identity and redirect back.
  if (variant && deviceClass && variant.isMobile === (deviceClass === 'desktop')) return variant.parentHost
  return findSiteRule(rules, host)?.pattern ?? host
}

export function canSwitchHost(host: string): boolean {
  return validateStoredPattern({ matchType: 'domain', pattern: host }) === null
}
