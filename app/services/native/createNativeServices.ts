import AsyncStorage from '@react-native-async-storage/async-storage'
import { requireOptionalNativeModule } from 'expo'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { createMessageContainer } from '../../../core/storage/sharedContainer'
import { createCloudKitTransport } from '../../../core/sync/cloudKitTransport'
import { NATIVE_MODULE_NAME, type SiteguiseNativeModule } from '../../../modules/siteguise/nativeModule'
import type { AppServices, DeviceKind } from '../appServices'

import { createNativeCloudKit } from './nativeCloudKit'
import { createNativeFileService, presentShareSheet } from './nativeFileService'

function loadNativeModule(): SiteguiseNativeModule {
  const nativeModule = requireOptionalNativeModule<SiteguiseNativeModule>(NATIVE_MODULE_NAME)
  if (!nativeModule) {
    throw new Error(`The native module ${NATIVE_MODULE_NAME} is not linked. Build the app with "npm run ios".`)
  }
  if (!nativeModule.isContainerAvailable) {
    throw new Error('The App Group container is not accessible. Sign the app with the App Groups capability.')
  }
  return nativeModule
}

function getDeviceKind(): DeviceKind {
  if (Platform.OS !== 'ios') throw new Error(`Platform.OS must be ios; received ${Platform.OS}`)
  // A Catalyst app also reports the iPad idiom.
  if (Platform.isMacCatalyst) return 'mac'
  return Platform.isPad ? 'ipad' : 'iphone'
}

function getAppVersion(): string {
  const version = Constants.expoConfig?.version
  if (!version) throw new Error('The embedded Expo config has no version')
  return version
}

/** Throws when the build lacks the native module or the App Group. */
export function createNativeServices(): AppServices {
  const nativeModule = loadNativeModule()
  const deviceKind = getDeviceKind()
  const presentSavePanel = (fileUrl: string): Promise<void> => nativeModule.presentSavePanel(fileUrl)

  return {
    container: createMessageContainer(requestJson => nativeModule.sendContainerRequest(requestJson)),
    localStorage: AsyncStorage,
    syncTransport: createCloudKitTransport(createNativeCloudKit(nativeModule)),
    // The Mac's share menu has no item that saves a file.
    files: createNativeFileService(deviceKind === 'mac' ? presentSavePanel : presentShareSheet),
    safari: {
      canOpenSettings: nativeModule.canOpenSafariSettings,
      openSettings: () => nativeModule.openSafariSettings(),
      isExtensionEnabled: () => nativeModule.isExtensionEnabled(),
    },
    deviceKind,
    appVersion: getAppVersion(),
  }
}
