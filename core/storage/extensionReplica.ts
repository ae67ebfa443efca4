import pLimit from 'p-limit'

import type { Rule } from '../rules/rule'
import { getTimestampAfter } from '../timestamps'

import { type FileProblem, isAfterReset, type RuleChange, type Snapshot } from './containerFiles'
import { isNewerRecord, mergeRecords, type RecordSet } from './mergeRecords'
import { getEvictionTime, isPurged, restoreTombstones } from './purgeLog'
import type { RuleStore } from './ruleStore'

/** The keys that one extension instance keeps in `storage.local`. */
export interface ExtensionCache {
  snapshot: (Snapshot & { skippedRecordCount: number }) | null
  /** Change files that the app has not merged yet, by batch id. */
  batches: Record<string, RuleChange[]>
  /** Changes that the container has not confirmed. */
  outbox: RuleChange[]
}

export interface ExtensionReplicaDependencies {
  ruleStore: RuleStore
  readCache(): Promise<Partial<ExtensionCache>>
  /** Writes the given keys in one transaction. */
  writeCache(entries: Partial<ExtensionCache>): Promise<void>
  getTime(): number
  createId(): string
}

export interface ExtensionData extends RecordSet {
  defaultIdentityId: string | null
  skippedRecordCount: number
}

/** One extension instance's copy of the data. Only `synchronize` waits for the container. */
export interface ExtensionReplica {
  /** Returns the same object until the data changes. */
  getData(): ExtensionData
  getFileProblem(): FileProblem | null
  hasUnsavedChanges(): boolean
  /**
   * Passes the data with `rules` to `installData`, and persists them in the outbox once that resolves. On rejection the
   * data is unchanged.
   */
  commitRules(rules: readonly Rule[], installData?: (nextData: ExtensionData) => Promise<void>): Promise<void>
  /** Reads the container, then writes the outbox to it. Calls must not overlap. */
  synchronize(): Promise<void>
}

/** At this count the change files are compacted into one, which bounds the cost of a refresh. */
const MAX_BATCH_COUNT = 32

export async function loadExtensionReplica(dependencies: ExtensionReplicaDependencies): Promise<ExtensionReplica> {
  const { ruleStore, readCache, writeCache, getTime, createId } = dependencies
  const enqueueCacheWrite = pLimit(1)
  let cache: ExtensionCache = { snapshot: null, batches: {}, outbox: [], ...(await readCache()) }
  let data: ExtensionData | null = null
  let fileProblem: FileProblem | null = null

  /** Must run inside `enqueueCacheWrite`. A null `nextData` is derived on first use. */
  async function updateCache(entries: Partial<ExtensionCache>, nextData: ExtensionData | null): Promise<void> {
    await writeCache(entries)
    cache = { ...cache, ...entries }
    data = nextData
  }

  /** Reads changes before the snapshot, the reverse of the app's write order, so that no record is missed. */
  async function readContainer(): Promise<void> {
    const batches: ExtensionCache['batches'] = {}
    let problem: FileProblem | null = null
    for (const batchId of await ruleStore.listChangeBatchIds()) {
      const cachedChanges = cache.batches[batchId]
      if (cachedChanges) {
        batches[batchId] = cachedChanges
        continue
      }
      const file = await ruleStore.readChangeBatch(batchId)
      // The app merged the file, or another instance compacted it into a file that the listing lacks.
      if (file.status === 'missing') return readContainer()
      if (file.status === 'ok') batches[batchId] = file.value
      else problem = file.status
    }

    const entries: Partial<ExtensionCache> = {}
    if ((await ruleStore.readSnapshotRevision()) !== cache.snapshot?.revision) {
      const file = await ruleStore.readSnapshot()
      if (file.status === 'ok') {
        const { value, skippedRecordCount } = file
        if (value.revision !== cache.snapshot?.revision) entries.snapshot = { ...value, skippedRecordCount }
      } else if (file.status === 'missing') {
        if (cache.snapshot) entries.snapshot = null
      } else {
        problem = file.status
        // A deleted change file may exist only inside the snapshot that failed to parse.
        Object.assign(batches, cache.batches)
      }
    }

    const batchIds = Object.keys(batches)
    const hasSameBatches =
      batchIds.length === Object.keys(cache.batches).length && batchIds.every(batchId => batchId in cache.batches)
    if (!hasSameBatches) entries.batches = batches
    if (Object.keys(entries).length > 0) {
      await enqueueCacheWrite(() => updateCache(requeueLostChanges(cache, entries), null))
    }
    fileProblem = problem
  }

  async function flushOutbox(): Promise<void> {
    const { outbox, batches } = cache
    if (outbox.length === 0) return
    const shouldCompact = fileProblem === null && Object.keys(batches).length >= MAX_BATCH_COUNT
    const changes = shouldCompact ? selectCurrentChanges(cache) : outbox
    const batchId = createId()
    await ruleStore.writeChangeBatch(batchId, changes)
    const confirmedChanges = new Set(outbox)
    await enqueueCacheWrite(() => {
      const entries = {
        batches: { ...(shouldCompact ? {} : batches), [batchId]: changes },
        outbox: cache.outbox.filter(change => !confirmedChanges.has(change)),
      }
      return updateCache(entries, data)
    })
    if (!shouldCompact) return
    for (const compactedId of Object.keys(batches)) await ruleStore.deleteChangeBatch(compactedId)
  }

  return {
    getData: () => (data ??= deriveData(cache)),
    getFileProblem: () => fileProblem,
    hasUnsavedChanges: () => cache.outbox.length > 0,
    commitRules(rules, installData) {
      const changedAt = getTimestampAfter(cache.snapshot?.resetAt ?? null, getTime())
      const ruleIds = new Set(rules.map(rule => rule.id))
      const changes = rules.map(rule => ({ changedAt, rule }))
      return enqueueCacheWrite(async () => {
        const outbox = [...cache.outbox.filter(({ rule }) => !ruleIds.has(rule.id)), ...changes]
        if (!installData) return updateCache({ outbox }, null)
        const nextData = deriveData({ ...cache, outbox })
        await installData(nextData)
        await updateCache({ outbox }, nextData)
      })
    },
    async synchronize() {
      await readContainer()
      await flushOutbox()
    },
  }
}

