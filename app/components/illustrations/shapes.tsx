import type { ReactElement } from 'react'
import { G, Path, Rect, Text } from 'react-native-svg'

import { useTheme } from '../../hooks/useTheme'
import { type ColorName, FONT_FAMILIES } from '../../theme'

import { GLYPH_GRID_SIZE, GLYPH_PATHS, type GlyphName } from './glyphPaths'

export interface Point {
  x: number
  y: number
}

export interface Bounds extends Point {
  width: number
  height: number
}

interface BoxProps extends Bounds {
  fill?: ColorName
  stroke?: ColorName
  radius?: number
}

export function Box({ fill = 'surface', stroke, radius = 8, ...bounds }: BoxProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Rect {...bounds} rx={Math.min(radius, bounds.height / 2)} fill={colors[fill]} stroke={stroke && colors[stroke]} />
  )
}

/** A menu, popover or card that floats above the screen. */
export function Panel(bounds: Bounds): ReactElement {
  return (
    <G>
      <Box {...bounds} y={bounds.y + 3} radius={12} fill="shadow" />
      <Box {...bounds} radius={12} stroke="border" />
    </G>
  )
}

/** Marks the control that the user must press. `pressNumber` orders several highlights. */
export function Highlight({ pressNumber, ...bounds }: Bounds & { pressNumber?: number }): ReactElement {
  const { colors } = useTheme()
  const { x, y } = bounds
  return (
    <G>
      <Rect {...bounds} rx={9} fill="none" stroke={colors.accent} strokeWidth={3} />
      {pressNumber !== undefined && (
        <G>
          <Box x={x - 9} y={y - 9} width={16} height={16} fill="accent" />
          <Label text={String(pressNumber)} x={x - 1} y={y - 1} size={11} color="onAccent" anchor="middle" isBold />
        </G>
      )}
    </G>
  )
}

interface LabelProps extends Point {
  text: string
  size?: number
  color?: ColorName
  isBold?: boolean
  anchor?: 'start' | 'middle' | 'end'
}

/** `y` is the vertical centre of the text. */
export function Label({ x, y, text, size = 12, color = 'text', isBold, anchor }: LabelProps): ReactElement {
  const { colors } = useTheme()
  const fontFamily = isBold ? FONT_FAMILIES.semiBold : FONT_FAMILIES.regular
  return (
    <Text x={x} y={y + size * 0.36} fill={colors[color]} fontFamily={fontFamily} fontSize={size} textAnchor={anchor}>
      {text}
    </Text>
  )
}

interface GlyphProps extends Point {
  name: GlyphName
  size?: number
  color?: ColorName
}

/** `x` and `y` are the centre of the glyph. */
export function Glyph({ x, y, name, size = 16, color = 'textMuted' }: GlyphProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Path
      d={GLYPH_PATHS[name]}
      transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / GLYPH_GRID_SIZE})`}
      fill="none"
      stroke={colors[color]}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  )
}
