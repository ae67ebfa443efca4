import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '../../theme'
import { PressableOpacity } from '../buttons/PressableOpacity'
import { Icon, type IconName } from '../icons/Icon'
import { Text } from '../texts/Text'

import { Field, type FieldProps, useControlStyles } from './Field'

interface SelectFieldProps extends FieldProps {
  value: string
  icon: IconName
  /** Opens the picker. */
  onPress(): void
}

export function SelectField({ value, icon, onPress, ...fieldProps }: SelectFieldProps): ReactElement {
  const controlStyles = useControlStyles()
  return (
    <Field {...fieldProps}>
      <PressableOpacity
        aria-label={`${fieldProps.label}, ${value}`}
        onPress={() => onPress()}
        style={controlStyles.box}>
        <Icon name={icon} />
        <Text style={styles.value}>{value}</Text>
        <Icon name="expand-more" color="text" />
      </PressableOpacity>
    </Field>
  )
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.sm },
})
