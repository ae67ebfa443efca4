import type { Identity } from './identity'

/** The fields of an identity that a page may learn. Its id and its user-chosen name are not among them. */
export type PageIdentity = Pick<Identity, 'uaString' | 'browser' | 'os' | 'deviceClass'>

export function toPageIdentity({ uaString, browser, os, deviceClass }: PageIdentity): PageIdentity {
  return { uaString, browser, os, deviceClass }
}
