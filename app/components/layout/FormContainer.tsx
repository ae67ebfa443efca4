import { type ReactElement, type ReactNode, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsWideWindow } from '../../hooks/useIsWideWindow'
import { SPACING } from '../../theme'
import { hideToast } from '../toast/showToast'

import { ScreenContainer } from './ScreenContainer'

interface FormContainerProps {
  /** The form's buttons: at the bottom of a phone, and directly after the fields in a wide window. */
  footer: ReactNode
  children: ReactNode
}

export function FormContainer({ footer, children }: FormContainerProps): ReactElement {
  const isWideWindow = useIsWideWindow()
  // A toast from the previous screen would cover the footer.
  useEffect(hideToast, [])
  return (
    <ScreenContainer style={styles.form}>
      {children}
      <View style={[styles.footer, !isWideWindow && styles.bottomFooter]}>{footer}</View>
    </ScreenContainer>
  )
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, padding: SPACING.gutter },
  footer: { gap: SPACING.md, paddingTop: SPACING.sm },
  bottomFooter: { marginTop: 'auto' },
})
