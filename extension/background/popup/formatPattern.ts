import { toUnicode } from 'punycode/'

import type { TypedPattern } from '../../../core/rules/rule'

/** Returns the pattern for display, with a domain's punycode decoded. */
export function formatPattern({ matchType, pattern }: TypedPattern): string {
  if (matchType !== 'domain') return pattern
  try {
    return toUnicode(pattern)
  } catch {
    // An `xn--` label that is not valid punycode is shown as it is.
    return pattern
  }
}
