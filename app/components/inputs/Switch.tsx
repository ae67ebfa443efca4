import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'

import { createThemedStyles } from '../../hooks/useTheme'
import { PressableOpacity } from '../buttons/PressableOpacity'

const TRACK_WIDTH = 48
const TRACK_PADDING = 2
const THUMB_SIZE = 25
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING
const TRANSITION_MS = 140

export interface SwitchProps extends Pick<ViewProps, 'tabIndex'> {
  /** The accessibility label. */
  label: string
  value: boolean
  onValueChange(value: boolean): void
}

/** Matches the popup's switch. Unlike the system switch, it has a 44 pt target. */
export function Switch({ label, value, tabIndex, onValueChange }: SwitchProps): ReactElement {
  const styles = useStyles()
  const isMotionReduced = useReducedMotion()
  return (
    <PressableOpacity
      role="switch"
      aria-label={label}
      aria-checked={value}
      tabIndex={tabIndex}
      onPress={() => onValueChange(!value)}>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: isMotionReduced ? 0 : TRANSITION_MS,
            },
          ]}
        />
      </View>
    </PressableOpacity>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.inactiveControl,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE, backgroundColor: colors.switchThumb },
}))
