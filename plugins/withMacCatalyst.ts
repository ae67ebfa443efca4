import { type ConfigPlugin, withPodfile } from 'expo/config-plugins'

import { setBuildSettings, withNativeTargets } from './withNativeTargets'

const MINIMUM_MACOS_VERSION = '26.0'

const BUILD_SETTINGS = {
  MACOSX_DEPLOYMENT_TARGET: MINIMUM_MACOS_VERSION,
  SUPPORTS_MACCATALYST: 'YES',
  SUPPORTS_MAC_DESIGNED_FOR_IPHONE_IPAD: 'NO',
  DERIVE_MACCATALYST_PRODUCT_BUNDLE_IDENTIFIER: 'NO',
  TARGETED_DEVICE_FAMILY: '1,2',
}

const PODFILE_OPTION = ':mac_catalyst_enabled'

/** Edits the config itself rather than the generated files, because the extension target derives its own from it. */
const withMacPropertyLists: ConfigPlugin = config => ({
  ...config,
  ios: {
    ...config.ios,
    infoPlist: { ...config.ios?.infoPlist, LSMinimumSystemVersion: MINIMUM_MACOS_VERSION },
    entitlements: {
      ...config.ios?.entitlements,
      'com.apple.security.app-sandbox': true,
      'com.apple.security.files.user-selected.read-write': true,
      'com.apple.security.network.client': true,
    },
  },
})

const withCatalystPods: ConfigPlugin = config =>
  withPodfile(config, modConfig => {
    // Expo's template hard-codes this option and has no property for it.
    const disabledOption = `${PODFILE_OPTION} => false`
    const { contents } = modConfig.modResults
    if (!contents.includes(disabledOption)) throw new Error(`The Podfile does not contain "${disabledOption}"`)
    modConfig.modResults.contents = contents.replace(disabledOption, `${PODFILE_OPTION} => true`)
    return modConfig
  })

const withCatalystTargets: ConfigPlugin = config =>
  withNativeTargets(config, ({ appTarget, extensionTarget }) => {
    for (const target of [appTarget, extensionTarget]) setBuildSettings(target, BUILD_SETTINGS)
  })

export const withMacCatalyst: ConfigPlugin = config =>
  withCatalystTargets(withCatalystPods(withMacPropertyLists(config)))
