import { cpSync, readFileSync, symlinkSync } from 'node:fs'
import path from 'node:path'

import type { PBXNativeTarget } from '@bacons/xcode'
import plist from 'plist'

import { openNativeTargets } from '../../../plugins/withNativeTargets'
import { PROJECT_DIRECTORY } from '../../../scripts/bundleOptions'

import { listFiles } from './listFiles'
import { runNpmScript } from './runNpmScript'

/** Omitting dev/ and test/ shows that a release needs neither. */
const OMITTED_PATH = /^(\..*|build|dev|dist|docs|ios|node_modules|targets\/safari\/assets|test|test-results)$/

export function readPlist(filePath: string, buildSettings: Record<string, unknown> = {}) {
  const xml = readFileSync(filePath, 'utf8')
  return plist.parse(xml.replace(/\$\((\w+)\)/g, (reference, name) => String(buildSettings[name] ?? reference)))
}

function describeTarget(iosDirectory: string, target: PBXNativeTarget) {
  const configurations = target.props.buildConfigurationList.props.buildConfigurations
  const settings = { ...target.getDefaultConfiguration().props.buildSettings, PRODUCT_MODULE_NAME: target.props.name }
  return {
    target,
    settingsByConfiguration: Object.fromEntries(configurations.map(({ props }) => [props.name, props.buildSettings])),
    infoPlist: readPlist(path.join(iosDirectory, settings.INFOPLIST_FILE), settings),
    entitlements: readPlist(path.join(iosDirectory, settings.CODE_SIGN_ENTITLEMENTS!)),
  }
}

/**
 * Applies Xcode's rules for a synchronized group: Swift files are compiled, an explicit directory is copied with its
 * structure, and every other file is copied to the root of the resources.
 */
function listExtensionInputs(iosDirectory: string, target: PBXNativeTarget) {
  const [group] = target.props.fileSystemSynchronizedGroups!
  const parentGroup = group.getReferrers().find(referrer => referrer.isa === 'PBXGroup')!
  const directory = path.join(iosDirectory, parentGroup.props.path, group.props.path)
  const exceptions = group.props.exceptions!.flatMap(exception => exception.props.membershipExceptions)
  const memberFiles = listFiles(directory).filter(file => !exceptions.includes(file))

  const sourcePaths = target.getSourcesBuildPhase().props.files.map(file => file.props.fileRef.getRealPath())
  const resources = new Map<string, string>()
  for (const file of memberFiles) {
    const explicitDirectory = group.props.explicitFolders?.find(candidate => file.startsWith(`${candidate}/`))
    if (file.endsWith('.swift')) sourcePaths.push(path.join(directory, file))
    else resources.set(path.relative(path.dirname(explicitDirectory ?? file), file), path.join(directory, file))
  }
  return { sourcePaths, resources }
}

/** Runs the prebuild on a copy of the sources in `rootDirectory`, so that the developer's ios/ is not replaced. */
export async function generateProject(rootDirectory: string, platform: string) {
  const filter = (source: string) => !OMITTED_PATH.test(path.relative(PROJECT_DIRECTORY, source))
  cpSync(PROJECT_DIRECTORY, rootDirectory, { recursive: true, filter })
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(rootDirectory, 'node_modules'))

  const readText = (file: string) => readFileSync(path.resolve(rootDirectory, file), 'utf8')
  const originalPackageJson = readText('package.json')
  await runNpmScript(rootDirectory, `prebuild:${platform}`, ['--no-install'])

  const iosDirectory = path.join(rootDirectory, 'ios')
  const { appTarget, extensionTarget } = openNativeTargets(rootDirectory)
  return {
    iosDirectory,
    originalPackageJson,
    readText,
    app: describeTarget(iosDirectory, appTarget),
    extension: {
      ...describeTarget(iosDirectory, extensionTarget),
      ...listExtensionInputs(iosDirectory, extensionTarget),
    },
  }
}

export type GeneratedProject = Awaited<ReturnType<typeof generateProject>>
