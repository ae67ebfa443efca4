import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import type { ReactElement } from 'react'

import { useTheme } from '../../hooks/useTheme'
import type { ColorName } from '../../theme'

export type IconName = keyof typeof MaterialIcons.glyphMap

interface IconProps {
  name: IconName
  color?: ColorName
  size?: number
}

/** Decorative: the control that contains the icon carries the accessibility label. */
export function Icon({ name, color = 'primary', size = 24 }: IconProps): ReactElement {
  const { colors } = useTheme()
  return <MaterialIcons aria-hidden name={name} color={colors[color]} size={size} />
}
