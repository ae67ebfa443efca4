import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import type { ColorName } from '../../theme'
import { Icon, type IconName } from '../icons/Icon'

import { PressableOpacity } from './PressableOpacity'
import type { LabeledAction } from './TextButton'

export interface IconButtonProps extends LabeledAction {
  icon: IconName
  color?: ColorName
  size?: number
  style?: StyleProp<ViewStyle>
}

export function IconButton({ icon, label, onPress, color = 'textMuted', size, style }: IconButtonProps): ReactElement {
  return (
    <PressableOpacity aria-label={label} onPress={() => onPress()} style={style}>
      <Icon name={icon} color={color} size={size} />
    </PressableOpacity>
  )
}
