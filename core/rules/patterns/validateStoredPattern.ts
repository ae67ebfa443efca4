import type { ValidationError } from '../../result'
import type { TypedPattern } from '../rule'

import { validatePatternLength } from './patternLength'
import { rewriteRegex } from './rewriteRegex'
import { validateHost, validateHostCharacters } from './validateHost'

export const PREFIX_SCHEME_MESSAGE = 'A prefix must begin with http:// or https://.'

const PREFIX_PARTS = /^https?:\/\/(\[[^\]]*\]|[^/:]*)([^]*)$/
const PORT_AND_PATH = /^(?::|(?::\d{1,5})?\/[!"$-~]*)$/

/** Checks that a record's pattern is normalized and that the browser can apply it. Needs no Unicode tables. */
export function validateStoredPattern(rule: TypedPattern): ValidationError | null {
  switch (rule.matchType) {
    case 'domain':
      return validatePatternLength(rule) ?? validateHost(rule.pattern)
    case 'prefix':
      return validatePatternLength(rule) ?? validateStoredPrefix(rule.pattern)
    case 'regex': {
      const filters = rewriteRegex(rule.pattern)
      return filters.ok ? null : filters.error
    }
  }
}

function validateStoredPrefix(prefix: string): ValidationError | null {
  const [, host, portAndPath] = PREFIX_PARTS.exec(prefix) ?? []
  if (host === undefined) return { message: PREFIX_SCHEME_MESSAGE }
  // A prefix such as `http://192.168.` ends inside the host.
  if (!portAndPath) return host.startsWith('[') ? validateHost(host) : validateHostCharacters(host)
  if (PORT_AND_PATH.test(portAndPath)) return validateHost(host)
  return { message: 'No address continues this way.', offendingPart: portAndPath }
}
