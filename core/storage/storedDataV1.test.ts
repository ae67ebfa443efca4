import { createFakeCloud, DEFAULT_ACCOUNT_ID } from '../../dev/cloud/fakeCloud'
import fixture from '../../test/fixtures/storedDataV1.json'
import { createMemoryDevice, listLivePatterns } from '../../test/support/memoryDevice'

import { readExtensionSummary } from './extensionSummary'

// Every release must open this fixture whole. Add another for a new format version, and never edit this one.
const FIXTURE_TIME = '2026-02-02T00:00:00.000Z'
const SYNCED_PATTERNS = ['example.test', 'http://localhost:3000/', '^https://qa\\d+\\.example\\.org/']
const storedData = JSON.parse(fixture.asyncStorage['siteguise.data'])

function restoreDevice() {
  const device = createMemoryDevice(createFakeCloud(), 'a', { nowMs: Date.parse(FIXTURE_TIME) })
  for (const [key, value] of Object.entries(fixture.asyncStorage)) device.items.set(key, value)
  for (const [path, content] of Object.entries(fixture.container)) device.files.set(path, content)
  return device
}

test('the app opens its own copy, the change file and the status file', async () => {
  const { startApp, ruleStore, clock } = restoreDevice()
  const app = await startApp()
  const { pendingChanges, ...data } = app.getData()
  expect(app.getProblem()).toBeNull()
  expect(data).toMatchObject({
    rules: [...storedData.rules, { pattern: 'popup.test' }],
    identities: [{ ...storedData.identities[0], name: 'Büro kiosk' }],
    settings: { defaultIdentityId: 'firefox-mac', syncEnabled: true, onboardingDone: true, lastSyncAt: FIXTURE_TIME },
    purgeLog: storedData.purgeLog,
    lastServerToken: storedData.lastServerToken,
    accountId: 'first-account',
  })
  expect([...pendingChanges.values()]).toMatchObject([...storedData.pendingChanges, { id: data.rules.at(-1).id }])
  expect(await readExtensionSummary(ruleStore, null, clock.nowMs)).toMatchObject({ state: 'enabled' })
})

test.each([
  ['the container', {}, ['popup.test']],
  ['its cache', { ...fixture.extensionCache }, ['popup.test', 'outbox.test']],
])('the extension opens %s', async (_description, cache, popupPatterns) => {
  const extension = await restoreDevice().startExtension(cache)
  if (!('snapshot' in cache)) await extension.synchronize()
  expect(listLivePatterns(extension.getData())).toEqual([...SYNCED_PATTERNS, ...popupPatterns])
  expect(extension.getData()).toMatchObject({ identities: storedData.identities, defaultIdentityId: 'firefox-mac' })
})

test('a new device opens the CloudKit records', async () => {
  const cloud = createFakeCloud()
  for (const record of fixture.cloudRecords) cloud.saveZone(DEFAULT_ACCOUNT_ID).saveRecord(record)
  const { syncDependencies } = await createMemoryDevice(cloud).startApp()
  expect(await syncDependencies.transport.getStatus()).toEqual({ accountId: DEFAULT_ACCOUNT_ID })
  expect(await syncDependencies.transport.pullChanges(null)).toMatchObject({
    records: [...storedData.identities, ...[...SYNCED_PATTERNS, 'deleted.test'].map(pattern => ({ pattern }))],
    ignoredKeys: [],
    purgeLog: storedData.purgeLog,
  })
})
