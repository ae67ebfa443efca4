import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useSyncSummary } from '../../hooks/useSyncSummary'
import { SPACING } from '../../theme'
import { Icon } from '../icons/Icon'
import { Text } from '../texts/Text'

export function SyncFooter(): ReactElement {
  const { icon, title, reason, lastSync, isBlocked } = useSyncSummary()
  const color = isBlocked ? 'warning' : 'textMuted'
  return (
    <View accessible role="status" style={styles.footer}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={color} size={18} />
        <Text variant={reason ? 'label' : 'caption'} color={color} style={styles.title}>
          {title}
        </Text>
      </View>
      {[reason, lastSync].filter(Boolean).map(line => (
        <Text key={line} variant="caption" color="textMuted" isCentered>
          {line}
        </Text>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { gap: 2, padding: SPACING.gutter, paddingTop: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  title: { flexShrink: 1 },
})
