import fc from 'fast-check'

import { toMatchTarget } from '../../../core/rules/matcher'
import { createPolicy, resolveIdentity } from '../../../core/rules/policy'
import type { Rule } from '../../../core/rules/rule'
import { buildDomainRules, buildIdentity, buildRules, getPreset, PROPERTY_SEED } from '../../../test/support/records'
import { listInjectedPaths, replayRegistrations } from '../../../test/support/replayRegistrations'
import { createRuleArbitraries, CUSTOM_IDENTITIES } from '../../../test/support/ruleArbitraries'
import { MARKER_RANK_COUNT, OVERRIDE_PATH, RESOLVER_PATH } from '../../content/contentFiles'

import { compileRegistrations, MAX_RESOLVER_PATTERN_COUNT } from './compileRegistrations'
import { MAX_SYMBOL_COUNT } from './recordTable'

const NESTED_HOSTS = [
  'e.d.c.www.site.test',
  'd.c.www.site.test',
  'c.www.site.test',
  'www.site.test',
  'site.test',
  'test',
]
const HOSTS = [
  ...NESTED_HOSTS,
  'm.site.test',
  'notsite.test',
  'site.test.other.test',
  'site.test.',
  '127.0.0.1',
  '[::1]',
]
const UNMATCHED_URL = 'https://unmatched.example/'

function compileRules(fieldsList: Partial<Rule>[], defaultIdentityId: string | null = null) {
  return compileRegistrations(createPolicy(buildRules(fieldsList), CUSTOM_IDENTITIES, defaultIdentityId))
}

function buildPrefixFields(ruleCount: number): Partial<Rule>[] {
  return Array.from({ length: ruleCount }, (_, index) => ({
    matchType: 'prefix',
    pattern: `https://a.test/account/${index}/`,
  }))
}

