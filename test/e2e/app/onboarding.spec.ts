import { getButton, getHeading, openRules } from './appControls'
import { expect, test } from './fixtures'

test('acceptance 1: a fresh install leads through onboarding to an empty rule list', async ({ openApp }) => {
  const app = await openApp()
  await expect(app.getByText('Step 1 of 4')).toBeInViewport()
  await app.evaluate(`for (const type of ['scroll', 'scrollend']) {
    addEventListener(type, () => (window.lastScrollEvent = type), { capture: true })
  }`)
  for (const stepNumber of [2, 3, 4]) {
    await getButton(app, 'Next').click()
    await expect(app.getByText(`Step ${stepNumber} of 4`)).toBeInViewport()
  }
  await expect(app.getByText('The extension is on', { exact: true })).toBeInViewport({ ratio: 1 })

  // Chromium can finish a running smooth scroll, at its old offset, after the app has realigned the resized pages.
  await app.waitForFunction("lastScrollEvent === 'scrollend'")
  await app.setViewportSize({ width: 1000, height: 800 })
  await expect(getHeading(app, 'Try it from the toolbar'), 'a resize keeps the step').toBeInViewport({ ratio: 1 })
  await getButton(app, 'Done').click()

  await expect(getHeading(app, 'Enabled')).toBeVisible()
  await expect(getButton(app, 'Rules, 0 rules')).toBeVisible()
  await expect(getButton(app, 'Back')).toBeHidden()
  await openRules(app)
  await expect(getHeading(app, 'No rules yet')).toBeVisible()
})
