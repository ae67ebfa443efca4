import type { Page } from '@playwright/test'

import { CONTROLS_PATH } from '../../../dev/cloud/controlsPage'
import { launchDevice } from '../../support/launchDevice'
import { getTile } from '../../support/popupControls'
import { buildRules, getPreset } from '../../support/records'

import { addRule, expectRuleRows, getButton, getStatus, openRules } from './appControls'
import { expect, expectIdentity, test } from './fixtures'

const SYNCED_TEXT = 'Synced with iCloud just now'

/** Changes a setting of device `a` on the simulated iCloud's controls page. */
async function selectCloudOption(controls: Page, setting: 'Mode' | 'Account', label: string) {
  const pageLoad = controls.waitForEvent('load')
  await controls.getByLabel(`${setting} of device a`).selectOption({ label })
  await pageLoad
}

test('acceptance 10: a rule added offline reaches the other device after reconnecting', async ({
  openApp,
  server,
  device,
}) => {
  const controls = await device.openPage(server.origin + CONTROLS_PATH)
  const appB = await openApp({ data: {}, deviceId: 'b' })
  const appA = await openApp({ data: {} })
  await expect(getStatus(appA, SYNCED_TEXT)).toBeVisible()

  await selectCloudOption(controls, 'Mode', 'Offline')
  await openRules(appA)
  await addRule(appA, { pattern: 'example.com', identityName: 'Edge on Windows' })
  await getButton(appA, 'Back').click()
  await expect(getStatus(appA, 'Waiting to sync')).toBeVisible()
  await expect(getButton(appB, /^Rules, 0 rules/)).toBeVisible()

  await selectCloudOption(controls, 'Mode', 'Online')
  await openRules(appB)
  await expectRuleRows(appB, ['example.com, DOMAIN, Edge on Windows'])
  await expect(getStatus(appA, SYNCED_TEXT)).toBeVisible()
})

test('a tap in the popup changes the header on another device once both apps have run', async ({
  appServer,
  server,
  device,
}) => {
  const { name, uaString } = getPreset('firefox-mac')
  const url = server.getSiteUrl('example.test')
  const pageA = await device.openPage(url)
  await getTile(await device.openPopup(), name).click()
  await expectIdentity(pageA, uaString)
  await device.closePopup()

  const deviceB = await launchDevice(server, { deviceId: 'b' })
  try {
    const pageB = await deviceB.openPage(url)
    expect(server.getReceivedUserAgent(url)).not.toBe(uaString)
    await appServer.openApp(device.context)
    await appServer.openApp(deviceB.context, { deviceId: 'b' })
    await expect.poll(() => pageB.goto(url).then(() => server.getReceivedUserAgent(url))).toBe(uaString)
  } finally {
    await deviceB.close()
  }
})

test('Home and Settings show each sync status', async ({ openApp, server, device }) => {
  const controls = await device.openPage(server.origin + CONTROLS_PATH)
  await selectCloudOption(controls, 'Mode', 'Signed out')
  const app = await openApp({ data: { rules: buildRules([{}]) } })
  const expectText = (text: string) => expect(app.getByText(text).filter({ visible: true })).toHaveCount(1)
  await expectText('Sign in to iCloud to sync')
  await selectCloudOption(controls, 'Mode', 'Storage full')
  await expectText('Your iCloud storage is full.')
  await selectCloudOption(controls, 'Mode', 'Online')
  await expectText(SYNCED_TEXT)

  await getButton(app, /^Settings/).click()
  await selectCloudOption(controls, 'Mode', 'Offline')
  await expectText('Waiting to sync')
  await expectText('Last synced')
  const syncSwitch = app.getByRole('switch', { name: 'iCloud sync' })
  await syncSwitch.click()
  await expectText('iCloud sync is off')
  await syncSwitch.click()
  await expectText('Waiting to sync')

  await selectCloudOption(controls, 'Account', 'Second account')
  await selectCloudOption(controls, 'Mode', 'Slow')
  await expectText('A different iCloud account signed in.')
  await expect(syncSwitch).not.toBeChecked()
  await Promise.all([expectText('Syncing…'), syncSwitch.click()])
  await expectText('iCloud is taking longer than usual.')
  await selectCloudOption(controls, 'Mode', 'Online')
  await expectText(SYNCED_TEXT)
  await getButton(app, 'Back').click()
  await expect(getButton(app, 'Rules, 1 rule, 1 active')).toBeVisible()
})
