import { PALETTE } from '../../core/palette'

export interface IconColors {
  /** Null leaves the background transparent. */
  background: string | null
  window: string
  windowButtons: string
  mask: string
  maskShadow: string
  eyes: string
}

const { light, dark } = PALETTE

export const LIGHT_ICON: IconColors = {
  background: light.primary,
  window: light.surface,
  windowButtons: light.primary,
  mask: light.accent,
  maskShadow: '#C9D8F7',
  eyes: dark.header,
}

export const DARK_ICON: IconColors = {
  background: null,
  window: '#2F62D4',
  windowButtons: light.primaryTint,
  mask: dark.accent,
  maskShadow: '#1C449E',
  eyes: dark.onPrimary,
}

/** iOS multiplies an opaque grayscale image by the user's tint. */
export const TINTED_ICON: IconColors = {
  background: '#000000',
  window: '#7A7A7A',
  windowButtons: '#000000',
  mask: '#FFFFFF',
  maskShadow: '#525252',
  eyes: '#000000',
}

export const CANVAS_SIZE = 1024
export const TILE_CORNER_RADIUS = 230

const MASK_PATH =
  'M512 462C560 462 596 420 680 420C764 420 822 420 880 380C890 374 900 380 900 392C898 572 822 700 688 700C596 700 568 630 512 630C456 630 428 700 336 700C202 700 126 572 124 392C124 380 134 374 144 380C202 420 260 420 344 420C428 420 464 462 512 462Z'
const MASK_SHADOW_PATH =
  'M208 560H816V686C783 720 740 736 688 736C596 736 568 666 512 666C456 666 428 736 336 736C284 736 241 720 208 686Z'
const EYES_PATH =
  'M586 574C616 500 708 484 786 524C760 610 664 632 586 574ZM438 574C408 500 316 484 238 524C264 610 360 632 438 574Z'

/** Drawn on a 16 px grid, taller and with larger eyes than `MASK_PATH`, so that it stays legible in the toolbar. */
const TOOLBAR_MASK_PATH =
  'M8 5.2C9 5.2 9.7 4 11.4 4C13.1 4 14.2 3.9 15.4 3.1C15.7 2.9 16 3.1 16 3.4C16 9.4 14.6 13 11.6 13C9.7 13 9.1 11 8 11C6.9 11 6.3 13 4.4 13C1.4 13 0 9.4 0 3.4C0 3.1 .3 2.9 .6 3.1C1.8 3.9 2.9 4 4.6 4C6.3 4 7 5.2 8 5.2Z' +
  'M9.3 8.8C9.9 6.6 12.1 6.1 14 7.2C13.5 9.9 11.2 10.6 9.3 8.8ZM6.7 8.8C6.1 6.6 3.9 6.1 2 7.2C2.5 9.9 4.8 10.6 6.7 8.8Z'

function createSvg(size: number, elements: string[]): string {
  const rootTag = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">`
  return `${[rootTag, ...elements].join('\n  ')}\n</svg>\n`
}

/** The mark: a browser window that wears a masquerade mask. */
export function drawIcon(colors: IconColors, cornerRadius = 0): string {
  const { background } = colors
  const tile = `<rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}" fill="${background}"/>`
  return createSvg(CANVAS_SIZE, [
    ...(background === null ? [] : [tile]),
    `<rect x="208" y="200" width="608" height="624" rx="104" fill="${colors.window}"/>`,
    ...[308, 388, 468].map(x => `<circle cx="${x}" cy="296" r="27" fill="${colors.windowButtons}"/>`),
    `<path d="${MASK_SHADOW_PATH}" fill="${colors.maskShadow}"/>`,
    `<path d="${MASK_PATH}" fill="${colors.mask}"/>`,
    `<path d="${EYES_PATH}" fill="${colors.eyes}"/>`,
  ])
}

/** Safari tints a black image with an alpha channel to suit the toolbar. */
export function drawToolbarIcon(): string {
  return createSvg(16, [`<path d="${TOOLBAR_MASK_PATH}" fill-rule="evenodd"/>`])
}
