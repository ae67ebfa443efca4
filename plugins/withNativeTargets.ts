import { writeFile } from 'node:fs/promises'

import { PBXNativeTarget, XcodeProject } from '@bacons/xcode'
import { build } from '@bacons/xcode/json'
import { type ConfigPlugin, IOSConfig, withFinalizedMod } from 'expo/config-plugins'

export interface NativeTargets {
  project: XcodeProject
  appTarget: PBXNativeTarget
  extensionTarget: PBXNativeTarget
}

function findTarget(project: XcodeProject, productType: string): PBXNativeTarget {
  const target = project.rootObject.props.targets
    .filter(candidate => PBXNativeTarget.is(candidate))
    .find(candidate => candidate.props.productType === productType)
  if (!target) throw new Error(`${project.filePath} has no target with productType ${productType}`)
  return target
}

export function openNativeTargets(projectRoot: string): NativeTargets {
  const project = XcodeProject.open(IOSConfig.Paths.getPBXProjectPath(projectRoot))
  return {
    project,
    appTarget: findTarget(project, 'com.apple.product-type.application'),
    extensionTarget: findTarget(project, 'com.apple.product-type.app-extension'),
  }
}

export function setBuildSettings(target: PBXNativeTarget, settings: Record<string, string>): void {
  for (const configuration of target.props.buildConfigurationList.props.buildConfigurations) {
    Object.assign(configuration.props.buildSettings, settings)
  }
}

/** Edits the project in the last mod, because @bacons/apple-targets adds the extension after `withXcodeProject`. */
export const withNativeTargets: ConfigPlugin<(targets: NativeTargets) => void> = (config, editTargets) =>
  withFinalizedMod(config, [
    'ios',
    async modConfig => {
      const targets = openNativeTargets(modConfig.modRequest.projectRoot)
      editTargets(targets)
      await writeFile(targets.project.filePath, build(targets.project.toJSON()))
      return modConfig
    },
  ])
