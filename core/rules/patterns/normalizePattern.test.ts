import fc from 'fast-check'
import { URL as ExpoUrl } from 'whatwg-url-minimum'

import { patternInputArbitrary } from '../../../test/support/patternArbitraries'
import { PROPERTY_SEED } from '../../../test/support/records'
import { toMatchTarget } from '../matcher'

import { normalizePattern } from './normalizePattern'
import { normalizeTestUrl } from './normalizeTestUrl'
import { validateStoredPattern } from './validateStoredPattern'

const NodeUrl = URL

function createRefusal(message: string, offendingPart?: string) {
  return { ok: false, error: { message: expect.stringContaining(message), offendingPart } }
}

describe.each([
  ['Node', NodeUrl],
  ['Expo', ExpoUrl],
])('with the URL class of %s', (_name, UrlClass) => {
  beforeAll(() => void Object.assign(globalThis, { URL: UrlClass }))
  afterAll(() => void Object.assign(globalThis, { URL: NodeUrl }))

  describe('a domain', () => {
    it.each([
      ' Example.COM\n',
      '*.example.com',
      '.example.com',
      'example.com.',
      'https://example.com/',
      'https//example.com',
      'http:/example.com',
      '//example.com',
      '*://*.example.com/*',
      'https://user:secret@example.com#top',
      '“example.com”',
      '<https://example.com>',
      '\u202aexam\u00adple.com\u200b\u00a0',
      'ｅｘａｍｐｌｅ。ｃｏｍ',
    ])('%j becomes example.com', input => {
      expect(normalizePattern('domain', input)).toEqual({ ok: true, value: { pattern: 'example.com' } })
    })

    it.each([
      ['MÜNCHEN.de', 'xn--mnchen-3ya.de'],
      ['mu\u0308nchen.de', 'xn--mnchen-3ya.de'],
      ['m%C3%BCnchen.de', 'xn--mnchen-3ya.de'],
      ['xn—mnchen–3ya.de', 'xn--mnchen-3ya.de'],
      ['faß.de', 'xn--fa-hia.de'],
      ['my_app.localhost', 'my_app.localhost'],
      ['localhost', 'localhost'],
      ['192.168.1.20', '192.168.1.20'],
      ['[2001:DB8:0:0:0:0:0:1]', '[2001:db8::1]'],
      ['::1', '[::1]'],
    ])('%s becomes %s', (input, pattern) => {
      expect(normalizePattern('domain', input)).toEqual({ ok: true, value: { pattern } })
    })

    it.each([
      ['https://Example.com/App?x=1#top', 'example.com', 'https://example.com/App?x=1'],
      ['example.com/app/*', 'example.com', 'https://example.com/app/'],
      ['example.com:8443', 'example.com', 'https://example.com:8443/'],
      ['localhost:3000', 'localhost', 'http://localhost:3000/'],
      ['localhost：３０００', 'localhost', 'http://localhost:3000/'],
      ['[::1]:8080/a', '[::1]', 'http://[::1]:8080/a'],
    ])('%s becomes %s and suggests %s', (input, pattern, suggestedPrefix) => {
      expect(normalizePattern('domain', input)).toEqual({ ok: true, value: { pattern, suggestedPrefix } })
    })

    it.each([
      [' \u200b', 'Enter a pattern', undefined],
      ['https://', 'Enter a domain', undefined],
      ['a.com, b.com', 'one address', undefined],
      ['https://a.com/ https://b.com/', 'one address', undefined],
      ['a.com/\nb.com/', 'one address', undefined],
      ['example,com', 'this character', ','],
      ['example..com', 'extra dot', 'example..com'],
      ['*', 'default identity', '*'],
      ['example.*', 'REGEX', '*'],
      ['192.168', 'complete IP address', '192.168'],
      ['192.168.001.010', 'complete IP address', '192.168.001.010'],
      ['[::g]', 'not a valid domain', '[::g]'],
      ['xn--0.com', 'not a valid domain', 'xn--0.com'],
      ['localhost:99999', 'port', ':99999'],
      [`${'a'.repeat(64)}.com`, '63 between dots', undefined],
    ])('%j is refused', (input, message, offendingPart) => {
      expect(normalizePattern('domain', input)).toEqual(createRefusal(message, offendingPart))
    })
  })

  describe('a prefix', () => {
    it.each([
      ['HTTPS://Example.COM/App', 'https://example.com/App'],
      ['https://example.com', 'https://example.com'],
      ['https://example.com:443', 'https://example.com/'],
      ['http://example.com:443', 'http://example.com:443/'],
      ['http://localhost:3000', 'http://localhost:3000/'],
      ['http://localhost:', 'http://localhost:'],
      ['http://localhost:*', 'http://localhost:'],
      ['http://192.168.*', 'http://192.168.'],
      ['https://', 'https://'],
      ['https://example.com?q=a b', 'https://example.com/?q=a%20b'],
      ['https://example.com/search?', 'https://example.com/search?'],
      ['https://münchen.de/Straße—1', 'https://xn--mnchen-3ya.de/Stra%C3%9Fe%E2%80%941'],
      ['https://example.com/a%2fb', 'https://example.com/a%2fb'],
      ['https://example.com/a/../.', 'https://example.com/.'],
      ['https://example.com\\a\\b', 'https://example.com/a/b'],
      ['https://example.com/docs/*', 'https://example.com/docs/'],
      ['https://example.com/?q=a*b|c^', 'https://example.com/?q=a*b|c^'],
    ])('%s becomes %s', (input, pattern) => {
      expect(normalizePattern('prefix', input)).toEqual({ ok: true, value: { pattern } })
    })

    it.each([
      ['example.com/a', 'must begin with http:// or https://', undefined],
      ['ftp://example.com/', 'must begin with http:// or https://', undefined],
      ['https://example.com/#/inbox', 'from # onwards', '#/inbox'],
      ['https://*.example.com/', 'DOMAIN', '*.example.com'],
      ['https://example.com/*/edit', 'REGEX', '*'],
      ['https://user:secret@example.com/', 'password', undefined],
      ['https://example.com./', 'extra dot', 'example.com.'],
    ])('%s is refused', (input, message, offendingPart) => {
      expect(normalizePattern('prefix', input)).toEqual(createRefusal(message, offendingPart))
    })

    it('has at most 2,048 characters after percent-encoding', () => {
      const refusal = createRefusal('at most 2,048 characters')
      expect(normalizePattern('prefix', 'https://a.com/'.padEnd(2048, 'a')).ok).toBe(true)
      expect(normalizePattern('prefix', 'https://a.com/'.padEnd(2049, 'a'))).toEqual(refusal)
      expect(normalizePattern('prefix', 'https://a.com/'.padEnd(400, 'é'))).toEqual(refusal)
    })

    it('is the start of the serialization of the URL that it was copied from', () => {
      const url = fc.tuple(fc.webUrl({ withQueryParameters: true }), fc.string({ unit: 'grapheme' }))
      fc.assert(
        fc.property(url, ([start, text]) => {
          const input = `${start}/${text}z`
          const result = normalizePattern('prefix', input)
          fc.pre(result.ok)
          expect(result.value.pattern).toBe(new NodeUrl(input).href)
        }),
        { seed: PROPERTY_SEED, numRuns: 300 },
      )
    })
  })

  describe('a test URL', () => {
    it.each([
      ['www.Example.com/a', 'https://www.example.com/a'],
      ['example.com', 'https://example.com/'],
      ['localhost:3000/a b#top', 'http://localhost:3000/a%20b'],
      ['192.168.1.20', 'http://192.168.1.20/'],
      ['http://münchen.de:80?q=ü', 'http://xn--mnchen-3ya.de/?q=%C3%BC'],
      ['https://example.com./', 'https://example.com./'],
    ])('%s becomes %s', (input, url) => {
      expect(normalizeTestUrl(input)).toEqual({ ok: true, value: toMatchTarget(url) })
    })

    it.each(['', 'https://', 'not a url', 'ftp://example.com', 'about:blank', '*.example.com'])(
      '%j is refused',
      input => {
        expect(normalizeTestUrl(input).ok).toBe(false)
      },
    )
  })

  it('normalizes any input to a valid fixed point or refuses it with a message', () => {
    const acceptedCounts = { domain: 0, prefix: 0, regex: 0 }
    fc.assert(
      fc.property(patternInputArbitrary, ({ matchType, input }) => {
        const target = normalizeTestUrl(input)
        if (target.ok) expect(toMatchTarget(new NodeUrl(target.value.url).href)).toEqual(target.value)

        const result = normalizePattern(matchType, input)
        if (!result.ok) return void expect(result.error.message).toMatch(/^[A-Z].+\.$/)
        acceptedCounts[matchType]++
        const { pattern, suggestedPrefix } = result.value
        expect(validateStoredPattern({ matchType, pattern })).toBeNull()
        expect(normalizePattern(matchType, pattern)).toEqual({ ok: true, value: { pattern } })
        if (suggestedPrefix) expect(validateStoredPattern({ matchType: 'prefix', pattern: suggestedPrefix })).toBeNull()
        if (matchType === 'regex') expect(() => new RegExp(pattern)).not.toThrow()
      }),
      { seed: PROPERTY_SEED, numRuns: 4000 },
    )
    expect(Math.min(...Object.values(acceptedCounts))).toBeGreaterThan(100)
  })
})

describe('a regex', () => {
  it.each([
    [' \\.pdf$\n', '\\.pdf$'],
    ['/^https://example\\.com/', '^https://example\\.com'],
    ['/\\.pdf$/g', '\\.pdf$'],
    ['/example\\.com\\/docs/', 'example\\.com\\/docs'],
    ['/admin/', '/admin/'],
    ['/api/v', '/api/v'],
    ['/a\\/b\\/', '/a\\/b\\/'],
    ['/price\\$/', '/price\\$/'],
  ])('%j becomes %s', (input, pattern) => {
    expect(normalizePattern('regex', input)).toEqual({ ok: true, value: { pattern } })
  })

  it('with the case-insensitive flag is refused', () => {
    expect(normalizePattern('regex', '/\\.pdf$/i')).toEqual(createRefusal('case-sensitive', '/i'))
  })
})
