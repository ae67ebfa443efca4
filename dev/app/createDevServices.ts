import AsyncStorage from '@react-native-async-storage/async-storage'

import type { AppServices, SafariService } from '../../app/services/appServices'
import type { KeyValueStorage } from '../../core/storage/keyValueStorage'
import { createMessageContainer, type SharedContainer } from '../../core/storage/sharedContainer'
import { version } from '../../package.json'
import { createRemoteSyncTransport } from '../cloud/remoteSyncTransport'

import { browserFileService } from './browserFileService'
import type { DevOptions } from './devOptions'

const UNAVAILABLE_SAFARI_SERVICE: SafariService = {
  canOpenSettings: false,
  openSettings: () => Promise.reject(new Error('openSettings is unavailable while canOpenSettings is false')),
  isExtensionEnabled: async () => null,
}

function createRemoteContainer(serverOrigin: string, deviceId: string): SharedContainer {
  return createMessageContainer(async body => {
    const response = await fetch(`${serverOrigin}/devices/${deviceId}/container`, { method: 'POST', body })
    return response.text()
  })
}

function createDeviceStorage(deviceId: string): KeyValueStorage {
  const getDeviceKey = (key: string): string => `${deviceId}/${key}`
  return {
    getItem: key => AsyncStorage.getItem(getDeviceKey(key)),
    setItem: (key, value) => AsyncStorage.setItem(getDeviceKey(key), value),
    removeItem: key => AsyncStorage.removeItem(getDeviceKey(key)),
  }
}

export function createDevServices({ server, device, kind }: DevOptions): AppServices {
  return {
    container: createRemoteContainer(server, device),
    localStorage: createDeviceStorage(device),
    syncTransport: createRemoteSyncTransport(server, device),
    files: browserFileService,
    safari: UNAVAILABLE_SAFARI_SERVICE,
    deviceKind: kind,
    appVersion: version,
  }
}
