import type { Page } from '@playwright/test'

import { buildIdentity, buildRules, getPreset } from '../../support/records'

import { addRule, expectRuleRows, getButton, getHeading, getTextbox, openRules } from './appControls'
import { expect, test } from './fixtures'

const OLD_ANDROID =
  'Mozilla/5.0 (Linux; Android 6.0; Nexus 5) AppleWebKit/537.36 Chrome/60.0.3112.107 Mobile Safari/537.36'

test.use({ deviceOptions: { contextOptions: { permissions: ['clipboard-read', 'clipboard-write'] } } })

/** Starts on Home and ends in the identity editor. */
async function pasteIdentity(app: Page, name: string, clipboardText: string) {
  await getButton(app, /^Identities,/).click()
  await getButton(app, 'Add custom identity').click()
  await getTextbox(app, 'Name').fill(name)
  await app.evaluate(text => navigator.clipboard.writeText(text), clipboardText)
  await getButton(app, 'Paste').click()
  await expect(getTextbox(app, 'User Agent string')).toHaveValue(clipboardText.trim())
}

async function openRulesFromIdentities(app: Page) {
  await getHeading(app, 'Identities').waitFor()
  await getButton(app, 'Back').click()
  await openRules(app)
}

test('acceptance 6: a site receives the exact string of a pasted custom identity', async ({
  openApp,
  expectSiteIdentity,
}) => {
  const app = await openApp({ data: {} })
  await pasteIdentity(app, 'Old Android', ` ${OLD_ANDROID}\n`)
  await expect(app.getByText('Looks like Chrome 60 on Android')).toBeVisible()
  await getButton(app, 'Save').click()

  await getButton(app, /^Old Android,/).click()
  await getButton(app, 'Copy').click()
  await expect(getButton(app, 'Copied')).toBeVisible()
  expect(await app.evaluate(() => navigator.clipboard.readText())).toBe(OLD_ANDROID)
  await getButton(app, 'Close').click()

  await openRulesFromIdentities(app)
  await addRule(app, { pattern: 'example.test', identityName: 'Old Android' })
  await expectSiteIdentity('example.test', OLD_ANDROID)
})

test('acceptance 7: a string with a line break is refused', async ({ openApp }) => {
  const app = await openApp({ data: {} })
  await pasteIdentity(app, 'Two lines', OLD_ANDROID.replace(' Chrome', '\nChrome'))
  await getButton(app, 'Save').click()
  await expect(app.getByRole('alert')).toContainText('cannot contain a line break')

  await getButton(app, 'Back').click()
  await getButton(app, 'Discard changes').click()
  await expect(getButton(app, /Paste a User Agent string to add one/)).toBeVisible()
})

test('acceptance 11: deleting a used identity switches its rules to the default', async ({
  openApp,
  expectSiteIdentity,
}) => {
  const identity = buildIdentity()
  const rules = buildRules(['a.test', 'b.test'].map(pattern => ({ pattern, identityId: identity.id })))
  const app = await openApp({ data: { identities: [identity], rules } })
  await getButton(app, /^Default identity,/).click()
  await app.getByRole('radio', { name: 'Firefox on macOS' }).click()
  await expectSiteIdentity('a.test', identity.uaString)

  await getButton(app, /^Identities,/).click()
  await getButton(app, /^Crawler, 2 rules/).click()
  await getButton(app, 'Edit').click()
  await getButton(app, 'Delete identity').click()
  await expect(app.getByText('2 rules use this identity')).toBeVisible()
  await getButton(app, 'Delete and switch to default').click()

  await openRulesFromIdentities(app)
  await expectRuleRows(app, ['a.test, DOMAIN, Default', 'b.test, DOMAIN, Default'])
  for (const { pattern } of rules) await expectSiteIdentity(pattern, getPreset('firefox-mac').uaString)
})
