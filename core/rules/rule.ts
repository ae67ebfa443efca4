import * as v from 'valibot'

import { TimestampSchema, toTimestamp } from '../timestamps'

export const MATCH_TYPES = ['domain', 'prefix', 'regex'] as const
export const MAX_PATTERN_LENGTH = 2048

/** Checks the record's structure. `validateStoredPattern` checks that the browser can apply its pattern. */
export const RuleSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  pattern: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PATTERN_LENGTH)),
  matchType: v.picklist(MATCH_TYPES),
  identityId: v.pipe(v.string(), v.nonEmpty()),
  enabled: v.boolean(),
  order: v.pipe(v.number(), v.safeInteger()),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
  deleted: v.boolean(),
})

export type Rule = v.InferOutput<typeof RuleSchema>
export type MatchType = Rule['matchType']
export type TypedPattern = Pick<Rule, 'matchType' | 'pattern'>

export function createRule(fields: Omit<Rule, 'createdAt' | 'updatedAt' | 'deleted'>, nowMs: number): Rule {
  const timestamp = toTimestamp(nowMs)
  return { ...fields, createdAt: timestamp, updatedAt: timestamp, deleted: false }
}

/** Two non-deleted rules with equal keys are duplicates. */
export function getPatternKey({ matchType, pattern }: TypedPattern): string {
  return `${matchType} ${pattern}`
}
