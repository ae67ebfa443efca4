import type { CloudKitModule, CloudKitResult } from '../../../core/sync/cloudKitModule'
import type { SiteguiseNativeModule } from '../../../modules/siteguise/nativeModule'

async function parseResult<Value>(resultJson: Promise<string>): Promise<CloudKitResult<Value>> {
  return JSON.parse(await resultJson) as CloudKitResult<Value>
}

export function createNativeCloudKit(nativeModule: SiteguiseNativeModule): CloudKitModule {
  return {
    fetchUserRecordName: () => parseResult(nativeModule.fetchUserRecordName()),
    saveZone: () => parseResult(nativeModule.saveZone()),
    saveSubscription: () => parseResult(nativeModule.saveSubscription()),
    fetchRecords: recordNames => parseResult(nativeModule.fetchRecords(recordNames)),
    modifyRecords: (saves, deletedRecordNames) =>
      parseResult(nativeModule.modifyRecords(JSON.stringify(saves), deletedRecordNames)),
    fetchZoneChanges: changeToken => parseResult(nativeModule.fetchZoneChanges(changeToken)),
    addListener: (eventName, listener) => nativeModule.addListener(eventName, listener),
  }
}
