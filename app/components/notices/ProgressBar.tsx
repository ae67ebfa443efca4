import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createThemedStyles } from '../../hooks/useTheme'

const BAR_HEIGHT = 6

/** `fraction` is between 0 and 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles()
  const percentage = Math.round(fraction * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: BAR_HEIGHT, backgroundColor: colors.primaryTint },
  fill: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT, backgroundColor: colors.primary },
}))
