import { REAL_USER_AGENT } from '../../../dev/chromium'
import { readStoredRules } from '../../support/readStoredRules'
import { buildDomainRules, buildRules, getPreset } from '../../support/records'

import {
  addRule,
  expectRuleRows,
  getButton,
  getRuleButton,
  getRuleHandle,
  getRuleSwitch,
  getStatus,
  openRules,
} from './appControls'
import { expect, test } from './fixtures'
import { dropRule, getCenter, startRuleDrag, startRuleSwipe } from './ruleGestures'

const CHROME = getPreset('chrome-win')
const FIREFOX = getPreset('firefox-mac')

const buildChromeRules = (...patterns: string[]) => buildRules(patterns.map(pattern => ({ pattern })))
const toChromeRows = (...patterns: string[]) => patterns.map(pattern => `${pattern}, DOMAIN, ${CHROME.name}`)

test('acceptance 5: dragging the second rule above the first changes the identity', async ({
  openApp,
  expectSiteIdentity,
}) => {
  const app = await openApp({ data: {}, path: '/rules' })
  await addRule(app, { pattern: 'example.test', identityName: CHROME.name })
  await addRule(app, { pattern: 'www.example.test', identityName: FIREFOX.name })
  await expectSiteIdentity('www.example.test', CHROME.uaString)

  const firstHandle = getRuleHandle(app, 'example.test')
  const secondRowCenter = await getCenter(getRuleHandle(app, 'www.example.test'))
  await startRuleDrag(app, 'www.example.test', (await getCenter(firstHandle)).y)
  await expect.poll(() => getCenter(firstHandle), 'the gap moves before the drop').toEqual(secondRowCenter)
  await dropRule(app)

  await expectRuleRows(app, ['www.example.test, DOMAIN, Firefox on macOS', ...toChromeRows('example.test')])
  await expect(app.getByRole('dialog')).toBeHidden()
  await expectSiteIdentity('www.example.test', FIREFOX.uaString)
})

test('acceptance 9: a rule that is off leaves its site to the default identity', async ({
  openApp,
  expectSiteIdentity,
}) => {
  const data = { rules: buildChromeRules('example.test', 'other.test'), settings: { defaultIdentityId: FIREFOX.id } }
  const app = await openApp({ data, path: '/rules' })
  await expect(getStatus(app, '2 rules, 2 active')).toBeVisible()
  await expectSiteIdentity('example.test', CHROME.uaString)

  await getRuleSwitch(app, 'example.test').uncheck()
  await expect(getStatus(app, '2 rules, 1 active')).toBeVisible()
  await expectSiteIdentity('example.test', FIREFOX.uaString)
})

test('a drag autoscrolls to both ends of a long list with rows of different heights', async ({ openApp, device }) => {
  const rules = buildDomainRules(60).map((rule, index) =>
    index % 3 === 2 ? { ...rule, pattern: `${'subdomain.'.repeat(5)}${rule.pattern}` } : rule,
  )
  const otherPatterns = rules.map(rule => rule.pattern).filter(pattern => pattern !== 'site1.test')
  const readPatterns = async () => (await readStoredRules(device.ruleStore)).map(rule => rule.pattern)
  const app = await openApp({ data: { rules }, path: '/rules' })
  const list = app.getByTestId('rule-list')
  const { y: listTop, height: listHeight } = (await list.boundingBox())!
  const lastHandle = getRuleHandle(app, otherPatterns.at(-1)!)

  await startRuleDrag(app, 'site1.test', listTop + listHeight - 2)
  await expect
    .poll(async () => {
      const { y, height } = (await lastHandle.boundingBox())!
      return Math.round(y + height - (await app.getByTestId('dragged-rule').boundingBox())!.y)
    }, 'the last row ends where the dragged row starts')
    .toBeCloseTo(0)
  expect(await app.getByTestId('rule-row').count()).toBeLessThan(40)
  await dropRule(app)
  await expect.poll(readPatterns).toEqual([...otherPatterns, 'site1.test'])

  await startRuleDrag(app, 'site1.test', listTop + 2)
  await expect(list).toHaveJSProperty('scrollTop', 0)
  await dropRule(app)
  await expect.poll(readPatterns).toEqual(['site1.test', ...otherPatterns])
})

