import type { ReactElement } from 'react'
import type { StyleProp, ViewProps, ViewStyle } from 'react-native'

import type { ColorName } from '../../theme'
import { Icon, type IconName } from '../icons/Icon'

import { PressableOpacity } from './PressableOpacity'
import type { LabeledAction } from './TextButton'

export interface IconButtonProps extends LabeledAction, Pick<ViewProps, 'tabIndex'> {
  icon: IconName
  color?: ColorName
  size?: number
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textMuted',
  size,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <PressableOpacity aria-label={label} onPress={() => onPress()} {...props}>
      <Icon name={icon} color={color} size={size} />
    </PressableOpacity>
  )
}
