import { randomUUID as createId } from 'node:crypto'

import { mergeIncomingRecords } from '../../core/edits/applyRecords'
import { loadAppReplica } from '../../core/storage/appReplica'
import { type ExtensionCache, loadExtensionReplica } from '../../core/storage/extensionReplica'
import type { RecordSet, StoredRecord } from '../../core/storage/mergeRecords'
import { createCloudKitTransport } from '../../core/sync/cloudKitTransport'
import { runSyncCycle } from '../../core/sync/syncCycle'
import { DAY_MS } from '../../core/timestamps'
import { createFakeCloud } from '../../dev/cloud/fakeCloud'
import { createFakeCloudKitModule } from '../../dev/cloud/fakeCloudKitModule'

import { createMemoryRuleStore } from './memoryContainer'
import { createMemoryStorage } from './memoryStorage'
import { BASE_TIMESTAMP } from './records'

export const START_TIME_MS = Date.parse(BASE_TIMESTAMP) + DAY_MS

export type MemoryDevice = ReturnType<typeof createMemoryDevice>
export type MemoryApp = Awaited<ReturnType<MemoryDevice['startApp']>>

export function listLivePatterns({ rules }: RecordSet) {
  return rules.filter(rule => !rule.deleted).map(rule => rule.pattern)
}

/** One device's storage in memory. Each `startApp` or `startExtension` is a new launch over that storage. */
export function createMemoryDevice(cloud = createFakeCloud(), deviceId = 'a', clock = { nowMs: START_TIME_MS }) {
  const { files, container, ruleStore } = createMemoryRuleStore()
  const items = new Map<string, string>()
  const localStorage = createMemoryStorage(items)
  const cloudKit = createFakeCloudKitModule(cloud, deviceId)
  const getTime = () => clock.nowMs

  function loadApp() {
    return loadAppReplica({
      localStorage,
      ruleStore,
      getTime,
      createId,
      deferWrite: async () => {},
      onChange() {},
      onChangesQueued() {},
    })
  }

  async function startApp() {
    const load = await loadApp()
    if (load.status !== 'ok') throw new Error(`The app did not load: ${load.status}`)
    const { replica } = load
    await replica.synchronize()
    const syncDependencies = { replica, transport: createCloudKitTransport(cloudKit), getTime }
    return {
      ...replica,
      syncDependencies,
      runSync: () => runSyncCycle(syncDependencies),
      addRecords: (records: StoredRecord[]) => replica.updateData(data => mergeIncomingRecords(data, records)),
    }
  }

  function startExtension(cache: Partial<ExtensionCache> = {}) {
    const writeCache = async (entries: Partial<ExtensionCache>) => void Object.assign(cache, entries)
    return loadExtensionReplica({ ruleStore, getTime, createId, readCache: async () => cache, writeCache })
  }

  return { files, items, container, localStorage, ruleStore, cloudKit, clock, loadApp, startApp, startExtension }
}
