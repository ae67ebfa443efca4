import { randomUUID as createId } from 'node:crypto'

import fc from 'fast-check'

import { listLivePatterns, START_TIME_MS as nowMs } from '../../test/support/memoryDevice'
import { buildDomainRules, PROPERTY_SEED } from '../../test/support/records'
import { compareRules } from '../rules/ruleOrder'
import { INITIAL_LOCAL_DATA } from '../storage/localData'

import { deleteRule, moveRule, restoreRule, saveRule, setRuleEnabled } from './ruleEdits'

const rules = buildDomainRules(3)
const data = { ...INITIAL_LOCAL_DATA, rules }
const context = { nowMs, createId }
const draft = { pattern: 'new.test', matchType: 'domain', identityId: 'chrome-win', enabled: true } as const

test('a new rule is normalized, appended and queued', () => {
  const { value } = saveRule(data, { ...draft, pattern: ' HTTPS://New.test/path ' }, context)
  expect(listLivePatterns(value)).toEqual(['site0.test', 'site1.test', 'site2.test', 'new.test'])
  expect([...value.pendingChanges.values()]).toEqual([{ entity: 'rule', id: value.rules[3].id, op: 'upsert' }])
})

test('a duplicate or an invalid pattern is refused', () => {
  expect(saveRule(data, { ...draft, pattern: 'SITE1.test' }, context).error.message).toBe('Rule already exists')
  expect(saveRule(data, { ...draft, matchType: 'regex', pattern: '(abc' }, context).ok).toBe(false)
})

test('an edit that changes nothing, or targets no live rule, returns the same data', () => {
  const deletedData = deleteRule(data, rules[1].id, nowMs)
  expect(saveRule(data, rules[1], context).value).toBe(data)
  expect(moveRule(data, rules[2].id, 99, nowMs)).toBe(data)
  expect(deleteRule(data, 'unknown', nowMs)).toBe(data)
  expect(setRuleEnabled(deletedData, rules[1].id, false, nowMs)).toBe(deletedData)
  expect(moveRule(deletedData, rules[1].id, 0, nowMs)).toBe(deletedData)
})

test('saving a rule that was deleted in the meantime restores it', () => {
  const { value } = saveRule(deleteRule(data, rules[1].id, nowMs), { ...draft, id: rules[1].id }, context)
  expect(listLivePatterns(value)).toEqual(['site0.test', 'new.test', 'site2.test'])
})

test.each([0, 1, 2])('undo returns the rule at index %d to its position after another rule was added', index => {
  const editedData = saveRule(deleteRule(data, rules[index].id, nowMs), draft, context).value
  const { value } = restoreRule(editedData, rules[index].id, nowMs)
  expect(listLivePatterns(value)).toEqual(['site0.test', 'site1.test', 'site2.test', 'new.test'])
})

test('undo is refused after the pattern was added again', () => {
  const editedData = saveRule(deleteRule(data, rules[0].id, nowMs), { ...draft, pattern: 'site0.test' }, context).value
  expect(restoreRule(editedData, rules[0].id, nowMs).error.message).toBe('Rule already exists')
})

test('any sequence of moves matches the same moves on an array', () => {
  const denseRules = buildDomainRules(6).map((rule, order) => ({ ...rule, order }))
  const property = fc.property(fc.array(fc.tuple(fc.nat(5), fc.nat(5)), { maxLength: 30 }), moves => {
    let movedData = { ...data, rules: denseRules }
    const expectedPatterns = listLivePatterns(movedData)
    for (const [sourceIndex, targetIndex] of moves) {
      movedData = moveRule(movedData, movedData.rules[sourceIndex].id, targetIndex, nowMs)
      expectedPatterns.splice(targetIndex, 0, ...expectedPatterns.splice(sourceIndex, 1))
    }
    expect(listLivePatterns(movedData)).toEqual(expectedPatterns)
    expect(movedData.rules).toEqual(movedData.rules.toSorted(compareRules))
  })
  fc.assert(property, { seed: PROPERTY_SEED })
})
