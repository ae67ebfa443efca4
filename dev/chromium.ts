import { createHash } from 'node:crypto'
import { existsSync, realpathSync } from 'node:fs'
import { mkdir, writeFile } from 'node:fs/promises'
import { homedir } from 'node:os'
import path from 'node:path'

import which from 'which'

/** The identity of the simulated Safari. It differs from every preset. */
export const REAL_USER_AGENT =
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.0 Safari/605.1.15'

const MAC_EXECUTABLE = 'Applications/Chromium.app/Contents/MacOS/Chromium'
const EXECUTABLE_CANDIDATES = [
  'chromium',
  'chromium-browser',
  '/snap/bin/chromium',
  path.join('/', MAC_EXECUTABLE),
  path.join(homedir(), MAC_EXECUTABLE),
  path.join(homedir(), 'AppData/Local/Chromium/Application/chrome.exe'),
]

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH
  for (const candidate of configuredPath ? [configuredPath] : EXECUTABLE_CANDIDATES) {
    const executablePath = which.sync(candidate, { nothrow: true })
    if (executablePath) return executablePath
  }
  throw new Error(
    `${configuredPath ? `CHROMIUM_PATH=${configuredPath} is not an executable` : 'Chromium was not found'}. ` +
      'Install it (Debian: apt install chromium; macOS: brew install --cask chromium) or set CHROMIUM_PATH. ' +
      'Google Chrome cannot load an extension from the command line.',
  )
}

export function getChromiumArguments(extensionDirectory: string | null, userAgent: string): string[] {
  return [
    ...(extensionDirectory
      ? [`--load-extension=${extensionDirectory}`, `--disable-extensions-except=${extensionDirectory}`]
      : []),
    `--user-agent=${userAgent}`,
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--no-default-browser-check',
    '--no-first-run',
    '--no-proxy-server',
  ]
}

/** Writes `preferences` into a new profile and leaves an existing profile unchanged. */
export async function createProfile(profileDirectory: string, preferences: object): Promise<void> {
  const preferencesPath = path.join(profileDirectory, 'Default/Preferences')
  if (existsSync(preferencesPath)) return
  await mkdir(path.dirname(preferencesPath), { recursive: true })
  await writeFile(preferencesPath, JSON.stringify(preferences))
}

/** Chromium derives an unpacked extension's id from its absolute path. */
export function getExtensionId(extensionDirectory: string): string {
  const digest = createHash('sha256').update(realpathSync(extensionDirectory)).digest('hex')
  return [...digest.slice(0, 32)].map(digit => String.fromCharCode(97 + parseInt(digit, 16))).join('')
}
