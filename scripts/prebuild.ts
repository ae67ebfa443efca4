import { APPLE_PLATFORMS } from '../plugins/buildEnvironment'

import { buildExtension } from './buildExtension'
import { runExpo } from './runExpo'

async function generateProject(platform: string, expoOptions: string[]): Promise<void> {
  // Prebuild registers only the resource directories that exist when it runs.
  await buildExtension()
  // CocoaPods requires macOS.
  const installOptions = process.platform === 'darwin' ? [] : ['--no-install']
  runExpo(['prebuild', '--platform', 'ios', '--clean', ...installOptions, ...expoOptions], {
    SITEGUISE_PLATFORM: platform,
    // Git ignores ios/, so Expo's prompt about uncommitted changes does not apply.
    EXPO_NO_GIT_STATUS: '1',
  })
}

const [platformArgument = '', ...expoOptions] = process.argv.slice(2)
const platform = APPLE_PLATFORMS.find(name => name === platformArgument)

if (platform) {
  void generateProject(platform, expoOptions)
} else {
  console.error(`platform must be ${APPLE_PLATFORMS.join(' or ')}; received ${JSON.stringify(platformArgument)}`)
  process.exitCode = 2
}
