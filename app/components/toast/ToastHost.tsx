import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import { createThemedStyles } from '../../hooks/useTheme'
import { SPACING, TONES } from '../../theme'
import { TextButton } from '../buttons/TextButton'
import { Icon } from '../icons/Icon'
import { Column } from '../layout/Column'
import { TONE_ICONS, useToneBoxStyle } from '../notices/Notice'
import { Text } from '../texts/Text'

import { hideToast, TOAST_TYPE, type ToastContent } from './showToast'

// The library only moves a hidden toast off screen, where its action would still take keyboard and VoiceOver focus.
const TOAST_CONFIG: ToastConfig = {
  [TOAST_TYPE]: ({ isVisible, props }: ToastConfigParams<ToastContent>) => isVisible && <ToastMessage {...props} />,
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <Toast config={TOAST_CONFIG} type={TOAST_TYPE} position="bottom" bottomOffset={insets.bottom + SPACING.gutter} />
  )
}

function ToastMessage({ message, tone = 'info', icon, action }: ToastContent): ReactElement {
  const styles = useStyles()
  const boxStyle = useToneBoxStyle(tone)
  return (
    <Column style={styles.column}>
      <View role="status" style={[boxStyle, styles.toast]}>
        <Icon name={icon ?? TONE_ICONS[tone]} color={TONES[tone].color} size={20} />
        <Text variant="caption" numberOfLines={4} style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              hideToast()
              action.onPress()
            }}
          />
        )}
      </View>
    </Column>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { paddingHorizontal: SPACING.gutter },
  toast: { alignItems: 'center', paddingVertical: SPACING.xs, boxShadow: `0 4px 12px ${colors.shadow}` },
  message: { flex: 1, marginVertical: SPACING.md },
}))
