import type { ValidationError } from '../../result'

const MAX_HOST_LENGTH = 253
const DOMAIN_NAME = /^[a-z\d_-]{1,63}(?:\.[a-z\d_-]{1,63})*$/
const INVALID_HOST_CHARACTER = /[^a-z\d_.-]/
const IPV4_ADDRESS = /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)\.){3}(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)$/
const IPV6_ADDRESS = /^\[[\da-f]{0,4}(?::[\da-f]{0,4}){2,7}\]$/
/** Browsers parse a host that ends in a number as an IPv4 address. */
const NUMERIC_LAST_LABEL = /(?:^|\.)(?:\d+|0x[\da-f]*)$/

export function isIpAddress(host: string): boolean {
  return IPV4_ADDRESS.test(host) || (IPV6_ADDRESS.test(host) && serializeIpv6Address(host) === host)
}

/** Returns the canonical form of a bracketed IPv6 address, or null if `host` is invalid. */
export function serializeIpv6Address(host: string): string | null {
  return URL.canParse(`http://${host}`) ? new URL(`http://${host}`).hostname : null
}

export function validateHostCharacters(host: string): ValidationError | null {
  const [character] = INVALID_HOST_CHARACTER.exec(host) ?? []
  return character ? { message: 'A domain cannot contain this character.', offendingPart: character } : null
}

/** Checks that `host` is a complete host in the form of `URL.hostname`, without a trailing dot. */
export function validateHost(host: string): ValidationError | null {
  if (host.startsWith('[') || NUMERIC_LAST_LABEL.test(host)) {
    if (isIpAddress(host)) return null
    return { message: 'Enter a complete IP address, such as 192.168.1.20 or [::1].', offendingPart: host }
  }
  if (host.length <= MAX_HOST_LENGTH && DOMAIN_NAME.test(host)) return null
  if (!host) return { message: 'Enter a domain, such as example.com.' }
  if (host.split('.').includes('')) return { message: 'This domain has an extra dot.', offendingPart: host }
  return (
    validateHostCharacters(host) ?? {
      message: `A domain can have at most ${MAX_HOST_LENGTH} characters, and 63 between dots.`,
    }
  )
}
