import type { ContainerRequest, SharedContainer } from '../../core/storage/sharedContainer'
import { createFakeCloud } from '../../dev/cloud/fakeCloud'
import { createFakeCloudKitModule } from '../../dev/cloud/fakeCloudKitModule'
import type { SiteguiseNativeModule } from '../../modules/siteguise/nativeModule'

import { createMemoryContainer } from './memoryContainer'

export const NATIVE_DEVICE_ID = 'native'

async function performRequest(container: SharedContainer, request: ContainerRequest) {
  if (request.type === 'writeFile') return container.writeFile(request.path, request.content)
  if (request.type === 'deleteFile') return container.deleteFile(request.path)
  if (request.type === 'listFiles') return { fileNames: await container.listFiles(request.path) }
  return { content: (await container.readFile(request.path)) ?? undefined }
}

/** The Swift module's JSON protocol over in-memory `files` and `cloud`. */
export function createFakeNativeModule({ files = new Map<string, string>(), cloud = createFakeCloud() } = {}) {
  const container = createMemoryContainer(files)
  const cloudKit = createFakeCloudKitModule(cloud, NATIVE_DEVICE_ID)

  return {
    isContainerAvailable: true,
    sendContainerRequest: async requestJson =>
      JSON.stringify({ ok: true, ...(await performRequest(container, JSON.parse(requestJson))) }),
    fetchUserRecordName: () => cloudKit.fetchUserRecordName().then(JSON.stringify),
    saveZone: () => cloudKit.saveZone().then(JSON.stringify),
    saveSubscription: () => cloudKit.saveSubscription().then(JSON.stringify),
    fetchRecords: recordNames => cloudKit.fetchRecords(recordNames).then(JSON.stringify),
    modifyRecords: (savesJson, deletedRecordNames) =>
      cloudKit.modifyRecords(JSON.parse(savesJson), deletedRecordNames).then(JSON.stringify),
    fetchZoneChanges: changeToken => cloudKit.fetchZoneChanges(changeToken).then(JSON.stringify),
    addListener: cloudKit.addListener,
    canOpenSafariSettings: true,
    openSafariSettings: jest.fn(async () => undefined),
    isExtensionEnabled: async () => true,
    presentSavePanel: jest.fn(async () => undefined),
  } satisfies SiteguiseNativeModule
}
