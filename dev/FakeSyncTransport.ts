import { createCloudKitTransport } from '../core/sync/cloudKitTransport'
import type { SyncTransport } from '../core/sync/syncTransport'

import { type CloudMode, createFakeCloud, type FakeCloud } from './cloud/fakeCloud'
import { createFakeCloudKitModule } from './cloud/fakeCloudKitModule'

/** The production transport over an in-memory CloudKit. */
export interface FakeSyncTransport extends SyncTransport {
  /** Makes this device's calls succeed, delay, fail or be refused. */
  setMode(mode: CloudMode): void
}

/** Transports that share `cloud` are devices on one iCloud account. */
export function createFakeSyncTransport(cloud: FakeCloud = createFakeCloud(), deviceId = 'a'): FakeSyncTransport {
  return {
    ...createCloudKitTransport(createFakeCloudKitModule(cloud, deviceId)),
    setMode: mode => cloud.configureDevice(deviceId, { mode }),
  }
}
