import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MATCH_TYPES, type MatchType } from '../../../../core/rules/rule'
import { createThemedStyles } from '../../../hooks/useTheme'
import { BORDER_RADIUS, BORDER_WIDTH, SPACING } from '../../../theme'
import { PressableOpacity } from '../../buttons/PressableOpacity'
import { Field } from '../../inputs/Field'
import { Text } from '../../texts/Text'

interface MatchTypeSelectorProps {
  value: MatchType
  onChange(matchType: MatchType): void
}

export function MatchTypeSelector({ value, onChange }: MatchTypeSelectorProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Field label={t('ruleEditor.matchType')}>
      <View role="radiogroup" aria-label={t('ruleEditor.matchType')} style={styles.group}>
        {MATCH_TYPES.map(matchType => (
          <PressableOpacity
            key={matchType}
            role="radio"
            aria-checked={matchType === value}
            onPress={() => onChange(matchType)}
            style={[styles.segment, matchType === value && styles.checkedSegment]}>
            <Text variant="label" color={matchType === value ? 'onPrimary' : 'primary'}>
              {t(`common.matchTypes.${matchType}`)}
            </Text>
          </PressableOpacity>
        ))}
      </View>
    </Field>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: BORDER_RADIUS,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  // Segments are equally wide until large text makes them wrap.
  segment: { flexGrow: 1, minWidth: '33%', paddingHorizontal: SPACING.sm },
  checkedSegment: { backgroundColor: colors.primary },
}))
