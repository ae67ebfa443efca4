import type { DeviceClass, Identity } from './identity'
import { PRESET_USER_AGENTS, type PresetBrowser, type PresetOs } from './userAgentTemplates'

/** In display order. */
export const PRESET_BROWSERS: readonly { browser: PresetBrowser; name: string }[] = [
  { browser: 'chrome', name: 'Chrome' },
  { browser: 'firefox', name: 'Firefox' },
  { browser: 'edge', name: 'Edge' },
  { browser: 'safari', name: 'Safari' },
]

/** In display order. `idSuffix` is part of the stored format and never changes. */
export const PRESET_SYSTEMS: readonly { os: PresetOs; name: string; idSuffix: string; deviceClass: DeviceClass }[] = [
  { os: 'windows', name: 'Windows', idSuffix: 'win', deviceClass: 'desktop' },
  { os: 'android', name: 'Android', idSuffix: 'android', deviceClass: 'phone' },
  { os: 'macos', name: 'macOS', idSuffix: 'mac', deviceClass: 'desktop' },
  { os: 'ios', name: 'iOS', idSuffix: 'ios', deviceClass: 'phone' },
  { os: 'ipados', name: 'iPadOS', idSuffix: 'ipad', deviceClass: 'tablet' },
]

const PRESET_TIMESTAMP = '1970-01-01T00:00:00.000Z'

export const PRESETS: readonly Identity[] = PRESET_BROWSERS.flatMap(({ browser, name: browserName }) =>
  PRESET_SYSTEMS.flatMap(({ os, name: osName, idSuffix, deviceClass }) => {
    const uaString = PRESET_USER_AGENTS[browser][os]
    if (!uaString) return []
    return {
      id: `${browser}-${idSuffix}`,
      name: `${browserName} on ${osName}`,
      uaString,
      browser,
      os,
      deviceClass,
      isPreset: true,
      createdAt: PRESET_TIMESTAMP,
      updatedAt: PRESET_TIMESTAMP,
      deleted: false,
    }
  }),
)

/** Indexes the presets and the non-deleted `customIdentities` by id. */
export function indexIdentities(customIdentities: readonly Identity[]): ReadonlyMap<string, Identity> {
  const identities = [...customIdentities.filter(identity => !identity.deleted), ...PRESETS]
  return new Map(identities.map(identity => [identity.id, identity]))
}
