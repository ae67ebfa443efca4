import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { build } from 'esbuild'

import { generateRecordFiles, OVERRIDE_PATH, RESOLVER_PATH } from '../extension/content/contentFiles'

import { BUNDLE_OPTIONS, PROJECT_DIRECTORY } from './bundleOptions'

const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'extension')

async function bundleEntryPoints(outputDirectory: string): Promise<void> {
  const { metafile } = await build({
    ...BUNDLE_OPTIONS,
    entryPoints: [RESOLVER_PATH, OVERRIDE_PATH].map(file => path.join(SOURCE_DIRECTORY, file.replace(/js$/, 'ts'))),
    outbase: SOURCE_DIRECTORY,
    outdir: outputDirectory,
    metafile: true,
  })
  // Every matched frame parses these bundles before it can render.
  for (const [outputPath, { inputs }] of Object.entries(metafile.outputs)) {
    for (const [inputPath, { bytesInOutput }] of Object.entries(inputs)) {
      if (bytesInOutput > 0 && inputPath.includes('node_modules')) {
        throw new Error(`Content script ${outputPath} must not bundle the dependency ${inputPath}`)
      }
    }
  }
}

async function writeRecordFiles(outputDirectory: string): Promise<void> {
  for (const [relativePath, source] of generateRecordFiles()) {
    const filePath = path.join(outputDirectory, relativePath)
    await mkdir(path.dirname(filePath), { recursive: true })
    await writeFile(filePath, source)
  }
}

/** Writes the content scripts under content/ in `outputDirectory`, the root of the built extension. */
export async function buildContentScripts(outputDirectory: string): Promise<void> {
  await Promise.all([bundleEntryPoints(outputDirectory), writeRecordFiles(outputDirectory)])
}
