import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

export const BUILD_TIMEOUT_MS = 600_000

export const BUILD_VARIABLES = {
  SITEGUISE_BUNDLE_ID: 'org.example.switcher',
  SITEGUISE_TEAM_ID: 'ABCDE12345',
  SITEGUISE_BUILD_NUMBER: '42',
}

/** `--ignore-scripts` stops npm from running `prebuild:ios` as the pre-script of `build:ios`. */
export function runNpmScript(projectDirectory: string, scriptName: string, scriptArguments: string[]) {
  return promisify(execFile)('npm', ['run', scriptName, '--ignore-scripts', '--', ...scriptArguments], {
    cwd: projectDirectory,
    // Expo and Babel change their output when they detect a test run.
    env: { ...process.env, ...BUILD_VARIABLES, NODE_ENV: undefined, JEST_WORKER_ID: undefined },
  })
}
