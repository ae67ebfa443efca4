import { DEFAULT_ACCOUNT_ID } from '../../dev/cloud/fakeCloud'
import { listLivePatterns, type MemoryDevice } from '../../test/support/memoryDevice'
import { buildDomainRules, buildIdentity, buildRule } from '../../test/support/records'
import { startSyncedDevices } from '../../test/support/syncedDevices'
import { resetData } from '../edits/resetData'
import { deleteRule, moveRule, restoreRule, setRuleEnabled } from '../edits/ruleEdits'
import { setSyncEnabled } from '../edits/settingsEdits'
import { CHECKPOINT_KEY } from '../storage/localStore'
import { MAX_PURGE_LOG_SIZE } from '../storage/purgeLog'
import { getRecordKey } from '../storage/recordKeys'
import { DAY_MS, toTimestamp } from '../timestamps'

import { PURGE_LOG_RECORD_NAME } from './cloudKitPurge'
import { MAX_BATCH_SIZE } from './cloudKitPush'
import { encodeRecord } from './cloudKitRecords'

function runBeforeNextCall({ cloudKit }: MemoryDevice, method: keyof MemoryDevice['cloudKit'], action: () => unknown) {
  const call = cloudKit[method]
  jest.spyOn(cloudKit, method).mockImplementationOnce(async (...args) => {
    await action()
    return call(...args)
  })
}

test('an edit made during a push stays pending', async () => {
  const rule = buildRule()
  const { appA, appB, deviceA, clock } = await startSyncedDevices()
  await appA.addRecords([rule])
  runBeforeNextCall(deviceA, 'modifyRecords', () =>
    appA.updateData(data => setRuleEnabled(data, rule.id, false, clock.nowMs)),
  )
  await appA.runSync()
  expect(appA.getData().pendingChanges.size).toBe(1)
  await appA.runSync()
  await appB.runSync()
  expect(appB.getData().rules).toMatchObject([{ enabled: false }])
})

test('the queue survives a restart', async () => {
  const { appA, appB, deviceA } = await startSyncedDevices()
  await appA.addRecords([buildRule(), buildIdentity()])
  await (await deviceA.startApp()).runSync()
  await appB.runSync()
  expect(appB.getData()).toMatchObject({ rules: appA.getData().rules, identities: appA.getData().identities })
})

test('a move pushes one record', async () => {
  const rules = buildDomainRules(50)
  const { appA, appB, deviceA, clock } = await startSyncedDevices(rules)
  const modifyRecords = jest.spyOn(deviceA.cloudKit, 'modifyRecords')
  await appA.updateData(data => moveRule(data, rules[40].id, 1, clock.nowMs))
  await appA.runSync()
  await appB.runSync()
  expect(modifyRecords.mock.calls.flatMap(([saves]) => saves)).toHaveLength(1)
  expect(listLivePatterns(appB.getData())[1]).toBe('site40.test')
})

test('a cycle without changes writes only the checkpoint, which survives a restart', async () => {
  const { appA, deviceA, clock } = await startSyncedDevices(buildDomainRules(3))
  const setItem = jest.spyOn(deviceA.localStorage, 'setItem')
  const writeFile = jest.spyOn(deviceA.container, 'writeFile')
  clock.nowMs += 30_000
  await appA.runSync()
  expect(new Set(setItem.mock.calls.map(([key]) => key))).toEqual(new Set([CHECKPOINT_KEY]))
  expect(appA.getData().settings.lastSyncAt).toBe(toTimestamp(clock.nowMs))
  expect((await deviceA.startApp()).getData()).toEqual(appA.getData())
  expect(writeFile).not.toHaveBeenCalled()
})

test('turning sync off keeps the data and makes no call, and turning it on merges both ways', async () => {
  const { appA, appB, deviceA } = await startSyncedDevices(buildDomainRules(1))
  await appA.updateData(data => setSyncEnabled(data, false))
  const fetchUserRecordName = jest.spyOn(deviceA.cloudKit, 'fetchUserRecordName')
  await appA.addRecords([buildRule({ pattern: 'a.test', order: 2048 })])
  await appB.addRecords([buildRule({ pattern: 'b.test', order: 3072 })])
  await appB.runSync()
  await appA.runSync()
  expect(fetchUserRecordName).not.toHaveBeenCalled()
  expect(listLivePatterns(appA.getData())).toEqual(['site0.test', 'a.test'])

  await appA.updateData(data => setSyncEnabled(data, true))
  for (const app of [appA, appB]) {
    await app.runSync()
    expect(listLivePatterns(app.getData())).toEqual(['site0.test', 'a.test', 'b.test'])
  }
})

