import path from 'node:path'

import type { BuildOptions } from 'esbuild'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..')

/** Every extension script is a classic script, which runs as a page script, a content script or a service worker. */
export const BUNDLE_OPTIONS = {
  absWorkingDir: PROJECT_DIRECTORY,
  bundle: true,
  charset: 'ascii',
  format: 'iife',
  minify: true,
  target: 'safari26',
} as const satisfies BuildOptions
