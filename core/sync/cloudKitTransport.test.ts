import { createCloudFailure } from '../../dev/cloud/cloudKitResults'
import { DEFAULT_ACCOUNT_ID } from '../../dev/cloud/fakeCloud'
import { listLivePatterns } from '../../test/support/memoryDevice'
import { buildDomainRules, buildIdentity, buildRule } from '../../test/support/records'
import { startSyncedDevices } from '../../test/support/syncedDevices'
import { setRuleEnabled } from '../edits/ruleEdits'
import { setSyncEnabled } from '../edits/settingsEdits'
import { getRecordKey } from '../storage/recordKeys'

import { CALL_TIMEOUT_MS } from './cloudKitCalls'
import { MAX_BATCH_SIZE } from './cloudKitPush'
import { encodeRecord } from './cloudKitRecords'

afterEach(() => jest.useRealTimers())

describe.each(['fetchUserRecordName', 'fetchZoneChanges', 'fetchRecords', 'modifyRecords'] as const)('%s', method => {
  test.each([
    ['networkUnavailable', 'offline'],
    ['networkFailure', 'offline'],
    ['serverResponseLost', 'offline'],
    ['accountTemporarilyUnavailable', 'offline'],
    ['requestRateLimited', 'busy'],
    ['serviceUnavailable', 'busy'],
    ['zoneBusy', 'busy'],
    ['notAuthenticated', 'signedOut'],
    ['quotaExceeded', 'quotaExceeded'],
    ['unknown', 'unknown'],
  ] as const)('%s is reported as %s and keeps the queue', async (code, reason) => {
    const { appA, deviceA, getZone } = await startSyncedDevices()
    await appA.addRecords([buildRule()])
    jest.spyOn(deviceA.cloudKit, method).mockResolvedValueOnce(createCloudFailure(code))

    expect(await appA.runSync()).toMatchObject({ reason })
    expect(appA.getData().pendingChanges.size).toBe(1)
    expect(await appA.runSync()).toBeNull()
    expect(appA.getData().pendingChanges.size).toBe(0)
    expect(getZone().records.size).toBe(1)
  })
})

test('a call that exceeds the timeout is reported as offline and keeps the queue', async () => {
  const { appA, deviceA } = await startSyncedDevices()
  await appA.addRecords([buildRule()])
  jest.useFakeTimers()
  jest.spyOn(deviceA.cloudKit, 'modifyRecords').mockReturnValueOnce(new Promise(() => {}))
  const cycle = appA.runSync()
  await jest.advanceTimersByTimeAsync(CALL_TIMEOUT_MS)
  expect(await cycle).toMatchObject({ reason: 'offline' })
  expect(appA.getData().pendingChanges.size).toBe(1)
})

test('a record whose reply was lost is not saved a second time', async () => {
  const { appA, deviceA, cloud } = await startSyncedDevices()
  await appA.addRecords([buildRule()])
  const modifyRecords = jest.spyOn(deviceA.cloudKit, 'modifyRecords')
  cloud.configureDevice('a', { mode: 'lostReplies' })
  expect(await appA.runSync()).toMatchObject({ reason: 'offline' })
  expect(await appA.runSync()).toBeNull()
  expect(modifyRecords).toHaveBeenCalledTimes(1)
  expect(appA.getData().pendingChanges.size).toBe(0)
})

test('serverRecordChanged leaves only that record pending, and the next cycle keeps the later edit', async () => {
  const rule = buildRule()
  const { appA, appB, deviceA, clock } = await startSyncedDevices([rule])
  await appA.updateData(data => setRuleEnabled(data, rule.id, false, clock.nowMs))
  await appA.addRecords([buildRule({ pattern: 'other.test', order: 2048 })])
  const laterRule = { ...rule, identityId: 'edge-win', updatedAt: '2026-06-01T00:00:00.000Z' }
  await appB.addRecords([laterRule])
  const { modifyRecords } = deviceA.cloudKit
  jest.spyOn(deviceA.cloudKit, 'modifyRecords').mockImplementationOnce(async (...args) => {
    await appB.runSync()
    return modifyRecords(...args)
  })

  expect(await appA.runSync()).toMatchObject({ code: 'serverRecordChanged', reason: 'busy' })
  expect([...appA.getData().pendingChanges.values()]).toEqual([{ entity: 'rule', id: rule.id, op: 'upsert' }])
  expect(await appA.runSync()).toBeNull()
  expect(appA.getData().rules[0]).toEqual(laterRule)
})

test('a push returns a newer server record instead of overwriting it', async () => {
  const serverRule = buildRule({ updatedAt: '2026-06-01T00:00:00.000Z' })
  const { appA, clock } = await startSyncedDevices([serverRule])
  const records = [buildRule({ id: serverRule.id, enabled: false })]
  const result = await appA.syncDependencies.transport.pushChanges({ records, purgeKeys: [], nowMs: clock.nowMs })
  expect(result).toEqual({ serverRecords: [serverRule], purgedKeys: [], error: null })
})

test('quotaExceeded on a record stops the push, while pulls continue', async () => {
  const { appA, appB, deviceA, cloud } = await startSyncedDevices()
  await appB.addRecords([buildRule({ pattern: 'remote.test' })])
  await appB.runSync()
  await appA.addRecords(buildDomainRules(MAX_BATCH_SIZE + 1))
  cloud.configureDevice('a', { mode: 'quotaExceeded' })
  const modifyRecords = jest.spyOn(deviceA.cloudKit, 'modifyRecords')
  expect(await appA.runSync()).toMatchObject({ reason: 'quotaExceeded' })
  expect(modifyRecords).toHaveBeenCalledTimes(1)
  expect(listLivePatterns(appA.getData())).toContain('remote.test')
})

