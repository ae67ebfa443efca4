import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { G, Path } from 'react-native-svg'

import { PRESET_BROWSERS } from '../../../core/identities/presets'
import { PRODUCT_NAME } from '../../../core/strings'
import { useTheme } from '../../hooks/useTheme'

import { AppMark } from './AppMark'
import type { IllustrationProps } from './DeviceFrame'
import { EXAMPLE_HOST, SafariWindow } from './SafariWindow'
import { Box, Glyph, Highlight, Label, Panel, type Point } from './shapes'

const POPUP_COLUMN_GLYPHS = ['desktop', 'phone', 'laptop', 'tablet'] as const
const POPUP_ROW_COUNT = 3
const LAYOUTS = {
  iphone: { button: { x: 110, y: 239 }, menu: { x: 88, y: 154 }, popup: { x: 88, y: 20 } },
  ipad: { button: { x: 223, y: 46 }, menu: { x: 172, y: 81 }, popup: { x: 58, y: 158 } },
  mac: { button: { x: 101, y: 44 }, menu: null, popup: { x: 44, y: 92 } },
}

/** The path from Safari's toolbar to the popup. */
export function ToolbarIllustration({ deviceKind }: IllustrationProps): ReactElement {
  const { button, menu, popup } = LAYOUTS[deviceKind]
  return (
    <SafariWindow deviceKind={deviceKind} phoneHalf="bottom">
      {menu ? <ExtensionsMenu {...menu} /> : <AppMark x={button.x + 5} y={button.y + 5} size={20} />}
      <Highlight {...button} width={30} height={30} pressNumber={1} />
      <Popup {...popup} pressNumber={menu ? 3 : 2} />
    </SafariWindow>
  )
}

function ExtensionsMenu({ x, y }: Point): ReactElement {
  const { t } = useTranslation()
  return (
    <G transform={`translate(${x} ${y})`}>
      <Panel x={0} y={0} width={160} height={70} />
      <Glyph name="extension" x={22} y={18} />
      <Label text={t('onboarding.drawing.manageExtensions')} x={39} y={18} size={11} color="textMuted" />
      <AppMark x={12} y={39} size={20} />
      <Label text={PRODUCT_NAME} x={39} y={49} isBold />
      <Highlight x={5} y={34} width={150} height={30} pressNumber={2} />
    </G>
  )
}

function Popup({ x, y, pressNumber }: Point & { pressNumber: number }): ReactElement {
  const { colors } = useTheme()
  return (
    <G transform={`translate(${x} ${y})`}>
      <Panel x={0} y={0} width={184} height={122} />
      <Path d="M0 28V12A12 12 0 0 1 12 0h160a12 12 0 0 1 12 12v16Z" fill={colors.header} />
      <Label text={EXAMPLE_HOST} x={10} y={14} size={11} color="onHeader" isBold />
      {PRESET_BROWSERS.slice(0, POPUP_ROW_COUNT).map(({ name }, rowIndex) => (
        <G key={name} transform={`translate(0 ${47 + rowIndex * 28})`}>
          <Label text={name} x={10} y={0} size={10} isBold />
          {POPUP_COLUMN_GLYPHS.map((glyph, columnIndex) => {
            const tile = { x: 57 + columnIndex * 31, y: -12, width: 27, height: 24 }
            const isSelected = rowIndex === 0 && columnIndex === 0
            return (
              <G key={glyph}>
                <Box {...tile} fill={isSelected ? 'primary' : 'background'} />
                <Glyph name={glyph} x={tile.x + 13.5} y={0} size={14} color={isSelected ? 'onPrimary' : 'primary'} />
                {isSelected && <Highlight {...tile} pressNumber={pressNumber} />}
              </G>
            )
          })}
        </G>
      ))}
    </G>
  )
}
