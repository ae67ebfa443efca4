import { createFailure, createSuccess } from '../../createResult'
import type { Result } from '../../result'

import { rewriteRegex } from './rewriteRegex'

const REGEX_LITERAL = /^\/((?:\\.|[^\\])+)\/([dgimsuvy]*)$/
const ESCAPE_OR_CLASS = /\\.|\[(?:\\.|[^\\\]])*\]/g

/** Validates `text`, and removes the delimiters of a pasted JavaScript literal. */
export function normalizeRegex(text: string): Result<string> {
  const [, body, flags] = REGEX_LITERAL.exec(text) ?? []
  if (body && isLiteralBody(body)) {
    if (!flags?.includes('i')) return normalizeRegex(body.trim())
    return createFailure(
      'Matching is case-sensitive. Remove the flag, and write [Aa] to match either case.',
      `/${flags}`,
    )
  }
  const filters = rewriteRegex(text)
  return filters.ok ? createSuccess(text) : filters
}

/**
 * `/admin/` is a valid pattern for a path segment, so slashes count as delimiters only next to an anchor, where they
 * could never match, or when all the slashes between them are escaped.
 */
function isLiteralBody(body: string): boolean {
  const syntax = body.replace(ESCAPE_OR_CLASS, '_')
  return syntax.startsWith('^') || syntax.endsWith('$') || (body.includes('\\/') && !syntax.includes('/'))
}
