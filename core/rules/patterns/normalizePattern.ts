import { createFailure, createSuccess } from '../../createResult'
import { cleanPastedText } from '../../pastedText'
import type { Result } from '../../result'
import type { MatchType } from '../rule'

import { normalizePrefix } from './normalizePrefix'
import { normalizeRegex } from './normalizeRegex'
import { validatePatternLength } from './patternLength'
import { inferScheme, parseTypedAddress, type TypedAddress } from './typedAddress'
import { validateHost } from './validateHost'

export interface NormalizedPattern {
  /** The value to store. It passes `validateStoredPattern`, and normalizing it again does not change it. */
  pattern: string
  /** For a domain whose port or path was dropped, the PREFIX pattern that keeps them. */
  suggestedPrefix?: string
}

const SUBDOMAIN_WILDCARD = /^\**\./

/** Converts typed or pasted `input` to the stored form of a pattern. */
export function normalizePattern(matchType: MatchType, input: string): Result<NormalizedPattern> {
  const text = cleanPastedText(input)
  const lengthError = validatePatternLength({ matchType, pattern: text })
  if (lengthError) return { ok: false, error: lengthError }
  if (matchType === 'regex') return wrapPattern(normalizeRegex(text))

  const address = parseTypedAddress(text)
  if (!address.ok) return address
  return matchType === 'domain' ? normalizeDomain(address.value) : wrapPattern(normalizePrefix(address.value))
}

function wrapPattern(pattern: Result<string>): Result<NormalizedPattern> {
  return pattern.ok ? createSuccess({ pattern: pattern.value }) : pattern
}

function normalizeDomain(address: TypedAddress): Result<NormalizedPattern> {
  const pattern = address.host.replace(SUBDOMAIN_WILDCARD, '').replace(/\.$/, '')
  if (pattern === '*') return createFailure('To change every site, choose a default identity in Settings.', '*')
  if (pattern.includes('*')) {
    return createFailure('A domain already includes its subdomains. For other wildcards, use a REGEX rule.', '*')
  }
  const error = validateHost(pattern)
  if (error) return { ok: false, error }

  const hasPortOrPath = Boolean(address.port) || !/^\/?\**$/.test(address.pathAndQuery)
  const prefix = hasPortOrPath
    ? normalizePrefix({ ...inferScheme(address), hasCredentials: false, fragment: '' })
    : null
  return createSuccess(prefix?.ok ? { pattern, suggestedPrefix: prefix.value } : { pattern })
}
