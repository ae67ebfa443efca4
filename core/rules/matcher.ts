import type { TypedPattern } from './rule'

/** The parts of an http or https URL that patterns are tested against. */
export interface MatchTarget {
  /** The serialized URL without its fragment. */
  url: string
  /** Lower-case ASCII without the port. An IPv6 address keeps its brackets. */
  host: string
}

const WEB_URL = /^https?:\/\/(?:[^/?#@]*@)?(\[[^\]]*\]|[^/?#:]+)[^#]*/

/** Returns null unless `serializedUrl`, a value of `URL.href`, has the scheme http or https. */
export function toMatchTarget(serializedUrl: string): MatchTarget | null {
  const [url, host] = WEB_URL.exec(serializedUrl) ?? []
  return url && host ? { url, host } : null
}

export function matchesDomain(domain: string, host: string): boolean {
  return host.endsWith(domain) && (host.length === domain.length || host[host.length - domain.length - 1] === '.')
}

/** The reference for every compiled form of a rule. `pattern` must be normalized and valid. */
export function matchesPattern({ matchType, pattern }: TypedPattern, target: MatchTarget): boolean {
  switch (matchType) {
    case 'domain':
      return matchesDomain(pattern, target.host)
    case 'prefix':
      return target.url.startsWith(pattern)
    case 'regex':
      return new RegExp(pattern).test(target.url)
  }
}

export function findFirstMatch<Item extends TypedPattern>(
  rules: readonly Item[],
  target: MatchTarget,
): Item | undefined {
  return rules.find(rule => matchesPattern(rule, target))
}
