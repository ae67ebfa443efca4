import { type ClientHints, createClientHints } from './clientHints'
import type { PageIdentity } from './pageIdentity'

/** Values of `navigator`. An omitted key keeps the real value, and `undefined` removes the property. */
export interface NavigatorProfile {
  userAgent: string
  appVersion: string
  platform?: string
  vendor?: string
  productSub?: string
  oscpu?: string | undefined
  maxTouchPoints?: number
  userAgentData?: ClientHints | undefined
}

const SYSTEM_VALUES = {
  windows: { platform: 'Win32', maxTouchPoints: 0 },
  // Sites classify `MacIntel` with touch points as an iPad.
  macos: { platform: 'MacIntel', maxTouchPoints: 0 },
  android: { platform: 'Linux armv81', maxTouchPoints: 5 },
  ios: { platform: 'iPhone', maxTouchPoints: 5 },
  ipados: { platform: 'iPad', maxTouchPoints: 5 },
}

const WEBKIT_VALUES = {
  vendor: 'Apple Computer, Inc.',
  productSub: '20030107',
  oscpu: undefined,
  userAgentData: undefined,
}

function getGeckoSystemValues(uaString: string, os: 'windows' | 'macos' | 'android'): Partial<NavigatorProfile> {
  const findToken = (pattern: RegExp, fallback: string): string => pattern.exec(uaString)?.[0] ?? fallback
  switch (os) {
    case 'windows':
      return { appVersion: '5.0 (Windows)', oscpu: findToken(/Windows NT [^)]+?(?=; rv:|\))/, 'Windows NT 10.0') }
    case 'macos':
      return { appVersion: '5.0 (Macintosh)', oscpu: findToken(/\w+ Mac OS X [\d.]+/, 'Intel Mac OS X 10.15') }
    case 'android':
      return { appVersion: `5.0 (${findToken(/Android [\d.]+/, 'Android')})`, oscpu: SYSTEM_VALUES.android.platform }
  }
}

/** An unrecognised combination of browser and system changes only `userAgent` and `appVersion`. */
export function createNavigatorProfile(identity: PageIdentity): NavigatorProfile {
  const { uaString, browser, os } = identity
  const stringValues = { userAgent: uaString, appVersion: uaString.replace(/^Mozilla\//, '') }
  if (browser === 'other' || os === 'other') return stringValues

  const webKitProfile = { ...stringValues, ...SYSTEM_VALUES[os], ...WEBKIT_VALUES }
  if (os === 'ios' || os === 'ipados') {
    const isDesktopMode = uaString.includes('Macintosh')
    return isDesktopMode ? { ...webKitProfile, platform: SYSTEM_VALUES.macos.platform } : webKitProfile
  }
  switch (browser) {
    case 'safari':
      return os === 'macos' ? webKitProfile : stringValues
    case 'firefox':
      return { ...webKitProfile, vendor: '', productSub: '20100101', ...getGeckoSystemValues(uaString, os) }
    default:
      return { ...webKitProfile, vendor: 'Google Inc.', userAgentData: createClientHints(identity, os) }
  }
}
