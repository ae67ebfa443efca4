import { readdirSync } from 'node:fs'
import path from 'node:path'

import type { ConfigPlugin } from 'expo/config-plugins'

import { setBuildSettings, withNativeTargets } from './withNativeTargets'

/** Relative to ios/. */
const SHARED_SWIFT_DIRECTORY = '../modules/siteguise/ios/Shared'

/** Compiles the native module's container code into the extension, which links no pods, and passes it `appGroup`. */
export const withSharedContainer: ConfigPlugin<{ appGroup: string }> = (config, { appGroup }) =>
  withNativeTargets(config, ({ project, appTarget, extensionTarget }) => {
    const group = project.rootObject.props.mainGroup.createGroup({ name: 'Shared', path: SHARED_SWIFT_DIRECTORY })
    const fileNames = readdirSync(path.join(project.getProjectRoot(), SHARED_SWIFT_DIRECTORY))
    for (const fileName of fileNames.filter(name => name.endsWith('.swift'))) {
      extensionTarget.getSourcesBuildPhase().ensureFile({ fileRef: group.createFile({ path: fileName }) })
    }

    // targets/safari/Info.plist expands this setting.
    setBuildSettings(extensionTarget, { SITEGUISE_APP_GROUP: appGroup })
    for (const target of [appTarget, extensionTarget]) setBuildSettings(target, { REGISTER_APP_GROUPS: 'YES' })
  })
