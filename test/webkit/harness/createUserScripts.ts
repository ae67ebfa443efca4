import { readFileSync } from 'node:fs'
import path from 'node:path'

import type { ScriptRegistration } from '../../../extension/browserApi'
import { RESOLVER_PATH } from '../../../extension/content/contentFiles'

import type { UserScript } from './launchWebKit'

export const EXTENSION_WORLD = 'extension'

/** WebKitGTK has no extension API. This stub behaves as a background that never answers. */
const RUNTIME_STUB = 'self.chrome = { runtime: { sendMessage: () => new Promise(() => {}) } };'

/** Translates registrations as Safari does: one user script per `js` entry. */
export function createUserScripts(
  extensionDirectory: string,
  registrations: readonly ScriptRegistration[],
): UserScript[] {
  return registrations.flatMap(({ js, matches, world }) =>
    js!.map(file => ({
      source: readFileSync(path.join(extensionDirectory, file), 'utf8') + (file === RESOLVER_PATH ? RUNTIME_STUB : ''),
      world: world === 'MAIN' ? undefined : EXTENSION_WORLD,
      matches,
    })),
  )
}
