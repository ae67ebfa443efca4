import fc from 'fast-check'

import { BASE_TIMESTAMP, buildIdentity, buildRule, PROPERTY_SEED } from '../../test/support/records'
import { getNameKey } from '../identities/identityNames'
import { applyAutomaticEdit, applyUserEdit, DAY_MS, toTimestamp } from '../timestamps'

import { getVersionKey, mergeRecords, type StoredRecord } from './mergeRecords'
import { groupRecords, listRecords } from './recordKeys'

const BASE_TIME_MS = Date.parse(BASE_TIMESTAMP)
const OPTIONS = { seed: PROPERTY_SEED, numRuns: 500 }

const timestampArbitrary = fc.nat(2).map(offsetMs => toTimestamp(BASE_TIME_MS + offsetMs))
const metadata = { id: fc.constantFrom('1', '2', '3'), updatedAt: timestampArbitrary, deleted: fc.boolean() }
const ruleArbitrary = fc.record({ ...metadata, pattern: fc.constantFrom('a.test', 'b.test'), order: fc.nat(2) })
const identityArbitrary = fc.record({ ...metadata, name: fc.constantFrom('Bot', 'bot', 'Bot (2)', 'x'.repeat(60)) })
const recordsArbitrary = fc.array(fc.oneof(ruleArbitrary.map(buildRule), identityArbitrary.map(buildIdentity)))

function mergeLists(first: StoredRecord[], second: StoredRecord[]) {
  return listRecords(mergeRecords(groupRecords(first), groupRecords(second)))
}

test('the merge is commutative and idempotent', () => {
  const property = fc.property(recordsArbitrary, recordsArbitrary, (first, second) => {
    const merged = mergeLists(first, second)
    expect(mergeLists(second, first)).toEqual(merged)
    expect(mergeLists(merged, [...first, ...second])).toEqual(merged)
  })
  fc.assert(property, OPTIONS)
})

test('the merge keeps every id and leaves no duplicate pattern or name', () => {
  const property = fc.property(recordsArbitrary, records => {
    const input = groupRecords(records)
    const { rules, identities } = mergeRecords(input, input)
    const patterns = rules.filter(rule => !rule.deleted).map(rule => rule.pattern)
    const names = identities.filter(identity => !identity.deleted).map(identity => getNameKey(identity.name))
    expect(new Set([...patterns, ...names]).size).toBe(patterns.length + names.length)
    expect(names.filter(name => name.length > 60)).toEqual([])
    expect(rules).toHaveLength(new Set(input.rules.map(rule => rule.id)).size)
    expect(identities).toHaveLength(new Set(input.identities.map(identity => identity.id)).size)
  })
  fc.assert(property, OPTIONS)
})

test('two devices that hold different versions of two duplicates never delete both', () => {
  const versionArbitrary = fc.record({ updatedAt: timestampArbitrary, enabled: fc.boolean() })
  const deviceArbitrary = fc
    .tuple(versionArbitrary, versionArbitrary)
    .map(([first, second]) => mergeLists([buildRule({ id: '1', ...first })], [buildRule({ id: '2', ...second })]))
  const property = fc.property(deviceArbitrary, deviceArbitrary, (first, second) => {
    expect(mergeLists(first, second).filter(rule => !rule.deleted)).toHaveLength(1)
  })
  fc.assert(property, OPTIONS)
})

test('an edit on a slow clock supersedes concurrent automatic edits', () => {
  const rule = buildRule()
  const editedRule = applyUserEdit(rule, { enabled: false }, BASE_TIME_MS - DAY_MS)
  const renumberedRule = applyAutomaticEdit(applyAutomaticEdit(rule, { order: 1 }), { order: 2 })
  expect(mergeLists([renumberedRule], [editedRule])).toEqual([editedRule])
})

test('a tombstone wins a timestamp tie', () => {
  const rule = buildRule()
  expect(mergeLists([rule], [{ ...rule, deleted: true }])).toMatchObject([{ deleted: true }])
})

test('the newer of two duplicates wins, and another match type is no duplicate', () => {
  const newerRule = buildRule({ id: '1', updatedAt: toTimestamp(BASE_TIME_MS + 1) })
  const merged = mergeLists([buildRule({ id: '2' }), buildRule({ id: '3', matchType: 'regex' })], [newerRule])
  expect(merged.map(rule => rule.deleted)).toEqual([false, true, false])
})

test('of two identities with one name, the later one gets a suffix', () => {
  const laterIdentity = buildIdentity({ id: '1', createdAt: toTimestamp(BASE_TIME_MS + 1) })
  expect(mergeLists([laterIdentity], [buildIdentity({ id: '2' })])).toMatchObject([
    { id: '2', name: 'Crawler' },
    { id: '1', name: 'Crawler (2)' },
  ])
})

test('equal records keep their object identity and version key, whatever their key order', () => {
  const rule = buildRule()
  const reorderedRule = Object.fromEntries(Object.entries(rule).reverse())
  const current = groupRecords([rule])
  expect(mergeRecords(current, groupRecords([reorderedRule])).rules).toBe(current.rules)
  expect(getVersionKey(reorderedRule)).toBe(getVersionKey(rule))
})
