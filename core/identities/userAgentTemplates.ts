import versions from './browserVersions.json'
import type { BrowserFamily, OperatingSystem } from './identity'

export type PresetBrowser = Exclude<BrowserFamily, 'other'>
export type PresetOs = Exclude<OperatingSystem, 'other'>

// @mdn/browser-compat-data does not list these values, so `npm run update:presets` leaves them unchanged.
const CHROME_IOS_BUILD = '158.0.8127.35'
const EDGE_IOS_BUILD = '153.0.4234.46'
const EDGE_IOS_SAFARI_VERSION = '27.0'
const IOS_VERSION = '27_3_0'
const ANDROID_VERSION = '16'

const WINDOWS = 'Windows NT 10.0; Win64; x64'
const MACOS = 'Macintosh; Intel Mac OS X 10_15_7'
const ANDROID = 'Linux; Android 10; K'
const IPHONE = `iPhone; CPU iPhone OS ${IOS_VERSION} like Mac OS X`
const IPAD = `iPad; CPU OS ${IOS_VERSION} like Mac OS X`
const FROZEN_IPHONE = 'iPhone; CPU iPhone OS 18_7 like Mac OS X'
const EDGE_IOS_PRODUCT = `EdgiOS/${EDGE_IOS_BUILD} Version/${EDGE_IOS_SAFARI_VERSION}`

function formatBlink(platform: string, version: string, vendorProduct?: string): string {
  const mobileToken = platform === ANDROID ? 'Mobile ' : ''
  const vendorToken = vendorProduct ? ` ${vendorProduct}/${version}.0.0.0` : ''
  return `Mozilla/5.0 (${platform}) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/${version}.0.0.0 ${mobileToken}Safari/537.36${vendorToken}`
}

function formatGecko(platform: string, geckoVersion: string = '20100101'): string {
  return `Mozilla/5.0 (${platform}; rv:${versions.firefox}.0) Gecko/${geckoVersion} Firefox/${versions.firefox}.0`
}

function formatWebKit(platform: string, product: string): string {
  const safariTokens = platform === MACOS ? 'Safari/605.1.15' : 'Mobile/15E148 Safari/604.1'
  return `Mozilla/5.0 (${platform}) AppleWebKit/605.1.15 (KHTML, like Gecko) ${product} ${safariTokens}`
}

export const PRESET_USER_AGENTS: Record<PresetBrowser, Partial<Record<PresetOs, string>>> = {
  chrome: {
    windows: formatBlink(WINDOWS, versions.chrome),
    macos: formatBlink(MACOS, versions.chrome),
    android: formatBlink(ANDROID, versions.chrome),
    ios: formatWebKit(IPHONE, `CriOS/${CHROME_IOS_BUILD}`),
    ipados: formatWebKit(IPAD, `CriOS/${CHROME_IOS_BUILD}`),
  },
  firefox: {
    windows: formatGecko(WINDOWS),
    macos: formatGecko('Macintosh; Intel Mac OS X 10.15'),
    android: formatGecko(`Android ${ANDROID_VERSION}; Mobile`, `${versions.firefox}.0`),
    ios: formatWebKit(FROZEN_IPHONE, `FxiOS/${versions.firefox}.0`),
    ipados: formatWebKit('iPad; CPU iPhone OS 18_7 like Mac OS X', `FxiOS/${versions.firefox}.0`),
  },
  edge: {
    windows: formatBlink(WINDOWS, versions.edge, 'Edg'),
    macos: formatBlink(MACOS, versions.edge, 'Edg'),
    android: formatBlink(ANDROID, versions.edge, 'EdgA'),
    ios: formatWebKit(IPHONE, EDGE_IOS_PRODUCT),
    ipados: formatWebKit(IPAD, EDGE_IOS_PRODUCT),
  },
  safari: {
    macos: formatWebKit(MACOS, `Version/${versions.safari}`),
    ios: formatWebKit(FROZEN_IPHONE, `Version/${versions.safari}`),
    ipados: formatWebKit('iPad; CPU OS 18_7 like Mac OS X', `Version/${versions.safari}`),
  },
}
