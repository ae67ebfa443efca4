import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import fc from 'fast-check'

import { PRESETS } from '../../core/identities/presets'
import { toMatchTarget } from '../../core/rules/matcher'
import { createPolicy, resolveIdentity } from '../../core/rules/policy'
import type { Rule } from '../../core/rules/rule'
import { compileRegistrations } from '../../extension/background/page/compileRegistrations'
import type { ScriptRegistration } from '../../extension/browserApi'
import { buildContentScripts } from '../../scripts/buildContentScripts'
import {
  getExpectedValues,
  PROBE_HTML,
  PROBE_XHTML,
  SPECIAL_USER_AGENT,
  STRICT_CSP_HEADERS,
} from '../support/navigatorProbe'
import { buildIdentity, buildRules, getPreset, PROPERTY_SEED } from '../support/records'
import { createRuleArbitraries, CUSTOM_IDENTITIES } from '../support/ruleArbitraries'

import { createUserScripts, EXTENSION_WORLD } from './harness/createUserScripts'
import {
  createHtmlResponse,
  launchWebKit,
  type UserScript,
  type WebKitBrowser,
  type WebKitPage,
} from './harness/launchWebKit'

const CHROME_VALUES = getExpectedValues(getPreset('chrome-win'))
const SPECIAL_IDENTITY = buildIdentity({ uaString: SPECIAL_USER_AGENT })
const RESPONSES: Record<string, () => Response> = {
  '/xhtml': () => new Response(PROBE_XHTML, { headers: { 'Content-Type': 'application/xhtml+xml' } }),
  '/text': () => new Response('text'),
  '/viewport': () =>
    createHtmlResponse(`<meta name="viewport" content="width=device-width">
      <script>window.firstValues = [document.querySelector('meta').content, screen.width]</script>`),
  '/frames': () =>
    createHtmlResponse(`${PROBE_HTML}<iframe src="/"></iframe><iframe srcdoc="${PROBE_HTML}"></iframe><iframe src="/exempt"></iframe>
      <script>
        document.body.append(document.createElement('iframe'))
        window.initialValues = [...document.querySelectorAll('iframe')].map(frame => readValues(frame.contentWindow))
      </script>`),
}

let extensionDirectory: string
let browser: WebKitBrowser
let currentPage: WebKitPage | undefined

jest.setTimeout(120_000)

beforeAll(async () => {
  extensionDirectory = await mkdtemp(path.join(tmpdir(), 'siteguise-content-'))
  await buildContentScripts(extensionDirectory)
  browser = await launchWebKit(
    ({ url }) => RESPONSES[new URL(url).pathname]?.() ?? createHtmlResponse(PROBE_HTML, STRICT_CSP_HEADERS),
  )
})

afterAll(async () => {
  await browser.close()
  await rm(extensionDirectory, { recursive: true })
})

function compileRules(fieldsList: Partial<Rule>[]) {
  return compileRegistrations(createPolicy(buildRules(fieldsList), [SPECIAL_IDENTITY], null)).registrations
}

async function openPage(registrations: ScriptRegistration[], precedingScripts: UserScript[] = []) {
  await currentPage?.close()
  const userScripts = [...precedingScripts, ...createUserScripts(extensionDirectory, registrations)]
  return (currentPage = await browser.openPage({ userScripts }))
}

async function loadFirstValues(page: WebKitPage, url: string) {
  await page.loadUrl(url)
  return page.evaluate<Record<string, unknown>>('firstValues')
}

test('every preset precedes the first inline script under a strict CSP', async () => {
  const page = await openPage(compileRules(PRESETS.map(({ id }) => ({ pattern: `${id}.test`, identityId: id }))))
  for (const preset of PRESETS) {
    expect(await loadFirstValues(page, `http://www.${preset.id}.test:8080/`)).toEqual(getExpectedValues(preset))
  }
})

