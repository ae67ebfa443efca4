import { randomUUID } from 'node:crypto'

import fc from 'fast-check'
import * as v from 'valibot'

import fixture from '../../test/fixtures/exportVersion1.json'
import { patternInputArbitrary } from '../../test/support/patternArbitraries'
import { buildDomainRules, buildIdentity, buildRule, getPreset, PROPERTY_SEED } from '../../test/support/records'
import { IdentitySchema } from '../identities/identity'
import { validateStoredPattern } from '../rules/patterns/validateStoredPattern'
import { RuleSchema } from '../rules/rule'
import { mergeRecords, type RecordSet } from '../storage/mergeRecords'

import { MAX_IMPORT_BYTES, validateImportSize } from './importFile'
import { planImport } from './planImport'

const NO_RECORDS = { rules: [], identities: [] }
const OPTIONS = { nowMs: Date.parse('2027-01-01'), createId: randomUUID }
const MINIMAL_RULE = { pattern: 'a.test', matchType: 'domain', identityId: 'chrome-win' }

async function importJson(json: unknown, current: Partial<RecordSet> = {}) {
  const records = { ...NO_RECORDS, ...current }
  const plan = await planImport(JSON.stringify(json), records, OPTIONS)
  if (!plan.ok) throw new Error(plan.error.message)
  return { ...plan.value.records, summary: plan.value.summary, merged: mergeRecords(records, plan.value.records) }
}

