import type { ValidationError } from '../../result'
import type { Rule, TypedPattern } from '../rule'

export const DUPLICATE_RULE_MESSAGE = 'Rule already exists'

/** Checks a normalized pattern against the non-deleted `rules`, other than the one with `editedRuleId`. */
export function validateUniquePattern(
  { matchType, pattern }: TypedPattern,
  rules: readonly Rule[],
  editedRuleId?: string,
): ValidationError | null {
  const isDuplicate = rules.some(
    rule => rule.pattern === pattern && rule.matchType === matchType && !rule.deleted && rule.id !== editedRuleId,
  )
  return isDuplicate ? { message: DUPLICATE_RULE_MESSAGE } : null
}
