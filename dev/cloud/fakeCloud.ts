import type { CloudKitEventName } from '../../core/sync/cloudKitModule'

import { createFakeZone, type FakeZone } from './fakeZone'

/** How the fake treats one device, with the label for the controls page. */
export const CLOUD_MODES = {
  online: 'Online',
  slow: 'Slow',
  offline: 'Offline',
  signedOut: 'Signed out',
  quotaExceeded: 'Storage full',
  rateLimited: 'Rate limited, with retry-after',
  lostReplies: 'Saves succeed but replies are lost',
  conflicts: 'Every save conflicts',
  recordFailures: 'Every second record fails',
} as const

export type CloudMode = keyof typeof CLOUD_MODES

export const DEFAULT_ACCOUNT_ID = 'first-account'

export interface DeviceSettings {
  mode: CloudMode
  accountId: string
}

export interface CloudLimits {
  pageSize: number
  batchLimit: number
}

/** An in-memory CloudKit: one zone for each account, and a mode and an account for each device. */
export interface FakeCloud {
  readonly limits: CloudLimits
  getDeviceSettings(deviceId: string): DeviceSettings
  configureDevice(deviceId: string, settings: Partial<DeviceSettings>): void
  /** Returns the error code when the account has no zone. */
  getZone(accountId: string): FakeZone | 'zoneNotFound' | 'userDeletedZone'
  /** Creates the zone unless it exists. */
  saveZone(accountId: string): FakeZone
  deleteZone(accountId: string, errorCode: 'zoneNotFound' | 'userDeletedZone'): void
  /** Delivers a silent push to the account's other devices. */
  notifyRemoteChange(sourceDeviceId: string): void
  addListener(deviceId: string, eventName: CloudKitEventName, listener: () => void): { remove(): void }
}

interface Subscription {
  deviceId: string
  eventName: CloudKitEventName
  listener: () => void
}

export function createFakeCloud(limits: Partial<CloudLimits> = {}): FakeCloud {
  const zonesByAccountId = new Map<string, ReturnType<FakeCloud['getZone']>>()
  const settingsByDeviceId = new Map<string, DeviceSettings>()
  const subscriptions = new Set<Subscription>()
  // A device keeps its token across restarts of the dev server, and the prefix makes that token expire.
  const idPrefix = Math.random().toString(36).slice(2)
  let idCount = 0

  function emitEvent(eventName: CloudKitEventName, isRecipient: (deviceId: string) => boolean): void {
    for (const subscription of subscriptions) {
      if (subscription.eventName === eventName && isRecipient(subscription.deviceId)) subscription.listener()
    }
  }

  const cloud: FakeCloud = {
    limits: { pageSize: 200, batchLimit: 400, ...limits },
    getDeviceSettings: deviceId =>
      settingsByDeviceId.get(deviceId) ?? { mode: 'online', accountId: DEFAULT_ACCOUNT_ID },
    configureDevice(deviceId, settings) {
      settingsByDeviceId.set(deviceId, { ...cloud.getDeviceSettings(deviceId), ...settings })
      // This also stands in for the reconnect event, which a simulated outage does not cause.
      emitEvent('onAccountChange', recipientId => recipientId === deviceId)
    },
    getZone: accountId => zonesByAccountId.get(accountId) ?? 'zoneNotFound',
    saveZone(accountId) {
      const existingZone = cloud.getZone(accountId)
      if (typeof existingZone !== 'string') return existingZone
      const zone = createFakeZone(() => `${idPrefix}-${idCount++}`)
      zonesByAccountId.set(accountId, zone)
      return zone
    },
    deleteZone: (accountId, errorCode) => void zonesByAccountId.set(accountId, errorCode),
    notifyRemoteChange(sourceDeviceId) {
      const { accountId } = cloud.getDeviceSettings(sourceDeviceId)
      emitEvent('onRemoteChange', id => id !== sourceDeviceId && cloud.getDeviceSettings(id).accountId === accountId)
    },
    addListener(deviceId, eventName, listener) {
      const subscription = { deviceId, eventName, listener }
      subscriptions.add(subscription)
      return { remove: () => void subscriptions.delete(subscription) }
    },
  }
  return cloud
}
