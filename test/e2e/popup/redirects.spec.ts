import { getStatusLine, getTile } from '../../support/popupControls'
import { getPreset } from '../../support/records'
import { expect, expectIdentity, test } from '../fixtures'

import { expectStoredRules } from './assertions'

const CHROME = getPreset('chrome-win')

test.describe('on a phone', () => {
  test.use({ deviceOptions: { contextOptions: { userAgent: getPreset('safari-ios').uaString } } })

  test('a desktop identity on m. reaches the www. site', async ({ server, device }) => {
    const page = await device.openPage(server.getSiteUrl('www.shop.test', '/adaptive'))
    await expect(page).toHaveURL(server.getSiteUrl('m.shop.test', '/adaptive'))
    const popup = await device.openPopup()
    await getTile(popup, CHROME.name).click()
    await expect(page).toHaveURL(server.getSiteUrl('www.shop.test', '/adaptive'))
    await expectIdentity(page, CHROME.uaString)
    await expect(popup.getByRole('heading')).toHaveText('www.shop.test')
    await expect(getStatusLine(popup)).toHaveText('Rule: DOMAIN shop.test → Chrome on Windows')
    await expect(popup.getByRole('button', { name: 'Reopen' })).toHaveCount(0)
  })
})

test('a phone identity on www. reaches the m. site', async ({ server, device }) => {
  const phone = getPreset('chrome-android')
  const page = await device.openPage(server.getSiteUrl('www.shop.test', '/adaptive'))
  await getTile(await device.openPopup(), phone.name).click()
  await expect(page).toHaveURL(server.getSiteUrl('m.shop.test', '/adaptive'))
  await expectIdentity(page, phone.uaString)
})

for (const urlPath of ['/header-check', '/script-check']) {
  test(`the page behind /unsupported can be reopened after ${urlPath}`, async ({ server, device }) => {
    const url = server.getSiteUrl('video.test', `${urlPath}?id=1`)
    const page = await device.context.newPage()
    await page.goto(url, { waitUntil: 'commit' })
    await expect(page).toHaveURL(server.getSiteUrl('video.test', '/unsupported'))
    await device.waitForInstallation()
    const popup = await device.openPopup()
    await getTile(popup, 'Firefox on Windows').click()
    await expectIdentity(page, getPreset('firefox-win').uaString)
    await expectStoredRules(device, ['video.test firefox-win'])
    await device.stopBackground()

    await getTile(popup, CHROME.name).click()
    await expectIdentity(page, CHROME.uaString)
    await popup.getByRole('button', { name: 'Reopen', exact: true }).click()
    await expect(page).toHaveURL(url)
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('video.test')
  })
}

test('reopening a URL on another host switches that host too', async ({ server, device }) => {
  server.addRoute('/app', request =>
    request.headers.get('User-Agent') === CHROME.uaString
      ? undefined
      : new Response(null, { status: 302, headers: { Location: server.getSiteUrl('help.test', '/unsupported') } }),
  )
  const page = await device.openPage(server.getSiteUrl('video.test', '/app'))
  const popup = await device.openPopup()
  await getTile(popup, CHROME.name).click()
  await popup.getByRole('button', { name: 'Switch and reopen' }).click()
  await expect(page).toHaveURL(server.getSiteUrl('video.test', '/app'))
  await expectStoredRules(device, ['help.test chrome-win', 'video.test chrome-win'])
})
