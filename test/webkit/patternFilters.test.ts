import fc from 'fast-check'

import { matchesPattern, toMatchTarget } from '../../core/rules/matcher'
import { normalizePattern } from '../../core/rules/patterns/normalizePattern'
import type { MatchType, TypedPattern } from '../../core/rules/rule'
import { createUrlConditions } from '../../extension/background/headers/compileHeaderRules'
import regexVerdicts from '../fixtures/regexVerdicts.json'
import { patternInputArbitrary, regexArbitrary, regexUrlArbitrary } from '../support/patternArbitraries'
import { PROPERTY_SEED } from '../support/records'

import { createHtmlResponse, launchWebKit, type WebKitBrowser } from './harness/launchWebKit'
import { translateCondition } from './harness/translateHeaderRules'

// A filter with an exponential compile time would exceed this.
jest.setTimeout(120_000)

let webkit: WebKitBrowser

beforeAll(async () => {
  webkit = await launchWebKit(() => createHtmlResponse('<body>'))
})
afterAll(() => webkit.close())

function selectAcceptedPatterns(inputs: { matchType: MatchType; input: string }[]): TypedPattern[] {
  return inputs.flatMap(({ matchType, input }) => {
    const result = normalizePattern(matchType, input)
    return result.ok ? { matchType, pattern: result.value.pattern } : []
  })
}

function selectAcceptedRegexes(inputs: string[]) {
  return selectAcceptedPatterns(inputs.map(input => ({ matchType: 'regex', input })))
}

/** Each pattern hides an element of its own, so one page load gives the engine's verdict on every pattern. */
async function findMismatches(patterns: TypedPattern[], urls: string[]) {
  const rules = patterns.flatMap((pattern, index) =>
    createUrlConditions(pattern).map(condition => ({
      trigger: translateCondition(condition),
      action: { type: 'css-display-none', selector: `pattern-${index}` },
    })),
  )
  const page = await webkit.openPage({ ruleListId: await webkit.compileRuleList(rules) })
  const mismatches = []
  for (const url of urls) {
    await page.loadUrl(url)
    const verdicts = await page.evaluate<boolean[]>(`
      Array.from({ length: ${patterns.length} }, (_, index) => document.createElement('pattern-' + index))
        .map(element => document.body.appendChild(element))
        .map(element => getComputedStyle(element).display === 'none')`)
    for (const [index, pattern] of patterns.entries()) {
      const expected = matchesPattern(pattern, toMatchTarget(url)!)
      if (verdicts[index] !== expected) mismatches.push({ ...pattern, url, expected })
    }
  }
  await page.close()
  return mismatches.slice(0, 10)
}

describe("WebKit's rule engine", () => {
  it('rejects alternation that was not rewritten', async () => {
    const rule = { trigger: { 'url-filter': 'a|b' }, action: { type: 'block' } }
    await expect(webkit.compileRuleList([rule])).rejects.toThrow('Invalid or unsupported regular expression')
  })

  it('agrees with the matcher on every recorded pattern that passes validation', async () => {
    const patterns = selectAcceptedRegexes(regexVerdicts.map(({ pattern }) => pattern))
    const paths = ['', 'a', 'aa', 'abc', 'abcd', 'b', 'A', '7', 'a|b', '?a{', '-?.', 'x.pdf', 'example.com']
    expect(patterns.length).toBeGreaterThan(40)
    expect(
      await findMismatches(
        patterns,
        paths.map(path => `http://x.test/${path}`),
      ),
    ).toEqual([])
  })

  it('agrees with the matcher on generated regexes', async () => {
    const patterns = selectAcceptedRegexes(fc.sample(regexArbitrary, { seed: PROPERTY_SEED, numRuns: 400 }))
    const urls = fc.sample(regexUrlArbitrary, { seed: PROPERTY_SEED, numRuns: 80 })
    expect(patterns.length).toBeGreaterThan(250)
    expect(await findMismatches(patterns, urls)).toEqual([])
  })

  it('compiles every fuzzed input that passes validation', async () => {
    const patterns = selectAcceptedPatterns(fc.sample(patternInputArbitrary, { seed: PROPERTY_SEED, numRuns: 3000 }))
    expect(patterns.length).toBeGreaterThan(500)
    expect(await findMismatches(patterns, ['http://a.test/', 'http://site.test:3000/ab?z-0'])).toEqual([])
  })

  it('compiles the costliest regexes that pass validation', async () => {
    const inputs = ['a[a-z]{10}/', 'b.{10}$', '/(ab|cd){5}', '/.{1,300}x$', '/[0-9a-f]{300}', 'a'.repeat(500)]
    const patterns = selectAcceptedRegexes(inputs)
    expect(patterns).toHaveLength(inputs.length)
    expect(await findMismatches(patterns, ['http://x.test/abcdababcdx/', `http://x.test/${'a'.repeat(500)}`])).toEqual(
      [],
    )
  })

  it('compiles rules whose state counts would multiply in a shared DFA', async () => {
    const inputs = [...'abcdefgh'].flatMap(letter => ['/', '$', 'x?', '.*$'].map(suffix => `${letter}.{6}${suffix}`))
    const patterns = selectAcceptedRegexes(inputs)
    expect(patterns).toHaveLength(inputs.length)
    expect(await findMismatches(patterns, ['http://x.test/abcdefgh/'])).toEqual([])
  })
})
