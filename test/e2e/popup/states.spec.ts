import { expect, type Page } from '@playwright/test'

import { findViolations } from '../../support/findViolations'
import { getStatusLine, getTile } from '../../support/popupControls'
import { POPUP_SCENARIOS } from '../../support/popupScenarios'

import { POPUP_LAYOUTS, test } from './standInFixtures'

const { iphone, mac, narrow, largeText } = POPUP_LAYOUTS

const getGridBounds = (popup: Page) => popup.getByRole('group').boundingBox()

for (const [name, scenario] of Object.entries(POPUP_SCENARIOS)) {
  test(`the ${name} state passes axe and does not overflow`, async ({ showScenario }) => {
    for (const [layout, colorScheme] of [
      [narrow, 'light'],
      [largeText, 'dark'],
    ] as const) {
      const popup = await showScenario(scenario, layout)
      await popup.emulateMedia({ colorScheme })
      expect(await findViolations(popup)).toEqual([])
      expect(await popup.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(layout.width)
    }
  })
}

test('all 19 tiles fit in 375 × 400, and the first three rows in the top 300 px', async ({ showScenario }) => {
  for (const layout of [mac, iphone]) {
    const popup = await showScenario(POPUP_SCENARIOS.longHost, layout)
    const tiles = await popup.getByRole('group').getByRole('button').all()
    const bounds = await Promise.all(tiles.map(async tile => (await tile.boundingBox())!))
    expect(bounds).toHaveLength(19)
    for (const [index, { y, width, height }] of bounds.entries()) {
      expect(y + height).toBeLessThanOrEqual(index < 15 ? 300 : 400)
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44)
    }
  }
})

test('the grid keeps its loading position in every state', async ({ showScenario }) => {
  const expectedBounds = await getGridBounds(await showScenario(POPUP_SCENARIOS.loading, iphone))
  for (const name of [
    'noRule',
    'pausedBelowWinner',
    'browserLimit',
    'offers',
    'privateTab',
    'internationalHost',
  ] as const) {
    expect(await getGridBounds(await showScenario(POPUP_SCENARIOS[name], iphone)), name).toEqual(expectedBounds)
  }
})

test('markup in a pattern is text, and an international host shows its punycode', async ({ showScenario }) => {
  await expect(getStatusLine(await showScenario(POPUP_SCENARIOS.pausedBelowWinner, mac))).toContainText('/<b>/')
  const popup = await showScenario(POPUP_SCENARIOS.internationalHost, mac)
  await expect(popup.getByRole('heading')).toHaveText('bücher.example xn--bcher-kva.example')
  const readableHost = (await showScenario(POPUP_SCENARIOS.internationalHost, narrow)).getByTitle('bücher.example')
  expect(await readableHost.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0)
})

test('granting access shows the picker and reloads the tab', async ({ showScenario }) => {
  const popup = await showScenario(POPUP_SCENARIOS.noAccess, mac)
  await popup.evaluate('delete answers.tabProblem')
  await popup.getByRole('button', { name: 'Allow on all websites' }).click()
  await expect(getTile(popup, 'Chrome on Windows')).toBeVisible()
  await expect
    .poll(() => popup.evaluate('calls'))
    .toEqual([
      ['request', { origins: ['*://*/*'] }],
      ['reload', 1, { bypassCache: true }],
    ])
})

test('Retry asks the background again, and the header button opens the app', async ({ showScenario }) => {
  const state = await (await showScenario(POPUP_SCENARIOS.active, mac)).evaluate('JSON.stringify(answers.state)')
  const popup = await showScenario(POPUP_SCENARIOS.noAnswer, mac)
  await popup.evaluate(`answers.state = ${state}`)
  await popup.getByRole('button', { name: 'Retry' }).click()
  await expect(getStatusLine(popup)).toHaveText('Rule: DOMAIN example.com → Chrome on Windows')

  await popup.evaluate('window.close = () => {}')
  await popup.getByRole('button', { name: 'Open all rules in the Siteguise app' }).click()
  expect(await popup.evaluate('calls')).toEqual([['update', { url: 'siteguise://rules' }]])
})
