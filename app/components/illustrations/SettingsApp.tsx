import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { G } from 'react-native-svg'

import { DeviceFrame, type IllustrationProps } from './DeviceFrame'
import { Box, Glyph, Highlight, Label } from './shapes'

const PANE_WIDTH = 196
const ROW_HEIGHT = 36
const SIDEBAR_LABEL_WIDTHS = [54, 68, 46, 62, 50]

interface SettingsAppProps extends IllustrationProps {
  title: string
  /** Drawn in the pane's coordinates, where y = 0 is just below the title. */
  children: ReactNode
}

/** A page of the Settings app on iPhone, or beside its sidebar on iPad. */
export function SettingsApp({ deviceKind, title, children }: SettingsAppProps): ReactElement {
  return (
    <DeviceFrame deviceKind={deviceKind}>
      {deviceKind === 'ipad' && <Sidebar />}
      <G transform={`translate(${deviceKind === 'ipad' ? 143 : 82} 80)`}>
        <Glyph name="back" x={10} y={-21} size={14} color="text" />
        <Label text={title} x={PANE_WIDTH / 2} y={-21} size={13} anchor="middle" isBold />
        {children}
      </G>
    </DeviceFrame>
  )
}

function Sidebar(): ReactElement {
  const { t } = useTranslation()
  return (
    <G>
      <Box x={18} y={44} width={116} height={236} radius={12} />
      <Label text={t('onboarding.drawing.settings')} x={28} y={63} size={14} isBold />
      {SIDEBAR_LABEL_WIDTHS.map((width, index) => (
        <G key={width}>
          <Box x={30} y={86 + index * 30} width={16} height={16} radius={4} fill="border" />
          <Box x={54} y={91 + index * 30} width={width} height={6} fill="border" />
        </G>
      ))}
      <Box x={23} y={236} width={106} height={30} radius={15} fill="primary" />
      {[0, 1, 2, 3].map(index => (
        <Box
          key={index}
          x={33 + (index % 2) * 7}
          y={245 + Math.floor(index / 2) * 7}
          width={5}
          height={5}
          radius={1.5}
          fill="onPrimary"
        />
      ))}
      <Label text={t('onboarding.drawing.apps')} x={54} y={251} color="onPrimary" isBold />
    </G>
  )
}

export function SettingsHeading({ y, text }: { y: number; text: string }): ReactElement {
  return <Label text={text} x={12} y={y} size={11} color="textMuted" isBold />
}

interface SettingsRowProps {
  y: number
  text: string
  /** A switch in this state replaces the chevron. */
  isOn?: boolean
  value?: string
  isHighlighted?: boolean
}

export function SettingsRow({ y, text, isOn, value, isHighlighted }: SettingsRowProps): ReactElement {
  const bounds = { x: 0, y, width: PANE_WIDTH, height: ROW_HEIGHT }
  const centerY = y + ROW_HEIGHT / 2
  return (
    <G>
      <Box {...bounds} />
      <Label text={text} x={12} y={centerY} isBold={isHighlighted} color={isHighlighted ? 'text' : 'textMuted'} />
      {!!value && <Label text={value} x={172} y={centerY} color="primary" anchor="end" isBold />}
      {isOn === undefined ? (
        <Glyph name="forward" x={182} y={centerY} size={12} />
      ) : (
        <G>
          <Box
            x={152}
            y={centerY - 10}
            width={35}
            height={20}
            radius={10}
            fill={isOn ? 'systemGreen' : 'inactiveControl'}
          />
          <Box x={isOn ? 169 : 154} y={centerY - 8} width={16} height={16} fill="switchThumb" />
        </G>
      )}
      {isHighlighted && <Highlight {...bounds} />}
    </G>
  )
}
