import pLimit from 'p-limit'

import { loadAppReplica } from '../../core/storage/appReplica'
import { type ExtensionCache, loadExtensionReplica } from '../../core/storage/extensionReplica'
import { createRuleStore } from '../../core/storage/ruleStore'
import { createCloudKitTransport } from '../../core/sync/cloudKitTransport'
import { runSyncCycle } from '../../core/sync/syncCycle'
import type { FakeCloud } from '../../dev/cloud/fakeCloud'
import { createFakeCloudKitModule } from '../../dev/cloud/fakeCloudKitModule'
import { createMemoryContainer } from '../support/memoryContainer'
import { createMemoryStorage } from '../support/memoryStorage'

import { EXTENSION_COUNT } from './schedule'
import { createProcess } from './simulatedProcess'

interface DeviceEnvironment {
  deviceId: string
  cloud: FakeCloud
  getTime: () => number
  createId: () => string
  waitForTurn: () => Promise<void>
}

export type SimulatedDevice = Awaited<ReturnType<typeof createDevice>>

/** An app and its extension instances, running the production replicas and transport over in-memory storage. */
export async function createDevice(environment: DeviceEnvironment) {
  const { deviceId, cloud, getTime, createId, waitForTurn } = environment
  const container = createMemoryContainer()
  const localStorage = createMemoryStorage()
  const caches = Array.from({ length: EXTENSION_COUNT }, (): Partial<ExtensionCache> => ({}))

  async function startApp() {
    const process = createProcess(waitForTurn)
    const load = await loadAppReplica({
      localStorage: process.interceptCalls(localStorage),
      ruleStore: createRuleStore(process.interceptCalls(container)),
      getTime,
      createId,
      deferWrite: waitForTurn,
      onChange() {},
      onChangesQueued() {},
    })
    if (load.status !== 'ok') throw new Error(`The app of device ${deviceId} did not load: ${load.status}`)
    const { replica } = load
    const transport = createCloudKitTransport(process.interceptCalls(createFakeCloudKitModule(cloud, deviceId)))
    return { process, replica, runSync: () => process.enqueue(() => runSyncCycle({ replica, transport, getTime })) }
  }

  async function startExtension(cache: Partial<ExtensionCache>) {
    const process = createProcess(waitForTurn)
    const replica = await loadExtensionReplica({
      ...process.interceptCalls({
        readCache: async () => cache,
        writeCache: async (entries: Partial<ExtensionCache>) => void Object.assign(cache, entries),
      }),
      ruleStore: createRuleStore(process.interceptCalls(container)),
      getTime,
      createId,
    })
    return { process, replica, enqueueEdit: pLimit(1), refresh: () => process.enqueue(replica.synchronize) }
  }

  const device = {
    ...environment,
    container,
    app: await startApp(),
    extensions: await Promise.all(caches.map(startExtension)),

    /** Clears the faults and restarts the processes that crashed. */
    async recoverProcesses() {
      device.app.process.setFault(null)
      if (device.app.process.hasCrashed()) device.app = await startApp()
      for (const [index, { process }] of device.extensions.entries()) {
        process.setFault(null)
        if (process.hasCrashed()) device.extensions[index] = await startExtension(caches[index]!)
      }
    },
  }
  return device
}