test('the list scrolls to a new rule, keeps its position after an edit, and cannot be dragged in a search', async ({
  openApp,
}) => {
  const app = await openApp({ data: { rules: buildDomainRules(500) }, path: '/rules' })
  await app.getByRole('searchbox').fill('site49')
  await expect(getStatus(app, '11 of 500 rules')).toBeVisible()
  const handleCenter = await getCenter(getRuleHandle(app, 'site490.test'))
  await app.mouse.move(handleCenter.x, handleCenter.y)
  await app.mouse.down()
  await app.mouse.move(handleCenter.x, handleCenter.y + 200, { steps: 8 })
  await expect(app.getByTestId('dragged-rule')).toBeHidden()
  await app.mouse.move(handleCenter.x, handleCenter.y)
  await app.mouse.up()
  await app.getByRole('dialog', { name: 'Rule 491 of 500' }).getByRole('button', { name: 'Close' }).click()

  await addRule(app, { pattern: 'new.test' })
  await expect(getRuleButton(app, 'new.test')).toBeInViewport()
  await getRuleButton(app, 'site498.test').click()
  await getButton(app, 'Back').click()
  await expect(getRuleButton(app, 'site498.test')).toBeInViewport()
  expect(await app.getByTestId('rule-row').count()).toBeLessThan(40)
})

test('a swipe deletes a rule, and Undo restores its position', async ({ openApp, expectSiteIdentity }) => {
  const app = await openApp({ data: { rules: buildChromeRules('a.test', 'b.test', 'c.test') }, path: '/rules' })
  const restingCenter = await getCenter(getRuleButton(app, 'b.test'))
  await expectSiteIdentity('b.test', CHROME.uaString)

  await test.step('a reversed swipe neither deletes nor opens the rule', async () => {
    await startRuleSwipe(app, 'b.test')
    await app.mouse.move(restingCenter.x - 30, restingCenter.y, { steps: 8 })
    await app.mouse.up()
    await expect.poll(() => getCenter(getRuleButton(app, 'b.test'))).toEqual(restingCenter)
  })

  await startRuleSwipe(app, 'b.test')
  await app.mouse.up()
  await expectRuleRows(app, toChromeRows('a.test', 'c.test'))
  await getStatus(app, 'Deleted b.test').getByRole('button', { name: 'Undo' }).click()
  await expectRuleRows(app, toChromeRows('a.test', 'b.test', 'c.test'))
  expect(await getCenter(getRuleButton(app, 'b.test'))).toEqual(restingCenter)

  await startRuleSwipe(app, 'b.test')
  await app.mouse.up()
  await expectRuleRows(app, toChromeRows('a.test', 'c.test'))
  await expectSiteIdentity('b.test', REAL_USER_AGENT)
})

test.describe('with a quota of two domain rules', () => {
  test.use({ deviceOptions: { quotas: { maxRuleCount: 4, maxRegexRuleCount: 4 } } })

  test('the marked rules are those that the browser does not apply', async ({ openApp, expectSiteIdentity }) => {
    const app = await openApp({ data: { rules: buildChromeRules('a.test', 'b.test', 'c.test') } })
    const toMarkedRow = (pattern: string) => `${toChromeRows(pattern)[0]}, Not applied (browser limit)`
    await expectSiteIdentity('b.test', CHROME.uaString)
    await expectSiteIdentity('c.test', REAL_USER_AGENT)
    await openRules(app)
    await expect(getStatus(app, '1 rule not applied (browser limit)')).toBeVisible()
    await expectRuleRows(app, [...toChromeRows('a.test', 'b.test'), toMarkedRow('c.test')])

    await getRuleHandle(app, 'c.test').click()
    await getButton(app, 'Move to top').click()
    await expectRuleRows(app, [...toChromeRows('c.test', 'a.test'), toMarkedRow('b.test')])
    await expectSiteIdentity('c.test', CHROME.uaString)
    await expectSiteIdentity('b.test', REAL_USER_AGENT)
  })
})
