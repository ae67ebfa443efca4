import type { Identity } from '../../core/identities/identity'

/** Page source that defines `readValues(window)`. It has no double quote, so it also fits in an HTML attribute. */
const READ_VALUES_SOURCE = `
  function readValues({ navigator, chrome }) {
    const names = ['userAgent', 'appVersion', 'platform', 'vendor', 'productSub', 'oscpu', 'maxTouchPoints']
    const values = Object.fromEntries(names.filter(name => name in navigator).map(name => [name, navigator[name]]))
    if ('userAgentData' in navigator) values.hints = [navigator.userAgentData.platform, navigator.userAgentData.mobile]
    return { ...values, hasChrome: Boolean(chrome) }
  }`

/** As a document's first script, stores what it reads in `firstValues`. */
const PROBE_SOURCE = `${READ_VALUES_SOURCE}; window.firstValues = readValues(window)`
export const PROBE_HTML = `<script nonce='probe'>${PROBE_SOURCE}</script>`
export const PROBE_XHTML = `<html xmlns="http://www.w3.org/1999/xhtml"><head>${PROBE_HTML}</head></html>`
export const STRICT_CSP_HEADERS = {
  'Content-Security-Policy': "default-src 'none'; script-src 'nonce-probe'; require-trusted-types-for 'script'",
}

const GOOGLE = ['Google Inc.', '20030107']
const APPLE = ['Apple Computer, Inc.', '20030107']
const MOZILLA = ['', '20100101']
const EXPECTED_ROWS = [
  [/(chrome|edge)-win/, 'Win32', GOOGLE, 0, { hints: ['Windows', false] }],
  [/(chrome|edge)-mac/, 'MacIntel', GOOGLE, 0, { hints: ['macOS', false] }],
  [/(chrome|edge)-android/, 'Linux armv81', GOOGLE, 5, { hints: ['Android', true] }],
  [/firefox-win/, 'Win32', MOZILLA, 0, { appVersion: '5.0 (Windows)', oscpu: 'Windows NT 10.0; Win64; x64' }],
  [/firefox-mac/, 'MacIntel', MOZILLA, 0, { appVersion: '5.0 (Macintosh)', oscpu: 'Intel Mac OS X 10.15' }],
  [/firefox-android/, 'Linux armv81', MOZILLA, 5, { appVersion: '5.0 (Android 16)', oscpu: 'Linux armv81' }],
  [/-ios/, 'iPhone', APPLE, 5, {}],
  [/-ipad/, 'iPad', APPLE, 5, {}],
  [/safari-mac/, 'MacIntel', APPLE, 0, {}],
] as const

/** The result of `readValues` in the real browser that `preset` names, written independently of the product's table. */
export function getExpectedValues({ id, uaString }: Identity) {
  const [, platform, [vendor, productSub], maxTouchPoints, values] = EXPECTED_ROWS.find(([ids]) => ids.test(id))!
  const stringValues = { userAgent: uaString, appVersion: uaString.slice('Mozilla/'.length) }
  return { ...stringValues, platform, vendor, productSub, maxTouchPoints, hasChrome: 'hints' in values, ...values }
}

export const SPECIAL_USER_AGENT = String.raw`Bot/1.0 ("a" 'b' \\ \n \u0041) </script><!-- ${'`${c}`'} $& [[%20]]`
