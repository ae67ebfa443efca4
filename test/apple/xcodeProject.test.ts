import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { PBXCopyFilesBuildPhase } from '@bacons/xcode'

import { URL_SCHEME } from '../../core/links'
import { OVERRIDE_PATH, RESOLVER_PATH } from '../../extension/content/contentFiles'
import { version } from '../../package.json'

import { type GeneratedProject, generateProject, readPlist } from './support/generateProject'
import { listManifestPaths, listRegistrationPaths } from './support/listReferencedPaths'
import { BUILD_TIMEOUT_MS, BUILD_VARIABLES } from './support/runNpmScript'
import { listCaptures, SWIFT_FILES } from './support/swiftSources'

const BUNDLE_ID = BUILD_VARIABLES.SITEGUISE_BUNDLE_ID
const APP_GROUP = `group.${BUNDLE_ID}`
const CLOUD_CONTAINER = `iCloud.${BUNDLE_ID}`
const EXTENSION_BUNDLE_ID = `${BUNDLE_ID}.extension`
const PLUGINS_SUBFOLDER_SPEC = 13
const PNG_COLOR_TYPE_OFFSET = 25
const PNG_COLOR_TYPE_RGB = 2

function expectBuildSettings({ settingsByConfiguration }: GeneratedProject['app'], expected: object) {
  expect(settingsByConfiguration).toMatchObject({ Debug: expected, Release: expected })
}