describe('compileRegistrations', () => {
  test("selects the matcher's winner in any order of registrations, also when they run twice", () => {
    const arbitraries = createRuleArbitraries(HOSTS, host => `http://${host}:8080`)
    const urls = fc.array(arbitraries.url, { minLength: 10 })
    fc.assert(
      fc.property(
        arbitraries.rules,
        arbitraries.defaultIdentityId,
        urls,
        fc.gen(),
        (rules, defaultId, urls, generate) => {
          const policy = createPolicy(rules, CUSTOM_IDENTITIES, defaultId)
          const { registrations, registeredPolicy } = compileRegistrations(policy)
          const shuffled = generate(fc.shuffledSubarray, registrations, { minLength: registrations.length })
          for (const url of urls) {
            const expected = resolveIdentity(policy, toMatchTarget(url)!)?.uaString
            expect(replayRegistrations(shuffled, url)).toBe(expected)
            expect(replayRegistrations([...registrations, ...shuffled], url)).toBe(expected)
            expect(resolveIdentity(registeredPolicy, toMatchTarget(url)!)?.uaString).toBe(expected)
          }
        },
      ),
      { seed: PROPERTY_SEED, numRuns: 300 },
    )
  })

  test('registers nothing for an empty policy', () => {
    expect(compileRules([]).registrations).toEqual([])
  })

  test('injects one marker into a matched page and nothing into another', () => {
    const { registrations } = compileRules(buildDomainRules(MAX_RESOLVER_PATTERN_COUNT))
    const expectedPaths = [expect.stringContaining('markers/'), RESOLVER_PATH, OVERRIDE_PATH]
    expect(listInjectedPaths(registrations, 'https://www.site7.test/')).toEqual(expectedPaths)
    expect(listInjectedPaths(registrations, UNMATCHED_URL)).toEqual([])
  })

  test('confines prefixes, anchored regexes and custom identities to their hosts', () => {
    const { registrations } = compileRules([
      { matchType: 'prefix', pattern: 'http://localhost:3000/', identityId: 'custom-1' },
      { matchType: 'regex', pattern: '^https://(www|m)\\.shop\\.test/item/' },
      { pattern: 'site.test', identityId: 'custom-2' },
    ])
    expect(listInjectedPaths(registrations, UNMATCHED_URL)).toEqual([])
  })

  test('registers the entry points for all URLs above the pattern limit', () => {
    const { registrations } = compileRules(buildDomainRules(MAX_RESOLVER_PATTERN_COUNT + 1))
    expect(listInjectedPaths(registrations, UNMATCHED_URL)).toEqual([RESOLVER_PATH, OVERRIDE_PATH])
  })

  test.each([
    ['domain', 'site.test', '*://*.site.test/*'],
    ['domain', 'localhost', '*://*.localhost/*'],
    ['domain', '127.0.0.1', '*://127.0.0.1/*'],
    ['domain', '[::1]', '*://[::1]/*'],
    ['prefix', 'http://site.test:1234/user?a=1', '*://site.test/*'],
    ['prefix', 'https://site.test', '*://*/*'],
    ['prefix', 'https://a*b.test/', '*://*/*'],
  ] as const)('gives the %s rule %s the match pattern %s', (matchType, pattern, expected) => {
    const { registrations } = compileRules([{ matchType, pattern }])
    expect(registrations.map(({ matches }) => matches)).toEqual([[expected], [expected], [expected]])
  })

  test('keeps a domain rule with a preset a marker among many regexes', () => {
    const rules = buildDomainRules(20).flatMap((rule, index) => [{ matchType: 'regex', pattern: `/x${index}/` }, rule])
    const markerRegistrations = compileRules(rules as Rule[]).registrations.filter(({ js }) => js!.length === 1)
    expect(replayRegistrations(markerRegistrations, 'https://site18.test/')).toBe(getPreset('chrome-win').uaString)
  })

  test('encodes levels and identity indexes that have no marker', () => {
    const hosts = [...buildDomainRules(20).map(({ pattern }) => pattern), ...NESTED_HOSTS]
    const identities = hosts.map(host => buildIdentity({ id: host, uaString: `ExampleBot for ${host}` }))
    const rules = buildRules(hosts.map(host => ({ pattern: host, identityId: host })))
    const { registrations } = compileRegistrations(createPolicy(rules, identities, null))
    const userAgents = hosts.map(host => replayRegistrations(registrations, `https://${host}/`))
    expect(userAgents).toEqual(identities.map(({ uaString }) => uaString))
  })

  test('registers 40 full-length custom strings', () => {
    const identities = buildDomainRules(40).map(({ pattern }, index) =>
      buildIdentity({
        id: pattern,
        uaString: `Mozilla/5.0 (Linux; Android 6.0; Nexus 5) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/${index}.0.3112.107 Mobile Safari/537.36`,
      }),
    )
    const rules = buildRules(identities.map(({ id }) => ({ pattern: id, identityId: id })))
    const { registrations } = compileRegistrations(createPolicy(rules, identities, null))
    for (const { id, uaString } of identities)
      expect(replayRegistrations(registrations, `https://${id}/`)).toBe(uaString)
  })

  test('stops at the symbol limit, but keeps the default identity and later markers', () => {
    const { registrations, registeredPolicy } = compileRules(
      [...buildPrefixFields(500), { pattern: 'site.test' }],
      'custom-1',
    )
    const symbolCount = registrations.flatMap(({ js }) => js!).filter(path => path.includes('symbols/')).length
    expect(symbolCount).toBeLessThanOrEqual(MAX_SYMBOL_COUNT)
    expect(symbolCount).toBeGreaterThan(MAX_SYMBOL_COUNT - 50)
    expect(registeredPolicy.rules.slice(0, -1)).toMatchObject(buildPrefixFields(registeredPolicy.rules.length - 1))
    expect(replayRegistrations(registrations, 'https://site.test/')).toBe(getPreset('chrome-win').uaString)
    expect(replayRegistrations(registrations, UNMATCHED_URL)).toBe('ExampleBot/1.0')
  })

  test('registers no more URL rules than there are cutoff markers', () => {
    const rules = Array.from({ length: 150 }, (_, index) => ({ matchType: 'regex', pattern: `x${index}` }) as const)
    expect(compileRules(rules).registeredPolicy.rules).toHaveLength(MARKER_RANK_COUNT)
  })

  test('leaves encoded registrations unchanged when a domain rule is added', () => {
    const rules: Partial<Rule>[] = [{ matchType: 'regex', pattern: '/item/', identityId: 'custom-1' }]
    const { registrations } = compileRules([{ pattern: 'site.test' }, ...rules])
    expect(registrations).toEqual(expect.arrayContaining(compileRules(rules).registrations))
  })

  test.each<[string, Partial<Rule>[], Partial<Rule>[]]>([
    ['a marker', [{ pattern: 'site.test' }], [{ pattern: 'site.test', identityId: 'firefox-mac' }]],
    [
      'an encoded rule of lower rank',
      [{ matchType: 'regex', pattern: 'site' }],
      [
        { matchType: 'regex', pattern: 'other' },
        { matchType: 'regex', pattern: 'test', identityId: 'firefox-mac' },
      ],
    ],
  ])('ignores %s replayed ahead of the current registrations', (_name, staleRules, currentRules) => {
    const registrations = [...compileRules(staleRules).registrations, ...compileRules(currentRules).registrations]
    expect(replayRegistrations(registrations, 'https://site.test/')).toBe(getPreset('firefox-mac').uaString)
  })
})
