import { createFailure, createSuccess } from '../../createResult'
import type { Result } from '../../result'
import type { MatchTarget } from '../matcher'

import { hasWebScheme, inferScheme, parseTypedAddress, serializeOrigin, serializePathAndQuery } from './typedAddress'
import { validateHost } from './validateHost'

/** Converts a typed URL, whose scheme is optional, to the target that the browser would match rules against. */
export function normalizeTestUrl(input: string): Result<MatchTarget> {
  const address = parseTypedAddress(input)
  if (!address.ok) return address
  const { scheme, host, pathAndQuery } = address.value
  if (scheme && !hasWebScheme(address.value)) {
    return createFailure('Rules apply only to http:// and https:// addresses.', `${scheme}://`)
  }
  const error = validateHost(host.replace(/\.$/, ''))
  if (error) return { ok: false, error }
  return createSuccess({ url: serializeOrigin(inferScheme(address.value)) + serializePathAndQuery(pathAndQuery), host })
}
