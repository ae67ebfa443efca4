import type { CloudKitModule, CloudKitResult, CloudKitResultMap } from '../../core/sync/cloudKitModule'

import { createCloudFailure, createCloudSuccess } from './cloudKitResults'
import type { CloudMode, FakeCloud } from './fakeCloud'
import type { FakeZone } from './fakeZone'

const SLOW_CALL_MS = 5000
const RETRY_AFTER_SECONDS = 3

const CALL_FAILURES: Partial<Record<CloudMode, CloudKitResult<never>>> = {
  offline: createCloudFailure('networkUnavailable'),
  signedOut: createCloudFailure('notAuthenticated'),
  rateLimited: createCloudFailure('requestRateLimited', RETRY_AFTER_SECONDS),
}

const SAVE_FAILURES: Partial<Record<CloudMode, CloudKitResult<never>>> = {
  quotaExceeded: createCloudFailure('quotaExceeded'),
  conflicts: createCloudFailure('serverRecordChanged'),
}

/** The native module as the device `deviceId` would see it. */
export function createFakeCloudKitModule(cloud: FakeCloud, deviceId: string): CloudKitModule {
  const getMode = (): CloudMode => cloud.getDeviceSettings(deviceId).mode
  const getAccountId = (): string => cloud.getDeviceSettings(deviceId).accountId

  async function runCall<Value>(call: () => CloudKitResult<Value>): Promise<CloudKitResult<Value>> {
    return CALL_FAILURES[getMode()] ?? call()
  }

  async function runZoneCall<Value>(
    recordCount: number,
    call: (zone: FakeZone) => CloudKitResult<Value>,
  ): Promise<CloudKitResult<Value>> {
    if (getMode() === 'slow') await new Promise(resolve => setTimeout(resolve, SLOW_CALL_MS))
    return runCall(() => {
      if (recordCount > cloud.limits.batchLimit) return createCloudFailure('limitExceeded')
      const zone = cloud.getZone(getAccountId())
      return typeof zone === 'string' ? createCloudFailure(zone) : call(zone)
    })
  }

  function collectResults<Item, Value>(
    entries: [recordName: string, item: Item][],
    getResult: (item: Item) => CloudKitResult<Value>,
  ): CloudKitResultMap<Value> {
    const isFailing = (index: number): boolean => getMode() === 'recordFailures' && index % 2 === 0
    return Object.fromEntries(
      entries.map(([name, item], index) => [name, isFailing(index) ? createCloudFailure('unknown') : getResult(item)]),
    )
  }

  return {
    fetchUserRecordName: () => runCall(() => createCloudSuccess(getAccountId())),
    saveZone: () => runCall(() => createCloudSuccess(void cloud.saveZone(getAccountId()))),
    saveSubscription: () => runZoneCall(0, () => createCloudSuccess(null)),
    fetchRecords: recordNames =>
      runZoneCall(recordNames.length, zone =>
        createCloudSuccess(Object.fromEntries(recordNames.map(name => [name, zone.fetchRecord(name)]))),
      ),
    modifyRecords: (saves, deletedRecordNames) =>
      runZoneCall(saves.length + deletedRecordNames.length, zone => {
        const saveResults = collectResults(
          saves.map(save => [save.recordName, save]),
          save => SAVE_FAILURES[getMode()] ?? zone.saveRecord(save),
        )
        const deleteResults = Object.fromEntries(deletedRecordNames.map(name => [name, zone.deleteRecord(name)]))
        if (Object.values({ ...saveResults, ...deleteResults }).some(({ ok }) => ok)) cloud.notifyRemoteChange(deviceId)
        if (getMode() === 'lostReplies') return createCloudFailure('serverResponseLost')
        return createCloudSuccess({ saveResults, deleteResults })
      }),
    fetchZoneChanges: changeToken =>
      runZoneCall(0, zone => {
        const page = zone.fetchChanges(changeToken, cloud.limits.pageSize)
        if (!page.ok) return page
        const modificationResults = collectResults(Object.entries(page.value.modificationResults), result => result)
        return createCloudSuccess({ ...page.value, modificationResults })
      }),
    addListener: (eventName, listener) => cloud.addListener(deviceId, eventName, listener),
  }
}
