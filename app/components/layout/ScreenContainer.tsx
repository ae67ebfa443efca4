import type { ReactElement, ReactNode } from 'react'
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Column } from './Column'

interface ScreenContainerProps {
  /** Pass false for a screen with its own list. That list then adds the bottom safe-area inset to its content. */
  isScrollable?: boolean
  /** Applied to the column. */
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** A screen's column, clear of the safe-area insets and the keyboard. */
export function ScreenContainer({ isScrollable = true, style, children }: ScreenContainerProps): ReactElement {
  const insets = useSafeAreaInsets()
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right }
  if (!isScrollable) {
    return (
      <View style={[styles.fixed, sideInsets]}>
        <Column style={[styles.fixed, style]}>{children}</Column>
      </View>
    )
  }
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollable, sideInsets, { paddingBottom: insets.bottom }]}>
      <Column style={[styles.scrollable, style]}>{children}</Column>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  fixed: { flex: 1 },
  scrollable: { flexGrow: 1 },
})
