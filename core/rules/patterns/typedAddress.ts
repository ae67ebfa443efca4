import { toASCII } from 'tr46'

import { createFailure, createSuccess } from '../../createResult'
import { cleanPastedText } from '../../pastedText'
import type { Result } from '../../result'

import { isIpAddress, serializeIpv6Address } from './validateHost'

/** The components of a URL that was typed or pasted, possibly in part. */
export interface TypedAddress {
  /** Lower-case. Empty if omitted. */
  scheme: string
  hasCredentials: boolean
  /** Lower-case and punycoded, but not validated: it can be empty, partial or contain wildcards. */
  host: string
  /** Null without a colon, and empty if no digits follow the colon. */
  port: string | null
  /** As typed. */
  pathAndQuery: string
  /** Includes the `#`. */
  fragment: string
}

const MAX_PORT = 65535
const DEFAULT_PORTS: Record<string, string> = { http: '80', https: '443' }
const QUOTED_ADDRESS = /^["'`<‘“„«]([^]*)["'`>’”“»]$/
/** Also accepts `https:/host` and `https//host`, which would otherwise yield the host `https`. */
const SCHEME = /^(?:(https?)(?::[/\\]*|\/\/)|([a-z*][a-z\d+*-]*):\/\/|\/\/)/i
const ANY_PORT = /^([^/]*(?:\/\/[^/?]*)?:)\*(?:\/\*?)?$/
const ADDRESS_PARTS = /^([^/\\?#]*@)?([^/\\?#]*)([^#]*)([^]*)$/
const HOST_AND_PORT = /^(\[[^\]]*\]?|[^:]*)(?::([^]*))?$/
const UNBRACKETED_IPV6_ADDRESS = /^[\da-f]*:[\da-f]*:[\da-f:.]*$/i
const FULL_WIDTH_PORT_CHARACTERS = /[\uff10-\uff1a]+/g
const LOCAL_HOST = /^[^.]*$|\.local(?:host)?$/
const ADDRESS_LIST_MESSAGE = 'Enter one address, without spaces or line breaks.'

export function parseTypedAddress(input: string): Result<TypedAddress> {
  const text = cleanPastedText(input).replace(QUOTED_ADDRESS, '$1').trim().replace(ANY_PORT, '$1')
  const [schemeText = '', webScheme, otherScheme] = SCHEME.exec(text) ?? []
  const [, credentials, authority = '', pathAndQuery = '', fragment = ''] =
    ADDRESS_PARTS.exec(text.slice(schemeText.length)) ?? []
  if (/\s/.test((credentials ?? '') + authority) || /[\t\n\r]|\shttps?:\/\//.test(text)) {
    return createFailure(ADDRESS_LIST_MESSAGE)
  }

  const [, typedHost = '', typedPort] = HOST_AND_PORT.exec(normalizeAuthority(authority)) ?? []
  if (typedPort && !(/^\d+$/.test(typedPort) && Number(typedPort) <= MAX_PORT)) {
    return createFailure(`A port must be a number up to ${MAX_PORT}.`, `:${typedPort}`)
  }
  const host = encodeHost(typedHost)
  // Decoding can produce a delimiter, which would move the end of the host.
  if (host === null || (!typedHost.startsWith('[') && /[/:[]/.test(host))) {
    return createFailure('This is not a valid domain or IP address.', typedHost)
  }

  return createSuccess({
    scheme: (webScheme ?? otherScheme ?? '').toLowerCase(),
    hasCredentials: credentials !== undefined,
    host,
    port: typedPort ? String(Number(typedPort)) : (typedPort ?? null),
    pathAndQuery,
    fragment,
  })
}

export function hasWebScheme({ scheme }: TypedAddress): boolean {
  return scheme === 'http' || scheme === 'https'
}

/** Supplies a missing web scheme: http for what looks like a development server, otherwise https. */
export function inferScheme(address: TypedAddress): TypedAddress {
  if (hasWebScheme(address)) return address
  const { host, port } = address
  const isSecure = port ? port.endsWith('443') : !LOCAL_HOST.test(host) && !isIpAddress(host)
  return { ...address, scheme: isSecure ? 'https' : 'http' }
}

export function serializeOrigin({ scheme, host, port }: TypedAddress): string {
  return `${scheme}://${host}${port && port !== DEFAULT_PORTS[scheme] ? `:${port}` : ''}`
}

/** Percent-encodes `pathAndQuery` and resolves its dot segments. The result starts with a slash. */
export function serializePathAndQuery(pathAndQuery: string): string {
  const origin = 'http://host'
  return new URL(origin + pathAndQuery).href.slice(origin.length)
}

function normalizeAuthority(authority: string): string {
  const text = authority.replace(FULL_WIDTH_PORT_CHARACTERS, characters => characters.normalize('NFKC'))
  return UNBRACKETED_IPV6_ADDRESS.test(text) ? `[${text}]` : text
}

/** Expo's `URL` does not implement IDNA, so tr46 encodes the host, with the options of the URL Standard. */
function encodeHost(typedHost: string): string | null {
  if (typedHost.startsWith('[')) return serializeIpv6Address(typedHost)
  if (!/[^ -~]|%|xn--/i.test(typedHost)) return typedHost.toLowerCase()
  // Smart punctuation replaces `--` with an em dash and `-` with an en dash.
  const host = typedHost.replace(/\u2014/g, '--').replace(/[\u2010-\u2013\u2212]/g, '-')
  try {
    return toASCII(decodeURIComponent(host), { checkBidi: true, checkJoiners: true })
  } catch {
    // The percent-encoding is malformed.
    return null
  }
}
