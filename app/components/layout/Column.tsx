import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { MAX_COLUMN_WIDTH } from '../../theme'

/** Centres its children and limits their width on iPad and Mac. */
export function Column({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.column, style]} />
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_COLUMN_WIDTH },
})
