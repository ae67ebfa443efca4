import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Rule } from '../../../../core/rules/rule'
import { SPACING } from '../../../theme'
import { Icon } from '../../icons/Icon'
import { MatchTypeBadge } from '../../texts/MatchTypeBadge'
import { Text } from '../../texts/Text'

const PATTERN_LINE_COUNT = 2

export interface RuleSummaryProps {
  rule: Rule
  identityName: string
  /** The rule exceeds the browser's quota. */
  isUnapplied?: boolean
}

export function RuleSummary({ rule, identityName, isUnapplied }: RuleSummaryProps): ReactElement {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  return (
    <View style={styles.summary}>
      <Text
        variant={rule.matchType === 'regex' ? 'code' : 'bodyStrong'}
        color={rule.enabled ? 'text' : 'textMuted'}
        // Larger text gets more lines, so that it shows as much of a long pattern.
        numberOfLines={Math.round(PATTERN_LINE_COUNT * Math.max(1, fontScale))}>
        {rule.pattern}
      </Text>
      <View style={styles.details}>
        <MatchTypeBadge matchType={rule.matchType} />
        <Text variant="caption" color="textMuted" style={styles.text}>
          {identityName}
        </Text>
      </View>
      {isUnapplied && (
        <View style={styles.mark}>
          <Icon name="warning" color="warning" size={14} />
          <Text variant="footnote" color="warning" style={styles.text}>
            {t('rules.limit.mark')}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 2 },
  mark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
})
