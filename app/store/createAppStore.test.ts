import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

import { createFakeCloud } from '../../dev/cloud/fakeCloud'
import { createFakeSyncTransport } from '../../dev/FakeSyncTransport'
import { writeExtensionStatus } from '../../test/support/extensionStatus'
import { createMemoryDevice } from '../../test/support/memoryDevice'
import { buildDomainRules, buildRule } from '../../test/support/records'

import { createAppStore } from './createAppStore'
import { CONTAINER_POLL_INTERVAL_MS, SYNC_INTERVAL_MS } from './triggers'

const DRAFT = { pattern: 'example.test', matchType: 'domain', identityId: 'chrome-win', enabled: true } as const
const WRITE_ERROR = new Error('Simulated write failure')

beforeEach(() => {
  jest.useFakeTimers()
  AppState.currentState = 'active'
})
afterEach(() => jest.useRealTimers())

/** Runs the deferred writes and the sync cycles that they start. */
async function flushWork<Value>(promise?: Promise<Value>) {
  await jest.advanceTimersByTimeAsync(400)
  return promise
}

function createFixture(cloud = createFakeCloud(), deviceId = 'a') {
  const device = createMemoryDevice(cloud, deviceId, { nowMs: Date.now() })
  const services = {
    ...device,
    syncTransport: createFakeSyncTransport(cloud, deviceId),
    files: { exportFile: jest.fn() },
    safari: { isExtensionEnabled: async () => null },
  }
  const { store, start } = createAppStore(services)
  return { ...services, ...store, start }
}

async function startStore(fixture = createFixture()) {
  const stop = fixture.start()
  await flushWork()
  return { ...fixture, stop }
}

function createPickedFile(content: string) {
  return { byteCount: content.length, readText: jest.fn(async () => content) }
}

test('an edit is in the state before anything is written, and unchanged fields keep their identity', async () => {
  const { getState, localStorage } = await startStore()
  const { saveRule, customIdentities, extension } = getState()
  const setItem = jest.spyOn(localStorage, 'setItem')
  const outcome = saveRule(DRAFT)
  expect(getState()).toMatchObject({ rules: [DRAFT], activeRuleCount: 1 })
  await jest.advanceTimersByTimeAsync(17)
  expect(setItem).not.toHaveBeenCalled()

  expect(await flushWork(outcome)).toEqual({ status: 'saved' })
  expect(await saveRule(DRAFT)).toEqual({ status: 'invalid', error: { message: 'Rule already exists' } })
  expect(getState().customIdentities).toBe(customIdentities)
  expect(getState().extension).toBe(extension)
})

test('a poll that finds no change notifies no subscriber', async () => {
  const { subscribe } = await startStore()
  const listener = jest.fn()
  subscribe(listener)
  await jest.advanceTimersByTimeAsync(3 * CONTAINER_POLL_INTERVAL_MS)
  expect(listener).not.toHaveBeenCalled()
})

test('the number of unapplied rules follows the edits made before the extension runs again', async () => {
  const { getState, container } = await startStore()
  await flushWork(getState().importRules(createPickedFile(JSON.stringify(buildDomainRules(5)))))
  await writeExtensionStatus(container, { appliedRuleCount: 3, unappliedRuleCount: 2 })
  await getState().refreshData()
  expect(getState().extension).toMatchObject({ state: 'enabled', unappliedRuleCount: 2 })
  await flushWork(getState().setRuleEnabled(getState().rules[0].id, false))
  expect(getState().extension.unappliedRuleCount).toBe(1)
})

test('a failed save is reported and retried', async () => {
  const { getState, localStorage, startApp } = await startStore()
  jest.spyOn(localStorage, 'setItem').mockRejectedValueOnce(WRITE_ERROR)
  expect(await flushWork(getState().saveRule(DRAFT))).toEqual({ status: 'unsaved' })
  expect(getState()).toMatchObject({ rules: [DRAFT], storageProblem: 'saveFailed' })
  await jest.advanceTimersByTimeAsync(CONTAINER_POLL_INTERVAL_MS)
  expect(getState().storageProblem).toBeNull()
  expect((await startApp()).getData().rules).toMatchObject([DRAFT])
})

