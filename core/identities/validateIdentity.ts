import { createFailure, createSuccess } from '../createResult'
import { cleanPastedText } from '../pastedText'
import type { Result } from '../result'
import { DEFAULT_NAME, formatCount, NO_CHANGE_NAME } from '../strings'

import { type Identity, MAX_NAME_LENGTH, MAX_USER_AGENT_LENGTH, MIN_USER_AGENT_LENGTH } from './identity'
import { getNameKey } from './identityNames'
import { PRESETS } from './presets'

const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/
const NO_BREAK_SPACES = /[\u00a0\u2007\u202f]/g
const NON_PRINTABLE_ASCII = /[^ -~]+/
const WHITESPACE_OR_CONTROL = /[\s\0-\x1f\x7f-\x9f]+/g

// Developer tools copy a string with its header name or in quotes. Both are removed only before a product token.
const HEADER_NAME = /^user-agent:[ \t]*(?=["'‘“]?\w+\/)/i
const QUOTED_USER_AGENT = /^["'‘“](\w+\/[^]*)["'’”]$/

/** Returns the User Agent string to store for typed or pasted `input`. */
export function validateUserAgent(input: string): Result<string> {
  const text = cleanPastedText(input).replace(NO_BREAK_SPACES, ' ')
  const uaString = text.replace(HEADER_NAME, '').replace(QUOTED_USER_AGENT, '$1').trim()
  if (!uaString) return createFailure('Paste a User Agent string.')
  if (LINE_BREAK.test(uaString)) return createFailure('A User Agent string cannot contain a line break.')
  if (uaString.length > MAX_USER_AGENT_LENGTH) {
    return createFailure(`A User Agent string can have at most ${formatCount(MAX_USER_AGENT_LENGTH, 'character')}.`)
  }
  if (uaString.includes('\t')) return createFailure('A User Agent string cannot contain a tab.')
  const [invalidText] = NON_PRINTABLE_ASCII.exec(uaString) ?? []
  if (invalidText) return createFailure('A User Agent string can contain only printable ASCII characters.', invalidText)
  if (uaString.length < MIN_USER_AGENT_LENGTH) {
    return createFailure(`A User Agent string needs at least ${MIN_USER_AGENT_LENGTH} characters.`)
  }
  return createSuccess(uaString)
}

/** Returns the name to store for `input`, without checking that it is unique. */
export function normalizeIdentityName(input: string): Result<string> {
  const name = cleanPastedText(cleanPastedText(input).replace(WHITESPACE_OR_CONTROL, ' ')).normalize('NFC')
  if (!name) return createFailure('Enter a name.')
  // A code point has at most two code units, so the slice bounds the work without changing the verdict.
  const isTooLong = [...name.slice(0, 2 * MAX_NAME_LENGTH + 1)].length > MAX_NAME_LENGTH
  return isTooLong ? createFailure(`A name can have at most ${MAX_NAME_LENGTH} characters.`) : createSuccess(name)
}

/** Returns the name to store for `input`. The identity with `editedIdentityId` may keep its own name. */
export function validateIdentityName(
  input: string,
  customIdentities: readonly Identity[],
  editedIdentityId?: string,
): Result<string> {
  const name = normalizeIdentityName(input)
  if (!name.ok) return name
  const usedNameKeys = collectUsedNameKeys(customIdentities.filter(identity => identity.id !== editedIdentityId))
  return usedNameKeys.has(getNameKey(name.value)) ? createFailure('An identity with this name already exists.') : name
}

/** The keys of every name that an identity picker lists. */
export function collectUsedNameKeys(customIdentities: readonly Identity[]): Set<string> {
  const identities = [...PRESETS, ...customIdentities].filter(identity => !identity.deleted)
  return new Set([DEFAULT_NAME, NO_CHANGE_NAME, ...identities.map(identity => identity.name)].map(getNameKey))
}
