import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createThemedStyles } from '../../hooks/useTheme'
import { BORDER_RADIUS, SPACING } from '../../theme'

import { Text } from './Text'

export function CodeBlock({ text }: { text: string }): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.block}>
      <Text variant="code" selectable>
        {text}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    padding: SPACING.md,
    borderRadius: BORDER_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}))
