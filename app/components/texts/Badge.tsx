import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '../../hooks/useTheme'
import { BORDER_RADIUS, type ColorPair } from '../../theme'

import { Text } from './Text'

export function Badge({ label, color, fill }: ColorPair & { label: string }): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { borderRadius: BORDER_RADIUS, paddingHorizontal: 6, paddingVertical: 2 },
})
