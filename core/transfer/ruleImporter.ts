import * as v from 'valibot'

import { createFailure, createSuccess } from '../createResult'
import type { EditContext } from '../edits/drafts'
import type { Result } from '../result'
import { normalizePattern } from '../rules/patterns/normalizePattern'
import { DUPLICATE_RULE_MESSAGE } from '../rules/patterns/validateUniquePattern'
import { getPatternKey, MATCH_TYPES, type Rule } from '../rules/rule'
import { ORDER_STEP } from '../rules/ruleOrder'

import { createRecordMetadata, EntryMetadataSchema, FlagSchema, KeywordSchema, parseEntry } from './importEntry'

const RuleEntrySchema = v.object({
  ...EntryMetadataSchema.entries,
  pattern: v.string(),
  matchType: v.pipe(KeywordSchema, v.toLowerCase(), v.picklist(MATCH_TYPES, 'must be domain, prefix or regex')),
  identityId: KeywordSchema,
  enabled: v.nullish(FlagSchema, true),
})

const OrderedEntrySchema = v.object({ order: v.number() })

/** Sorts by the `order` field if every entry has one, and otherwise keeps the sequence of the file. */
export function sortRuleEntries<Item extends { entry: unknown }>(items: readonly Item[]): readonly Item[] {
  const orderedItems = items.flatMap(item =>
    v.is(OrderedEntrySchema, item.entry) ? { item, order: item.entry.order } : [],
  )
  if (orderedItems.length < items.length) return items
  return orderedItems.sort((first, second) => first.order - second.order).map(({ item }) => item)
}

/** Returns a function that converts each entry to a rule after `rules`, or gives the reason to skip it. */
export function createRuleImporter(
  rules: readonly Rule[],
  resolveIdentityId: (fileId: string) => string | undefined,
  context: EditContext,
): (entry: unknown) => Result<Rule> {
  const liveRules = rules.filter(rule => !rule.deleted)
  const usedIds = new Set(rules.map(({ id }) => id))
  const usedPatternKeys = new Set(liveRules.map(getPatternKey))
  let order = liveRules.reduce((maxOrder, rule) => Math.max(maxOrder, rule.order), 0)

  return entry => {
    const fields = parseEntry(RuleEntrySchema, entry)
    if (!fields.ok) return fields
    const { matchType, enabled } = fields.value
    const normalized = normalizePattern(matchType, fields.value.pattern)
    if (!normalized.ok) return normalized
    const { pattern } = normalized.value
    const patternKey = getPatternKey({ matchType, pattern })
    if (usedPatternKeys.has(patternKey)) return createFailure(DUPLICATE_RULE_MESSAGE)
    const identityId = resolveIdentityId(fields.value.identityId)
    if (!identityId) return createFailure('The rule uses an identity that is missing or invalid.')

    usedPatternKeys.add(patternKey)
    order += ORDER_STEP
    const { id, createdAt, updatedAt, deleted } = createRecordMetadata(fields.value, usedIds, context)
    return createSuccess({ id, pattern, matchType, identityId, enabled, order, createdAt, updatedAt, deleted })
  }
}
