import { toMatchTarget } from '../../../core/rules/matcher'
import type { TypedPattern } from '../../../core/rules/rule'

export const ALL_URLS = '*://*/*'

const HOST_NAME = /^(?:[\w-]+\.)*(?!\d+$)[\w-]+$/
const IP_ADDRESS = /^(?:\d+(?:\.\d+){3}|\[[\da-f:]+\])$/
/** Without the slash, `https://example.com` is also a prefix of `https://example.community/`. */
const COMPLETE_AUTHORITY = /^https?:\/\/[^/]+\//

/** One invalid match pattern makes Safari reject every registration in the call. */
function isValidHost(host: string): boolean {
  return HOST_NAME.test(host) || IP_ADDRESS.test(host)
}

/** Returns the host that confines `rule`, or null if there is none that a match pattern can express. */
export function findRuleHost({ matchType, pattern }: TypedPattern): string | null {
  if (matchType === 'regex') return null
  const host = matchType === 'domain' ? pattern : COMPLETE_AUTHORITY.test(pattern) && toMatchTarget(pattern)?.host
  return host && isValidHost(host) ? host : null
}

export function formatHostPattern(host: string): string {
  return `*://${host}/*`
}

export function formatDomainPattern(domain: string): string {
  return formatHostPattern(IP_ADDRESS.test(domain) ? domain : `*.${domain}`)
}

/** WebKit parses each match pattern once per file and frame, so above `maxCount` it is cheaper to run everywhere. */
export function limitMatchPatterns(matchPatterns: ReadonlySet<string>, maxCount: number): string[] {
  return matchPatterns.size > maxCount || matchPatterns.has(ALL_URLS) ? [ALL_URLS] : [...matchPatterns]
}
