import { type ReactElement, type ReactNode, type Ref, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'

import { useTheme } from '../../hooks/useTheme'
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '../../theme'
import { Icon, type IconName } from '../icons/Icon'

import { Field, type FieldProps, useControlStyles } from './Field'

const VERBATIM_INPUT: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
}

// React Native has no prop for smart quotes and dashes. UIKit turns them off for these two keyboard types.
const CONTENT_PROPS = {
  prose: {},
  url: { ...VERBATIM_INPUT, keyboardType: 'url' },
  code: { ...VERBATIM_INPUT, keyboardType: 'ascii-capable' },
} satisfies Record<string, TextInputProps>

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Selects the keyboard and its corrections. `code` also selects the monospace font. */
  content?: keyof typeof CONTENT_PROPS
  icon?: IconName
  /** Shown inside the border, after the text. */
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  isLabelHidden,
  labelAccessory,
  hint,
  error,
  content = 'prose',
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme()
  const controlStyles = useControlStyles()
  const [isFocused, setIsFocused] = useState(false)
  // A line height shifts the baseline of a single-line UITextField.
  const { lineHeight, ...font } = TEXT_STYLES[content === 'code' ? 'code' : 'body']
  return (
    <Field label={label} isLabelHidden={isLabelHidden} labelAccessory={labelAccessory} hint={hint} error={error}>
      <View style={[controlStyles.box, isFocused && controlStyles.focused, error && controlStyles.invalid]}>
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error?.message ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          {...CONTENT_PROPS[content]}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={event => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[
            styles.input,
            font,
            { color: colors.text },
            inputProps.multiline && [styles.multiline, { lineHeight }],
          ]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  // The border of the surrounding box indicates focus.
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 156, paddingTop: SPACING.md, paddingBottom: SPACING.md },
  trailing: { marginRight: -SPACING.md },
})
