import { REAL_USER_AGENT } from '../../../dev/chromium'
import { getStatusLine, getTile } from '../../support/popupControls'
import { buildIdentity, buildRules, getPreset } from '../../support/records'
import { expect, expectIdentity, test } from '../fixtures'

import { expectStoredRules } from './assertions'

test.use({ deviceOptions: { contextOptions: { viewport: null } } })

const FIREFOX = getPreset('firefox-mac')
const CHROME = getPreset('chrome-win')
const EDGE = getPreset('edge-win')

test('acceptance 8: one tap switches the site, and only that site', async ({ server, device }) => {
  const page = await device.openPage(server.getSiteUrl('example.test'))
  const popup = await device.openPopup()
  await expect(getStatusLine(popup)).toHaveText(/^Default/)
  await expect(getTile(popup, 'Safari (no change)')).toHaveAttribute('aria-pressed', 'true')
  await expect(popup.getByRole('button', { name: 'Reset for this site' })).toBeDisabled()

  await getTile(popup, FIREFOX.name).click()
  await expectIdentity(page, FIREFOX.uaString)
  await expect(getStatusLine(popup)).toHaveText('Rule: DOMAIN example.test → Firefox on macOS')
  await expect(popup.getByRole('button', { pressed: true })).toHaveAccessibleName(FIREFOX.name)
  await expectStoredRules(device, ['example.test firefox-mac'])

  const readBadge = () =>
    device.extensionPage.evaluate(async () => {
      const [tab] = await chrome.tabs.query({ active: true })
      return chrome.action.getBadgeText({ tabId: tab!.id })
    })
  await expect.poll(readBadge).toBe('Fx')

  await page.goto(server.getSiteUrl('a.b.example.test'))
  await expectIdentity(page, FIREFOX.uaString)
  for (const host of ['notexample.test', 'example.test.other.test']) {
    await page.goto(server.getSiteUrl(host))
    await expectIdentity(page, REAL_USER_AGENT)
  }
  await expect.poll(readBadge).toBe('')
})

test('localhost, IPv4 and IPv6 hosts switch on every port', async ({ server, device }) => {
  for (const host of ['localhost', '127.0.0.1', '[::1]']) {
    const page = await device.openPage(server.getSiteUrl(host))
    const popup = await device.openPopup()
    await getTile(popup, CHROME.name).click()
    await expectIdentity(page, CHROME.uaString)
    await expect(getStatusLine(popup)).toHaveText(`Rule: DOMAIN ${host} → Chrome on Windows`)
  }
  await device.openPage(`${server.origin}/`)
  expect(server.getReceivedUserAgent(`${server.origin}/`)).toBe(CHROME.uaString)
})

test('the status line names the winning rule, and a tap moves above it', async ({ server, device }) => {
  const prefix = server.getSiteUrl('app.example.test', '/beta')
  await device.publishSnapshot({
    rules: buildRules([
      { pattern: 'unrelated.test' },
      { matchType: 'prefix', pattern: prefix, identityId: 'edge-win' },
      { matchType: 'regex', pattern: '/item/\\d+$', identityId: 'none' },
      { pattern: 'example.test' },
    ]),
  })
  const page = await device.openPage(server.getSiteUrl('app.example.test'))
  const popup = await device.openPopup()
  await expect(getStatusLine(popup)).toHaveText('Rule: DOMAIN example.test → Chrome on Windows')
  await page.goto(server.getSiteUrl('app.example.test', '/item/7'))
  await expect(getStatusLine(popup)).toHaveText('Rule: REGEX /item/\\d+$ → Safari (no change)')
  await page.goto(prefix)
  await expect(getStatusLine(popup)).toHaveText(`Rule: PREFIX ${prefix} → Edge on Windows`)

  await getTile(popup, FIREFOX.name).click()
  await expectIdentity(page, FIREFOX.uaString)
  await expectStoredRules(device, [
    'unrelated.test chrome-win',
    'app.example.test firefox-mac',
    `${prefix} edge-win`,
    '/item/\\d+$ none',
    'example.test chrome-win',
  ])
})

