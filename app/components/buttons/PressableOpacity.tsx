import type { ReactElement } from 'react'
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../../theme'

interface PressableOpacityProps extends PressableProps {
  style?: StyleProp<ViewStyle>
}

/** A button of at least the minimum touch size that dims while it is pressed or disabled. */
export function PressableOpacity({ style, ...props }: PressableOpacityProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
})
