import type { PageIdentity } from './pageIdentity'

export interface Brand {
  brand: string
  version: string
}

/** The values behind `navigator.userAgentData`. */
export interface ClientHints {
  lowEntropy: { brands: Brand[]; mobile: boolean; platform: string }
  highEntropy: {
    architecture: string
    bitness: string
    formFactors: string[]
    fullVersionList: Brand[]
    model: string
    platformVersion: string
    uaFullVersion: string
    wow64: boolean
  }
}

// A current User Agent string freezes the system version, so `platformVersion` is that of a recent release.
const SYSTEM_HINTS = {
  windows: { platform: 'Windows', architecture: 'x86', bitness: '64', platformVersion: '19.0.0' },
  macos: { platform: 'macOS', architecture: 'arm', bitness: '64', platformVersion: '26.0.0' },
  android: { platform: 'Android', architecture: '', bitness: '', platformVersion: '16.0.0' },
}
const FORM_FACTORS = { desktop: 'Desktop', tablet: 'Tablet', phone: 'Mobile' }

const GREASE_CHARACTERS = ' (:-./);=?_'
const GREASE_VERSIONS = [8, 99, 24]
/** Each permutation lists indexes into [GREASE brand, Chromium, product]. */
const BRAND_PERMUTATIONS = ['012', '021', '102', '201', '120', '210']

/** The GREASE algorithm of the User-Agent Client Hints specification, seeded with Chromium's major version. */
function createFullVersionList(chromiumVersion: string, product: Brand): Brand[] {
  const seed = parseInt(chromiumVersion)
  const selectItem = <Item>(items: ArrayLike<Item>, offset = 0): Item => items[(seed + offset) % items.length]!
  const greaseBrand = {
    brand: `Not${selectItem(GREASE_CHARACTERS)}A${selectItem(GREASE_CHARACTERS, 1)}Brand`,
    version: `${selectItem(GREASE_VERSIONS)}.0.0.0`,
  }
  const brands = [greaseBrand, { brand: 'Chromium', version: chromiumVersion }, product]
  return [...selectItem(BRAND_PERMUTATIONS)].map(index => brands[Number(index)]!)
}

/** Returns null for the frozen model "K", which identifies neither the device nor its system version. */
function parseAndroidDevice(uaString: string): { model: string; platformVersion: string } | null {
  const [, major, minor = 0, patch = 0, model] =
    /Android (\d+)(?:\.(\d+))?(?:\.(\d+))?; ([^;]+?)(?: Build\/|;|\) AppleWebKit)/.exec(uaString) ?? []
  return model && model !== 'K' ? { model, platformVersion: `${major}.${minor}.${patch}` } : null
}

/** Returns undefined when `uaString` has no Chromium version. */
export function createClientHints(
  { uaString, browser, deviceClass }: PageIdentity,
  os: keyof typeof SYSTEM_HINTS,
): ClientHints | undefined {
  const chromiumVersion = /Chrome\/(\d[\d.]*)/.exec(uaString)?.[1]
  if (!chromiumVersion) return undefined
  const product =
    browser === 'edge'
      ? { brand: 'Microsoft Edge', version: /Edg[Ae]?\/(\d[\d.]*)/.exec(uaString)?.[1] ?? chromiumVersion }
      : { brand: 'Google Chrome', version: chromiumVersion }
  const fullVersionList = createFullVersionList(chromiumVersion, product)
  const brands = fullVersionList.map(({ brand, version }) => ({ brand, version: String(parseInt(version)) }))
  const { platform, ...systemHints } = SYSTEM_HINTS[os]
  return {
    lowEntropy: { brands, mobile: deviceClass === 'phone', platform },
    highEntropy: {
      ...systemHints,
      formFactors: [FORM_FACTORS[deviceClass ?? 'desktop']],
      fullVersionList,
      model: '',
      uaFullVersion: product.version,
      wow64: uaString.includes('WOW64'),
      ...parseAndroidDevice(uaString),
    },
  }
}
