import * as v from 'valibot'

import {
  type ExtensionStatus,
  type FileRead,
  parseChangeBatch,
  parseExtensionStatus,
  parseFile,
  parseSnapshot,
  type RuleChange,
  serializeFile,
  type Snapshot,
} from './containerFiles'
import type { SharedContainer } from './sharedContainer'

/** Typed access to the shared container. Each file has one writer, so no operation takes a lock. */
export interface RuleStore {
  /** Resolves to the snapshot's `revision` without transferring the snapshot, or to null when it is unknown. */
  readSnapshotRevision(): Promise<string | null>
  readSnapshot(): Promise<FileRead<Snapshot>>
  writeSnapshot(snapshot: Snapshot): Promise<void>
  listChangeBatchIds(): Promise<string[]>
  readChangeBatch(batchId: string): Promise<FileRead<RuleChange[]>>
  writeChangeBatch(batchId: string, changes: readonly RuleChange[]): Promise<void>
  deleteChangeBatch(batchId: string): Promise<void>
  listInstanceIds(): Promise<string[]>
  readStatus(instanceId: string): Promise<FileRead<ExtensionStatus>>
  writeStatus(instanceId: string, status: ExtensionStatus): Promise<void>
  deleteStatus(instanceId: string): Promise<void>
  /** Keeps corrupt `content` for manual recovery. */
  writeBackup(backupId: string, content: string): Promise<void>
  backUpSnapshot(backupId: string): Promise<void>
  backUpChangeBatch(batchId: string): Promise<void>
  deleteBackups(): Promise<void>
}

const FILE_EXTENSION = '.json'
const SNAPSHOT_PATH = 'snapshot.json'
const REVISION_PATH = 'revision.json'
const RevisionSchema = v.object({ revision: v.string() })

const getBatchPath = (batchId: string): string => `changes/${batchId}${FILE_EXTENSION}`
const getStatusPath = (instanceId: string): string => `status/${instanceId}${FILE_EXTENSION}`
const getBackupPath = (backupId: string): string => `backups/${backupId}${FILE_EXTENSION}`

export function createRuleStore(container: SharedContainer): RuleStore {
  async function listIds(directory: string): Promise<string[]> {
    const fileNames = await container.listFiles(directory)
    return fileNames.filter(name => name.endsWith(FILE_EXTENSION)).map(name => name.slice(0, -FILE_EXTENSION.length))
  }

  async function backUpFile(path: string, backupId: string): Promise<void> {
    const content = await container.readFile(path)
    if (content !== null) await container.writeFile(getBackupPath(backupId), content)
  }

  return {
    async readSnapshotRevision() {
      const file = parseFile(await container.readFile(REVISION_PATH), RevisionSchema)
      return file.status === 'ok' ? file.value.revision : null
    },
    readSnapshot: async () => parseSnapshot(await container.readFile(SNAPSHOT_PATH)),
    async writeSnapshot(snapshot) {
      // In this order, a crash between the writes causes redundant snapshot reads and never a missed snapshot.
      await container.writeFile(REVISION_PATH, serializeFile({ revision: snapshot.revision }))
      await container.writeFile(SNAPSHOT_PATH, serializeFile(snapshot))
    },
    listChangeBatchIds: () => listIds('changes'),
    readChangeBatch: async batchId => parseChangeBatch(await container.readFile(getBatchPath(batchId))),
    writeChangeBatch: (batchId, changes) => container.writeFile(getBatchPath(batchId), serializeFile({ changes })),
    deleteChangeBatch: batchId => container.deleteFile(getBatchPath(batchId)),
    listInstanceIds: () => listIds('status'),
    readStatus: async instanceId => parseExtensionStatus(await container.readFile(getStatusPath(instanceId))),
    writeStatus: (instanceId, status) => container.writeFile(getStatusPath(instanceId), serializeFile(status)),
    deleteStatus: instanceId => container.deleteFile(getStatusPath(instanceId)),
    writeBackup: (backupId, content) => container.writeFile(getBackupPath(backupId), content),
    backUpSnapshot: backupId => backUpFile(SNAPSHOT_PATH, backupId),
    backUpChangeBatch: batchId => backUpFile(getBatchPath(batchId), batchId),
    async deleteBackups() {
      for (const backupId of await listIds('backups')) await container.deleteFile(getBackupPath(backupId))
    },
  }
}
