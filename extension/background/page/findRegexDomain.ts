import { matchesDomain } from '../../../core/rules/matcher'
import { rewriteRegex } from '../../../core/rules/patterns/rewriteRegex'
import { validateStoredPattern } from '../../../core/rules/patterns/validateStoredPattern'

import { listEnclosingDomains } from './listEnclosingDomains'

const CHARACTER_CLASS = /\[(?:\\.|[^\\\]])*\]/g
// `rewriteRegex` can insert an optional space, which no URL contains.
const LABELS = String.raw`(?:(?:[\w -]|\\\.|${CHARACTER_CLASS.source})[?*+]?)*?\\\.`
const LITERAL_DOMAIN = String.raw`[\w-]+(?:\\\.[\w-]+)*`
const PORT = String.raw`:(?:(?:[\d ]|\[0-9\])[?*+]?)+`

/** A filter that spans the whole authority: optional subdomain labels, a literal domain, an optional port, a slash. */
const ANCHORED_FILTER = new RegExp(
  String.raw`^\^http(?:s\??)?://(${LABELS}|\(${LABELS}\)[?*+]?)??(${LITERAL_DOMAIN})(?:${PORT}|\(${PORT}\)\?)?/(?![?*])`,
)

function findFilterDomain(filter: string): string | undefined {
  const [, subdomain = '', domain] = ANCHORED_FILTER.exec(filter) ?? []
  // After a slash in the subdomain part, the literal domain would be part of the path.
  const canMatchSlash = subdomain.match(CHARACTER_CLASS)?.some(characterClass => new RegExp(characterClass).test('/'))
  return canMatchSlash ? undefined : domain?.replaceAll('\\', '')
}

/** Returns a domain that contains the host of every URL that `pattern` matches, or null if none is evident. */
export function findRegexDomain(pattern: string): string | null {
  const filters = rewriteRegex(pattern)
  if (!filters.ok) return null
  const [firstDomain, ...otherDomains] = filters.value.map(findFilterDomain)
  const commonDomain =
    firstDomain &&
    listEnclosingDomains(firstDomain).find(parent =>
      otherDomains.every(domain => domain && matchesDomain(parent, domain)),
    )
  return commonDomain && !validateStoredPattern({ matchType: 'domain', pattern: commonDomain }) ? commonDomain : null
}
