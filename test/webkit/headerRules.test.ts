import fc from 'fast-check'

import { PRESETS } from '../../core/identities/presets'
import { toMatchTarget } from '../../core/rules/matcher'
import { createPolicy, resolveIdentity } from '../../core/rules/policy'
import { getPatternKey } from '../../core/rules/rule'
import { compileHeaderRules, type HeaderRuleDraft } from '../../extension/background/headers/compileHeaderRules'
import { getSafariQuotas } from '../../extension/background/headers/headerRuleLayout'
import { buildRules, PROPERTY_SEED } from '../support/records'

import { createHtmlResponse, launchWebKit, type WebKitBrowser } from './harness/launchWebKit'
import { ALLOW_ACTION, translateHeaderRules } from './harness/translateHeaderRules'

jest.setTimeout(120_000)

const HOSTS = ['site.test', 'www.site.test', 'a.b.site.test', 'notsite.test', 'site.test.other.test', 'my_app.test']
const ORIGINS = HOSTS.flatMap(host => [`http://${host}`, `http://${host}:3000`])
const PATHS = ['/', '/user/1', '/User', '/item/123', '/item/1', '/a*b|c', '/?next=http://www.site.test/']
const URLS = ORIGINS.flatMap(origin => PATHS.map(path => origin + path))
const TOP_PAGE_PATH = '/top-page'
const TOP_URLS = ['http://www.site.test:3000', 'http://unmatched.test'].map(origin => origin + TOP_PAGE_PATH)
const REGEXES = ['^http://(www|a\\.b)\\.site\\.test/', '/item/\\d{2,4}$', '/[Uu]ser(/|$)', ':\\d+/$', '^[^.]*\\.test/$']
/** Index 0 stands for an unchanged header. */
const USER_AGENTS = [undefined, ...PRESETS.map(preset => preset.uaString)]

const ruleArbitrary = fc
  .tuple(
    fc.oneof(
      fc.record({ matchType: fc.constant('domain'), pattern: fc.constantFrom(...HOSTS, 'other.test') }),
      fc.record({ matchType: fc.constant('prefix'), pattern: fc.constantFrom(...URLS) }),
      fc.record({ matchType: fc.constant('regex'), pattern: fc.constantFrom(...REGEXES) }),
    ),
    fc.constantFrom('none', 'none', 'none', 'default', ...PRESETS.map(preset => preset.id)),
  )
  .map(([pattern, identityId]) => ({ ...pattern, identityId }))
const ruleListArbitrary = fc.uniqueArray(ruleArbitrary, { selector: getPatternKey, minLength: 8, maxLength: 24 })
const policies = fc
  .sample(ruleListArbitrary, { seed: PROPERTY_SEED, numRuns: 4, unbiased: true })
  .map((rules, index) => createPolicy(buildRules(rules), [], index % 2 ? 'firefox-win' : null))

let webkit: WebKitBrowser

beforeAll(async () => {
  webkit = await launchWebKit(() => createHtmlResponse('', { 'Access-Control-Allow-Origin': '*' }))
})
afterAll(() => webkit.close())

/**
 * Returns the User Agent that wins each of `URLS`, requested from each of `TOP_URLS`. WebKitGTK does not apply header
 * actions, so each pass reads one bit of the winner's index: a rule blocks if its bit is set, and otherwise allows.
 */
async function readWinners(headerRules: HeaderRuleDraft[]) {
  const winnerIndexes = TOP_URLS.map(() => URLS.map(() => 0))
  for (let bit = 1; bit < USER_AGENTS.length; bit *= 2) {
    const rules = translateHeaderRules(headerRules, ({ action }) =>
      USER_AGENTS.indexOf(action.requestHeaders?.[0]?.value) & bit ? { type: 'block' } : ALLOW_ACTION,
    )
    const allowTopPage = { trigger: { 'url-filter': TOP_PAGE_PATH }, action: ALLOW_ACTION }
    const page = await webkit.openPage({ ruleListId: await webkit.compileRuleList([allowTopPage, ...rules]) })
    for (const [topIndex, topUrl] of TOP_URLS.entries()) {
      await page.loadUrl(topUrl)
      const bits = await page.evaluate<number[]>(
        `Promise.all(${JSON.stringify(URLS)}.map(url => fetch(url).then(() => 0, () => ${bit})))`,
      )
      bits.forEach((value, urlIndex) => (winnerIndexes[topIndex]![urlIndex]! += value))
    }
    await page.close()
  }
  return winnerIndexes.flat().map(index => USER_AGENTS[index])
}

describe.each(policies)("in WebKit's rule engine, the header rules of generated list %#", policy => {
  const { headerRules } = compileHeaderRules(policy, getSafariQuotas(30_000))

  it('compile', async () => {
    await expect(webkit.compileRuleList(translateHeaderRules(headerRules))).resolves.toEqual(expect.any(Number))
  })

  it("select the matcher's identity for every request", async () => {
    const requests = TOP_URLS.flatMap(topUrl => URLS.map(url => ({ topUrl, url })))
    const winners = await readWinners(headerRules)
    expect(requests.map((request, index) => ({ ...request, userAgent: winners[index] }))).toEqual(
      requests.map(request => ({
        ...request,
        userAgent: resolveIdentity(policy, toMatchTarget(request.url)!, toMatchTarget(request.topUrl))?.uaString,
      })),
    )
  })
})
