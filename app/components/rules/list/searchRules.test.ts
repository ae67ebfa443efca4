import { buildRules } from '../../../../test/support/records'

import { searchRules } from './searchRules'

const RULES = buildRules([
  { pattern: 'example.com' },
  { pattern: 'xn--bcher-kva.example' },
  { pattern: 'https://other.org/Admin', matchType: 'prefix' },
  { pattern: '^https://qa\\d\\.example\\.com/', matchType: 'regex' },
])

it.each([
  [' EXAMPLE.com ', [0, 3]],
  ['https://example.com/page', [0]],
  ['Bücher.example', [1]],
  ['admin', [2]],
  ['\\d', [3]],
  ['.*', []],
])('"%s" finds the rules at %j', (query, expectedIndexes) => {
  expect(searchRules(RULES, query).map(rule => RULES.indexOf(rule))).toEqual(expectedIndexes)
})

it('returns the same array for a blank query', () => {
  expect(searchRules(RULES, '  ')).toBe(RULES)
})
