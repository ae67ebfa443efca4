import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../theme'

/** Content that belongs to the `ListItem` above it. */
export function ListItemFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
})