test('refreshData repeats a failed load', async () => {
  const fixture = createFixture()
  jest.spyOn(fixture.localStorage, 'getItem').mockRejectedValueOnce(new Error('Simulated read failure'))
  const { getState } = await startStore(fixture)
  expect(getState()).toMatchObject({ loadStatus: 'failed', storageProblem: 'loadFailed' })
  await getState().refreshData()
  expect(getState()).toMatchObject({ loadStatus: 'ready', storageProblem: null, extension: { state: 'notDetected' } })
})

test('the poll finds a popup change, and the remote-change event brings it to another device', async () => {
  const cloud = createFakeCloud()
  const storeA = await startStore(createFixture(cloud, 'a'))
  const storeB = await startStore(createFixture(cloud, 'b'))
  const extension = await storeA.startExtension()
  await extension.commitRules([buildRule()])
  await extension.synchronize()
  await jest.advanceTimersByTimeAsync(CONTAINER_POLL_INTERVAL_MS)
  expect(storeB.getState().rules).toMatchObject([DRAFT])
})

test('sync runs on reconnect, on foreground and periodically, but not in the background or after stop', async () => {
  const { syncTransport, stop } = await startStore()
  const pullChanges = jest.spyOn(syncTransport, 'pullChanges')
  async function countPulls(trigger: () => unknown) {
    pullChanges.mockClear()
    await flushWork(await trigger())
    return pullChanges.mock.calls.length
  }
  const waitForInterval = () => jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS)
  const [onNetworkChange] = NetInfo.addEventListener.mock.lastCall
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
  expect(await countPulls(() => onNetworkChange({ isConnected: false }))).toBe(0)
  expect(await countPulls(() => onNetworkChange({ isConnected: true }))).toBe(1)
  expect(await countPulls(waitForInterval)).toBe(1)
  AppState.currentState = 'background'
  expect(await countPulls(waitForInterval)).toBe(0)
  AppState.currentState = 'active'
  expect(await countPulls(() => onAppStateChange('active'))).toBe(1)
  stop()
  expect(await countPulls(waitForInterval)).toBe(0)
})

test('an export, a reset and an import restore the rules in order, with progress', async () => {
  const { getState, subscribe, files, ruleStore, container } = await startStore()
  const patterns = buildDomainRules(1000).map(rule => rule.pattern)
  await flushWork(getState().importRules(createPickedFile(JSON.stringify(buildDomainRules(1000)))))
  await getState().exportRules()
  await ruleStore.writeBackup('corrupt', 'site0.test')
  expect(await flushWork(getState().resetAllData('allDevices'))).toBe(true)
  expect([getState().rules, await container.listFiles('backups')]).toEqual([[], []])

  const progressValues = new Set()
  subscribe(state => progressValues.add(state.importProgress))
  const result = await flushWork(getState().importRules(createPickedFile(files.exportFile.mock.lastCall[1])))
  expect(result).toMatchObject({ value: { importedRuleCount: 1000, skippedCount: 0 } })
  expect([...progressValues]).toEqual([0, 0.5, 1, null])
  expect(getState().rules.map(rule => rule.pattern)).toEqual(patterns)
})

test('an import that is too large, unreadable or not saved changes nothing, and neither does a failed reset', async () => {
  const { getState, localStorage } = await startStore()
  await flushWork(getState().saveRule(DRAFT))
  const { importRules, resetAllData, rules } = getState()
  const file = createPickedFile(JSON.stringify(buildDomainRules(2)))
  expect((await importRules({ ...file, byteCount: 50_000_001 })).error.message).toContain('50 MB')
  expect(file.readText).not.toHaveBeenCalled()
  file.readText.mockRejectedValueOnce(new Error('Simulated read failure'))
  expect((await importRules(file)).error.message).toContain('could not be read')
  jest.spyOn(localStorage, 'setItem').mockRejectedValue(WRITE_ERROR)
  expect((await importRules(file)).error.message).toContain('could not be saved')
  expect(await resetAllData('thisDevice')).toBe(false)
  expect(getState().rules).toBe(rules)
})
