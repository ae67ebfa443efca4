import fc from 'fast-check'

import { matchesDomain, toMatchTarget } from '../../../core/rules/matcher'
import { PROPERTY_SEED } from '../../../test/support/records'

import { findRegexDomain } from './findRegexDomain'

describe('findRegexDomain', () => {
  test.each([
    [/^https:\/\/(www|m)\.example\.com\/item\/\d{2,4}$/, 'example.com'],
    [/^https?:\/\/(www\.)?my-shop\.com\//, 'my-shop.com'],
    [/^https?:\/\/([\w-]+\.)*example\.com(:\d+)?\//, 'example.com'],
    [/^https:\/\/[^/]+\.example\.com\//, 'example.com'],
    [/^https:\/\/[a-z]*example\.com\//, 'com'],
    [/^http:\/\/localhost:30\d\d\//, 'localhost'],
    [/^http:\/\/127\.0\.0\.1:8080\/api/, '127.0.0.1'],
    [/https:\/\/example\.com\//, null],
    [/^https:\/\/example\.com/, null],
    [/^https:\/\/example\.com\/?a/, null],
    [/^https:\/\/example.com\//, null],
    [/^https:\/\/.*\.example\.com\//, null],
    [/^https:\/\/[^.]+\.example\.com\//, null],
    [/^https:\/\/(example\.com\/)?a/, null],
    [/^https:\/\/example\.(com|org)\//, null],
    [/^https:\/\/example\.com\/|login/, null],
    [/^http:\/\/(10|127)\.0\.0\.1\//, null],
  ])('confines %s to %s', ({ source }, expected) => {
    expect(findRegexDomain(source)).toBe(expected)
  })

  test('never excludes a URL that the pattern matches', () => {
    const fragment = fc.constantFrom(
      ...String.raw`a a\. \. (a\.)? (a\.|b) [a-z]+ [^/]* [^.] [.-9] . (:\d)? : /? (a/)? @`.split(' '),
    )
    const fragments = fc.string({ unit: fragment, maxLength: 2 })
    const patterns = fc.tuple(fragments, fragments).map(([before, after]) => `^http://${before}a\\.test${after}/`)
    const authorityStarts = ['', 'a', 'b', 'a.', 'aa.', 'b.', 'a/', 'a/.', 'a/a.', 'a@', 'a.a/']
    const authorityEnds = ['', 'a', 'b', '.', '.a', 'a.', ':1', ':@b', '@a', '/']
    const targets = authorityStarts.flatMap(start =>
      authorityEnds.map(end => toMatchTarget(`http://${start}a.test${end}/`)!),
    )
    let checkedCount = 0
    fc.assert(
      fc.property(patterns, pattern => {
        const domain = findRegexDomain(pattern)
        const matchedTargets = domain ? targets.filter(({ url }) => new RegExp(pattern).test(url)) : []
        checkedCount += matchedTargets.length
        expect(matchedTargets.filter(({ host }) => !matchesDomain(domain!, host))).toEqual([])
      }),
      { seed: PROPERTY_SEED, numRuns: 1000 },
    )
    expect(checkedCount).toBeGreaterThan(100)
  })
})
