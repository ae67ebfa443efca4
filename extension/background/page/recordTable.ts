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
  let id = 'record'
  for (const field of record) if (typeof field === 'number') id += `-${field}`
  return id
}

export function createRecordTable(): RecordTable {
  const recordsById = new Map<string, ScopedRecord>()
  let symbolCount = 0

  return {
    addRecords(records, matchPattern) {
      let newSymbolCount = symbolCount
      const scopedRecords = records.map((record): ScopedRecord => {
        const id = getRecordId(record)
        const existingRecord = recordsById.get(id)
        if (existingRecord) return existingRecord
        const markerPath = findMarkerPath(record)
        if (!markerPath) newSymbolCount += splitIntoSymbols(encodeRecord(record, PLACEHOLDER_VERSION)).length
        return { id, record, markerPath, matchPatterns: new Set() }
      })
      if (newSymbolCount > MAX_SYMBOL_COUNT) return false
      symbolCount = newSymbolCount
      for (const scopedRecord of scopedRecords) {
        scopedRecord.matchPatterns.add(matchPattern)
        recordsById.set(scopedRecord.id, scopedRecord)
      }
      return true
    },
    listRecords: () => [...recordsById.values()],
  }
}
