import type { ReactElement, ReactNode } from 'react'
import Svg, { G, Path, Rect } from 'react-native-svg'

import { useTheme } from '../../hooks/useTheme'
import type { DeviceKind } from '../../services/appServices'

const CANVAS_WIDTH = 360
const CANVAS_HEIGHT = 300
export const CANVAS_ASPECT_RATIO = CANVAS_WIDTH / CANVAS_HEIGHT

export interface IllustrationProps {
  deviceKind: DeviceKind
}

export interface DeviceFrameProps extends IllustrationProps {
  /** A phone is taller than the canvas, so only one of its halves is drawn. */
  phoneHalf?: 'top' | 'bottom'
  children: ReactNode
}

/**
 * Draws `children` on the canvas, over a device. The screen spans x 73 to 287 on a phone; x 12 to 348 and y 38 to 286 on
 * a tablet; and x 19 to 341 and y 37 to 275 on a Mac.
 */
export function DeviceFrame({ deviceKind, phoneHalf = 'top', children }: DeviceFrameProps): ReactElement {
  const { colors } = useTheme()
  const bezelColor = colors.deviceBezel
  const transform = deviceKind === 'iphone' && phoneHalf === 'bottom' ? 'rotate(180 180 150)' : undefined
  const bezel = { fill: colors.background, stroke: bezelColor, strokeWidth: 6 }
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
      <Path
        d="M4 176C-2 84 78 4 190 6c106 2 172 74 166 164-4 66-46 124-108 124H108C50 294 8 242 4 176Z"
        fill={colors.primaryTint}
        transform={transform}
      />
      {deviceKind === 'iphone' && (
        <G transform={transform}>
          <Path d="M70 294V40a36 36 0 0 1 36-36h148a36 36 0 0 1 36 36v254" {...bezel} />
          {phoneHalf === 'top' ? (
            <Rect x={151} y={16} width={58} height={15} rx={7.5} fill={bezelColor} />
          ) : (
            <Rect x={144} y={14} width={72} height={4} rx={2} fill={bezelColor} />
          )}
          <Rect x={16} y={293} width={328} height={2.5} rx={1.25} fill={colors.primary} />
        </G>
      )}
      {deviceKind === 'ipad' && <Rect x={8} y={34} width={344} height={256} rx={20} {...bezel} strokeWidth={8} />}
      {deviceKind === 'mac' && (
        <G>
          <Path d="M16 278V46a12 12 0 0 1 12-12h304a12 12 0 0 1 12 12v232Z" {...bezel} />
          <Path d="M0 283h152q1 4 6 4h44q5 0 6-4h152q0 12-14 12H14q-14 0-14-12Z" fill={bezelColor} />
        </G>
      )}
      {children}
    </Svg>
  )
}
