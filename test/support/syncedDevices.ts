import type { StoredRecord } from '../../core/storage/mergeRecords'
import { type CloudLimits, createFakeCloud, DEFAULT_ACCOUNT_ID } from '../../dev/cloud/fakeCloud'

import { createMemoryDevice, START_TIME_MS } from './memoryDevice'

/** Devices `a` and `b`, on one account and one clock, after both have synced `records`. */
export async function startSyncedDevices(records: StoredRecord[] = [], limits?: Partial<CloudLimits>) {
  const cloud = createFakeCloud(limits)
  const clock = { nowMs: START_TIME_MS }
  const deviceA = createMemoryDevice(cloud, 'a', clock)
  const deviceB = createMemoryDevice(cloud, 'b', clock)
  const appA = await deviceA.startApp()
  const appB = await deviceB.startApp()
  await appA.addRecords(records)
  await appA.runSync()
  await appB.runSync()
  return { cloud, clock, deviceA, deviceB, appA, appB, getZone: () => cloud.saveZone(DEFAULT_ACCOUNT_ID) }
}
