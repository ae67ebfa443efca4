import { getExpectedValues, PROBE_HTML } from '../../support/navigatorProbe'
import { buildRules, getPreset } from '../../support/records'

import { expect, readCurrentValues, readFirstValues, test } from './fixtures'

const FIREFOX_VALUES = getExpectedValues(getPreset('firefox-win'))
const SITE_RULE = { pattern: 'site.test', identityId: 'firefox-win' }

for (const matchType of ['domain', 'regex'] as const) {
  test(`same-origin, srcdoc and blank frames follow a ${matchType} rule at once`, async ({ device, server, page }) => {
    await device.publishSnapshot({
      rules: buildRules([{ ...SITE_RULE, matchType }]),
      settings: { defaultIdentityId: 'edge-ios' },
    })
    server.addPage(
      '/frames',
      `${PROBE_HTML}<iframe src="/probe"></iframe><iframe srcdoc="${PROBE_HTML}"></iframe>
      <script>
        const addFrame = (parent, fields) => parent.appendChild(Object.assign(document.createElement('iframe'), fields))
        window.blankValues = [
          addFrame(document.body).contentWindow,
          addFrame(document.body).contentDocument.defaultView,
          addFrame(document.body, { src: '/probe' }).contentWindow,
          addFrame(addFrame(document.body).contentDocument.body).contentWindow,
        ].map(readValues)
      </script>`,
    )
    await page.goto(server.getSiteUrl('site.test', '/frames'))
    expect(await page.evaluate('blankValues')).toStrictEqual(Array(4).fill(FIREFOX_VALUES))
    expect(await readFirstValues(page.frames()[1]!)).toStrictEqual(FIREFOX_VALUES)
    expect(await readFirstValues(page.frames()[2]!)).toStrictEqual(FIREFOX_VALUES)
  })

  test(`a sandboxed srcdoc frame follows a ${matchType} rule`, async ({ device, server, page }) => {
    await device.publishSnapshot({ rules: buildRules([{ ...SITE_RULE, matchType }]) })
    server.addPage('/frames', `<iframe sandbox="allow-scripts" srcdoc="${PROBE_HTML}"></iframe>`)
    await page.goto(server.getSiteUrl('site.test', '/frames'))
    const readValues = matchType === 'domain' ? readFirstValues : readCurrentValues
    await expect.poll(() => readValues(page.frames()[1]!)).toStrictEqual(FIREFOX_VALUES)
  })
}

test('a frame keeps its own rule, also after the parent has read its initial window', async ({
  device,
  server,
  page,
}) => {
  const rules = buildRules([
    { matchType: 'prefix', pattern: server.getSiteUrl('site.test', '/probe'), identityId: 'none' },
    SITE_RULE,
    { pattern: 'widget.test', identityId: 'safari-ios' },
  ])
  await device.publishSnapshot({ rules })
  await page.goto(server.getSiteUrl('unmatched.test', '/probe'))
  const realValues = await readFirstValues(page)

  server.addPage(
    '/frames',
    `<iframe src="/probe"></iframe><script>document.querySelector('iframe').contentWindow</script>
    <iframe src="${server.getSiteUrl('widget.test', '/probe')}"></iframe>`,
  )
  await page.goto(server.getSiteUrl('site.test', '/frames'))
  expect(await readFirstValues(page.frames()[1]!)).toStrictEqual(realValues)
  expect(await readFirstValues(page.frames()[2]!)).toStrictEqual(getExpectedValues(getPreset('safari-ios')))
})

for (const [identityId, defaultIdentityId] of [
  ['firefox-win', null],
  ['firefox-win', 'chrome-android'],
  ['none', 'chrome-android'],
] as const) {
  test(`a cross-site frame follows ${identityId} on the top page, with default ${defaultIdentityId}`, async ({
    device,
    server,
    page,
  }) => {
    await device.publishSnapshot({ rules: buildRules([{ ...SITE_RULE, identityId }]), settings: { defaultIdentityId } })
    server.addPage('/widget', `${PROBE_HTML}<iframe srcdoc="${PROBE_HTML}"></iframe>`)
    server.addPage('/frames', `${PROBE_HTML}<iframe src="${server.getSiteUrl('widget.test', '/widget')}"></iframe>`)
    await page.goto(server.getSiteUrl('site.test', '/frames'))
    const topValues = await readFirstValues(page)
    expect(server.getReceivedUserAgent(server.getSiteUrl('widget.test', '/widget'))).toBe(topValues.userAgent)
    // Chromium defines its own `window.chrome` again when a srcdoc frame commits, which can follow the fallback.
    const expectedValues = [topValues, topValues, { ...topValues, hasChrome: expect.any(Boolean) }]
    await expect.poll(() => Promise.all(page.frames().map(readCurrentValues))).toStrictEqual(expectedValues)
  })
}
