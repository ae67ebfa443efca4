import type { RecordSet, StoredRecord } from '../../core/storage/mergeRecords'
import { listRecords } from '../../core/storage/recordKeys'

import type { Action } from './schedule'
import type { SimulatedDevice } from './simulatedDevice'
import type { Write, WriteHistory } from './writeHistory'

export interface ActionContext extends Action {
  device: SimulatedDevice
  history: WriteHistory
}

/** Few enough that devices often create the same pattern or name. */
export const PATTERNS = ['a.test', 'b.test', 'c.test', 'd.test', 'e.test', 'f.test', 'g.test']
export const NAMES = ['Crawler', 'Crawler (2)', 'Kiosk']

export function selectItem<Item>(items: readonly Item[], index: number) {
  return items[index % items.length]
}

export function selectRecord<Item extends StoredRecord>(records: readonly Item[], index: number, deleted = false) {
  return selectItem(
    records.filter(record => record.deleted === deleted),
    index,
  )
}

interface TrackedEdit {
  source: Write['source']
  previous: RecordSet
  changedRecords: StoredRecord[]
  /** When given, a change to any other existing record is automatic. */
  targetId?: string
}

/** Adds the edit to the history, and confirms it if `saveEdit` resolves to true. */
export async function trackEdit(
  { device, history }: ActionContext,
  edit: TrackedEdit,
  saveEdit: () => Promise<boolean>,
) {
  const { source, previous, changedRecords, targetId } = edit
  const writes = changedRecords.map(record => {
    const isAutomatic = targetId !== undefined && record.id !== targetId
    const baseRecord = listRecords(previous).find(({ id }) => id === record.id)
    return history.addWrite({ record, deviceId: device.deviceId, source }, baseRecord, isAutomatic)
  })
  const isSaved = await saveEdit()
  for (const write of writes) write.isConfirmed = isSaved
}
