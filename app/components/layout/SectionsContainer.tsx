import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useIsWideWindow } from '../../hooks/useIsWideWindow'
import { SECTION_GAP, SPACING } from '../../theme'

import { ScreenContainer } from './ScreenContainer'

/** A screen made of `Section`s: edge to edge on a phone, and inset in a wide window. */
export function SectionsContainer({ children }: { children: ReactNode }): ReactElement {
  const isWideWindow = useIsWideWindow()
  return <ScreenContainer style={[styles.sections, isWideWindow && styles.inset]}>{children}</ScreenContainer>
}

const styles = StyleSheet.create({
  sections: { gap: SECTION_GAP },
  inset: { paddingTop: SPACING.xl },
})
