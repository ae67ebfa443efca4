import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { useTheme } from '../../hooks/useTheme'
import { BORDER_RADIUS, BORDER_WIDTH, type ColorName, SPACING } from '../../theme'
import { Icon, type IconName } from '../icons/Icon'
import { Text } from '../texts/Text'

import { PressableOpacity } from './PressableOpacity'

type ButtonVariant = 'filled' | 'outline' | 'destructive'

const VARIANT_COLORS: Record<ButtonVariant, { color: ColorName; border: ColorName; fill?: ColorName }> = {
  filled: { color: 'onPrimary', border: 'primary', fill: 'primary' },
  outline: { color: 'primary', border: 'primary' },
  destructive: { color: 'surface', border: 'error', fill: 'error' },
}

interface ButtonProps {
  label: string
  onPress(): void
  variant?: ButtonVariant
  icon?: IconName
  isDisabled?: boolean
}

export function Button({ label, onPress, variant = 'filled', icon, isDisabled }: ButtonProps): ReactElement {
  const { colors } = useTheme()
  const { color, border, fill } = VARIANT_COLORS[variant]
  return (
    <PressableOpacity
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { borderColor: colors[border], backgroundColor: fill && colors[fill] }]}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text variant="button" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </PressableOpacity>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.lg - BORDER_WIDTH,
    borderRadius: BORDER_RADIUS,
    borderWidth: BORDER_WIDTH,
  },
  label: { flexShrink: 1 },
})
