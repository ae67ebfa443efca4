import { CUTOFF_RECORD, DEFAULT_RECORD, DOMAIN_RECORD, encodeRecord, LINE_SEPARATOR, type PageRecord } from './records'
import { splitIntoSymbols, SYMBOLS } from './symbols'

// A content script cannot read storage before the page's first script runs, and a registration takes no arguments.
// Its list of bundled files therefore carries the records: a marker file holds a whole record, and a symbol file
// holds one character or a common word.

export const RESOLVER_PATH = 'content/resolver.js'
export const OVERRIDE_PATH = 'content/override.js'

export const MARKER_RANK_COUNT = 128
const MARKER_LEVEL_COUNT = 4
const MARKER_IDENTITY_COUNT = 32

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index)
}

const MARKER_RECORDS: readonly PageRecord[] = [
  ...createRange(MARKER_IDENTITY_COUNT).flatMap((identityIndex): PageRecord[] => [
    [DEFAULT_RECORD, identityIndex],
    ...createRange(MARKER_LEVEL_COUNT).map((level): PageRecord => [DOMAIN_RECORD, level, identityIndex]),
  ]),
  ...createRange(MARKER_RANK_COUNT).map((rank): PageRecord => [CUTOFF_RECORD, rank]),
]

function formatMarkerPath(record: PageRecord): string {
  return `content/markers/${record.join('-')}.js`
}

function formatSymbolPath(symbol: string): string {
  return `content/symbols/${SYMBOLS.indexOf(symbol)}.js`
}

const MARKER_PATHS = new Set(MARKER_RECORDS.map(formatMarkerPath))

export function findMarkerPath(record: PageRecord): string | null {
  const markerPath = formatMarkerPath(record)
  return MARKER_PATHS.has(markerPath) ? markerPath : null
}

export function getSymbolPaths(record: PageRecord, version: string): string[] {
  return splitIntoSymbols(encodeRecord(record, version)).map(formatSymbolPath)
}

/** Returns the source of every marker and symbol file, by its path in the extension. */
export function generateRecordFiles(): Map<string, string> {
  const formatSource = (text: string): string => `(document.siteguiseText??=[]).push(${JSON.stringify(text)})\n`
  const files = new Map(SYMBOLS.map(symbol => [formatSymbolPath(symbol), formatSource(symbol)]))
  for (const record of MARKER_RECORDS) {
    // The leading separator terminates a preceding line whose own separator the engine skipped as a repeated file.
    files.set(formatMarkerPath(record), formatSource(LINE_SEPARATOR + encodeRecord(record, '')))
  }
  return files
}
