import fc from 'fast-check'

import { regexArbitrary, regexUrlArbitrary } from '../../../test/support/patternArbitraries'
import { PROPERTY_SEED } from '../../../test/support/records'

import { rewriteRegex } from './rewriteRegex'

function expectRefusal(pattern: string, message: string, offendingPart?: string) {
  expect(rewriteRegex(pattern)).toEqual({
    ok: false,
    error: { message: expect.stringContaining(message), offendingPart },
  })
}

describe('rewriteRegex', () => {
  it.each([
    [
      '^https://(www|m)\\.example\\.com/item/\\d{2,4}$',
      ['www', 'm'].map(label => `^https://${label}\\.example\\.com/item/[0-9] ?[0-9][0-9]?[0-9]?$`),
    ],
    ['^https?:\\/\\/([^/]+\\.)?example\\.com', ['^https?://([^/]+\\.)?example\\.com']],
    ['/v(1|2|3)/', ['/v[1-3] ?/']],
    ['/docs(/|#|$)', ['/docs/', '/docs$']],
    ['/(ab|cd)*/', ['/((ab)?(cd)?)*/']],
    ['id=\\s*\\S{2,}?', ['id=. ?.+']],
    ['(?<name>abc)|abc', ['abc']],
    ['^[^?]*$', ['^[^?][^?]*$']],
    ['.*', ['^http']],
  ])('rewrites %s', (pattern, filters) => {
    expect(rewriteRegex(pattern)).toEqual({ ok: true, value: filters })
  })

  it.each([
    '/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}',
    '/[0-9a-f]{64}$',
    '^http://(\\d{1,3}\\.?){4}(:\\d{2,5})?/',
    '^https?://([a-z0-9-]{1,63}\\.)*example\\.(com|org|co\\.uk)(/|$)',
    '^https?://.*\\.example\\.com/.*/.*/.*\\?.*id=.*',
    'github\\.com/.+/.+/pull/.+/files',
    'watch\\?v=[\\w-]{11}',
    '(/users/\\d+|/posts/\\d+)+$',
    '//([^./]+\\.)*example',
    'a[a-z]{10}/',
    '(ab|cd){5}',
    'a'.repeat(500),
  ])('accepts %s', pattern => {
    expect(rewriteRegex(pattern)).toMatchObject({ ok: true })
  })

  it.each([
    ['café', 'Only ASCII characters are supported in pattern.', 'é'],
    ['[a-\\xff]', 'Only ASCII characters are supported in pattern.', '\\xff'],
    ['/(?!admin)', 'Groups are not supported yet.', '(?!admin)'],
    ['(?<=a)b', 'Groups are not supported yet.', '(?<=a)'],
    ['(?i)abc', 'Groups are not supported yet.', '(?i)'],
    ['(a)\\1', 'Patterns cannot contain backreferences.', '\\1'],
    ['a\\8', 'Patterns cannot contain backreferences.', '\\8'],
    ['\\bword', 'Word boundaries assertions are not supported yet.', '\\b'],
    ['a^b', 'Start of line assertion can only appear as the first term in a filter.', '^'],
    ['(a$)b', 'The end of line assertion must be the last term in an expression.', '$'],
    ['x(a$)+', 'The end of line assertion must be the last term in an expression.', '(a$)+'],
  ])("refuses %s with the engine's message", expectRefusal)

  it.each([
    ['\\p{L}', 'escape sequence', '\\p'],
    ['\\Aabc\\z', 'escape sequence', '\\A'],
    ['[\\Q]', 'escape sequence', '\\Q'],
    ['\\c1', 'escape sequence', '\\c'],
    ['[[:alpha:]]', 'Named classes', '[:alpha:]'],
    ['ba{,3}', 'lower limit', '{,3}'],
  ])('refuses %s, which another dialect reads differently', expectRefusal)

  it.each([
    ['^example\\.com', 'starts with http', '^'],
    ['^(www\\.)?example', 'starts with http', '^'],
    ['^$', 'starts with http', '^'],
    ['^a*$', 'starts with http', '^'],
    ['^(zz)?$', 'starts with http', '^'],
    ['/#/settings', 'from # onwards', '#'],
    ['my\\sfile', '%20', '\\s'],
    ['my file', '%20', undefined],
  ])('refuses %s, which no URL matches', expectRefusal)

  it.each([
    ['/(a+)+$', 'freeze', '(a+)+'],
    ['/((ab)+)+$', 'freeze', '((ab)+)+'],
    ['/(\\w|\\d)+$', 'freeze', '(\\w|\\d)+'],
    ['/(a|aa)+$', 'freeze', '(a|aa)+'],
    ['//(.*\\.)*example', 'For subdomains, write ([^./]+\\.)*', '(.*\\.)*'],
    ['(\\w{2,12}){7}!', 'freeze', '(\\w{2,12}){7}'],
    ['(.?){30}x{30}', 'freeze', '(.?){30}'],
    [`${'x?'.repeat(30)}x{30}`, 'freeze', undefined],
    ['(\\w|\\d){40}!', 'freeze', '(\\w|\\d){40}'],
    ['.*.*.*.*x', 'freeze', undefined],
    ['a[a-z]{11}/', 'too long to load', '[a-z]{11}'],
    [`a${'[a-z]'.repeat(16)}/`, 'too long to load', undefined],
    ['a(a*b){16}/', 'too long to load', '(a*b){16}'],
    ['/(ab|cd){6}', '32 combinations', '(ab|cd){6}'],
    ['/((a{99}){99}){99}', 'repeats too many times', '(a{99}){99}'],
    ['/(){99999999999}', 'repeats too many times', '(){99999999999}'],
  ])('refuses %s, which is too costly', expectRefusal)

  it("reports a syntax error with the parser's message", () => {
    expectRefusal('(abc', 'Invalid regular expression: Unterminated group.')
  })

  it('refuses more than 500 characters', () => {
    expectRefusal('a'.repeat(501), 'at most 500 characters')
  })

  it('returns filters that match exactly the URLs that the pattern matches', () => {
    const urls = fc.sample(regexUrlArbitrary, { seed: PROPERTY_SEED, numRuns: 300 })
    const selectMatches = (sources: string[]) => {
      const regexes = sources.map(source => new RegExp(source))
      return urls.filter(url => regexes.some(regex => regex.test(url))).join(' ')
    }
    let acceptedCount = 0
    fc.assert(
      fc.property(regexArbitrary, pattern => {
        const filters = rewriteRegex(pattern)
        if (filters.ok) acceptedCount++
        if (filters.ok || filters.error.message.includes('never matches')) {
          expect(selectMatches(filters.ok ? filters.value : [])).toBe(selectMatches([pattern]))
        }
      }),
      { seed: PROPERTY_SEED, numRuns: 1500 },
    )
    expect(acceptedCount).toBeGreaterThan(1000)
  })
})
