import type { Rule } from '../rules/rule'

import type { RecordSet, StoredRecord } from './mergeRecords'

export const ENTITIES = ['rule', 'identity'] as const

export interface RecordReference {
  entity: (typeof ENTITIES)[number]
  id: string
}

export function isRule(record: StoredRecord): record is Rule {
  return 'pattern' in record
}

export function getReference(record: StoredRecord): RecordReference {
  return { entity: isRule(record) ? 'rule' : 'identity', id: record.id }
}

/** A key that is unique across entities. It is also the record's name in CloudKit. */
export function getReferenceKey({ entity, id }: RecordReference): string {
  return `${entity}.${id}`
}

export function getRecordKey(record: StoredRecord): string {
  return getReferenceKey(getReference(record))
}

/** Lists identities before rules, so that a partial upload has no rule without its identity. */
export function listRecords({ rules, identities }: RecordSet): StoredRecord[] {
  return [...identities, ...rules]
}

export function groupRecords(records: readonly StoredRecord[]): RecordSet {
  return { rules: records.filter(isRule), identities: records.flatMap(record => (isRule(record) ? [] : record)) }
}
