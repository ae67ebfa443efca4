import { createFailure, createSuccess } from '../../createResult'
import type { Result } from '../../result'

import { hasWebScheme, serializeOrigin, serializePathAndQuery, type TypedAddress } from './typedAddress'
import { PREFIX_SCHEME_MESSAGE, validateStoredPattern } from './validateStoredPattern'

/** Every prefix ends in an implicit wildcard. */
const TRAILING_WILDCARD = /\*+$/

/** Returns the text that the serialization of every URL under `address` starts with. */
export function normalizePrefix(address: TypedAddress): Result<string> {
  if (!hasWebScheme(address)) return createFailure(PREFIX_SCHEME_MESSAGE)
  if (address.hasCredentials) return createFailure('Remove the user name and password from the address.')
  if (address.fragment) {
    return createFailure('Safari ignores the part of an address from # onwards. Remove it.', address.fragment)
  }

  const endsInHost = address.port === null && !address.pathAndQuery
  const host = endsInHost ? address.host.replace(TRAILING_WILDCARD, '') : address.host
  if (host.includes('*') || host.startsWith('.')) {
    return createFailure('A prefix names one exact site. Use a DOMAIN rule to include subdomains.', host)
  }
  const pattern = serializeOrigin({ ...address, host }) + serializeRemainder(address)
  // Elsewhere in a path or query, an asterisk is more likely to be part of a pasted URL than a wildcard.
  if (pattern.includes('/*')) {
    return createFailure('A prefix cannot have a wildcard in the middle. Use a REGEX rule instead.', '*')
  }
  const error = validateStoredPattern({ matchType: 'prefix', pattern })
  return error ? { ok: false, error } : createSuccess(pattern)
}

function serializeRemainder({ port, pathAndQuery }: TypedAddress): string {
  if (pathAndQuery) {
    // The extra character keeps `/.`, the start of `/.well-known`, from being resolved as a dot segment.
    return serializePathAndQuery(`${pathAndQuery.replace(TRAILING_WILDCARD, '')}x`).slice(0, -1)
  }
  if (port === null) return ''
  // The slash keeps `:3000` from matching `:30001`. A colon without digits matches every explicit port.
  return port ? '/' : ':'
}
