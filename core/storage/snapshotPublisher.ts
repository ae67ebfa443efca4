import type { Snapshot } from './containerFiles'
import type { LocalData } from './localData'
import type { StoredRecord } from './mergeRecords'
import type { RuleStore } from './ruleStore'
import { hasEqualFields } from './shallowEquality'

/** `recovered`: a corrupt snapshot was backed up and replaced. `newerFormat`: nothing was written. */
export type PublishOutcome = 'published' | 'recovered' | 'newerFormat'

/** Returns a function that writes the snapshot if it differs from `data` in a field that the extension uses. */
export function createSnapshotPublisher(
  ruleStore: RuleStore,
  createId: () => string,
): (data: LocalData) => Promise<PublishOutcome> {
  let published: Snapshot | null = null
  let backupId: string | null = null

  return async data => {
    const storedRevision = await ruleStore.readSnapshotRevision()
    if (storedRevision !== published?.revision) {
      const file = await ruleStore.readSnapshot()
      if (file.status === 'newerFormat') return 'newerFormat'
      const isIntact = file.status === 'ok' && file.skippedRecordCount === 0
      published = isIntact && file.value.revision === storedRevision ? file.value : null
      if (!isIntact && file.status !== 'missing') await ruleStore.backUpSnapshot((backupId ??= createId()))
    }

    const { rules, identities, resetAt, purgeLog, settings } = data
    const currentRevision = published && hasSameContent(published, data) ? published.revision : null
    const snapshot = { revision: currentRevision ?? createId(), resetAt, settings, purgeLog, rules, identities }
    if (currentRevision === null) await ruleStore.writeSnapshot(snapshot)
    published = snapshot
    const outcome = backupId === null ? 'published' : 'recovered'
    backupId = null
    return outcome
  }
}

function hasSameContent(snapshot: Snapshot, data: LocalData): boolean {
  return (
    snapshot.resetAt === data.resetAt &&
    snapshot.settings.defaultIdentityId === data.settings.defaultIdentityId &&
    hasEqualFields(data.purgeLog, snapshot.purgeLog ?? {}) &&
    hasSameRecords(snapshot.identities, data.identities) &&
    hasSameRecords(snapshot.rules, data.rules)
  )
}

function hasSameRecords(first: readonly StoredRecord[], second: readonly StoredRecord[]): boolean {
  if (first === second) return true
  return first.length === second.length && first.every((record, index) => hasEqualFields(record, second[index] ?? {}))
}
