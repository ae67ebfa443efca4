import { screen, waitFor } from '@testing-library/react-native'

import type { ExtensionStatus } from '../../core/storage/containerFiles'
import { DAY_MS, toTimestamp } from '../../core/timestamps'
import { createFakeSyncTransport } from '../../dev/FakeSyncTransport'
import { createTestServices, pressControl, renderApp } from '../../test/app/renderApp'
import { writeExtensionStatus } from '../../test/support/extensionStatus'
import { buildRules } from '../../test/support/records'

jest.useFakeTimers()

async function renderWithStatus(fields: Partial<ExtensionStatus>) {
  const services = createTestServices()
  await writeExtensionStatus(services.container, fields)
  await renderApp({}, services)
}

test('without a heartbeat, shows Not detected and reopens onboarding', async () => {
  await renderApp()
  expect(screen.getByText('Not detected')).toBeOnTheScreen()
  await pressControl('Set up the extension')
  expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen()
})

test.each([
  [2.1 * 3_600_000, 'Enabled', 'Last active 2 hours ago'],
  [8.5 * DAY_MS, 'Unknown', 'Last active 8 days ago'],
])('a heartbeat %d ms old shows %s', async (ageMs, expectedStatus, expectedAge) => {
  await renderWithStatus({ heartbeatAt: toTimestamp(Date.now() - ageMs) })
  expect(screen.getByText(expectedStatus)).toBeOnTheScreen()
  expect(screen.getByText(expectedAge)).toBeOnTheScreen()
})

test('reports the browser limit, and leads from missing website access to its step', async () => {
  await renderWithStatus({ hasWebsiteAccess: false, unappliedRuleCount: 1214 })
  expect(screen.getByText('1,214 rules not applied (browser limit)')).toBeOnTheScreen()
  await pressControl('Allow all websites')
  expect(await screen.findByText('Step 3 of 4')).toBeOnTheScreen()
})

test('counts the rules and shows the last sync time', async () => {
  await renderApp({ rules: buildRules([{ pattern: 'a.test' }, { pattern: 'b.test', enabled: false }]) })
  expect(screen.getByText('2 rules, 1 active')).toBeOnTheScreen()
  expect(await screen.findByText('Synced with iCloud just now')).toBeOnTheScreen()
})

test('stores a preset as the default identity, and null for no change', async () => {
  const { readSnapshot } = await renderApp()
  await pressControl('Default identity, Safari (no change)')
  expect(screen.queryByRole('radio', { name: /^Default/ })).toBeNull()
  await pressControl('Firefox on macOS', 'radio')
  await waitFor(async () => expect((await readSnapshot()).settings.defaultIdentityId).toBe('firefox-mac'))

  await pressControl('Default identity, Firefox on macOS')
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Firefox on macOS')
  await pressControl(/^Safari \(no change\)/, 'radio')
  await waitFor(async () => expect((await readSnapshot()).settings.defaultIdentityId).toBeNull())
})

test.each([
  ['offline', 'Waiting to sync', /when iCloud can be reached/],
  ['signedOut', 'Sign in to iCloud to sync', /stays on this device/],
  ['quotaExceeded', 'Sign in to iCloud to sync', /iCloud storage is full/],
] as const)('sync failure %s shows "%s" on Home and Settings', async (mode, expectedTitle, expectedReason) => {
  const syncTransport = createFakeSyncTransport()
  syncTransport.setMode(mode)
  await renderApp({ rules: buildRules([{}]) }, createTestServices({ syncTransport }))
  expect(await screen.findByText(expectedReason)).toBeOnTheScreen()
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen()

  await pressControl(/^Settings/)
  expect(screen.getByText(expectedReason)).toBeOnTheScreen()
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
})
