import type { Locator, Page } from '@playwright/test'

import { REAL_USER_AGENT } from '../../../dev/chromium'
import { getPreset } from '../../support/records'

import {
  expectRuleRows,
  getButton,
  getHeading,
  getRuleHandle,
  getRuleSwitch,
  getStatus,
  getTextbox,
} from './appControls'
import { expect, test } from './fixtures'

const MAX_TAB_COUNT = 60
const WINDOWS = getPreset('chrome-win')
const ANDROID = getPreset('chrome-android')

async function focusWithTabKey(control: Locator) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate(element => element === document.activeElement)) return
    await control.page().keyboard.press('Tab')
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_COUNT} Tab presses`)
}

async function pressWithKeyboard(control: Locator, key = 'Enter') {
  await focusWithTabKey(control)
  await control.page().keyboard.press(key)
}

async function typeText(textbox: Locator, text: string) {
  await focusWithTabKey(textbox)
  await textbox.page().keyboard.type(text)
}

async function selectInSheet(opener: Locator, option: Locator) {
  await pressWithKeyboard(opener)
  await opener.page().getByRole('dialog').waitFor()
  await pressWithKeyboard(option)
  await option.waitFor({ state: 'detached' })
}

async function fillNewRule(app: Page, matchType: string, pattern: string, identityName: string) {
  await pressWithKeyboard(getButton(app, 'New rule'))
  await pressWithKeyboard(app.getByRole('radio', { name: matchType }), 'Space')
  await typeText(getTextbox(app, 'Pattern'), pattern)
  await selectInSheet(getButton(app, /^Identity,/), app.getByRole('radio', { name: identityName }))
}

async function submitRule(app: Page) {
  await pressWithKeyboard(getButton(app, 'Save'))
  await getHeading(app, 'Rules').waitFor()
}

test('overlapping prefix and regex rules on a local port, by keyboard alone', async ({
  openApp,
  server,
  expectSiteIdentity,
}) => {
  const prefix = `http://localhost:${server.sitePort}/app`
  const regex = '^http://localhost:\\d+/app/(admin|qa)'
  const prefixRow = `${prefix}, PREFIX, ${WINDOWS.name}`
  const regexRow = `${regex}, REGEX, ${ANDROID.name}`
  const app = await openApp({ data: {}, kind: 'mac' })
  await pressWithKeyboard(getButton(app, /^Rules,/))

  await fillNewRule(app, 'PREFIX', prefix, WINDOWS.name)
  await submitRule(app)
  await fillNewRule(app, 'REGEX', regex, ANDROID.name)
  await typeText(getTextbox(app, 'Test a URL'), `localhost:${server.sitePort}/app/qa`)
  await expect(getStatus(app, 'Matches')).toBeVisible()
  await expect(getStatus(app, 'An earlier rule wins this URL')).toContainText(`PREFIX ${prefix} → ${WINDOWS.name}`)
  await submitRule(app)
  await expectSiteIdentity('localhost', WINDOWS.uaString, '/app/qa')

  await selectInSheet(getRuleHandle(app, regex), getButton(app, 'Move up'))
  await expectRuleRows(app, [regexRow, prefixRow])
  await expect(getRuleHandle(app, regex)).toBeFocused()
  await expectSiteIdentity('localhost', ANDROID.uaString, '/app/qa')
  await expectSiteIdentity('localhost', WINDOWS.uaString, '/app/home')

  await selectInSheet(getRuleHandle(app, regex), getButton(app, 'Delete rule'))
  await expectRuleRows(app, [prefixRow])
  await pressWithKeyboard(getButton(app, 'Undo'))
  await expectRuleRows(app, [regexRow, prefixRow])

  await pressWithKeyboard(getRuleSwitch(app, prefix), 'Space')
  await expectSiteIdentity('localhost', REAL_USER_AGENT, '/app/home')
})
