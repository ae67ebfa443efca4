import { writeFileSync } from 'node:fs'
import path from 'node:path'

import { Resvg } from '@resvg/resvg-js'

import {
  CANVAS_SIZE,
  DARK_ICON,
  drawIcon,
  drawToolbarIcon,
  LIGHT_ICON,
  TILE_CORNER_RADIUS,
  TINTED_ICON,
} from './icons/artwork'

const APP_ICON_DIRECTORY = path.resolve(__dirname, '../app/assets/icons')
const EXTENSION_ICON_DIRECTORY = path.resolve(__dirname, '../extension/icons')
const LOGO_SIZE = 192
const EXTENSION_ICON_SIZES = [48, 96, 128, 256, 512]
const TOOLBAR_ICON_SIZES = [16, 19, 32, 38, 48, 72]

function writePng(outputDirectory: string, name: string, svg: string, size = CANVAS_SIZE): void {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: size }, font: { loadSystemFonts: false } }).render()
  writeFileSync(path.join(outputDirectory, `${name}.png`), image.asPng())
}

const logo = drawIcon(LIGHT_ICON, TILE_CORNER_RADIUS)

writeFileSync(path.join(APP_ICON_DIRECTORY, 'logo.svg'), logo)
writePng(APP_ICON_DIRECTORY, 'logo', logo, LOGO_SIZE)
writePng(APP_ICON_DIRECTORY, 'app-light', drawIcon(LIGHT_ICON))
writePng(APP_ICON_DIRECTORY, 'app-dark', drawIcon(DARK_ICON))
writePng(APP_ICON_DIRECTORY, 'app-tinted', drawIcon(TINTED_ICON))
writePng(APP_ICON_DIRECTORY, 'splash-light', drawIcon({ ...LIGHT_ICON, background: null }))
writePng(APP_ICON_DIRECTORY, 'splash-dark', drawIcon(DARK_ICON))
for (const size of EXTENSION_ICON_SIZES) writePng(EXTENSION_ICON_DIRECTORY, `icon-${size}`, logo, size)
for (const size of TOOLBAR_ICON_SIZES) writePng(EXTENSION_ICON_DIRECTORY, `toolbar-${size}`, drawToolbarIcon(), size)
