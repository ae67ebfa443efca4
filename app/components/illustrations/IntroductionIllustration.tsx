import type { ReactElement } from 'react'
import { G } from 'react-native-svg'

import { PRESETS } from '../../../core/identities/presets'
import { NO_CHANGE_NAME } from '../../../core/strings'

import type { IllustrationProps } from './DeviceFrame'
import { EXAMPLE_HOST, SafariWindow } from './SafariWindow'
import { Box, Glyph, Label, Panel } from './shapes'

const CARDS = [
  { x: 34, host: EXAMPLE_HOST, presetId: 'chrome-win', glyph: 'desktop' },
  { x: 124, host: 'shop.example', presetId: 'firefox-android', glyph: 'phone' },
  { x: 52, host: 'bank.example', presetId: null, glyph: 'noChange' },
] as const

/** Three sites, each with its own identity. */
export function IntroductionIllustration({ deviceKind }: IllustrationProps): ReactElement {
  return (
    <SafariWindow deviceKind={deviceKind}>
      {CARDS.map(({ x, host, presetId, glyph }, index) => {
        const isCurrent = host === EXAMPLE_HOST
        return (
          <G key={host} transform={`translate(${x} ${96 + index * 61})`}>
            <Panel x={0} y={0} width={202} height={50} />
            <Box x={9} y={8} width={34} height={34} radius={17} fill={isCurrent ? 'primary' : 'primaryTint'} />
            <Glyph name={glyph} x={26} y={25} size={19} color={isCurrent ? 'onPrimary' : 'primary'} />
            <Label text={host} x={52} y={16} size={11} color="textMuted" />
            <Label
              text={PRESETS.find(({ id }) => id === presetId)?.name ?? NO_CHANGE_NAME}
              x={52}
              y={33}
              size={13}
              isBold
            />
            {isCurrent && (
              <G>
                <Box x={187} y={-8} width={22} height={22} radius={11} fill="accent" />
                <Glyph name="check" x={198} y={3} color="onAccent" />
              </G>
            )}
          </G>
        )
      })}
    </SafariWindow>
  )
}