test('a tile responds at once, and repeated taps end on the last one after the popup closes', async ({
  server,
  device,
}) => {
  const page = await device.openPage(server.getSiteUrl('example.test'))
  const popup = await device.openPopup()
  await expect(getStatusLine(popup)).toHaveText(/^Default/)
  const pressedStates = await popup.evaluate(() => {
    setTimeout(window.close)
    return ['chrome-win', 'safari-ios', 'firefox-mac', 'edge-win'].map(id => {
      const tile = document.querySelector<HTMLElement>(`[value="${id}"]`)!
      tile.click()
      return tile.ariaPressed
    })
  })
  expect(pressedStates).toEqual(['true', 'true', 'true', 'true'])
  await expectIdentity(page, EDGE.uaString)
  await expectStoredRules(device, ['example.test edge-win'])
})

test("a tap during the previous tap's reload reaches the server", async ({ server, device }) => {
  const url = server.getSiteUrl('example.test', '/slow')
  const page = await device.openPage(url)
  const popup = await device.openPopup()
  const firstReload = new Promise<() => void>(resolve =>
    server.addRoute('/slow', request =>
      request.headers.get('User-Agent') === CHROME.uaString
        ? new Promise(sendResponse => resolve(() => sendResponse(undefined)))
        : undefined,
    ),
  )
  await getTile(popup, CHROME.name).click()
  const finishFirstReload = await firstReload
  await getTile(popup, EDGE.name).click()
  await expect(getStatusLine(popup)).toContainText(EDGE.name)
  finishFirstReload()
  await expectIdentity(page, EDGE.uaString)
})

test('acceptance 9: a paused rule gives the default identity and can be resumed', async ({ server, device }) => {
  await device.publishSnapshot({ rules: buildRules([{}]), settings: { defaultIdentityId: EDGE.id } })
  const page = await device.openPage(server.getSiteUrl('example.test'))
  const popup = await device.openPopup()

  await popup.getByRole('switch', { checked: true }).click()
  await expectIdentity(page, EDGE.uaString)
  await expect(getStatusLine(popup)).toHaveText('Paused: DOMAIN example.test → Chrome on Windows')
  await expect(popup.getByRole('banner')).toContainText(EDGE.name)
  await expectStoredRules(device, ['example.test chrome-win paused'])

  await popup.getByRole('switch', { checked: false }).click()
  await expectIdentity(page, CHROME.uaString)
})

test('a paused rule keeps its own switch while another rule wins', async ({ server, device }) => {
  await device.publishSnapshot({ rules: buildRules([{ pattern: 'app.example.test', identityId: FIREFOX.id }, {}]) })
  const page = await device.openPage(server.getSiteUrl('app.example.test'))
  const popup = await device.openPopup()
  await popup.getByRole('switch').click()
  await expectIdentity(page, CHROME.uaString)
  await expect(getStatusLine(popup)).toHaveText('Rule: DOMAIN example.test → Chrome on Windows')

  await popup.getByRole('switch', { name: 'Rule for app.example.test enabled' }).click()
  await expectIdentity(page, FIREFOX.uaString)
  await expect(popup.getByRole('switch')).toHaveCount(1)
})

test("on www. the parent's rule is updated, reset and restored at its index", async ({ server, device }) => {
  await device.publishSnapshot({ rules: buildRules([{}, { pattern: 'other.test' }]) })
  const page = await device.openPage(server.getSiteUrl('www.example.test'))
  const popup = await device.openPopup()
  await getTile(popup, FIREFOX.name).click()
  await expectIdentity(page, FIREFOX.uaString)

  await popup.getByRole('button', { name: 'Reset for this site' }).click()
  await expect(popup.getByText('Removed the rule for example.test')).toBeVisible()
  await expectIdentity(page, REAL_USER_AGENT)
  await expectStoredRules(device, ['other.test chrome-win'])

  await popup.getByRole('button', { name: 'Undo' }).click()
  await expectIdentity(page, FIREFOX.uaString)
  await expectStoredRules(device, ['example.test firefox-mac', 'other.test chrome-win'])
})

