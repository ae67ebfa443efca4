import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { useTheme } from '../../hooks/useTheme'
import { type ColorName, MAX_FONT_SCALE, TEXT_STYLES } from '../../theme'

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES
  color?: ColorName
  isCentered?: boolean
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
    />
  )
}
