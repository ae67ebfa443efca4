import fc from 'fast-check'

import { MAX_USER_AGENT_LENGTH } from '../../../core/identities/identity'
import { toMatchTarget } from '../../../core/rules/matcher'
import { createPolicy, resolveIdentity } from '../../../core/rules/policy'
import { REAL_USER_AGENT } from '../../../dev/chromium'
import { getExpectedValues, PROBE_HTML, PROBE_XHTML, STRICT_CSP_HEADERS } from '../../support/navigatorProbe'
import { buildIdentity, buildRules, getPreset, PROPERTY_SEED } from '../../support/records'
import { createRuleArbitraries, CUSTOM_IDENTITIES } from '../../support/ruleArbitraries'

import { expect, readCurrentValues, readFirstValues, test } from './fixtures'

test('each match type precedes the first script, with the background stopped and a strict CSP', async ({
  device,
  server,
  page,
}) => {
  const longIdentity = buildIdentity({ uaString: 'ExampleBot/'.padEnd(MAX_USER_AGENT_LENGTH, '1234567890') })
  const rules = buildRules([
    { pattern: 'domain.test', identityId: 'firefox-mac' },
    { matchType: 'prefix', pattern: server.getSiteUrl('prefix.test', '/strict?a'), identityId: 'edge-android' },
    { matchType: 'regex', pattern: '^http://(www|m)\\.regex\\.test:\\d+/', identityId: 'safari-ipad' },
    { pattern: 'custom.test', identityId: longIdentity.id },
  ])
  await device.publishSnapshot({ rules, identities: [longIdentity], settings: { defaultIdentityId: 'chrome-ios' } })
  server.addPage('/strict', PROBE_HTML, STRICT_CSP_HEADERS)

  for (const [host, { uaString }] of [
    ['domain.test', getPreset('firefox-mac')],
    ['prefix.test', getPreset('edge-android')],
    ['m.regex.test', getPreset('safari-ipad')],
    ['custom.test', longIdentity],
    ['regex.test', getPreset('chrome-ios')],
  ] as const) {
    await device.stopBackground()
    await page.goto(server.getSiteUrl(host, '/strict?a=1#section'))
    expect(await readFirstValues(page)).toMatchObject({ userAgent: uaString })
  }
})

test('a prefix rule above a domain rule wins for its port and path only', async ({ device, server, page }) => {
  const rules = buildRules([
    { matchType: 'prefix', pattern: 'http://site.test:1234/', identityId: 'edge-win' },
    { matchType: 'prefix', pattern: server.getSiteUrl('site.test', '/user'), identityId: 'firefox-win' },
    { pattern: 'site.test', identityId: 'chrome-win' },
  ])
  await device.publishSnapshot({ rules })
  server.addPage('/user/7', PROBE_HTML)
  for (const [host, path, presetId] of [
    ['site.test', '/user/7', 'firefox-win'],
    ['site.test', '/probe', 'chrome-win'],
    ['cdn.site.test', '/user/7', 'chrome-win'],
  ] as const) {
    await page.goto(server.getSiteUrl(host, path))
    expect(await readFirstValues(page)).toStrictEqual(getExpectedValues(getPreset(presetId)))
  }
})

test('the matcher, the header and the first script agree on generated rules', async ({ device, server, page }) => {
  const hosts = ['site.test', 'www.site.test', 'a.www.site.test', 'm.site.test', 'notsite.test', 'site.test.other.test']
  const arbitraries = createRuleArbitraries(hosts, host => server.getSiteUrl(host, ''))
  const urlLists = fc.uniqueArray(arbitraries.url, { minLength: 8, maxLength: 8 })
  const property = fc.asyncProperty(
    arbitraries.rules,
    arbitraries.defaultIdentityId,
    urlLists,
    async (rules, defaultIdentityId, urls) => {
      await device.publishSnapshot({ rules, identities: CUSTOM_IDENTITIES, settings: { defaultIdentityId } })
      const policy = createPolicy(rules, CUSTOM_IDENTITIES, defaultIdentityId)
      // Sorting groups the URLs by site, which saves renderer processes.
      for (const url of [...urls].sort()) {
        server.addPage(new URL(url).pathname, PROBE_HTML)
        await page.goto(url)
        const expected = resolveIdentity(policy, toMatchTarget(url)!)?.uaString ?? REAL_USER_AGENT
        const received = {
          header: server.getReceivedUserAgent(url),
          firstScript: (await readFirstValues(page)).userAgent,
        }
        expect(received, url).toEqual({ header: expected, firstScript: expected })
      }
    },
  )
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 10, endOnFailure: true })
})

test('documents that are not HTML report the identity', async ({ device, server, page }) => {
  await device.publishSnapshot({ rules: buildRules([{}]) })
  for (const contentType of ['application/xhtml+xml', 'text/plain', 'application/json', 'image/png']) {
    server.addPage('/document', PROBE_XHTML, { 'Content-Type': contentType })
    await page.goto(server.getSiteUrl('example.test', '/document'))
    expect(await page.evaluate('navigator.userAgent'), contentType).toBe(getPreset('chrome-win').uaString)
  }
})

test('the fallback applies the rules beyond the symbol limit', async ({ device, server, page }) => {
  const longPath = `/probe?${'0123456789'.repeat(50)}`
  const prefixRules = Array.from({ length: 12 }, (_, index) => ({
    matchType: 'prefix' as const,
    pattern: server.getSiteUrl(`site${index}.test`, longPath),
    identityId: 'firefox-android',
  }))
  await device.publishSnapshot({ rules: buildRules([...prefixRules, { pattern: 'site11.test' }]) })
  const registrations = await device.extensionPage.evaluate(() => chrome.scripting.getRegisteredContentScripts())
  expect(JSON.stringify(registrations)).not.toContain('site10.test')

  // The first host has no content script, and the second has one that selects the domain rule.
  for (const host of ['site10.test', 'site11.test']) {
    await page.goto(server.getSiteUrl(host, longPath))
    await expect.poll(() => readCurrentValues(page)).toStrictEqual(getExpectedValues(getPreset('firefox-android')))
  }
})