test('a subdomain can be widened to its whole site without moving the grid', async ({ server, device }) => {
  await device.openPage(server.getSiteUrl('news.example.test'))
  const popup = await device.openPopup()
  const gridBounds = await popup.getByRole('group').boundingBox()
  await getTile(popup, CHROME.name).click()
  const offer = popup.getByRole('button', { name: 'Apply to all of example.test' })
  await expect(offer).toBeVisible()
  expect(await popup.getByRole('group').boundingBox()).toEqual(gridBounds)

  await offer.click()
  await expectStoredRules(device, ['example.test chrome-win'])
  await expectIdentity(await device.openPage(server.getSiteUrl('shop.example.test')), CHROME.uaString)
})

test('"What this site sees" reads the live page and offers Reload when it is outdated', async ({ server, device }) => {
  const identity = buildIdentity({ name: '<img src=x> TV', uaString: 'SmartTV/1.0 <b>"bold"</b>' })
  const page = await device.openPage(server.getSiteUrl('example.test'))
  await device.publishSnapshot({ identities: [identity], rules: buildRules([{ identityId: identity.id }]) })
  const popup = await device.openPopup()
  await expect(getTile(popup, identity.name)).toHaveAttribute('aria-pressed', 'true')
  await popup.getByRole('button', { name: 'What this site sees' }).click()
  await expect(popup.getByText('This page still has an older identity')).toBeVisible()
  await expect(popup.getByRole('code')).toHaveText(REAL_USER_AGENT)

  await popup.getByRole('button', { name: 'Reload' }).click()
  await expectIdentity(page, identity.uaString)
  await expect(popup.getByText(`This page sees ${identity.name}`)).toBeVisible()
  await expect(popup.locator('img')).toHaveCount(0)

  await popup.getByRole('button', { name: 'Copy' }).click()
  await expect(popup.getByRole('button', { name: 'Copied' })).toBeVisible()
  await device.closePopup()
  await page.evaluate(() => document.body.appendChild(document.createElement('input')).focus())
  await page.keyboard.press('ControlOrMeta+V')
  await expect(page.getByRole('textbox')).toHaveValue(identity.uaString)
})

test('arrow keys move in the grid and Enter switches', async ({ server, device }) => {
  const page = await device.openPage(server.getSiteUrl('example.test'))
  const popup = await device.openPopup()
  await expect(getStatusLine(popup)).toHaveText(/^Default/)
  for (const [key, expectedName] of [
    ['ArrowDown', 'Safari (no change)'],
    ['ArrowUp', 'Edge on Windows'],
    ['ArrowRight', 'Edge on Android'],
    ['ArrowDown', 'Safari (no change)'],
    ['ArrowRight', 'Safari on macOS'],
    ['ArrowUp', 'Edge on macOS'],
    ['ArrowUp', 'Firefox on macOS'],
  ] as const) {
    await popup.keyboard.press(key)
    await expect(getTile(popup, expectedName)).toBeFocused()
  }
  await popup.keyboard.press('Enter')
  await expectIdentity(page, FIREFOX.uaString)
  const [command] = await device.extensionPage.evaluate(() => chrome.commands.getAll())
  expect(command).toMatchObject({ name: '_execute_action', shortcut: expect.stringMatching(/U$/) })
})

test('a phone identity offers a phone-sized window', async ({ server, device }) => {
  await device.openPage(server.getSiteUrl('example.test'))
  const popup = await device.openPopup()
  await getTile(popup, 'Safari on iOS').click()
  const pageOpened = device.context.waitForEvent('page', page => !page.url().startsWith(device.extensionOrigin))
  await popup.getByRole('button', { name: 'Open window' }).evaluate((button: HTMLElement) => button.click())
  await expectIdentity(await pageOpened, getPreset('safari-ios').uaString)
  const windows = await device.extensionPage.evaluate(() => chrome.windows.getAll({ windowTypes: ['popup'] }))
  expect(windows).toMatchObject([{ width: 402 }])
})
