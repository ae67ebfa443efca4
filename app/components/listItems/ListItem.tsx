import type { ReactElement, ReactNode } from 'react'
import { type AccessibilityProps, Pressable, View } from 'react-native'

import { createThemedStyles } from '../../hooks/useTheme'
import { SPACING, type Tone, TONES } from '../../theme'
import { Icon, type IconName } from '../icons/Icon'
import { IconCircle } from '../icons/IconCircle'
import { Badge } from '../texts/Badge'
import { Text } from '../texts/Text'

interface ListItemProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  icon: IconName
  tone?: Tone
  title: string
  subtitle?: string
  /** Shown beside the title. */
  badge?: string
  /** Defaults to a chevron when `onPress` is given. */
  trailing?: ReactNode
  onPress?(): void
}

export function ListItem({
  icon,
  tone,
  title,
  subtitle,
  badge,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textMuted" />,
  ...accessibilityProps
}: ListItemProps): ReactElement {
  const styles = useStyles()
  const content = (
    <>
      <IconCircle name={icon} tone={tone} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'} style={styles.title}>
            {title}
          </Text>
          {!!badge && <Badge label={badge} {...TONES.info} />}
        </View>
        {!!subtitle && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  )
  if (!onPress) return <View style={styles.item}>{content}</View>
  return (
    <Pressable
      role="button"
      aria-label={[title, badge, subtitle].filter(Boolean).join(', ')}
      {...accessibilityProps}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}>
      {content}
    </Pressable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    outlineOffset: -2,
  },
  pressed: { backgroundColor: colors.border },
  texts: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { maxWidth: '100%' },
}))
