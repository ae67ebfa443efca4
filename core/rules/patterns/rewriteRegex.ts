import { createFailure, createSuccess } from '../../createResult'
import type { Result } from '../../result'

import { validatePatternLength } from './patternLength'
import { assertBoundedBacktracking } from './regex/backtracking'
import { assertCompileCost } from './regex/compileCost'
import { assertFilterCount, expandSequence } from './regex/expandSequence'
import { convertToFilters } from './regex/filters'
import { parseRegex } from './regex/parseRegex'
import { RegexError } from './regex/regexError'
import { listNodes, type Sequence } from './regex/regexNode'

/** Validation and every later compilation of a rule list share one analysis per pattern. */
const resultsByPattern = new Map<string, Result<string[]>>()

/**
 * Rewrites `pattern` into at most 32 filters in the syntax of Safari's rule engine. A serialized http(s) URL without
 * a fragment matches one of them exactly when it matches `pattern`. The result is memoized and must not be mutated.
 */
export function rewriteRegex(pattern: string): Result<string[]> {
  const lengthError = validatePatternLength({ matchType: 'regex', pattern })
  if (lengthError) return createFailure(lengthError.message)
  const result = resultsByPattern.get(pattern) ?? computeFilters(pattern)
  resultsByPattern.set(pattern, result)
  return result
}

function computeFilters(pattern: string): Result<string[]> {
  try {
    const sequence = parseRegex(pattern)
    const variants = expandSequence(sequence)
    if (variants.length === 0) return describeUnmatchableCharacter(sequence)
    const filters = variants.flatMap(convertToFilters)
    if (filters.length === 0) {
      return createFailure(
        'This never matches: the whole address is tested, and it starts with http:// or https://.',
        '^',
      )
    }
    assertFilterCount(filters.length, pattern)
    assertCompileCost(filters, sequence)
    assertBoundedBacktracking(sequence)
    return createSuccess([...new Set(filters.map(filter => filter.source))])
  } catch (error) {
    if (!(error instanceof RegexError)) throw error
    return createFailure(error.message, error.offendingPart)
  }
}

function describeUnmatchableCharacter(sequence: Sequence): Result<never> {
  const source = listNodes(sequence).find(node => node.type === 'character' && !node.characters)?.source
  const reason = source?.includes('#')
    ? 'Safari ignores the part of an address from # onwards.'
    : 'addresses do not contain this character. Write a space as %20.'
  return createFailure(`This never matches: ${reason}`, source?.trim() || undefined)
}