describe.each(['ios', 'mac'])('npm run prebuild:%s', platform => {
  const isMac = platform === 'mac'
  let rootDirectory: string
  let project: GeneratedProject

  const readResource = (resourcePath: string) => project.readText(project.extension.resources.get(resourcePath)!)

  beforeAll(async () => {
    rootDirectory = mkdtempSync(path.join(tmpdir(), 'siteguise-prebuild-'))
    project = await generateProject(rootDirectory, platform)
  }, BUILD_TIMEOUT_MS)
  afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }))

  test('leaves package.json unchanged', () => {
    expect(project.readText('package.json')).toBe(project.originalPackageJson)
  })

  test('the app builds and embeds the extension on every destination', () => {
    const { app, extension } = project
    const embedPhase = app.target.getBuildPhase(PBXCopyFilesBuildPhase)!.props

    expect(app.target.props.dependencies.map(({ props }) => props.target.uuid)).toEqual([extension.target.uuid])
    expect(embedPhase.dstSubfolderSpec).toBe(PLUGINS_SUBFOLDER_SPEC)
    expect(embedPhase.files.map(({ props }) => [props.fileRef.uuid, props.platformFilter])).toEqual([
      [extension.target.props.productReference!.uuid, undefined],
    ])
  })

  test('the extension compiles its principal class and the shared Swift, and nothing else', () => {
    const { infoPlist, sourcePaths, target } = project.extension
    const [moduleName, className] = infoPlist.NSExtension.NSExtensionPrincipalClass.split('.')
    const expectedPaths = SWIFT_FILES.map(file => file.filePath).filter(file => /^targets\/|\/Shared\//.test(file))

    expect(infoPlist.NSExtension.NSExtensionPointIdentifier).toBe('com.apple.Safari.web-extension')
    expect(moduleName).toBe(target.props.name)
    expect(sourcePaths.map(file => path.relative(rootDirectory, file)).sort()).toEqual(expectedPaths.sort())
    expect(sourcePaths.map(project.readText).join('\n')).toContain(
      `class ${className}: NSObject, NSExtensionRequestHandling`,
    )
  })

  test('the resources contain every file that the manifest or a registration names', () => {
    const referencedPaths = [...listManifestPaths(readResource), ...listRegistrationPaths()]

    expect(referencedPaths).toEqual(
      expect.arrayContaining(['background.js', 'popup/popup.js', 'icons/toolbar-16.png', RESOLVER_PATH, OVERRIDE_PATH]),
    )
    expect(referencedPaths.filter(file => !project.extension.resources.has(file))).toEqual([])
  })

  test('the targets and the manifest agree on team, versions and deployment target', () => {
    for (const target of [project.app, project.extension]) {
      expectBuildSettings(target, {
        DEVELOPMENT_TEAM: BUILD_VARIABLES.SITEGUISE_TEAM_ID,
        IPHONEOS_DEPLOYMENT_TARGET: '26.0',
        MARKETING_VERSION: version,
        REGISTER_APP_GROUPS: 'YES',
        TARGETED_DEVICE_FAMILY: '1,2',
      })
    }
    const buildNumber = BUILD_VARIABLES.SITEGUISE_BUILD_NUMBER
    expect(project.app.infoPlist).toMatchObject({ CFBundleShortVersionString: version, CFBundleVersion: buildNumber })
    expectBuildSettings(project.extension, { CURRENT_PROJECT_VERSION: Number(buildNumber) })
    expect(JSON.parse(readResource('manifest.json')).version).toBe(version)
    expect(project.readText('modules/siteguise/ios/SiteguiseNative.podspec')).toContain("{ ios: '26.0' }")
  })

  test('Info.plist has each identifier that the Swift reads', () => {
    const identifiers = {
      SiteguiseAppGroup: APP_GROUP,
      SiteguiseCloudContainer: CLOUD_CONTAINER,
      SiteguiseExtensionBundleId: EXTENSION_BUNDLE_ID,
    }
    const swiftKeys = SWIFT_FILES.flatMap(({ source }) => listCaptures(source, /readInfoValue\("(\w+)"\)/g))

    expect(swiftKeys).toEqual(Object.keys(identifiers))
    expect(project.app.infoPlist).toMatchObject(identifiers)
    expect(project.extension.infoPlist.SiteguiseAppGroup).toBe(APP_GROUP)
    expectBuildSettings(project.app, { PRODUCT_BUNDLE_IDENTIFIER: BUNDLE_ID })
    expectBuildSettings(project.extension, { PRODUCT_BUNDLE_IDENTIFIER: EXTENSION_BUNDLE_ID })
  })

  test('both targets have the App Group, and only the app has iCloud', () => {
    const sharedEntitlements = {
      'com.apple.security.application-groups': [APP_GROUP],
      ...(isMac && { 'com.apple.security.app-sandbox': true }),
    }

    expect(project.extension.entitlements).toEqual(sharedEntitlements)
    expect(project.app.entitlements).toEqual({
      ...sharedEntitlements,
      'aps-environment': 'development',
      'com.apple.developer.icloud-container-identifiers': [CLOUD_CONTAINER],
      'com.apple.developer.icloud-services': ['CloudKit'],
      ...(isMac && {
        'com.apple.security.files.user-selected.read-write': true,
        'com.apple.security.network.client': true,
      }),
    })
    expect(project.app.infoPlist.UIBackgroundModes).toEqual(['remote-notification'])
  })

  test(`Mac Catalyst is ${isMac ? 'enabled' : 'disabled'}`, () => {
    const catalystSettings = {
      SUPPORTS_MACCATALYST: 'YES',
      SUPPORTS_MAC_DESIGNED_FOR_IPHONE_IPAD: 'NO',
      DERIVE_MACCATALYST_PRODUCT_BUNDLE_IDENTIFIER: 'NO',
      MACOSX_DEPLOYMENT_TARGET: '26.0',
    }
    for (const target of [project.app, project.extension]) {
      expectBuildSettings(
        target,
        isMac ? catalystSettings : expect.not.objectContaining({ SUPPORTS_MACCATALYST: 'YES' }),
      )
    }
    expect(project.readText('ios/Podfile')).toContain(`:mac_catalyst_enabled => ${isMac}`)
    expect(JSON.parse(project.readText('ios/Podfile.properties.json'))).toMatchObject({
      'ios.deploymentTarget': '26.0',
      'ios.buildReactNativeFromSource': String(isMac),
      EXPO_USE_PRECOMPILED_MODULES: String(!isMac),
    })
    expect(project.app.infoPlist.LSMinimumSystemVersion === '26.0').toBe(isMac)
  })

  test('the app has its name, URL scheme, scene manifest and privacy manifest', () => {
    expect(project.app.infoPlist).toMatchObject({
      CFBundleDisplayName: 'Siteguise',
      CFBundleURLTypes: [{ CFBundleURLSchemes: expect.arrayContaining([URL_SCHEME]) }],
      UIApplicationSceneManifest: { UIApplicationSupportsMultipleScenes: false },
      UIUserInterfaceStyle: 'Automatic',
    })
    expectBuildSettings(project.extension, { INFOPLIST_KEY_CFBundleDisplayName: 'Siteguise' })
    expect(readPlist(path.join(project.iosDirectory, 'Siteguise/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: ['CA92.1', 'C617.1', '35F9.1'].map(reason => ({
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    })
  })

  test('the app has an opaque icon, dark and tinted icons, and a light and a dark splash image', () => {
    const catalog = path.join(project.iosDirectory, 'Siteguise/Images.xcassets')
    const readImages = (name: string) => JSON.parse(project.readText(path.join(catalog, name, 'Contents.json'))).images
    const listAppearances = (name: string) =>
      new Set(readImages(name).map(image => image.appearances?.[0].value ?? 'light'))
    const icon = readFileSync(path.join(catalog, 'AppIcon.appiconset', readImages('AppIcon.appiconset')[0].filename))

    expect(listAppearances('AppIcon.appiconset')).toEqual(new Set(['light', 'dark', 'tinted']))
    expect(listAppearances('SplashScreenLogo.imageset')).toEqual(new Set(['light', 'dark']))
    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB)
  })
})
