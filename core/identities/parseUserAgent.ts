import { UAParser } from 'ua-parser-js'

import type { BrowserFamily, DeviceClass, Identity, OperatingSystem } from './identity'
import { PRESET_BROWSERS, PRESET_SYSTEMS } from './presets'

export interface ParsedUserAgent extends Pick<Identity, 'browser' | 'os' | 'deviceClass'> {
  /** For display, such as "Chrome 160 on Windows". Null if neither the browser nor the system is recognised. */
  hint: string | null
}

const BROWSERS_BY_PARSED_NAME = new Map<string, BrowserFamily>([
  ['chrome', 'chrome'],
  ['chrome headless', 'chrome'],
  ['chrome webview', 'chrome'],
  ['chromium', 'chrome'],
  ['firefox', 'firefox'],
  ['edge', 'edge'],
  ['safari', 'safari'],
  ['mobile safari', 'safari'],
])

const SYSTEMS_BY_PARSED_NAME = new Map<string, OperatingSystem>([
  ['windows', 'windows'],
  ['mac os', 'macos'],
  ['ios', 'ios'],
  ['android', 'android'],
])

export function parseUserAgent(uaString: string): ParsedUserAgent {
  // The constructor would replace an empty string with `navigator.userAgent`.
  const { browser: parsedBrowser, os: parsedOs, device } = new UAParser(uaString || ' ').getResult()

  const browser = BROWSERS_BY_PARSED_NAME.get(parsedBrowser.name?.toLowerCase() ?? '') ?? 'other'
  const system = SYSTEMS_BY_PARSED_NAME.get(parsedOs.name?.toLowerCase() ?? '') ?? 'other'
  const os = system === 'ios' && device.type === 'tablet' ? 'ipados' : system

  const browserName = PRESET_BROWSERS.find(preset => preset.browser === browser)?.name ?? parsedBrowser.name
  const osName = PRESET_SYSTEMS.find(preset => preset.os === os)?.name ?? parsedOs.name
  const product = [browserName, parsedBrowser.major].filter(Boolean).join(' ')
  const hint = [product, osName].filter(Boolean).join(' on ') || null
  return { browser, os, deviceClass: getDeviceClass(uaString, os, device.type), hint }
}

/** ua-parser-js reports no device type for desktop computers. */
function getDeviceClass(uaString: string, os: OperatingSystem, deviceType: string | undefined): DeviceClass | null {
  if (deviceType === 'mobile') return 'phone'
  if (deviceType === 'tablet') return 'tablet'
  return !deviceType && (os === 'windows' || os === 'macos' || uaString.includes('(X11;')) ? 'desktop' : null
}
