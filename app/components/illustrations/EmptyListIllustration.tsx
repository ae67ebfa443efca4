import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { useTheme } from '../../hooks/useTheme'
import { SPACING } from '../../theme'
import { Icon, type IconName } from '../icons/Icon'

const ROW_CENTERS = [62, 82, 102]

export function EmptyListIllustration({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={180} height={144} viewBox="0 0 180 144">
        <Path d="M6 78C2 36 40 2 92 2s86 28 84 70-34 70-86 70S9 116 6 78Z" fill={colors.primaryTint} />
        <G stroke={colors.primary} strokeWidth={2.5} strokeLinecap="round" fill="none">
          <Rect x={32} y={24} width={112} height={96} rx={8} fill={colors.surface} />
          <Path d="M32 44h112M44 34h.5M52 34h.5M60 34h.5" />
          {ROW_CENTERS.map(y => (
            <G key={y} opacity={0.45}>
              <Circle cx={50} cy={y} r={4} />
              <Path d={`M64 ${y}h64`} strokeDasharray="6 7" />
            </G>
          ))}
        </G>
        <Circle cx={142} cy={112} r={22} fill={colors.accent} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} color="onAccent" size={26} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', marginBottom: SPACING.md },
  icon: { position: 'absolute', left: 129, top: 99 },
})
