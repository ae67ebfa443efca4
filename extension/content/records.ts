import type { BrowserFamily, DeviceClass, OperatingSystem } from '../../core/identities/identity'

export const DOMAIN_RECORD = 0
export const DEFAULT_RECORD = 1
export const CUTOFF_RECORD = 2
export const PREFIX_RECORD = 3
export const REGEX_RECORD = 4
export const IDENTITY_RECORD = 5

/** Identity index 0 is "no change". The presets follow in their own order, and then the custom identities. */
export const NO_CHANGE_INDEX = 0
export const FIRST_PRESET_INDEX = 1

/** A domain rule matches this frame. Among nested domains the lowest `level` wins. */
export type DomainRecord = [kind: typeof DOMAIN_RECORD, level: number, identityIndex: number]
export type DefaultRecord = [kind: typeof DEFAULT_RECORD, identityIndex: number]
/** A domain rule that matches this frame precedes every URL rule from `rank` on. */
export type CutoffRecord = [kind: typeof CUTOFF_RECORD, rank: number]
/** A URL rule, which is a prefix or regex rule. The resolver tests `pattern`, and the lowest matching `rank` wins. */
export type UrlRecord = [
  kind: typeof PREFIX_RECORD | typeof REGEX_RECORD,
  rank: number,
  identityIndex: number,
  pattern: string,
]
export type IdentityRecord = [
  kind: typeof IDENTITY_RECORD,
  identityIndex: number,
  uaString: string,
  browser: BrowserFamily,
  os: OperatingSystem,
  deviceClass: DeviceClass | null,
]

/** The unit of configuration in a registration. Records are tuples because each encoded symbol costs one file. */
export type PageRecord = DomainRecord | DefaultRecord | CutoffRecord | UrlRecord | IdentityRecord

export const LINE_SEPARATOR = '\n'

/** A record is wrapped in a second array: an engine that skips repeated files cannot produce the two brackets. */
const INTACT_LINE = /^(\w*)\[(\[.*)\]$/

/** Returns one terminated line of printable ASCII. `version` is alphanumeric, or empty in a marker file. */
export function encodeRecord(record: PageRecord, version: string): string {
  const escapeCharacter = (character: string): string => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  return version + JSON.stringify([record]).replace(/[^ -~]/g, escapeCharacter) + LINE_SEPARATOR
}

function parseLine(line: string): { version: string; record: PageRecord } | null {
  const [, version = '', json = ''] = INTACT_LINE.exec(line) ?? []
  try {
    return { version, record: JSON.parse(json) }
  } catch {
    return null
  }
}

export function decodeRecords(text: string): { records: PageRecord[]; hasCorruptLine: boolean } {
  const lines = text.split(LINE_SEPARATOR).filter(Boolean).map(parseLine)
  const intactLines = lines.filter(line => line !== null)
  // Safari may replay unregistered scripts ahead of the current ones.
  const currentVersion = intactLines.findLast(({ version }) => version)?.version
  const lastStaleIndex = intactLines.findLastIndex(({ version }) => version && version !== currentVersion)
  return {
    records: intactLines.slice(lastStaleIndex + 1).map(({ record }) => record),
    hasCorruptLine: intactLines.length < lines.length,
  }
}
