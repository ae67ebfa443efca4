import { execFile } from 'node:child_process'
import path from 'node:path'
import { promisify } from 'node:util'

import { PROJECT_DIRECTORY } from '../../../scripts/bundleOptions'

/** Set `APP_EXPORT_DIRECTORY` to keep several exports. Playwright's `--no-deps` reuses an existing one. */
export const APP_EXPORT_DIRECTORY = path.resolve(PROJECT_DIRECTORY, process.env.APP_EXPORT_DIRECTORY ?? 'build/web')

/** Builds the dev Expo root for the web, in production mode. */
export async function exportApp() {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', APP_EXPORT_DIRECTORY, 'dev']
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  })
}
