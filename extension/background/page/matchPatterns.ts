import { toMatchTarget } from '../../../core/rules/matcher'
import type { MatchType, TypedPattern } from '../../../core/rules/rule'

import { findRegexDomain } from './findRegexDomain'

export const ALL_URLS = '*://*/*'

const HOST_NAME = /^(?:[\w-]+\.)*(?!\d+$)[\w-]+$/
const IP_ADDRESS = /^(?:\d+(?:\.\d+){3}|\[[\da-f:]+\])$/
/** Without the slash, `https://example.com` is also a prefix of `https://example.community/`. */
const COMPLETE_AUTHORITY = /^https?:\/\/[^/]+\//

/** One invalid match pattern makes Safari reject every registration in the call. */
function isValidHost(host: string): boolean {
  return HOST_NAME.test(host) || IP_ADDRESS.test(host)
}

const HOST_FINDERS: Record<MatchType, (pattern: string) => string | null | undefined> = {
  domain: pattern => pattern,
  prefix: pattern => (COMPLETE_AUTHORITY.test(pattern) ? toMatchTarget(pattern)?.host : null),
  regex: findRegexDomain,
}

/** Returns the host or domain that confines a rule, or null if there is none that a match pattern can express. */
export function findRuleHost({ matchType, pattern }: TypedPattern): string | null {
  const host = HOST_FINDERS[matchType](pattern)
  return host && isValidHost(host) ? host : null
}

export function formatHostPattern(host: string): string {
  return `*://${host}/*`
}

export function formatDomainPattern(domain: string): string {
  return formatHostPattern(IP_ADDRESS.test(domain) ? domain : `*.${domain}`)
}

/** WebKit parses each match pattern once per file and frame, so above `maxCount` it is cheaper to run everywhere. */
export function mergeMatchPatterns(patternSets: readonly ReadonlySet<string>[], maxCount: number): string[] {
  const union = new Set<string>()
  for (const matchPatterns of patternSets) {
    for (const matchPattern of matchPatterns) {
      if (matchPattern === ALL_URLS || union.add(matchPattern).size > maxCount) return [ALL_URLS]
    }
  }
  return [...union]
}
