import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { build } from 'esbuild'

import { type Colors, PALETTE } from '../core/palette'
import { formatIconMarkup, type IconName } from '../extension/popup/icons'
import { formatPresetGridMarkup } from '../extension/popup/presetGridMarkup'

import { BUNDLE_OPTIONS, PROJECT_DIRECTORY } from './bundleOptions'

const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'extension/popup')

function formatColorVariables(colors: Colors): string {
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}:${color}`)
  return `:root{${declarations.join(';')}}`
}

async function bundleStyles(): Promise<string> {
  const contents = `@import './styles/index.css';
    ${formatColorVariables(PALETTE.light)}
    @media (prefers-color-scheme: dark) { ${formatColorVariables(PALETTE.dark)} }`
  const { outputFiles } = await build({
    ...BUNDLE_OPTIONS,
    stdin: { contents, loader: 'css', resolveDir: SOURCE_DIRECTORY },
    write: false,
  })
  return outputFiles.map(file => file.text.trim()).join('')
}

/** Writes popup/popup.js, and popup/popup.html with the styles, icons and preset grid inlined. */
export async function buildPopup(outputDirectory: string): Promise<void> {
  const [template, styles] = await Promise.all([
    readFile(path.join(SOURCE_DIRECTORY, 'popup.html'), 'utf8'),
    bundleStyles(),
    build({
      ...BUNDLE_OPTIONS,
      entryPoints: [path.join(SOURCE_DIRECTORY, 'main.ts')],
      outfile: path.join(outputDirectory, 'popup/popup.js'),
    }),
  ])
  const html = template
    .replace(/\s+/g, ' ')
    .replace(/ ?([<>]) ?/g, '$1')
    .replace('<!-- styles -->', `<style>${styles}</style>`)
    .replace('<!-- presets -->', formatPresetGridMarkup())
    .replace(/<!-- icon:(\w+) -->/g, (_comment, name: IconName) => formatIconMarkup(name))
  await writeFile(path.join(outputDirectory, 'popup/popup.html'), html)
}
