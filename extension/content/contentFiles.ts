import { CUTOFF_RECORD, DEFAULT_RECORD, DOMAIN_RECORD, encodeRecord, LINE_SEPARATOR, type PageRecord } from './records'

// A content script cannot read storage before the page's first script runs, and a registration takes no arguments.
// Its list of bundled files therefore carries the records: a marker file holds a whole record, and a symbol file
// holds one character.

export const RESOLVER_PATH = 'content/resolver.js'
export const OVERRIDE_PATH = 'content/override.js'

export const MARKER_RANK_COUNT = 128
const MARKER_LEVEL_COUNT = 4
const MARKER_IDENTITY_COUNT = 32
const FIRST_PRINTABLE_CODE = 0x20
const PRINTABLE_COUNT = 95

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

function formatSymbolPath(character: string): string {
  return `content/symbols/${character.charCodeAt(0)}.js`
}

const MARKER_PATHS = new Set(MARKER_RECORDS.map(formatMarkerPath))

export function findMarkerPath(record: PageRecord): string | null {
  const markerPath = formatMarkerPath(record)
  return MARKER_PATHS.has(markerPath) ? markerPath : null
}

export function getSymbolPaths(record: PageRecord, version: string): string[] {
  return [...encodeRecord(record, version)].map(formatSymbolPath)
}

/** Returns the source of every marker and symbol file, by its path in the extension. */
export function generateRecordFiles(): Map<string, string> {
  const formatSource = (text: string): string => `(document.siteguiseText??=[]).push(${JSON.stringify(text)})\n`
  const printableCharacters = createRange(PRINTABLE_COUNT).map(index =>
    String.fromCharCode(FIRST_PRINTABLE_CODE + index),
  )
  const files = new Map<string, string>()
  for (const character of [LINE_SEPARATOR, ...printableCharacters]) {
    files.set(formatSymbolPath(character), formatSource(character))
  }
  for (const record of MARKER_RECORDS) {
    // The leading separator terminates a preceding line whose own separator the engine skipped as a repeated file.
    files.set(formatMarkerPath(record), formatSource(LINE_SEPARATOR + encodeRecord(record, '')))
  }
  return files
}
