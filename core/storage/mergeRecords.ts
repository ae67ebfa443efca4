import type { Identity } from '../identities/identity'
import { createUniqueName, getNameKey } from '../identities/identityNames'
import { getPatternKey, type Rule } from '../rules/rule'
import { compareRules } from '../rules/ruleOrder'
import { applyAutomaticEdit } from '../timestamps'

import { hasEqualFields, reuseEqualArray } from './shallowEquality'

/** Rules and custom identities, tombstones included. */
export interface RecordSet {
  rules: readonly Rule[]
  identities: readonly Identity[]
}

export type StoredRecord = Rule | Identity

/**
 * Merges two record sets by last writer wins, then resolves duplicate patterns and names. The result is sorted and
 * does not depend on argument order. A record or array of `current` that did not change keeps its object identity.
 */
export function mergeRecords(current: RecordSet, incoming: RecordSet): RecordSet {
  const rules = deleteDuplicateRules(mergeById(current.rules, incoming.rules)).sort(compareRules)
  const identities = renameDuplicateIdentities(mergeById(current.identities, incoming.identities).sort(compareCreation))
  return { rules: reuseEqualArray(current.rules, rules), identities: reuseEqualArray(current.identities, identities) }
}

/** A key whose string order is the last-writer-wins order. A timestamp tie goes to a tombstone, then by content. */
export function getVersionKey(record: StoredRecord): string {
  return `${record.updatedAt}${Number(record.deleted)}${JSON.stringify(record, Object.keys(record).sort())}`
}

export function isNewerRecord(candidate: StoredRecord, other: StoredRecord): boolean {
  if (candidate.updatedAt !== other.updatedAt) return candidate.updatedAt > other.updatedAt
  return !hasEqualFields(candidate, other) && getVersionKey(candidate) > getVersionKey(other)
}

function mergeById<Item extends StoredRecord>(current: readonly Item[], incoming: readonly Item[]): Item[] {
  return [...selectNewestByKey([...current, ...incoming], record => record.id, isNewerRecord).values()]
}

function selectNewestByKey<Item extends StoredRecord>(
  records: readonly Item[],
  getKey: (record: Item) => string,
  isNewer: (candidate: Item, other: Item) => boolean,
): Map<string, Item> {
  const newestByKey = new Map<string, Item>()
  for (const record of records) {
    const key = getKey(record)
    const newest = newestByKey.get(key)
    if (!newest || isNewer(record, newest)) newestByKey.set(key, record)
  }
  return newestByKey
}

/**
 * The tombstone keeps the loser's `updatedAt`, and a tie goes by id. So it supersedes only versions that would also have
 * lost, and two devices that hold different versions can never delete both rules.
 */
function deleteDuplicateRules(rules: Rule[]): Rule[] {
  const liveRules = rules.filter(rule => !rule.deleted)
  const newestByPattern = selectNewestByKey(
    liveRules,
    getPatternKey,
    (rule, other) => rule.updatedAt + rule.id > other.updatedAt + other.id,
  )
  if (newestByPattern.size === liveRules.length) return rules
  const keptRules = new Set(newestByPattern.values())
  return rules.map(rule => (rule.deleted || keptRules.has(rule) ? rule : { ...rule, deleted: true }))
}

function compareCreation(first: Identity, second: Identity): number {
  return first.createdAt + first.id < second.createdAt + second.id ? -1 : 1
}

/** The identity that was created first keeps a contested name. */
function renameDuplicateIdentities(identities: Identity[]): Identity[] {
  const usedNameKeys = new Set(identities.filter(identity => !identity.deleted).map(({ name }) => getNameKey(name)))
  const visitedNameKeys = new Set<string>()
  return identities.map(identity => {
    if (identity.deleted) return identity
    if (!visitedNameKeys.has(getNameKey(identity.name))) {
      visitedNameKeys.add(getNameKey(identity.name))
      return identity
    }
    const name = createUniqueName(identity.name, usedNameKeys)
    usedNameKeys.add(getNameKey(name))
    return applyAutomaticEdit(identity, { name })
  })
}
