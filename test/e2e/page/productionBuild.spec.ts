import { getExpectedValues } from '../../support/navigatorProbe'
import { buildIdentity, buildRules, buildSnapshot, getPreset } from '../../support/records'

import { expect, readCurrentValues, readFirstValues, test } from './fixtures'

test.use({ deviceOptions: { isProduction: true } })

test('where the engine skips repeated files, markers precede the first script and the fallback does the rest', async ({
  device,
  server,
  page,
}) => {
  const identity = buildIdentity()
  const rules = buildRules([
    ...[1, 2, 3, 4, 5].map(
      number => ({ matchType: 'regex', pattern: `item=${number}`, identityId: 'edge-mac' }) as const,
    ),
    { pattern: 'custom.test', identityId: identity.id },
    { pattern: 'site.test', identityId: 'firefox-win' },
  ])
  // The production build reaches no container here, so the rules go into its cache.
  await device.extensionPage.evaluate(
    snapshot => chrome.storage.local.set({ snapshot: { ...snapshot, skippedRecordCount: 0 } }),
    buildSnapshot({ rules, identities: [identity] }),
  )
  await device.stopBackground()
  await device.waitForInstallation()

  await page.goto(server.getSiteUrl('site.test', '/probe'))
  expect(await readFirstValues(page)).toStrictEqual(getExpectedValues(getPreset('firefox-win')))
  await page.goto(server.getSiteUrl('site.test', '/probe?item=5'))
  await expect.poll(() => readCurrentValues(page)).toStrictEqual(getExpectedValues(getPreset('edge-mac')))
  await page.goto(server.getSiteUrl('unmatched.test', '/probe?item=1'))
  await expect.poll(() => readCurrentValues(page)).toStrictEqual(getExpectedValues(getPreset('edge-mac')))
  await page.goto(server.getSiteUrl('custom.test', '/probe'))
  await expect.poll(() => readCurrentValues(page)).toMatchObject({ userAgent: identity.uaString })
})
