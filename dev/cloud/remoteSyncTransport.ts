import type { CloudKitModule, CloudKitResult } from '../../core/sync/cloudKitModule'
import { createCloudKitTransport } from '../../core/sync/cloudKitTransport'
import type { SyncTransport } from '../../core/sync/syncTransport'

import { createCloudFailure } from './cloudKitResults'

/** Events are polled because a browser allows only six open connections to the dev server across all its tabs. */
const EVENT_POLL_INTERVAL_MS = 1000

/** The production transport over the dev server's fake CloudKit. */
export function createRemoteSyncTransport(serverOrigin: string, deviceId: string): SyncTransport {
  async function sendCall<Value>(method: string, ...args: unknown[]): Promise<CloudKitResult<Value>> {
    try {
      const body = JSON.stringify({ method, args })
      const response = await fetch(`${serverOrigin}/cloud/devices/${deviceId}/calls`, { method: 'POST', body })
      return response.ok ? await response.json() : createCloudFailure('serviceUnavailable')
    } catch {
      return createCloudFailure('networkUnavailable')
    }
  }

  const cloudKit: CloudKitModule = {
    fetchUserRecordName: () => sendCall('fetchUserRecordName'),
    saveZone: () => sendCall('saveZone'),
    saveSubscription: () => sendCall('saveSubscription'),
    fetchRecords: (...args) => sendCall('fetchRecords', ...args),
    modifyRecords: (...args) => sendCall('modifyRecords', ...args),
    fetchZoneChanges: (...args) => sendCall('fetchZoneChanges', ...args),
    addListener(eventName, listener) {
      let deliveredCount = 0
      const timer = setInterval(async () => {
        const eventCount = await sendCall<number>('countEvents', eventName)
        if (!eventCount.ok || eventCount.value === deliveredCount) return
        deliveredCount = eventCount.value
        listener()
      }, EVENT_POLL_INTERVAL_MS)
      return { remove: () => clearInterval(timer) }
    },
  }
  return createCloudKitTransport(cloudKit)
}
