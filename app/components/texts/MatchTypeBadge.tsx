import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { MatchType } from '../../../core/rules/rule'
import { useTheme } from '../../hooks/useTheme'
import { BORDER_RADIUS, type ColorName, TONES } from '../../theme'

import { Text } from './Text'

const BADGE_COLORS: Record<MatchType, { color: ColorName; fill: ColorName }> = {
  domain: TONES.info,
  prefix: TONES.success,
  regex: { color: 'regex', fill: 'regexTint' },
}

export function MatchTypeBadge({ matchType }: { matchType: MatchType }): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { color, fill } = BADGE_COLORS[matchType]
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Text variant="badge" color={color}>
        {t(`common.matchTypes.${matchType}`)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { borderRadius: BORDER_RADIUS, paddingHorizontal: 6, paddingVertical: 2 },
})
