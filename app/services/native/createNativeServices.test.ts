import { requireOptionalNativeModule } from 'expo'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'

import { createFakeCloud } from '../../../dev/cloud/fakeCloud'
import { createFakeSyncTransport } from '../../../dev/FakeSyncTransport'
import { createFakeNativeModule, NATIVE_DEVICE_ID } from '../../../test/support/fakeNativeModule'
import { buildRule } from '../../../test/support/records'

import { createNativeServices } from './createNativeServices'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireOptionalNativeModule: jest.fn() }))
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

function createServices(
  nativeModule: object = createFakeNativeModule(),
  { isPad = false, isMacCatalyst = false } = {},
) {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule)
  jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(isPad)
  jest.spyOn(Platform, 'isMacCatalyst', 'get').mockReturnValue(isMacCatalyst)
  return createNativeServices()
}

afterEach(() => jest.clearAllMocks())

test('the container writes, lists, reads and deletes files through the native module', async () => {
  const { container } = createServices()

  await container.writeFile('changes/a.json', '{"name":"é"}')
  expect(await container.listFiles('changes')).toEqual(['a.json'])
  expect(await container.readFile('changes/a.json')).toBe('{"name":"é"}')
  await container.deleteFile('changes/a.json')
  expect(await container.readFile('changes/a.json')).toBeNull()
})

test('a locked file rejects instead of reading as missing', async () => {
  const sendContainerRequest = async () => '{"ok":false,"errorCode":"ioFailure","errorMessage":"Permission denied"}'
  const { container } = createServices({ ...createFakeNativeModule(), sendContainerRequest })

  await expect(container.readFile('snapshot.json')).rejects.toMatchObject({ code: 'ioFailure' })
})

test('the sync transport exchanges records and change events with another device', async () => {
  const cloud = createFakeCloud()
  const { syncTransport } = createServices(createFakeNativeModule({ cloud }))
  const otherTransport = createFakeSyncTransport(cloud)
  const [localRule, remoteRule] = [buildRule({ pattern: 'local.test' }), buildRule({ pattern: 'remote.test' })]
  for (const transport of [syncTransport, otherTransport]) await transport.getStatus()

  await syncTransport.pullChanges(null)
  await syncTransport.pushChanges({ records: [localRule], purgeKeys: [], nowMs: 0 })
  expect((await otherTransport.pullChanges(null)).records).toEqual([localRule])

  const { token } = await syncTransport.pullChanges(null)
  const remoteChange = new Promise<void>(resolve => syncTransport.addRemoteChangeListener(resolve))
  await otherTransport.pushChanges({ records: [remoteRule], purgeKeys: [], nowMs: 0 })
  await remoteChange
  expect((await syncTransport.pullChanges(token)).records).toEqual([remoteRule])
})

test('a CloudKit error reaches the sync transport', async () => {
  const cloud = createFakeCloud()
  cloud.configureDevice(NATIVE_DEVICE_ID, { mode: 'offline' })
  const { syncTransport } = createServices(createFakeNativeModule({ cloud }))

  await expect(syncTransport.pullChanges(null)).rejects.toMatchObject({ reason: 'offline' })
})

test('reports the Safari state and the version, and opens Safari settings', async () => {
  const nativeModule = createFakeNativeModule()
  const { safari, appVersion } = createServices(nativeModule)
  await safari.openSettings()

  expect(nativeModule.openSafariSettings).toHaveBeenCalledTimes(1)
  expect(await safari.isExtensionEnabled()).toBe(true)
  expect(safari.canOpenSettings).toBe(true)
  expect(createServices({ ...nativeModule, canOpenSafariSettings: false }).safari.canOpenSettings).toBe(false)
  expect(appVersion).toBe('1.2.3')
})

test.each([
  { deviceKind: 'iphone', platform: {}, shareSheetCount: 1, savePanelCount: 0 },
  { deviceKind: 'ipad', platform: { isPad: true }, shareSheetCount: 1, savePanelCount: 0 },
  { deviceKind: 'mac', platform: { isPad: true, isMacCatalyst: true }, shareSheetCount: 0, savePanelCount: 1 },
])('detects $deviceKind and exports with its system UI', async ({ deviceKind, platform, ...expected }) => {
  const nativeModule = createFakeNativeModule()
  const services = createServices(nativeModule, platform)
  await services.files.exportFile('rules.json', '{}')

  expect(services.deviceKind).toBe(deviceKind)
  expect(shareAsync).toHaveBeenCalledTimes(expected.shareSheetCount)
  expect(nativeModule.presentSavePanel).toHaveBeenCalledTimes(expected.savePanelCount)
})
