import { createSuccess } from '../createResult'
import type { Result } from '../result'
import { normalizePattern } from '../rules/patterns/normalizePattern'
import { validateUniquePattern } from '../rules/patterns/validateUniquePattern'
import { createRule, type Rule } from '../rules/rule'
import { allocateOrder } from '../rules/ruleOrder'
import type { LocalData } from '../storage/localData'
import { hasEqualFields } from '../storage/shallowEquality'
import { applyUserEdit } from '../timestamps'

import { writeRules } from './applyRecords'
import type { EditContext, RuleDraft } from './drafts'

/** Saving a rule that another device deleted while the editor was open restores it. */
export function saveRule(data: LocalData, draft: RuleDraft, { nowMs, createId }: EditContext): Result<LocalData> {
  const { id, matchType, identityId, enabled } = draft
  const normalized = normalizePattern(matchType, draft.pattern)
  if (!normalized.ok) return normalized
  const fields = { pattern: normalized.value.pattern, matchType, identityId, enabled }
  const error = validateUniquePattern(fields, data.rules, id)
  if (error) return { ok: false, error }

  const rule = findRule(data, id)
  if (rule) return createSuccess(editRule(data, rule, { ...fields, deleted: false }, nowMs))
  // Tombstones count here, so that undoing the deletion of the last rule puts it back above this one.
  const { order } = allocateOrder(data.rules, data.rules.length)
  return createSuccess(writeRules(data, [createRule({ id: createId(), ...fields, order }, nowMs)]))
}

export function setRuleEnabled(data: LocalData, ruleId: string, enabled: boolean, nowMs: number): LocalData {
  const rule = findRule(data, ruleId)
  return rule && !rule.deleted ? editRule(data, rule, { enabled }, nowMs) : data
}

/** `targetIndex` is the rule's index among the non-deleted rules after the move. */
export function moveRule(data: LocalData, ruleId: string, targetIndex: number, nowMs: number): LocalData {
  const otherRules = data.rules.filter(rule => !rule.deleted)
  const sourceIndex = otherRules.findIndex(rule => rule.id === ruleId)
  const [rule] = sourceIndex < 0 ? [] : otherRules.splice(sourceIndex, 1)
  const index = Math.max(0, Math.min(targetIndex, otherRules.length))
  if (!rule || index === sourceIndex) return data
  const { order, renumberedRules } = allocateOrder(otherRules, index)
  return writeRules(data, [applyUserEdit(rule, { order }, nowMs), ...renumberedRules])
}

export function deleteRule(data: LocalData, ruleId: string, nowMs: number): LocalData {
  const rule = findRule(data, ruleId)
  return rule ? editRule(data, rule, { deleted: true }, nowMs) : data
}

/** A tombstone keeps its `order`, so the rule returns to its position. */
export function restoreRule(data: LocalData, ruleId: string, nowMs: number): Result<LocalData> {
  const rule = findRule(data, ruleId)
  if (!rule) return createSuccess(data)
  const error = validateUniquePattern(rule, data.rules, ruleId)
  return error ? { ok: false, error } : createSuccess(editRule(data, rule, { deleted: false }, nowMs))
}

function findRule(data: LocalData, ruleId: string | undefined): Rule | undefined {
  return data.rules.find(rule => rule.id === ruleId)
}

/** An edit that changes no field is dropped, because its timestamp could supersede another device's edit. */
function editRule(data: LocalData, rule: Rule, fields: Partial<Rule>, nowMs: number): LocalData {
  return hasEqualFields(fields, rule) ? data : writeRules(data, [applyUserEdit(rule, fields, nowMs)])
}