test("the first inline script reads the matcher's winner in any order of registrations", async () => {
  const hosts = ['site.test', 'www.site.test', 'notsite.test', 'site.test.other.test', 'site.test.']
  const arbitraries = createRuleArbitraries(hosts, host => `http://${host}:8080`)
  const realValues = await loadFirstValues(await openPage([]), 'http://site.test/')
  const urlLists = fc.uniqueArray(arbitraries.url, { minLength: 8, maxLength: 8 })
  const property = fc.asyncProperty(
    arbitraries.rules,
    arbitraries.defaultIdentityId,
    urlLists,
    fc.gen(),
    async (rules, defaultId, urls, generate) => {
      const policy = createPolicy(rules, CUSTOM_IDENTITIES, defaultId)
      const { registrations } = compileRegistrations(policy)
      const page = await openPage(generate(fc.shuffledSubarray, registrations, { minLength: registrations.length }))
      for (const url of urls) {
        const userAgent = resolveIdentity(policy, toMatchTarget(url)!)?.uaString ?? realValues.userAgent
        expect({ url, ...(await loadFirstValues(page, url)) }).toMatchObject({ url, userAgent })
      }
    },
  )
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 12, endOnFailure: true })
})

test('a string with quotes, backslashes and markup arrives byte for byte, also when every script runs twice', async () => {
  const registrations = compileRules([{ identityId: SPECIAL_IDENTITY.id }])
  const page = await openPage([...registrations, ...registrations])
  expect(await loadFirstValues(page, 'http://example.test/')).toMatchObject({ userAgent: SPECIAL_USER_AGENT })
})

test.each([0, 1, 2])('XHTML and text documents get the identity when registration %d runs last', async lastIndex => {
  const registrations = compileRules([{ matchType: 'regex', pattern: 'example' }])
  registrations.push(...registrations.splice(lastIndex, 1))
  const page = await openPage(registrations)
  expect(await loadFirstValues(page, 'http://example.test/xhtml')).toEqual(CHROME_VALUES)
  await page.loadUrl('http://example.test/text')
  expect(await page.evaluate('navigator.userAgent')).toBe(CHROME_VALUES.userAgent)
})

describe('frames', () => {
  const rules: Partial<Rule>[] = [
    { matchType: 'prefix', pattern: 'http://example.test/exempt', identityId: 'none' },
    {},
  ]

  test('blank frames inherit the identity, and same-origin frames follow their own URL', async () => {
    const page = await openPage(compileRules(rules))
    const realValues = await loadFirstValues(page, 'http://unmatched.test/')
    await page.loadUrl('http://example.test/frames')
    expect(await page.evaluate('initialValues')).toEqual(Array(4).fill(CHROME_VALUES))
    expect(await page.evaluate('[frames[0].firstValues, frames[2].firstValues]')).toEqual([CHROME_VALUES, realValues])
  })

  test('scripts injected into srcdoc and blank frames inherit the identity', async () => {
    // WebKitGTK does not expose `matchOriginAsFallback`, but injects a script without patterns into every frame.
    const page = await openPage(compileRules(rules).map(registration => ({ ...registration, matches: undefined })))
    await page.loadUrl('http://example.test/frames')
    expect(await page.evaluate('frames[1].firstValues')).toEqual(CHROME_VALUES)
    const readNewFrame = "document.body.append(document.createElement('iframe')), readValues(frames[4])"
    expect(await page.evaluate(readNewFrame)).toEqual(CHROME_VALUES)
  })
})

test('the viewport of a phone is rewritten before the next script', async () => {
  const source = `Object.defineProperties(screen, { width: { value: 390 }, height: { value: 844 } })
    Object.defineProperty(navigator, 'maxTouchPoints', { value: 5 })`
  const page = await openPage(compileRules([{}]), [{ source, world: EXTENSION_WORLD }])
  expect(await loadFirstValues(page, 'http://example.test/viewport')).toEqual(['width=1280', 1280])
})

test('scripts injected into an open page leave its values unchanged', async () => {
  const page = await openPage([])
  const realValues = await loadFirstValues(page, 'http://example.test/')
  for (const { source, world } of createUserScripts(extensionDirectory, compileRules([{}]))) {
    await page.evaluate(`(() => {${source}})()`, world)
  }
  expect(await page.evaluate('typeof document.siteguiseApplyIdentity', EXTENSION_WORLD)).toBe('function')
  await page.evaluate("document.body.append('mutation')")
  expect(await page.evaluate('readValues(window)')).toEqual(realValues)
})