describe('planImport', () => {
  it('appends a bare array of minimal rules in the order of the file', async () => {
    const entries = ['b.test', 'a.test'].map(pattern => ({ ...MINIMAL_RULE, pattern }))
    const { merged } = await importJson(entries, { rules: [buildRule({ order: 99_999 })] })
    expect(merged.rules).toMatchObject(
      ['example.test', 'b.test', 'a.test'].map(pattern => ({ pattern, enabled: true })),
    )
  })

  it('follows the order field when every rule has one', async () => {
    const rules = buildDomainRules(3)
    const { merged } = await importJson([...rules].reverse())
    expect(merged.rules.map(rule => rule.id)).toEqual(rules.map(rule => rule.id))
  })

  it('ignores a byte-order mark, CRLF, unknown keys and the spelling of keywords and times', async () => {
    const content = JSON.stringify(fixture, null, 2)
    const variant = `\ufeff${content}`
      .replaceAll('{\n', '{ "note": [1],\n')
      .replaceAll('\n', '\r\n')
      .replaceAll('"domain"', '"DOMAIN"')
      .replace('"chrome-win"', '" Chrome-Win"')
      .replace('false', '"FALSE"')
      .replaceAll('T09:00:00.000Z', 'T14:30:00+05:30')
    expect(await planImport(variant, NO_RECORDS, OPTIONS)).toEqual(await planImport(content, NO_RECORDS, OPTIONS))
  })

  it('counts the skipped entries by reason', async () => {
    const { summary } = await importJson({
      identities: [{ id: 'broken', name: 'Broken', uaString: 'Mozilla/5.0\n(Windows)' }],
      rules: [
        MINIMAL_RULE,
        { ...MINIMAL_RULE, pattern: '*.A.test' },
        MINIMAL_RULE,
        { ...MINIMAL_RULE, pattern: '(abc', matchType: 'regex' },
        { ...MINIMAL_RULE, pattern: 'b.test', identityId: 'broken' },
        { ...MINIMAL_RULE, pattern: 'c.test', matchType: 'glob' },
        { ...MINIMAL_RULE, pattern: 'd.test', enabled: 'maybe' },
        { ...MINIMAL_RULE, pattern: 'e.test', deleted: true },
        { ...MINIMAL_RULE, pattern: 7 },
        { pattern: 'f.test', matchType: 'domain' },
        null,
      ],
    })
    expect(summary).toMatchObject({ importedRuleCount: 1, importedIdentityCount: 0, skippedCount: 11 })
    expect(summary.skipReasons.map(({ count, message, examples }) => [count, message, ...examples])).toEqual([
      [2, 'Rule already exists', '*.A.test', 'a.test'],
      [1, 'A User Agent string cannot contain a line break.', 'Broken'],
      [1, 'Invalid regular expression: Unterminated group.', '(abc'],
      [1, 'The rule uses an identity that is missing or invalid.', 'b.test'],
      [1, 'The field "matchType" must be domain, prefix or regex.', 'c.test'],
      [1, 'The field "enabled" must be true or false.', 'd.test'],
      [1, 'Marked as deleted.', 'e.test'],
      [1, 'The field "pattern" has the wrong type.', 'Entry 9'],
      [1, 'The field "identityId" is missing.', 'f.test'],
      [1, 'The entry is not a JSON object.', 'Entry 11'],
    ])
  })

  it.each([false, true])(
    'replaces ids that collide with records where deleted is %s, and rules follow',
    async deleted => {
      const identity = buildIdentity({ deleted })
      const rule = buildRule({ deleted, order: 0 })
      const file = {
        identities: [{ id: identity.id, name: 'Other', uaString: 'OtherBot/2.0' }],
        rules: [{ ...MINIMAL_RULE, id: rule.id, identityId: identity.id }],
      }
      const { rules, identities, merged } = await importJson(file, { rules: [rule], identities: [identity] })
      expect(merged).toEqual({ rules: [rule, rules[0]], identities: [identity, identities[0]] })
      expect(rules).toMatchObject([{ identityId: identities[0]!.id }])
    },
  )

  it.each([buildIdentity(), getPreset('edge-mac')])('reuses $name for the same name and string', async identity => {
    const file = { identities: [{ ...identity, id: 1 }], rules: [{ ...MINIMAL_RULE, identityId: 1 }] }
    const current = { identities: identity.isPreset ? [] : [identity] }
    expect(await importJson(file, current)).toMatchObject({ identities: [], rules: [{ identityId: identity.id }] })
  })

  it('adds a suffix to a name that another string uses', async () => {
    const file = { identities: ['Crawler', 'Edge on macOS'].map(name => ({ name, uaString: 'OtherBot/2.0' })) }
    const { identities } = await importJson(file, { identities: [buildIdentity()] })
    expect(identities.map(identity => identity.name)).toEqual(['Crawler (2)', 'Edge on macOS (2)'])
  })

  it.each([
    ['is empty', '\ufeff\n'],
    ['not valid JSON', JSON.stringify(fixture).slice(0, -20)],
    ['newer version', '{ "format": "siteguise", "formatVersion": 2, "rules": {} }'],
    ['not a Siteguise export', '{ "format": "other", "formatVersion": 2, "rules": [] }'],
    ['not a Siteguise export', '{ "name": "package" }'],
    ['larger than the limit of 50 MB', '[]'.padEnd(MAX_IMPORT_BYTES + 1)],
  ])('refuses a file with "%s"', async (message, content) => {
    const error = { message: expect.stringContaining(message) }
    expect(await planImport(content, NO_RECORDS, OPTIONS)).toEqual({ ok: false, error })
  })

  it('accepts a size of exactly 50 MB', () => {
    expect(validateImportSize(50_000_000)).toBeNull()
  })

  it('lets other tasks run after each progress report', async () => {
    const events: unknown[] = []
    const onProgress = (fraction: number) => {
      events.push(fraction)
      setTimeout(() => events.push('task'), 0)
    }
    await planImport(JSON.stringify(buildDomainRules(1250)), NO_RECORDS, { ...OPTIONS, onProgress })
    expect(events).toEqual([0.4, 'task', 0.8, 'task'])
  })

  it('adds only valid, distinct records from any file, and nothing on a second import', async () => {
    const corrupt = (value: fc.Arbitrary<unknown>) =>
      fc.oneof({ arbitrary: value, weight: 12 }, { arbitrary: fc.jsonValue({ maxDepth: 1 }), weight: 1 })
    const existing = buildIdentity()
    const id = corrupt(fc.constantFrom(existing.id, 'chrome-win', 'none', '__proto__', 1))
    const identity = fc.record({
      id,
      name: corrupt(fc.constantFrom('Crawler', 'crawler (2)', 'Default', 'x'.repeat(60), `${'x'.repeat(55)} long`)),
      uaString: corrupt(fc.constantFrom(existing.uaString, 'OtherBot/2.0')),
    })
    const rule = fc
      .tuple(patternInputArbitrary, fc.record({ id, identityId: id, enabled: corrupt(fc.boolean()), createdAt: id }))
      .map(([{ matchType, input }, fields]) => ({ ...fields, matchType, pattern: input }))
    const files = fc.record({ identities: fc.array(corrupt(identity)), rules: fc.array(corrupt(rule)) })

    await fc.assert(
      fc.asyncProperty(files, async file => {
        const { rules, identities, merged } = await importJson(file, { identities: [existing] })
        expect(identities.filter(record => !v.is(IdentitySchema, record))).toEqual([])
        expect(rules.filter(record => !v.is(RuleSchema, record) || validateStoredPattern(record))).toEqual([])
        expect(merged.rules).toEqual(rules)
        expect(new Set(merged.identities)).toEqual(new Set([existing, ...identities]))
        expect(await importJson(file, merged)).toMatchObject(NO_RECORDS)
      }),
      { seed: PROPERTY_SEED, numRuns: 300 },
    )
  })
})
