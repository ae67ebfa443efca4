import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { type ColorName, SPACING } from '../../theme'
import { Icon, type IconName } from '../icons/Icon'
import { Text } from '../texts/Text'

import { PressableOpacity } from './PressableOpacity'

export interface LabeledAction {
  label: string
  onPress(): void
}

interface TextButtonProps extends LabeledAction {
  icon?: IconName
  color?: ColorName
  variant?: 'label' | 'button'
  isDisabled?: boolean
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  variant = 'label',
  isDisabled,
}: TextButtonProps): ReactElement {
  return (
    <PressableOpacity aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
    </PressableOpacity>
  )
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: SPACING.xs },
  label: { flexShrink: 1 },
})
