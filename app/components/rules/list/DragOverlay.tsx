import type { ReactElement, ReactNode } from 'react'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'

import { createThemedStyles } from '../../../hooks/useTheme'

import { getDraggedRowTop, type RuleDrag } from './dragController'

interface DragOverlayProps {
  drag: RuleDrag
  pointerY: SharedValue<number>
  children: ReactNode
}

/** Draws the dragged row above the list, where cell recycling cannot affect it. */
export function DragOverlay({ drag, pointerY, children }: DragOverlayProps): ReactElement {
  const styles = useStyles()
  // A worklet that captured `drag` would copy all its rules to the UI thread.
  const { grabOffset, rowHeight, viewportHeight } = drag
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: getDraggedRowTop({ grabOffset, rowHeight, viewportHeight }, pointerY.get()) }],
  }))
  return (
    <Animated.View aria-hidden testID="dragged-rule" style={[styles.overlay, positionStyle]}>
      {children}
    </Animated.View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
    boxShadow: `0 0 0 2px ${colors.primary}, 0 8px 20px ${colors.shadow}`,
  },
}))