test('changeTokenExpired fetches without a token', async () => {
  const { appA, appB, deviceB, getZone } = await startSyncedDevices(buildDomainRules(1))
  await appA.addRecords([buildRule({ pattern: 'new.test', order: 2048 })])
  await appA.runSync()
  getZone().expireTokens()
  const fetchZoneChanges = jest.spyOn(deviceB.cloudKit, 'fetchZoneChanges')
  expect(await appB.runSync()).toBeNull()
  expect(fetchZoneChanges.mock.calls).toEqual([[expect.any(String)], [null]])
  expect(listLivePatterns(appB.getData())).toEqual(['site0.test', 'new.test'])
})

test('zoneNotFound creates the zone and the subscription, and every device uploads what is missing', async () => {
  const { appA, appB, deviceA, cloud, getZone } = await startSyncedDevices([...buildDomainRules(2), buildIdentity()])
  await appB.addRecords([buildRule({ pattern: 'only-on-b.test' })])
  await appB.runSync()
  cloud.deleteZone(DEFAULT_ACCOUNT_ID, 'zoneNotFound')
  const saveSubscription = jest.spyOn(deviceA.cloudKit, 'saveSubscription')

  expect(await appA.runSync()).toBeNull()
  expect(saveSubscription).toHaveBeenCalledTimes(1)
  expect(getZone().records.size).toBe(3)
  await appB.runSync()
  expect(getZone().records.size).toBe(4)
  expect(appB.getData().rules).toHaveLength(3)
})

test('userDeletedZone keeps the data, turns sync off, and uploads only after the user turns it on', async () => {
  const { appA, cloud, getZone } = await startSyncedDevices(buildDomainRules(2))
  cloud.deleteZone(DEFAULT_ACCOUNT_ID, 'userDeletedZone')
  await appA.runSync()
  await appA.runSync()
  expect(appA.getData()).toMatchObject({ settings: { syncEnabled: false }, syncStopReason: 'cloudDataDeleted' })
  expect(cloud.getZone(DEFAULT_ACCOUNT_ID)).toBe('userDeletedZone')

  await appA.updateData(data => setSyncEnabled(data, true))
  expect(await appA.runSync()).toBeNull()
  expect(getZone().records.size).toBe(2)
})

test('a push sends at most 200 records a call, and limitExceeded halves the batch', async () => {
  const { appA, deviceA, getZone } = await startSyncedDevices([], { batchLimit: 60 })
  await appA.addRecords(buildDomainRules(210))
  const fetchRecords = jest.spyOn(deviceA.cloudKit, 'fetchRecords')
  expect(await appA.runSync()).toBeNull()
  expect(fetchRecords.mock.calls.map(([names]) => names.length)).toEqual([200, 100, 50, 50, 50, 50, 10])
  expect(getZone().records.size).toBe(210)
})

test('a pull reads every page and does not advance the token past a failed record', async () => {
  const { appA, appB, cloud } = await startSyncedDevices([], { pageSize: 2 })
  await appA.addRecords(buildDomainRules(6))
  await appA.runSync()
  const { lastServerToken } = appB.getData()
  cloud.configureDevice('b', { mode: 'recordFailures' })
  expect(await appB.runSync()).toMatchObject({ reason: 'unknown' })
  expect(appB.getData()).toMatchObject({ lastServerToken, rules: { length: 3 } })

  cloud.configureDevice('b', { mode: 'online' })
  await appB.runSync()
  expect(appB.getData().rules).toEqual(appA.getData().rules)
})

test('a failed subscription does not block sync and is saved by the next pull', async () => {
  const { deviceA } = await startSyncedDevices()
  const app = await deviceA.startApp()
  const saveSubscription = jest.spyOn(deviceA.cloudKit, 'saveSubscription')
  saveSubscription.mockResolvedValueOnce(createCloudFailure('unknown'))
  for (let cycle = 0; cycle < 3; cycle++) expect(await app.runSync()).toBeNull()
  expect(saveSubscription).toHaveBeenCalledTimes(2)
})

test.each([
  ['is not JSON', () => '{"formatVersion":1,'],
  ['has a newer format', (record: object) => JSON.stringify({ formatVersion: 2, record })],
  ['lacks a field', (record: object) => encodeRecord({ ...record, order: undefined }).payload],
  ['has an invalid pattern', (record: object) => encodeRecord({ ...record, matchType: 'regex', pattern: '(' }).payload],
  ['has another id', (record: object) => encodeRecord({ ...record, id: 'other', pattern: 'other.test' }).payload],
])('a remote record that %s stays on the server and blocks nothing', async (_description, createPayload) => {
  const rule = buildRule()
  const { appA, appB, clock, getZone } = await startSyncedDevices([rule])
  const recordName = getRecordKey(rule)
  const payload = createPayload(rule)
  getZone().saveRecord({ recordName, ...getZone().records.get(recordName)!, payload })
  await appA.updateData(data => setRuleEnabled(data, rule.id, false, clock.nowMs))
  await appA.addRecords([buildRule({ pattern: 'new.test', order: 2048 })])
  getZone().expireTokens()

  expect([await appA.runSync(), await appB.runSync()]).toEqual([null, null])
  expect(getZone().records.get(recordName)?.payload).toBe(payload)
  expect(listLivePatterns(appB.getData())).toEqual(['example.test', 'new.test'])
})
