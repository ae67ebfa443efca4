import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

import { createThemedStyles } from '../../hooks/useTheme'
import { Icon } from '../icons/Icon'

export function SelectionMark({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.mark, style]}>
      <Icon name="check" color="onAccent" size={16} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: { padding: 2, borderRadius: '50%', backgroundColor: colors.accent },
}))
