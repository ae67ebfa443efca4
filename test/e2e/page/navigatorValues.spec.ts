import versions from '../../../core/identities/browserVersions.json'
import { PRESETS } from '../../../core/identities/presets'
import { REAL_USER_AGENT } from '../../../dev/chromium'
import { getExpectedValues, SPECIAL_USER_AGENT } from '../../support/navigatorProbe'
import { buildIdentity, buildRules, getPreset } from '../../support/records'

import { expect, readFirstValues, test } from './fixtures'

const READ_DESCRIPTORS = `[Navigator, Screen, HTMLIFrameElement].flatMap(({ prototype }) =>
  Object.entries(Object.getOwnPropertyDescriptors(prototype)).map(([name, { get }]) => name + ' ' + get))`

test('every preset gives the first script the values of its browser', async ({ device, server, page }) => {
  await device.publishSnapshot({
    rules: buildRules(PRESETS.map(({ id }) => ({ pattern: `${id}.test`, identityId: id }))),
  })
  for (const preset of PRESETS) {
    await page.goto(server.getSiteUrl(`${preset.id}.test`, '/probe'))
    expect(await readFirstValues(page)).toStrictEqual(getExpectedValues(preset))
  }
})

test('userAgentData answers high-entropy requests, and is removed for Firefox', async ({ device, server, page }) => {
  // Both hosts are secure contexts, where the browser has a userAgentData of its own.
  const rules = buildRules([
    { pattern: 'localhost', identityId: 'edge-win' },
    { pattern: '127.0.0.1', identityId: 'firefox-win' },
  ])
  await device.publishSnapshot({ rules })

  await page.goto(server.getSiteUrl('localhost', '/probe'))
  const lowEntropy = JSON.parse(await page.evaluate('JSON.stringify(navigator.userAgentData)'))
  const brands = expect.arrayContaining([{ brand: 'Microsoft Edge', version: versions.edge }])
  expect(lowEntropy).toEqual({ brands, mobile: false, platform: 'Windows' })
  expect(await page.evaluate('navigator.userAgentData.brands')).toEqual(lowEntropy.brands)
  const request = "navigator.userAgentData.getHighEntropyValues(['architecture', 'fullVersionList', 'unknown'])"
  expect(await page.evaluate(request)).toEqual({
    ...lowEntropy,
    architecture: 'x86',
    fullVersionList: expect.arrayContaining([{ brand: 'Microsoft Edge', version: `${versions.edge}.0.0.0` }]),
  })

  await page.goto(server.getSiteUrl('127.0.0.1', '/probe'))
  expect(await readFirstValues(page)).toStrictEqual(getExpectedValues(getPreset('firefox-win')))
})

test('an unrecognised string arrives byte for byte and changes no other value', async ({ device, server, page }) => {
  const identity = buildIdentity({ uaString: SPECIAL_USER_AGENT })
  await device.publishSnapshot({ identities: [identity], rules: buildRules([{ identityId: identity.id }]) })
  await page.goto(server.getSiteUrl('unmatched.test', '/probe'))
  const realValues = await readFirstValues(page)

  await page.goto(server.getSiteUrl('example.test', '/probe'))
  const expected = { ...realValues, userAgent: SPECIAL_USER_AGENT, appVersion: SPECIAL_USER_AGENT }
  expect(await readFirstValues(page)).toStrictEqual(expected)
  expect(server.getReceivedUserAgent(page.url())).toBe(SPECIAL_USER_AGENT)
})

for (const [name, ruleFields, defaultIdentityId] of [
  ['pausing the rule', { enabled: false }, null],
  ['"no change" under a Chrome default', { identityId: 'none' }, 'chrome-win'],
] as const) {
  test(`${name} restores every real value after one reload`, async ({ device, server, page }) => {
    await device.publishSnapshot({})
    await page.goto(server.getSiteUrl('bank.test', '/probe'))
    const realState = [await readFirstValues(page), await page.evaluate(READ_DESCRIPTORS)]
    await device.publishSnapshot({ rules: buildRules([{ pattern: 'bank.test' }]) })
    await page.reload()
    expect(await page.evaluate(READ_DESCRIPTORS)).not.toEqual(realState[1])

    const rules = buildRules([{ pattern: 'bank.test', ...ruleFields }])
    await device.publishSnapshot({ rules, settings: { defaultIdentityId } })
    await page.reload()
    expect([await readFirstValues(page), await page.evaluate(READ_DESCRIPTORS)]).toStrictEqual(realState)
    expect(server.getReceivedUserAgent(page.url())).toBe(REAL_USER_AGENT)
  })
}
