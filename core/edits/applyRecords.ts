import type { Rule } from '../rules/rule'
import { compareRules } from '../rules/ruleOrder'
import type { LocalData } from '../storage/localData'
import { mergeRecords, type StoredRecord } from '../storage/mergeRecords'
import { restoreTombstones } from '../storage/purgeLog'
import { groupRecords, listRecords } from '../storage/recordKeys'
import { enqueueRecords } from '../sync/pendingChanges'

/** Merges `records` by last writer wins and queues every record that changed, resolved duplicates included. */
export function mergeIncomingRecords(data: LocalData, records: readonly StoredRecord[]): LocalData {
  if (records.length === 0) return data
  const merged = mergeRecords(data, groupRecords(restoreTombstones(records, data.purgeLog)))
  if (merged.rules === data.rules && merged.identities === data.identities) return data
  const previousRecords = new Set(listRecords(data))
  const changedRecords = listRecords(merged).filter(record => !previousRecords.has(record))
  return { ...data, ...merged, pendingChanges: enqueueRecords(data.pendingChanges, changedRecords) }
}

/**
 * Stores and queues `editedRules`, which must supersede their stored versions and create no duplicate. Unlike a merge
 * it neither indexes nor sorts the list, so it can run before the next frame.
 */
export function writeRules(data: LocalData, editedRules: readonly Rule[]): LocalData {
  if (editedRules.length === 0) return data
  const editedIds = new Set(editedRules.map(rule => rule.id))
  const descendingRules = [...editedRules].sort((first, second) => compareRules(second, first))
  const rules: Rule[] = []
  let nextRule = descendingRules.pop()
  for (const rule of data.rules) {
    for (; nextRule && compareRules(nextRule, rule) < 0; nextRule = descendingRules.pop()) rules.push(nextRule)
    if (!editedIds.has(rule.id)) rules.push(rule)
  }
  for (; nextRule; nextRule = descendingRules.pop()) rules.push(nextRule)
  return { ...data, rules, pendingChanges: enqueueRecords(data.pendingChanges, editedRules) }
}
