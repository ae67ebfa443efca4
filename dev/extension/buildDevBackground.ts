import { randomUUID } from 'node:crypto'
import path from 'node:path'

import { build } from 'esbuild'

import { BUNDLE_OPTIONS } from '../../scripts/bundleOptions'

import type { DevExtensionConfig } from './devExtensionConfig'

/** Turns the production build in `extensionDirectory` into the dev build. Only the background's entry differs. */
export async function buildDevBackground(extensionDirectory: string, config: DevExtensionConfig): Promise<void> {
  await build({
    ...BUNDLE_OPTIONS,
    entryPoints: ['dev/extension/main.ts'],
    outfile: path.join(extensionDirectory, 'background.js'),
    sourcemap: config.isInteractive,
    define: { DEV_CONFIG: JSON.stringify({ ...config, buildId: randomUUID() }) },
  })
}
