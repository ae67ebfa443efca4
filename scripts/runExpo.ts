import { spawnSync } from 'node:child_process'

import { PROJECT_DIRECTORY } from './bundleOptions'

/** Runs the Expo CLI without contacting Expo's servers, and adopts its exit code. */
export function runExpo(cliArguments: string[], variables: Record<string, string> = {}): void {
  const { error, status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...variables },
    stdio: 'inherit',
  })
  if (error) throw error
  process.exitCode = status ?? 1
}
