import { PRESETS } from '../../core/identities/presets'
import { escapeRegex } from '../../core/rules/patterns/regex/characterSet'

import { LINE_SEPARATOR } from './records'

const FIRST_PRINTABLE_CODE = 0x20
const PRINTABLE_COUNT = 95

/** A product name with its slash, or a word with its trailing space. */
const USER_AGENT_WORD = /[^ /]+[ /]?/g
const URL_WORDS = ['http', '://', 'www', '.com', 'localhost', '\\\\']

/** The text of each symbol file. No word contains a bracket, which `decodeRecords` relies on to detect corruption. */
export const SYMBOLS: readonly string[] = [
  ...new Set([
    LINE_SEPARATOR,
    ...Array.from({ length: PRINTABLE_COUNT }, (_, index) => String.fromCharCode(FIRST_PRINTABLE_CODE + index)),
    ...URL_WORDS,
    ...PRESETS.flatMap(({ browser, os, deviceClass }) => [browser, os, deviceClass].map(field => `,"${field}"`)),
    ...PRESETS.flatMap(({ uaString }) => uaString.match(USER_AGENT_WORD) ?? []),
  ]),
]

const LONGEST_SYMBOL = new RegExp(
  [...SYMBOLS]
    .sort((first, second) => second.length - first.length)
    .map(escapeRegex)
    .join('|'),
  'g',
)

/** `line` is a result of `encodeRecord`. */
export function splitIntoSymbols(line: string): string[] {
  return line.match(LONGEST_SYMBOL) ?? []
}
