import { cp, mkdir, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { build } from 'esbuild'

import { createManifest } from '../extension/manifest'
import { version } from '../package.json'

import { buildContentScripts } from './buildContentScripts'
import { buildPopup } from './buildPopup'
import { BUNDLE_OPTIONS, PROJECT_DIRECTORY } from './bundleOptions'

const PRODUCTION_DIRECTORY = path.join(PROJECT_DIRECTORY, 'targets/safari/assets')

/** Replaces the contents of `outputDirectory` with the production extension. */
export async function buildExtension(outputDirectory: string = PRODUCTION_DIRECTORY): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true })
  await mkdir(outputDirectory, { recursive: true })
  await Promise.all([
    writeFile(path.join(outputDirectory, 'manifest.json'), JSON.stringify(createManifest(version), null, 2)),
    cp(path.join(PROJECT_DIRECTORY, 'extension/icons'), path.join(outputDirectory, 'icons'), { recursive: true }),
    build({
      ...BUNDLE_OPTIONS,
      entryPoints: ['extension/background/main.ts'],
      outfile: path.join(outputDirectory, 'background.js'),
    }),
    buildContentScripts(outputDirectory),
    buildPopup(outputDirectory),
  ])
}

if (require.main === module) {
  void buildExtension().then(() => console.log(`Built ${path.relative(PROJECT_DIRECTORY, PRODUCTION_DIRECTORY)}`))
}
