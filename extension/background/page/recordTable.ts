import { findMarkerPath } from '../../content/contentFiles'
import { encodeRecord, type PageRecord } from '../../content/records'
import { splitIntoSymbols } from '../../content/symbols'

/** Bounds the time that the browser spends on symbol files in each frame. */
export const MAX_SYMBOL_COUNT = 4000
export const VERSION_LENGTH = 4

const PLACEHOLDER_VERSION = '0'.repeat(VERSION_LENGTH)

export interface ScopedRecord {
  /** Unique, and free of the record's text, so that it can serve as a registration id. */
  id: string
  record: PageRecord
  /** Null for a record that needs symbol files. */
  markerPath: string | null
  matchPatterns: Set<string>
}

export interface RecordTable {
  /** Adds all of `records` for `matchPattern`, or adds none and returns false if they exceed `MAX_SYMBOL_COUNT`. */
  addRecords(records: readonly PageRecord[], matchPattern: string): boolean
  listRecords(): ScopedRecord[]
}

function getRecordId(record: PageRecord): string {
  return `record-${record.filter(field => typeof field === 'number').join('-')}`
}

function countSymbols(record: PageRecord): number {
  return findMarkerPath(record) ? 0 : splitIntoSymbols(encodeRecord(record, PLACEHOLDER_VERSION)).length
}

export function createRecordTable(): RecordTable {
  const recordsById = new Map<string, ScopedRecord>()
  let symbolCount = 0

  return {
    addRecords(records, matchPattern) {
      const entries = records.map(record => ({ id: getRecordId(record), record }))
      const newEntries = entries.filter(({ id }) => !recordsById.has(id))
      const newSymbolCount = newEntries.reduce((count, { record }) => count + countSymbols(record), symbolCount)
      if (newSymbolCount > MAX_SYMBOL_COUNT) return false
      symbolCount = newSymbolCount
      for (const { id, record } of newEntries) {
        recordsById.set(id, { id, record, markerPath: findMarkerPath(record), matchPatterns: new Set() })
      }
      for (const { id } of entries) recordsById.get(id)?.matchPatterns.add(matchPattern)
      return true
    },
    listRecords: () => [...recordsById.values()],
  }
}
