// Expo transpiles only this file. The hook loads the TypeScript modules that it imports.
import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'

import { URL_SCHEME } from './core/links'
import { PALETTE } from './core/palette'
import { PRODUCT_NAME } from './core/strings'
import { version } from './package.json'
import { readBuildEnvironment } from './plugins/buildEnvironment'
import { withMacCatalyst } from './plugins/withMacCatalyst'
import { withSharedContainer } from './plugins/withSharedContainer'

const ICON_DIRECTORY = './app/assets/icons'

/** The required-reason APIs that React Native and the Expo modules call. */
const PRIVACY_REASONS = { UserDefaults: 'CA92.1', FileTimestamp: 'C617.1', SystemBootTime: '35F9.1' }

export default function createConfig(): ExpoConfig {
  const { isMacCatalyst, teamId, buildNumber, bundleId, extensionBundleId, appGroup, cloudContainer } =
    readBuildEnvironment(process.env)

  const config: ExpoConfig = {
    name: PRODUCT_NAME,
    slug: 'siteguise',
    version,
    platforms: ['ios'],
    scheme: URL_SCHEME,
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: bundleId,
      appleTeamId: teamId,
      buildNumber,
      deploymentTarget: '26.0',
      supportsTablet: true,
      icon: {
        light: `${ICON_DIRECTORY}/app-light.png`,
        dark: `${ICON_DIRECTORY}/app-dark.png`,
        tinted: `${ICON_DIRECTORY}/app-tinted.png`,
      },
      config: { usesNonExemptEncryption: false },
      entitlements: {
        // Xcode substitutes `production` when it exports an archive for distribution.
        'aps-environment': 'development',
        'com.apple.developer.icloud-container-identifiers': [cloudContainer],
        'com.apple.developer.icloud-services': ['CloudKit'],
        'com.apple.security.application-groups': [appGroup],
      },
      infoPlist: {
        LSApplicationCategoryType: 'public.app-category.utilities',
        UIBackgroundModes: ['remote-notification'],
        SiteguiseAppGroup: appGroup,
        SiteguiseCloudContainer: cloudContainer,
        SiteguiseExtensionBundleId: extensionBundleId,
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_REASONS).map(([category, reason]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: [reason],
        })),
      },
    },
    plugins: [
      [
        'expo-build-properties',
        {
          ios: {
            // An app built with Xcode 27 terminates at launch unless it adopts the scene lifecycle.
            enableSceneSupport: true,
            // The Catalyst slices of the prebuilt frameworks fail code signing.
            buildReactNativeFromSource: isMacCatalyst,
            usePrecompiledModules: !isMacCatalyst,
          },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: `${ICON_DIRECTORY}/splash-light.png`,
          imageWidth: 180,
          backgroundColor: PALETTE.light.header,
          dark: { image: `${ICON_DIRECTORY}/splash-dark.png`, backgroundColor: PALETTE.dark.background },
        },
      ],
      '@bacons/apple-targets',
    ],
  }

  return withSharedContainer(isMacCatalyst ? withMacCatalyst(config) : config, { appGroup })
}