test('turning sync off stops an upload after its current batch', async () => {
  const { appA, deviceA, getZone } = await startSyncedDevices()
  await appA.addRecords(buildDomainRules(2 * MAX_BATCH_SIZE))
  runBeforeNextCall(deviceA, 'modifyRecords', () => appA.updateData(data => setSyncEnabled(data, false)))
  await appA.runSync()
  expect(getZone().records.size).toBe(MAX_BATCH_SIZE)
})

describe('another account', () => {
  test('receives nothing until the user turns sync on, even after a restart', async () => {
    const { appA, deviceA, cloud } = await startSyncedDevices(buildDomainRules(2))
    cloud.configureDevice('a', { accountId: 'other' })
    await appA.runSync()
    const app = await deviceA.startApp()
    await app.runSync()
    expect(app.getData()).toMatchObject({ settings: { syncEnabled: false }, syncStopReason: 'accountChanged' })
    expect(cloud.getZone('other')).toBe('zoneNotFound')

    await app.updateData(data => setSyncEnabled(data, true))
    await app.runSync()
    expect(cloud.saveZone('other').records.size).toBe(2)
    expect(cloud.saveZone(DEFAULT_ACCOUNT_ID).records.size).toBe(2)
  })

  test("is not sent the first account's token when sync is turned on before the cycle ends", async () => {
    const { appA, deviceA, cloud } = await startSyncedDevices(buildDomainRules(1))
    cloud.configureDevice('a', { accountId: 'other' })
    const { setItem } = deviceA.localStorage
    jest.spyOn(deviceA.localStorage, 'setItem').mockImplementationOnce((key, value) => {
      void appA.updateData(data => setSyncEnabled(data, true))
      return setItem(key, value)
    })
    const fetchZoneChanges = jest.spyOn(deviceA.cloudKit, 'fetchZoneChanges')
    await appA.runSync()
    expect(appA.getData()).toMatchObject({ settings: { syncEnabled: true }, lastServerToken: null })
    expect(fetchZoneChanges).not.toHaveBeenCalled()
  })

  test('receives no deleted pattern and no reset, and the first account still gets the delete', async () => {
    const { appA, appB, cloud, clock } = await startSyncedDevices([buildRule()])
    const otherRule = buildRule({ pattern: 'other.test' })
    cloud.saveZone('other').saveRecord({ recordName: getRecordKey(otherRule), ...encodeRecord(otherRule) })
    await appA.commitData(data => resetData(data, 'allDevices', clock.nowMs))
    for (const accountId of ['other', DEFAULT_ACCOUNT_ID]) {
      cloud.configureDevice('a', { accountId })
      await appA.runSync()
      await appA.updateData(data => setSyncEnabled(data, true))
      await appA.runSync()
    }
    await appB.runSync()
    expect([...cloud.saveZone('other').records.keys()]).toEqual([getRecordKey(otherRule)])
    expect(listLivePatterns(appB.getData())).toEqual(['other.test'])
  })

  test.each(['fetchZoneChanges', 'fetchRecords'] as const)('that signs in before %s receives nothing', async method => {
    const { appA, deviceA, cloud } = await startSyncedDevices(buildDomainRules(2))
    const otherZone = cloud.saveZone('other')
    await appA.addRecords([buildRule()])
    runBeforeNextCall(deviceA, method, () => cloud.configureDevice('a', { accountId: 'other' }))
    await appA.runSync()
    await appA.runSync()
    expect(otherZone.records.size).toBe(0)
    expect(appA.getData().syncStopReason).toBe('accountChanged')
  })
})

