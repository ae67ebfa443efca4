import { screen } from '@testing-library/react-native'

import { createFakeCloud } from '../../dev/cloud/fakeCloud'
import { createFakeSyncTransport } from '../../dev/FakeSyncTransport'
import { createTestServices, pressControl, renderApp } from '../../test/app/renderApp'
import { buildRules, type SnapshotFields } from '../../test/support/records'

jest.useFakeTimers()

async function openSettings(fields: SnapshotFields = {}, services = createTestServices()) {
  const app = await renderApp({ rules: buildRules([{}]), ...fields }, services)
  await pressControl(/^Settings/)
  return app
}

test('shows the rule counter, the privacy statement and the version, and reopens onboarding', async () => {
  await openSettings()
  expect(screen.getByText('1 rule, 1 active')).toBeOnTheScreen()
  expect(screen.getByText(/Siteguise has no accounts, analytics or servers/)).toBeOnTheScreen()
  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen()
  await pressControl(/^Reopen onboarding/)
  expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen()
})

test('turning sync off keeps the rules', async () => {
  await openSettings()
  await pressControl('iCloud sync', 'switch')
  expect(await screen.findByText('iCloud sync is off')).toBeOnTheScreen()
  expect(screen.getByText('1 rule, 1 active')).toBeOnTheScreen()
})

test('says why sync turned off after an account change', async () => {
  const cloud = createFakeCloud()
  await openSettings({}, createTestServices({ syncTransport: createFakeSyncTransport(cloud, 'phone') }))
  await screen.findByText(/^Synced with iCloud/)

  cloud.configureDevice('phone', { accountId: 'second-account' })
  expect(await screen.findByText(/A different iCloud account signed in/)).toBeOnTheScreen()
  expect(screen.getByRole('switch', { name: 'iCloud sync' })).not.toBeChecked()
})

test('shows progress during an import, then what was imported and why entries were skipped', async () => {
  const { services } = await openSettings()
  const entries = ['new.test', 'example.test'].map(pattern => ({ pattern, matchType: 'domain', identityId: 'none' }))
  let finishReading = () => {}
  const content = new Promise<string>(resolve => (finishReading = () => resolve(JSON.stringify(entries))))
  jest.spyOn(services.files, 'pickFile').mockResolvedValue({ byteCount: 200, readText: () => content })

  await pressControl(/^Import rules/)
  expect(screen.getByRole('progressbar')).toBeOnTheScreen()
  finishReading()
  expect(await screen.findByText('Imported 1 rule, skipped 1')).toBeOnTheScreen()
  expect(screen.getByText('1 skipped: Rule already exists')).toBeOnTheScreen()
  expect(screen.getByText('example.test')).toBeOnTheScreen()
  expect(screen.getByText('2 rules, 2 active')).toBeOnTheScreen()
})

test('reports a refused import, a failed file picker and a failed export', async () => {
  const { services } = await openSettings()
  jest.spyOn(services.files, 'exportFile').mockRejectedValue(new Error('Disk full'))
  jest
    .spyOn(services.files, 'pickFile')
    .mockResolvedValueOnce({ byteCount: 60_000_000, readText: async () => '[]' })
    .mockRejectedValueOnce(new Error('No access'))

  await pressControl(/^Import rules/)
  expect(await screen.findByText(/limit of 50 MB/)).toBeOnTheScreen()
  await pressControl(/^Import rules/)
  expect(await screen.findByText('The file could not be opened.')).toBeOnTheScreen()
  await pressControl(/^Export rules/)
  expect(await screen.findByText(/The export could not be saved/)).toBeOnTheScreen()
})

test.each([
  [true, /^Synced with iCloud/, /from every device/, 'Reset all devices'],
  [false, /sync is off/, /other devices keep their data/, 'Reset this device'],
])('with syncEnabled %s, the reset confirmation states its scope', async (syncEnabled, syncText, scopeText, label) => {
  await openSettings({ settings: { syncEnabled } })
  await screen.findByText(syncText)
  await pressControl(/^Reset all data/)
  expect(screen.getByText(scopeText)).toBeOnTheScreen()
  await pressControl('Cancel')
  expect(screen.getByText('1 rule, 1 active')).toBeOnTheScreen()

  await pressControl(/^Reset all data/)
  await pressControl(label)
  expect(await screen.findByText('All data was reset')).toBeOnTheScreen()
  expect(screen.getByText('0 rules')).toBeOnTheScreen()
})
