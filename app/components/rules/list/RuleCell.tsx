import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'

import { createThemedStyles } from '../../../hooks/useTheme'
import { SPACING } from '../../../theme'

const SHIFT_TRANSITION = { transitionProperty: 'transform', transitionDuration: 160 } as const

interface RuleCellProps {
  /** The vertical translation that opens the gap of a drag, or null outside a drag. */
  shift: number | null
  /** The row is drawn by `DragOverlay` instead. */
  isHidden: boolean
  hasSeparator: boolean
  children: ReactNode
}

export function RuleCell({ shift, isHidden, hasSeparator, children }: RuleCellProps): ReactElement {
  const styles = useStyles()
  const isMotionReduced = useReducedMotion()
  return (
    <Animated.View
      testID="rule-row"
      style={[
        { transform: [{ translateY: shift ?? 0 }] },
        // A drop replaces the shift with a new position in the same commit, which must not animate.
        shift !== null && !isMotionReduced && SHIFT_TRANSITION,
        isHidden && styles.hidden,
      ]}>
      {children}
      {hasSeparator && <View style={styles.separator} />}
    </Animated.View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  hidden: { opacity: 0 },
  // Drawn over the row, so that a row's height does not depend on its index.
  separator: {
    position: 'absolute',
    top: 0,
    left: SPACING.gutter,
    right: SPACING.gutter,
    height: 1,
    backgroundColor: colors.border,
  },
}))
