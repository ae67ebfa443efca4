import type { TextStyle } from 'react-native'

import { type Colors, PALETTE } from '../core/palette'

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const

export const SECTION_GAP = 10
export const BORDER_RADIUS = 4
export const SHEET_RADIUS = 16
export const BORDER_WIDTH = 2
export const MIN_TOUCH_SIZE = 44
export const MAX_COLUMN_WIDTH = 680
export const MAX_FONT_SCALE = 2.4
/** The header has a fixed height. */
export const MAX_HEADER_FONT_SCALE = 1.4
export const PRESSED_OPACITY = 0.6
export const DISABLED_OPACITY = 0.4

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  monospace: 'JetBrainsMono_NoLigatures',
} as const

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 25 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  tile: { fontFamily: FONT_FAMILIES.regular, fontSize: 11, lineHeight: 16 },
  badge: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 16, letterSpacing: 0.4 },
  code: { fontFamily: FONT_FAMILIES.monospace, fontSize: 14, lineHeight: 22 },
} satisfies Record<string, TextStyle>

const SCHEME_INDEPENDENT_COLORS = {
  backdrop: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(0, 0, 0, 0.18)',
  switchThumb: '#FFFFFF',
  systemRed: '#FF5F57',
  systemGreen: '#34C759',
}

export interface Theme {
  isDark: boolean
  colors: Colors & typeof SCHEME_INDEPENDENT_COLORS & { deviceBezel: string }
}

export type ColorName = keyof Theme['colors']

export interface ColorPair {
  color: ColorName
  fill: ColorName
}

export const THEMES: Record<'light' | 'dark', Theme> = {
  light: {
    isDark: false,
    colors: { ...PALETTE.light, ...SCHEME_INDEPENDENT_COLORS, deviceBezel: PALETTE.dark.header },
  },
  dark: { isDark: true, colors: { ...PALETTE.dark, ...SCHEME_INDEPENDENT_COLORS, deviceBezel: PALETTE.light.header } },
}

/** The foreground and fill of notices, toasts, badges and icon circles. */
export const TONES = {
  info: { color: 'primary', fill: 'primaryTint' },
  success: { color: 'success', fill: 'successTint' },
  warning: { color: 'warning', fill: 'warningTint' },
  error: { color: 'error', fill: 'errorTint' },
} as const satisfies Record<string, ColorPair>

export type Tone = keyof typeof TONES
