import pLimit from 'p-limit'

import { mergeIncomingRecords } from '../edits/applyRecords'
import { purgeTombstones } from '../edits/purgeTombstones'

import { isAfterReset } from './containerFiles'
import type { KeyValueStorage } from './keyValueStorage'
import { loadLocalData } from './loadLocalData'
import type { LocalData } from './localData'
import { createLocalStore } from './localStore'
import type { RecordSet } from './mergeRecords'
import { type ChangeFiles, readChangeFiles } from './readChangeFiles'
import type { RuleStore } from './ruleStore'
import { hasEqualFields } from './shallowEquality'
import { createSnapshotPublisher } from './snapshotPublisher'
import type { StorageProblem } from './storageProblem'

export interface AppReplicaDependencies {
  localStorage: KeyValueStorage
  ruleStore: RuleStore
  getTime(): number
  createId(): string
  /** Delays the write that follows `updateData`, so that the edit is rendered before the data is serialized. */
  deferWrite(): Promise<void>
  /** Called after the data or the problem may have changed. */
  onChange(): void
  /** Called after a write that changed some record, while the sync queue is not empty. */
  onChangesQueued(): void
}

export type DataTransform = (data: LocalData) => LocalData

/** The app's copy of the data. No method rejects; a boolean result tells whether the app's own copy was written. */
export interface AppReplica {
  getData(): LocalData
  getProblem(): StorageProblem | null
  dismissNotice(): void
  /** Changes the data synchronously. After a failed write the change stays in memory and each later call retries it. */
  updateData(transform: DataTransform): Promise<boolean>
  /** Changes the data only after a successful write. `transform` must be pure, because it can run twice. */
  commitData(transform: DataTransform): Promise<boolean>
  /** Merges the extension's changes, purges expired tombstones, and writes whatever is outdated on disk. */
  synchronize(): Promise<boolean>
}

export type AppReplicaLoad = { status: 'ok'; replica: AppReplica } | { status: 'loadFailed' | 'newerFormat' }

export async function loadAppReplica(dependencies: AppReplicaDependencies): Promise<AppReplicaLoad> {
  const { localStorage, ruleStore, getTime, createId, deferWrite, onChange, onChangesQueued } = dependencies
  const localStore = createLocalStore(localStorage, createId)
  const load = await loadLocalData(localStore, ruleStore, createId).catch(() => ({ status: 'loadFailed' }) as const)
  if (load.status !== 'ok') return load

  const publishSnapshot = createSnapshotPublisher(ruleStore, createId)
  const enqueue = pLimit(1)
  let data = load.data
  let savedRecords: RecordSet = { rules: data.rules, identities: data.identities }
  let failure: StorageProblem | null = null
  let notice: StorageProblem | null = load.notice
  let queuedRun: Promise<boolean> | null = null

  function setData(nextData: LocalData): void {
    if (nextData === data) return
    data = nextData
    onChange()
  }

  function writeLocalCopy(nextData: LocalData): Promise<boolean> {
    return localStore.writeData(nextData).then(
      () => true,
      () => false,
    )
  }

  async function writeContainer(savedData: LocalData, files: ChangeFiles | null): Promise<StorageProblem | null> {
    const outcome = await publishSnapshot(savedData)
    if (outcome === 'newerFormat') return outcome
    if (outcome === 'recovered') notice ??= outcome
    if (!files) return 'containerFailed'
    if (files.hasCorruptFile) notice = 'unrecoverable'
    for (const batchId of files.batchIds) await ruleStore.deleteChangeBatch(batchId)
    return files.hasNewerFormat ? 'newerFormat' : null
  }

  /** A change file is deleted only after both copies contain it, so a crash between two steps loses nothing. */
  async function runSynchronization(): Promise<boolean> {
    queuedRun = null
    const files = await readChangeFiles(ruleStore).catch(() => null)
    if (files) {
      const rules = files.changes.filter(change => isAfterReset(change, data.resetAt)).map(change => change.rule)
      setData(purgeTombstones(mergeIncomingRecords(data, rules), getTime()))
    }
    const savedData = data
    const isSaved = await writeLocalCopy(savedData)
    failure = isSaved ? await writeContainer(savedData, files).catch(() => 'containerFailed' as const) : 'saveFailed'
    onChange()
    if (isSaved && !hasEqualFields(savedRecords, savedData)) {
      savedRecords = { rules: savedData.rules, identities: savedData.identities }
      if (savedData.pendingChanges.size > 0) onChangesQueued()
    }
    return isSaved
  }

  function synchronize(): Promise<boolean> {
    return (queuedRun ??= enqueue(runSynchronization))
  }

  const replica: AppReplica = {
    getData: () => data,
    getProblem: () => failure ?? notice,
    dismissNotice() {
      notice = null
      onChange()
    },
    async updateData(transform) {
      setData(transform(data))
      await deferWrite()
      return synchronize()
    },
    async commitData(transform) {
      const isSaved = await enqueue(async () => {
        const baseData = data
        const nextData = transform(baseData)
        if (!(await writeLocalCopy(nextData))) return false
        setData(data === baseData ? nextData : transform(data))
        return true
      })
      if (isSaved) await synchronize()
      return isSaved
    },
    synchronize,
  }
  return { status: 'ok', replica }
}
