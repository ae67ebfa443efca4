import * as v from 'valibot'

import { PendingChangeSchema } from '../sync/pendingChanges'
import { SYNC_STOP_REASONS } from '../sync/syncStatus'

import { type FileRead, parseFile, parseRecordFile, serializeFile, SnapshotEnvelopeSchema } from './containerFiles'
import type { KeyValueStorage } from './keyValueStorage'
import type { LocalData } from './localData'
import { getReferenceKey } from './recordKeys'
import { SettingsSchema } from './settings'
import { hasEqualFields } from './shallowEquality'

/** Holds all of `LocalData`, so that records, queue and token change in one atomic write. */
export const DATA_KEY = 'siteguise.data'
/** A small copy of the fields other than records. It spares an idle sync from rewriting `DATA_KEY`. */
export const CHECKPOINT_KEY = 'siteguise.checkpoint'

const CheckpointSchema = v.object({
  settings: SettingsSchema,
  lastServerToken: v.nullable(v.string()),
  accountId: v.nullable(v.string()),
  syncStopReason: v.nullable(v.picklist(SYNC_STOP_REASONS)),
})

/** `revision` names the write of `DATA_KEY` that the checkpoint extends. */
const CheckpointFileSchema = v.object({ revision: v.string(), checkpoint: CheckpointSchema })

const DataEnvelopeSchema = v.object({
  ...SnapshotEnvelopeSchema.entries,
  ...CheckpointSchema.entries,
  pendingChanges: v.array(PendingChangeSchema),
  hasPendingReset: v.optional(v.boolean(), false),
})

export interface LocalRead {
  /** The unparsed value of `DATA_KEY`. */
  content: string | null
  file: FileRead<LocalData>
  checkpoint: v.InferOutput<typeof CheckpointSchema> | null
}

/** The app's own copy of the data. Calls must not overlap. */
export interface LocalStore {
  readData(): Promise<LocalRead>
  /** Writes nothing when `data` is already stored. On rejection the stored data is unchanged. */
  writeData(data: LocalData): Promise<void>
}

export function createLocalStore(storage: KeyValueStorage, createId: () => string): LocalStore {
  let stored: { data: LocalData; revision: string } | null = null

  async function readData(): Promise<LocalRead> {
    const content = await storage.getItem(DATA_KEY)
    const checkpointFile = parseFile(await storage.getItem(CHECKPOINT_KEY), CheckpointFileSchema)
    const { checkpoint = null, revision: baseRevision } = checkpointFile.status === 'ok' ? checkpointFile.value : {}
    if (checkpointFile.status === 'newerFormat') return { content, file: checkpointFile, checkpoint }
    const file = parseRecordFile(content, DataEnvelopeSchema)
    if (file.status !== 'ok') return { content, file, checkpoint }

    const { revision, pendingChanges, purgeLog = {}, ...fields } = file.value
    const data: LocalData = {
      ...fields,
      ...(baseRevision === revision && checkpoint),
      purgeLog,
      pendingChanges: new Map(pendingChanges.map(change => [getReferenceKey(change), change])),
    }
    stored = file.skippedRecordCount === 0 ? { data, revision } : null
    return { content, file: { ...file, value: data }, checkpoint }
  }

  function writeCheckpoint(data: LocalData, revision: string): Promise<void> {
    return storage.setItem(CHECKPOINT_KEY, serializeFile({ revision, checkpoint: v.parse(CheckpointSchema, data) }))
  }

  async function writeData(data: LocalData): Promise<void> {
    if (data === stored?.data) return
    let revision = stored && differsOnlyInProgress(data, stored.data) ? stored.revision : null
    if (revision === null) {
      revision = createId()
      const pendingChanges = [...data.pendingChanges.values()]
      await storage.setItem(DATA_KEY, serializeFile({ revision, ...data, pendingChanges }))
    }
    stored = { data, revision }
    // An outdated checkpoint only causes a repeated pull, so its failure does not fail the save.
    await writeCheckpoint(data, revision).catch(() => undefined)
  }

  return { readData, writeData }
}

/** Whether at most the sync token, the sync time and the heartbeat differ. */
function differsOnlyInProgress(data: LocalData, storedData: LocalData): boolean {
  const { settings, lastServerToken } = storedData
  const { lastSyncAt, extensionHeartbeatAt } = settings
  return (
    hasEqualFields({ ...data, settings, lastServerToken }, storedData) &&
    hasEqualFields({ ...data.settings, lastSyncAt, extensionHeartbeatAt }, settings)
  )
}