describe('a reset', () => {
  test('of all devices deletes the records on the other device', async () => {
    const { appA, appB, clock } = await startSyncedDevices([buildRule(), buildIdentity()])
    await appA.commitData(data => resetData(data, 'allDevices', clock.nowMs))
    await appA.runSync()
    await appB.runSync()
    expect(appB.getData()).toMatchObject({ rules: [{ deleted: true }], identities: [{ deleted: true }] })
  })

  test('of all devices also deletes an earlier rule that had not been pulled, but not a later one', async () => {
    const { appA, appB, deviceA, clock } = await startSyncedDevices()
    await appA.commitData(data => resetData(data, 'allDevices', clock.nowMs))
    await appB.addRecords([buildRule(), buildRule({ pattern: 'later.test', updatedAt: toTimestamp(clock.nowMs + 1) })])
    for (const app of [appB, await deviceA.startApp(), appB]) await app.runSync()
    expect(listLivePatterns(appB.getData())).toEqual(['later.test'])
  })

  test('of this device discards a pull in progress and leaves the server unchanged', async () => {
    const { appA, deviceA, clock } = await startSyncedDevices(buildDomainRules(1))
    runBeforeNextCall(deviceA, 'fetchZoneChanges', () =>
      appA.commitData(data => resetData(data, 'thisDevice', clock.nowMs)),
    )
    await appA.runSync()
    expect(appA.getData()).toMatchObject({ rules: [], lastServerToken: null, settings: { syncEnabled: false } })

    await appA.updateData(data => setSyncEnabled(data, true))
    await appA.runSync()
    expect(listLivePatterns(appA.getData())).toEqual(['site0.test'])
  })
})

describe('the purge of a tombstone', () => {
  async function deleteSyncedRule() {
    const rule = buildRule()
    const devices = await startSyncedDevices([rule])
    await devices.appA.updateData(data => deleteRule(data, rule.id, devices.clock.nowMs))
    await devices.appA.runSync()
    return { ...devices, rule }
  }

  test('happens after 30 days and leaves no pattern on the server', async () => {
    const { appA, clock, getZone } = await deleteSyncedRule()
    clock.nowMs += 30 * DAY_MS
    await appA.runSync()
    expect(appA.getData().rules).toHaveLength(1)
    clock.nowMs += 1
    await appA.runSync()
    expect(appA.getData()).toMatchObject({ rules: [], pendingChanges: { size: 0 } })
    expect([...getZone().records.keys()]).toEqual([PURGE_LOG_RECORD_NAME])
    expect(getZone().records.get(PURGE_LOG_RECORD_NAME)?.payload).not.toContain('example.test')
  })

  describe.each([false, true])('with token expiry %s', hasExpiredToken => {
    test.each([
      ['did not edit it', null, []],
      ['edited it before the delete', -1, []],
      ['edited it after the delete', 1, ['example.test']],
    ])('orders the delete against a device that was away 31 days and %s', async (_description, offsetMs, patterns) => {
      const { appA, appB, clock, rule, getZone } = await deleteSyncedRule()
      if (offsetMs) await appB.updateData(data => setRuleEnabled(data, rule.id, false, clock.nowMs + offsetMs))
      clock.nowMs += 31 * DAY_MS
      await appA.runSync()
      if (hasExpiredToken) getZone().expireTokens()
      for (const app of [appB, appA]) {
        await app.runSync()
        expect(listLivePatterns(app.getData())).toEqual(patterns)
      }
    })
  })

  test('removes the rules whose entries no longer fit in the purge log', async () => {
    const { appA, appB, clock } = await startSyncedDevices(buildDomainRules(MAX_PURGE_LOG_SIZE + 50))
    await appB.addRecords([buildRule({ pattern: 'never-uploaded.test' })])
    await appA.commitData(data => resetData(data, 'allDevices', clock.nowMs))
    await appA.runSync()
    clock.nowMs += 31 * DAY_MS
    await appA.runSync()
    await appB.runSync()
    expect(listLivePatterns(appB.getData())).toEqual(['never-uploaded.test'])
  })

  test('waits until the server has received it', async () => {
    const rule = buildRule()
    const { appA, appB, clock } = await startSyncedDevices([rule])
    await appA.updateData(data => deleteRule(data, rule.id, clock.nowMs))
    clock.nowMs += 31 * DAY_MS
    await appA.synchronize()
    expect(appA.getData().rules).toHaveLength(1)
    await appA.runSync()
    await appB.runSync()
    expect(listLivePatterns(appB.getData())).toEqual([])
  })

  test('does not lose an edit that reaches the server between its fetch and its delete', async () => {
    const { appA, appB, deviceA, clock, rule } = await deleteSyncedRule()
    await appB.runSync()
    await appB.updateData(data => restoreRule(data, rule.id, clock.nowMs).value)
    clock.nowMs += 31 * DAY_MS
    runBeforeNextCall(deviceA, 'modifyRecords', appB.runSync)
    for (const app of [appA, appB, appA]) await app.runSync()
    expect(listLivePatterns(appA.getData())).toEqual(['example.test'])
  })
})
