import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '../../hooks/useTheme'
import { type Tone, TONES } from '../../theme'

import { Icon, type IconName } from './Icon'

const SIZES = { small: { diameter: 42, iconSize: 24 }, large: { diameter: 76, iconSize: 42 } }

interface IconCircleProps {
  name: IconName
  tone?: Tone
  size?: keyof typeof SIZES
}

export function IconCircle({ name, tone = 'info', size = 'small' }: IconCircleProps): ReactElement {
  const { colors } = useTheme()
  const { color, fill } = TONES[tone]
  const { diameter, iconSize } = SIZES[size]
  return (
    <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor: colors[fill] }]}>
      <Icon name={name} color={color} size={iconSize} />
    </View>
  )
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: '50%' },
})
