import { type ReactElement, type ReactNode, useEffect } from 'react'
import { Keyboard, Modal, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useReducedMotion } from 'react-native-reanimated'

import { createThemedStyles } from '../../hooks/useTheme'

export interface ModalOverlayProps {
  isVisible: boolean
  title: string
  /** Called for a press on the backdrop, the Escape key and VoiceOver's escape gesture. */
  onClose(): void
  children: ReactNode
}

/** Dims the screen and confines keyboard and VoiceOver focus to `children`. */
export function ModalOverlay({ isVisible, title, onClose, children }: ModalOverlayProps): ReactElement {
  const styles = useStyles()
  const isMotionReduced = useReducedMotion()

  useEffect(() => {
    if (isVisible) Keyboard.dismiss()
  }, [isVisible])

  return (
    <Modal
      transparent
      aria-label={title}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => onClose()}>
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.overlay}>
        <View
          // The backdrop takes the initial focus. Focusing a control that is still sliding in would scroll the sheet.
          tabIndex={-1}
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, outlineStyle: 'solid', outlineWidth: 0 },
  overlay: { flex: 1, backgroundColor: colors.backdrop },
}))
