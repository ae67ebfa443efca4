import { createStore, get, set } from 'idb-keyval'

import type { AppServices } from '../../app/services/appServices'
import type { KeyValueStorage } from '../../core/storage/keyValueStorage'
import { version } from '../../package.json'
import { createRemoteSyncTransport } from '../cloud/remoteSyncTransport'
import { createHttpContainer } from '../httpContainer'

import { browserFileService } from './browserFileService'
import type { DevOptions } from './devOptions'

/** In a browser AsyncStorage uses `localStorage`, whose 5 MB quota would limit the number of rules. */
function createDeviceStorage(deviceId: string): KeyValueStorage {
  const store = createStore(`device-${deviceId}`, 'entries')
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
  }
}

export function createDevServices({ server, device, kind }: DevOptions): AppServices {
  return {
    container: createHttpContainer(server, device),
    localStorage: createDeviceStorage(device),
    syncTransport: createRemoteSyncTransport(server, device),
    files: browserFileService,
    safari: {
      canOpenSettings: kind !== 'mac',
      openSettings: async () => void window.open(server),
      isExtensionEnabled: async () => null,
    },
    deviceKind: kind,
    appVersion: version,
  }
}
