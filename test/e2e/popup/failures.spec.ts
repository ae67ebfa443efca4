import { REAL_USER_AGENT } from '../../../dev/chromium'
import { getStatusLine, getTile } from '../../support/popupControls'
import { buildDomainRules, getPreset } from '../../support/records'
import { expect, expectIdentity, test } from '../fixtures'

import { expectStoredRules } from './assertions'

const CHROME = getPreset('chrome-win')
const CONTAINER_PATH = '/devices/a/container'

test('a tap applies while the bridge is down, and is saved when it returns', async ({ server, device }) => {
  const restoreBridge = server.addRoute(CONTAINER_PATH, () => new Response(null, { status: 503 }))
  const page = await device.openPage(server.getSiteUrl('example.test'))
  let popup = await device.openPopup()
  await getTile(popup, CHROME.name).click()
  await expectIdentity(page, CHROME.uaString)
  await expect(popup.getByText('Applied, not yet saved to the app')).toBeVisible()
  await expectStoredRules(device, [])

  await device.stopBackground()
  popup = await device.openPopup()
  await expect(popup.getByText('Applied, not yet saved to the app')).toBeVisible()
  restoreBridge()
  await expectStoredRules(device, ['example.test chrome-win'])
  await expect(popup.getByText('Applied, not yet saved to the app')).toBeHidden()
})

test('a background that stops during a container write loses nothing', async ({ server, device }) => {
  let writeCount = 0
  const restoreBridge = server.addRoute(CONTAINER_PATH, async request => {
    const { type, path } = await request.json()
    if (type !== 'writeFile' || !path.startsWith('changes/')) return undefined
    writeCount++
    return new Promise(() => {})
  })
  const page = await device.openPage(server.getSiteUrl('example.test'))
  const popup = await device.openPopup()
  await getTile(popup, 'Edge on macOS').click()
  await expect.poll(() => writeCount).toBe(1)
  await getTile(popup, CHROME.name).click()
  await expectIdentity(page, CHROME.uaString)

  await device.stopBackground()
  restoreBridge()
  await device.waitForInstallation()
  await expectStoredRules(device, ['example.test chrome-win'])
})

test('the popup requests its state again when the background stops before it answers', async ({ server, device }) => {
  await device.openPage(server.getSiteUrl('example.test'))
  const background = await device.getBackground()
  await background.evaluate('void (chrome.permissions.contains = () => new Promise(() => {}))')
  const popup = await device.openPopup()
  await expect.poll(() => popup.evaluate('chrome.tabs.onUpdated.hasListeners()')).toBe(true)
  // The popup sends its second request after the same call, so both requests are now pending.
  await popup.evaluate('chrome.windows.getCurrent()')
  await device.stopBackground()
  await expect(getStatusLine(popup)).toHaveText(/^Default/)
})

test('an update that the browser silently rolls back is reported and saves nothing', async ({ server, device }) => {
  const page = await device.openPage(server.getSiteUrl('example.test'))
  await (
    await device.getBackground()
  ).evaluate(() => {
    const { updateDynamicRules } = chrome.declarativeNetRequest
    chrome.declarativeNetRequest.updateDynamicRules = async () => {
      chrome.declarativeNetRequest.updateDynamicRules = updateDynamicRules
    }
  })
  const popup = await device.openPopup()
  await getTile(popup, CHROME.name).click()
  await expect(popup.getByText('Safari refused the update')).toBeVisible()
  await expect(getStatusLine(popup)).toHaveText(/^Default/)
  await expect(getTile(popup, CHROME.name)).toHaveAttribute('aria-pressed', 'false')
  await page.reload()
  await expectIdentity(page, REAL_USER_AGENT)
  await expectStoredRules(device, [])

  await popup.getByRole('button', { name: 'Retry' }).click()
  await expectIdentity(page, CHROME.uaString)
})

test('a private tab saves no new host without consent', async ({ server, device }) => {
  const url = server.getSiteUrl('secret.test')
  const privateWindow = await device.extensionPage.evaluate(url => chrome.windows.create({ url, incognito: true }), url)
  await expect.poll(() => server.getReceivedUserAgent(url)).toBe(REAL_USER_AGENT)
  const popup = await device.openPopup(privateWindow!.id)
  await expect(popup.getByRole('banner')).toContainText('Private tab')

  await getTile(popup, CHROME.name).click()
  await expect(popup.getByText('Save a rule for secret.test?')).toBeVisible()
  const persisted = await device.extensionPage.evaluate(() =>
    Promise.all([chrome.storage.local.get(), chrome.declarativeNetRequest.getDynamicRules()]),
  )
  expect(JSON.stringify(persisted)).not.toContain('secret.test')
  await expectStoredRules(device, [])

  await popup.getByRole('button', { name: 'Save rule' }).click()
  await expect.poll(() => server.getReceivedUserAgent(url)).toBe(CHROME.uaString)
  await getTile(popup, 'Edge on macOS').click()
  await expectStoredRules(device, ['secret.test edge-mac'])
})

test.describe('over the quota', () => {
  test.use({ deviceOptions: { quotas: { maxRuleCount: 10, maxRegexRuleCount: 10 } } })

  test('an unapplied rule is unapplied everywhere, and a tap still takes effect', async ({ server, device }) => {
    await device.publishSnapshot({ rules: buildDomainRules(8) })
    const page = await device.openPage(server.getSiteUrl('site7.test'))
    await expectIdentity(page, REAL_USER_AGENT)
    const popup = await device.openPopup()
    await expect(getStatusLine(popup)).toHaveText(/^Default/)
    await expect(popup.getByText('3 rules not applied (browser limit)')).toBeVisible()
    const readStatus = async () => device.ruleStore.readStatus((await device.ruleStore.listInstanceIds())[0]!)
    await expect.poll(readStatus).toMatchObject({ value: { unappliedRuleCount: 3, hasWebsiteAccess: true } })

    await getTile(popup, CHROME.name).click()
    await expectIdentity(page, CHROME.uaString)
    await expect(getStatusLine(popup)).toHaveText('Rule: DOMAIN site7.test → Chrome on Windows')
  })
})

test.describe('the production build without a native side', () => {
  test.use({ deviceOptions: { isProduction: true } })

  test('switches a site, also after a browser restart', async ({ server, device }) => {
    const page = await device.openPage(server.getSiteUrl('example.test'))
    await getTile(await device.openPopup(), CHROME.name).click()
    await expectIdentity(page, CHROME.uaString)

    await device.restartBrowser()
    await expect
      .poll(() => device.extensionPage.evaluate(() => chrome.scripting.getRegisteredContentScripts()))
      .not.toEqual([])
    await expectIdentity(await device.openPage(server.getSiteUrl('example.test')), CHROME.uaString)
  })
})
