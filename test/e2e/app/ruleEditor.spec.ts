import { REAL_USER_AGENT } from '../../../dev/chromium'
import { readStoredRules } from '../../support/readStoredRules'
import { buildRule, getPreset } from '../../support/records'

import {
  addRule,
  expectRuleRows,
  getButton,
  getHeading,
  getRuleButton,
  getStatus,
  getTextbox,
  openRules,
  saveRule,
  selectIdentity,
} from './appControls'
import { failLocalWrites } from './failLocalWrites'
import { expect, test } from './fixtures'

const CHROME = getPreset('chrome-win')

test('acceptance 2: the first rule has a DOMAIN badge and is counted', async ({ openApp }) => {
  const app = await openApp({ data: {} })
  await openRules(app)
  await expect(getHeading(app, 'No rules yet')).toBeVisible()
  await getButton(app, 'Add rule').click()
  await getTextbox(app, 'Pattern').fill('example.com')
  await selectIdentity(app, CHROME.name)
  await saveRule(app)

  await expectRuleRows(app, ['example.com, DOMAIN, Chrome on Windows'])
  await expect(getRuleButton(app, 'example.com').getByText('DOMAIN', { exact: true })).toBeVisible()
  await expect(getStatus(app, /^1 rule, 1 active$/)).toBeVisible()
})

test('acceptance 3: a subdomain matches, and a host with the same ending does not', async ({ openApp }) => {
  const app = await openApp({ data: { rules: [buildRule({ pattern: 'example.com' })] }, path: '/rules' })
  await getRuleButton(app, 'example.com').click()
  await getTextbox(app, 'Test a URL').fill('https://www.example.com/a')
  await expect(getStatus(app, 'Matches')).toBeVisible()
  await getTextbox(app, 'Test a URL').fill('https://notexample.com')
  await expect(getStatus(app, 'No match')).toBeVisible()
  await expect(getStatus(app, 'Matches')).toBeHidden()
})

test('acceptance 4: an invalid regex is refused, and leaving with it asks first', async ({ openApp, device }) => {
  const app = await openApp({ data: {}, path: '/rules' })
  await getButton(app, 'Add rule').click()
  await app.getByRole('radio', { name: 'REGEX' }).check()
  await getTextbox(app, 'Pattern').fill('(abc')
  await getButton(app, 'Save').click()
  await expect(app.getByRole('alert')).toContainText('Unterminated group')
  await expect(getTextbox(app, 'Pattern')).toBeFocused()

  await getButton(app, 'Back').click()
  await getButton(app, 'Keep editing').click()
  await expect(getTextbox(app, 'Pattern')).toHaveValue('(abc')
  await getButton(app, 'Back').click()
  await getButton(app, 'Discard changes').click()
  await expect(getHeading(app, 'No rules yet')).toBeVisible()
  expect(await readStoredRules(device.ruleStore)).toEqual([])
})

test('a pasted *.site.test is stored as site.test and covers cdn.site.test', async ({
  openApp,
  device,
  expectSiteIdentity,
}) => {
  const app = await openApp({ data: {}, path: '/rules' })
  await getButton(app, 'Add rule').click()
  await getTextbox(app, 'Pattern').fill(' *.Site.test ')
  await expect(app.getByText('Covers site.test and all its subdomains.')).toBeVisible()
  await saveRule(app)

  await expect.poll(() => readStoredRules(device.ruleStore)).toMatchObject([{ pattern: 'site.test' }])
  await expectSiteIdentity('cdn.site.test', CHROME.uaString)
  await expectSiteIdentity('website.test', REAL_USER_AGENT)
})

test('a failed save is shown, and the rule is stored once storage works again', async ({ openApp }) => {
  const app = await openApp({ data: {}, path: '/rules' })
  const restoreWrites = await failLocalWrites(app)
  await addRule(app, { pattern: 'example.test' })
  await expect(app.getByRole('alert')).toContainText('not saved')
  await expectRuleRows(app, ['example.test, DOMAIN, Chrome on Windows'])

  await restoreWrites()
  await expect(app.getByRole('alert')).toBeHidden()
  await app.reload()
  await expectRuleRows(app, ['example.test, DOMAIN, Chrome on Windows'])
})