/** Returns the newest change of each rule since the last reset. */
function selectCurrentChanges({ snapshot, batches, outbox }: ExtensionCache): RuleChange[] {
  const changesByRuleId = new Map<string, RuleChange>()
  for (const change of [...Object.values(batches).flat(), ...outbox]) {
    if (!isAfterReset(change, snapshot?.resetAt ?? null)) continue
    const newest = changesByRuleId.get(change.rule.id)
    if (!newest || isNewerRecord(change.rule, newest.rule)) changesByRuleId.set(change.rule.id, change)
  }
  return [...changesByRuleId.values()]
}

/**
 * Extends `entries` with an outbox that has the changes which they would otherwise drop. That happens when the app
 * discards a corrupt change file, of which `cache` has the only other copy.
 */
function requeueLostChanges(cache: ExtensionCache, entries: Partial<ExtensionCache>): Partial<ExtensionCache> {
  const nextCache = { ...cache, ...entries }
  const removedChanges = Object.entries(cache.batches).flatMap(([id, changes]) =>
    id in nextCache.batches ? [] : changes,
  )
  if (removedChanges.length === 0) return entries

  const { rules = [], resetAt = null, purgeLog = {} } = nextCache.snapshot ?? {}
  const evictionTime = getEvictionTime(purgeLog)
  const indexes = [rules, selectCurrentChanges(nextCache).map(change => change.rule)].map(
    storedRules => new Map(storedRules.map(rule => [rule.id, rule])),
  )
  const lostChanges = removedChanges.filter(change => {
    const { rule } = change
    if (!isAfterReset(change, resetAt) || isPurged(rule, purgeLog) || rule.updatedAt <= evictionTime) return false
    return indexes.map(index => index.get(rule.id)).every(storedRule => !storedRule || isNewerRecord(rule, storedRule))
  })
  return lostChanges.length === 0 ? entries : { ...entries, outbox: [...lostChanges, ...cache.outbox] }
}

function deriveData(cache: ExtensionCache): ExtensionData {
  const { snapshot } = cache
  const changedRules = selectCurrentChanges(cache).map(change => change.rule)
  const rules = restoreTombstones(changedRules, snapshot?.purgeLog ?? {})
  return {
    ...mergeRecords(snapshot ?? { rules: [], identities: [] }, { rules, identities: [] }),
    defaultIdentityId: snapshot?.settings.defaultIdentityId ?? null,
    skippedRecordCount: snapshot?.skippedRecordCount ?? 0,
  }
}
