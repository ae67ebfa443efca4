import type { RuleChange } from './containerFiles'
import type { RuleStore } from './ruleStore'

export interface ChangeFiles {
  changes: RuleChange[]
  /** The files to delete once `changes` are in the snapshot. Files of a newer format are not among them. */
  batchIds: string[]
  hasCorruptFile: boolean
  hasNewerFormat: boolean
}

/** Reads every change file and backs up the corrupt ones. */
export async function readChangeFiles(ruleStore: RuleStore): Promise<ChangeFiles> {
  const result: ChangeFiles = { changes: [], batchIds: [], hasCorruptFile: false, hasNewerFormat: false }
  for (const batchId of await ruleStore.listChangeBatchIds()) {
    const file = await ruleStore.readChangeBatch(batchId)
    if (file.status === 'missing') continue
    if (file.status === 'newerFormat') {
      result.hasNewerFormat = true
      continue
    }
    if (file.status !== 'ok' || file.skippedRecordCount > 0) {
      await ruleStore.backUpChangeBatch(batchId)
      result.hasCorruptFile = true
    }
    if (file.status === 'ok') for (const change of file.value) result.changes.push(change)
    result.batchIds.push(batchId)
  }
  return result
}
