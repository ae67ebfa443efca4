import { mergeRecords } from '../../core/storage/mergeRecords'
import type { RuleStore } from '../../core/storage/ruleStore'

/** The non-deleted rules that the app would read from the container, in order. */
export async function readStoredRules(ruleStore: RuleStore) {
  const batches = await Promise.all((await ruleStore.listChangeBatchIds()).map(ruleStore.readChangeBatch))
  const changedRules = batches.flatMap(batch => (batch.status === 'ok' ? batch.value.map(change => change.rule) : []))
  const snapshot = await ruleStore.readSnapshot()
  const stored = snapshot.status === 'ok' ? snapshot.value : { rules: [], identities: [] }
  return mergeRecords(stored, { rules: changedRules, identities: [] }).rules.filter(rule => !rule.deleted)
}
