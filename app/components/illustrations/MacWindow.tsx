import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { G } from 'react-native-svg'

import { type Bounds, Box, Glyph, Highlight, Label, Panel, type Point } from './shapes'

const WINDOW_BUTTON_COLORS = ['systemRed', 'accent', 'systemGreen'] as const
const TAB_WIDTH = 60
const SETTINGS_TABS = [
  { name: 'general', glyph: 'sliders' },
  { name: 'privacy', glyph: 'lock' },
  { name: 'websites', glyph: 'globe' },
  { name: 'extensions', glyph: 'extension' },
] as const

export function WindowButtons({ x, y }: Point): ReactElement {
  return (
    <G>
      {WINDOW_BUTTON_COLORS.map((fill, index) => (
        <Box key={fill} x={x + index * 11} y={y} width={7} height={7} fill={fill} />
      ))}
    </G>
  )
}

/** Safari's settings window on a Mac, with the Extensions tab selected. Its content starts 66 units below `y`. */
export function SafariSettingsWindow({
  tabPressNumber,
  ...bounds
}: Bounds & { tabPressNumber?: number }): ReactElement {
  const { t } = useTranslation()
  const { x, y, width } = bounds
  const firstTabX = x + (width - SETTINGS_TABS.length * TAB_WIDTH) / 2
  return (
    <G>
      <Panel {...bounds} />
      <WindowButtons x={x + 10} y={y + 9} />
      {SETTINGS_TABS.map(({ name, glyph }, index) => {
        const tab = { x: firstTabX + index * TAB_WIDTH - 2, y: y + 19, width: TAB_WIDTH + 4, height: 40 }
        const centerX = tab.x + tab.width / 2
        const isSelected = name === 'extensions'
        const color = isSelected ? 'primary' : 'textMuted'
        return (
          <G key={name}>
            {isSelected && <Box {...tab} fill="primaryTint" />}
            <Glyph name={glyph} x={centerX} y={y + 33} size={17} color={color} />
            <Label
              text={t(`onboarding.drawing.${name}`)}
              x={centerX}
              y={y + 49}
              size={10}
              color={color}
              anchor="middle"
              isBold={isSelected}
            />
            {isSelected && tabPressNumber !== undefined && <Highlight {...tab} pressNumber={tabPressNumber} />}
          </G>
        )
      })}
      <Box x={x} y={y + 65} width={width} height={1} fill="border" />
    </G>
  )
}
