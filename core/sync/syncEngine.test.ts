import { createCloudFailure } from '../../dev/cloud/cloudKitResults'
import { buildRule } from '../../test/support/records'
import { startSyncedDevices } from '../../test/support/syncedDevices'
import { setSyncEnabled } from '../edits/settingsEdits'

import { createSyncEngine, INITIAL_BACKOFF_MS, SLOW_CYCLE_MS } from './syncEngine'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function startEngine() {
  const devices = await startSyncedDevices()
  const engine = createSyncEngine(devices.appA.syncDependencies, () => {})
  async function runSync(elapsedMs = 0) {
    engine.requestSync()
    await jest.advanceTimersByTimeAsync(elapsedMs)
  }
  return { ...devices, engine, runSync, fetchZoneChanges: jest.spyOn(devices.deviceA.cloudKit, 'fetchZoneChanges') }
}

test.each([
  ['online', { state: 'synced' }, 'allDevices'],
  ['offline', { state: 'waiting', reason: 'offline' }, 'allDevices'],
  ['rateLimited', { state: 'waiting', reason: 'busy' }, 'allDevices'],
  ['conflicts', { state: 'waiting', reason: 'busy' }, 'allDevices'],
  ['recordFailures', { state: 'waiting', reason: 'unknown' }, 'allDevices'],
  ['quotaExceeded', { state: 'refused', reason: 'quotaExceeded' }, 'allDevices'],
  ['signedOut', { state: 'refused', reason: 'signedOut' }, 'thisDevice'],
] as const)('mode %s gives the status %j and the reset scope %s', async (mode, status, resetScope) => {
  const { appA, cloud, engine, runSync } = await startEngine()
  await appA.addRecords([buildRule()])
  cloud.configureDevice('a', { mode })
  await runSync()
  expect([engine.getStatus(), engine.getResetScope()]).toEqual([status, resetScope])

  cloud.configureDevice('a', { mode: 'online' })
  await runSync(60_000)
  expect(engine.getStatus()).toEqual({ state: 'synced' })
  expect(appA.getData().pendingChanges.size).toBe(0)
})

test('the status is off, with the reason until the user switches sync', async () => {
  const { appA, cloud, engine, runSync } = await startEngine()
  cloud.configureDevice('a', { accountId: 'other' })
  await runSync()
  expect([engine.getStatus(), engine.getResetScope()]).toEqual([
    { state: 'off', reason: 'accountChanged' },
    'thisDevice',
  ])
  await appA.updateData(data => setSyncEnabled(setSyncEnabled(data, true), false))
  expect(engine.getStatus()).toEqual({ state: 'off', reason: null })
})

test('a slow upload shows syncing and then waiting', async () => {
  const { appA, cloud, engine, runSync } = await startEngine()
  cloud.configureDevice('a', { mode: 'slow' })
  await runSync()
  expect(engine.getStatus()).toEqual({ state: 'synced' })
  await appA.addRecords([buildRule()])
  expect(engine.getStatus()).toEqual({ state: 'syncing' })
  await jest.advanceTimersByTimeAsync(SLOW_CYCLE_MS)
  expect(engine.getStatus()).toEqual({ state: 'waiting', reason: 'slow' })
  await jest.runAllTimersAsync()
  expect(engine.getStatus()).toEqual({ state: 'synced' })
})

test('requests during a cycle share one further cycle', async () => {
  const { runSync, fetchZoneChanges } = await startEngine()
  await Promise.all([runSync(), runSync(), runSync(), runSync()])
  expect(fetchZoneChanges).toHaveBeenCalledTimes(2)
})

test('no call is made before retryAfterSeconds has elapsed', async () => {
  const { runSync, fetchZoneChanges } = await startEngine()
  fetchZoneChanges.mockResolvedValueOnce(createCloudFailure('requestRateLimited', 45))
  await runSync()
  await runSync(44_999)
  expect(fetchZoneChanges).toHaveBeenCalledTimes(1)
  await jest.advanceTimersByTimeAsync(1)
  expect(fetchZoneChanges).toHaveBeenCalledTimes(2)
})

test('without retryAfterSeconds the delay doubles, until cancelSync', async () => {
  const { engine, runSync, fetchZoneChanges } = await startEngine()
  const startTime = Date.now()
  const callTimes: number[] = []
  fetchZoneChanges.mockImplementation(async () => {
    callTimes.push((Date.now() - startTime) / INITIAL_BACKOFF_MS)
    return createCloudFailure('zoneBusy')
  })
  await runSync(10 * INITIAL_BACKOFF_MS)
  expect(callTimes).toEqual([0, 1, 3, 7])
  engine.cancelSync()
  expect(jest.getTimerCount()).toBe(0)
})
