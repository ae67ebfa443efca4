import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type ViewStyle } from 'react-native'

import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useTheme } from '../../hooks/useTheme'
import { BORDER_RADIUS, SPACING, type Tone, TONES } from '../../theme'
import { IconButton } from '../buttons/IconButton'
import { type LabeledAction, TextButton } from '../buttons/TextButton'
import { Icon, type IconName } from '../icons/Icon'
import { Text } from '../texts/Text'

const BORDER_ALPHA_HEX = '40'

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'info',
  success: 'check-circle',
  warning: 'warning',
  error: 'error',
}

/** The tinted, bordered box of a notice or a toast. */
export function useToneBoxStyle(tone: Tone): ViewStyle {
  const { colors } = useTheme()
  const { color, fill } = TONES[tone]
  return { ...styles.box, borderColor: colors[color] + BORDER_ALPHA_HEX, backgroundColor: colors[fill] }
}

interface NoticeProps {
  tone: Tone
  /** VoiceOver announces the title when it appears or changes. */
  title: string
  message?: string
  icon?: IconName
  action?: LabeledAction
  onDismiss?(): void
  /** Shown below `message`. */
  children?: ReactNode
}

export function Notice({ tone, title, message, icon, action, onDismiss, children }: NoticeProps): ReactElement {
  const { t } = useTranslation()
  const boxStyle = useToneBoxStyle(tone)
  const { color } = TONES[tone]
  useAnnouncement(title)
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={boxStyle}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={color} size={20} />
      <View style={styles.content}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {!!message && (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        )}
        {children}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} icon="arrow-forward" color={color} />
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          color={color}
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: BORDER_RADIUS, borderWidth: 1 },
  content: { flex: 1, gap: 2 },
  action: { alignItems: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  dismiss: { alignSelf: 'flex-start', margin: -SPACING.md },
})
