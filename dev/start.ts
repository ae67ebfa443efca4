import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process'
import { once } from 'node:events'
import { watch } from 'node:fs'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import pLimit from 'p-limit'

import { PROJECT_DIRECTORY } from '../scripts/bundleOptions'

import { APP_ORIGIN, APP_PORT, SERVER_ORIGIN, SERVER_PORT, SITE_PORT } from './addresses'
import { createProfile, findChromium, getChromiumArguments, getExtensionId, REAL_USER_AGENT } from './chromium'
import { DEVICES_DIRECTORY, EXTENSION_DIRECTORY, PROFILE_DIRECTORY } from './directories'
import { startDevServer } from './server/startDevServer'

const EXPO_ENVIRONMENT = { BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' }
const POLL_INTERVAL_MS = 250
const childProcesses = new Set<ChildProcess>()

function spawnChild(command: string, commandArguments: string[], stdio: StdioOptions): ChildProcess {
  const env = { ...process.env, ...EXPO_ENVIRONMENT }
  const child = spawn(command, commandArguments, { cwd: PROJECT_DIRECTORY, env, stdio })
  childProcesses.add(child)
  return child.on('exit', () => childProcesses.delete(child))
}

function spawnNode(nodeArguments: string[]): ChildProcess {
  return spawnChild(process.execPath, nodeArguments, ['ignore', 'inherit', 'inherit'])
}

async function runExtensionBuild(): Promise<boolean> {
  const [exitCode] = await once(spawnNode(['--import', 'tsx', 'dev/extension/buildDevExtension.ts']), 'exit')
  console.log(exitCode === 0 ? 'Built the extension.' : 'The extension failed to build.')
  return exitCode === 0
}

function watchExtensionSources(): void {
  const enqueueBuild = pLimit(1)
  for (const directory of ['core', 'extension', 'dev/extension']) {
    watch(path.join(PROJECT_DIRECTORY, directory), { recursive: true }, () => {
      if (enqueueBuild.pendingCount === 0) void enqueueBuild(runExtensionBuild)
    })
  }
}

async function startAppServer(): Promise<void> {
  const expoArguments = ['start', 'dev', '--web', '--localhost', '--port', String(APP_PORT)]
  spawnNode([require.resolve('expo/bin/cli'), ...expoArguments]).on('exit', exitCode => process.exit(exitCode))
  while (!(await fetch(`${APP_ORIGIN}/status`).catch(() => null))) await sleep(POLL_INTERVAL_MS)
}

async function openBrowser(executablePath: string): Promise<void> {
  // An unpacked extension can reload itself only in developer mode.
  const extensions = { ui: { developer_mode: true }, pinned_extensions: [getExtensionId(EXTENSION_DIRECTORY)] }
  await createProfile(PROFILE_DIRECTORY, { extensions })
  const browserArguments = [
    ...getChromiumArguments(EXTENSION_DIRECTORY, REAL_USER_AGENT),
    ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
    `--user-data-dir=${PROFILE_DIRECTORY}`,
    '--host-resolver-rules=MAP *.test 127.0.0.1',
    '--hide-crash-restore-bubble',
    '--password-store=basic',
    '--test-type',
  ]
  spawnChild(executablePath, [...browserArguments, 'about:blank'], 'ignore').on('exit', () =>
    console.log('Chromium has exited. The servers keep running.'),
  )
}

async function startDevEnvironment(): Promise<void> {
  const executablePath = findChromium()
  await startDevServer({ devicesDirectory: DEVICES_DIRECTORY, port: SERVER_PORT, sitePort: SITE_PORT })
  const [isBuilt] = await Promise.all([runExtensionBuild(), startAppServer()])
  if (!isBuilt) process.exit(1)
  watchExtensionSources()

  console.log(`
  App        ${APP_ORIGIN}
  Controls   ${SERVER_ORIGIN}
  Test site  http://localhost:${SITE_PORT} (any .test host in the Chromium that opens)
  Extension  ${path.relative(PROJECT_DIRECTORY, EXTENSION_DIRECTORY)}

Press Ctrl-C to stop.`)
  const hasDisplay = process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY
  if (hasDisplay) await openBrowser(executablePath)
  else console.log('No display was found, so Chromium was not opened.')
}

process.on('exit', () => childProcesses.forEach(child => child.kill()))
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0))

startDevEnvironment().catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})
