import { getStatusLine, getTile } from '../../support/popupControls'
import { readStoredRules } from '../../support/readStoredRules'
import { buildRules, getPreset } from '../../support/records'

import { expectRuleRows, getButton, getRuleButton, getTextbox, openRules, saveRule } from './appControls'
import { expect, expectIdentity, test } from './fixtures'

test.use({ deviceOptions: { contextOptions: { viewport: null } } })

const FIREFOX = getPreset('firefox-mac')
const EDGE = getPreset('edge-win')

test('acceptance 8: a tap in the popup adds a rule that the app shows', async ({ openApp, server, device }) => {
  const app = await openApp({ data: {} })
  const page = await device.openPage(server.getSiteUrl('example.test'))
  const popup = await device.openPopup()
  await getTile(popup, FIREFOX.name).click()
  await expectIdentity(page, FIREFOX.uaString)
  await expect(getStatusLine(popup)).toHaveText('Rule: DOMAIN example.test → Firefox on macOS')
  await device.closePopup()

  await app.bringToFront()
  await expect(getButton(app, 'Rules, 1 rule, 1 active')).toBeVisible()
  await openRules(app)
  await expectRuleRows(app, ['example.test, DOMAIN, Firefox on macOS'])
})

test('concurrent edits from the popup and the app are all kept', async ({ openApp, server, device }) => {
  const app = await openApp({ data: { rules: buildRules([{ pattern: 'news.example.test' }]) }, path: '/rules' })
  await getRuleButton(app, 'news.example.test').click()
  await getTextbox(app, 'Pattern').fill('example.test')

  const page = await device.openPage(server.getSiteUrl('news.example.test'))
  await getTile(await device.openPopup(), FIREFOX.name).click()
  await expectIdentity(page, FIREFOX.uaString)
  await expect(getButton(app, `Identity, ${FIREFOX.name}`)).toBeVisible()
  await expect(getTextbox(app, 'Pattern')).toHaveValue('example.test')
  await device.closePopup()

  await page.goto(server.getSiteUrl('other.test'))
  const popup = await device.openPopup()
  await Promise.all([getTile(popup, EDGE.name).click(), saveRule(app)])

  await expectRuleRows(app, ['example.test, DOMAIN, Firefox on macOS', 'other.test, DOMAIN, Edge on Windows'])
  await expect
    .poll(() => readStoredRules(device.ruleStore))
    .toMatchObject([
      { pattern: 'example.test', identityId: FIREFOX.id },
      { pattern: 'other.test', identityId: EDGE.id },
    ])
})
