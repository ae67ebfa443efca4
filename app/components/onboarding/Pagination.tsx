import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type Animated, StyleSheet, View } from 'react-native'
import { ExpandingDot } from 'react-native-animated-pagination-dots'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '../../hooks/useTheme'
import { SPACING } from '../../theme'
import { type LabeledAction, TextButton } from '../buttons/TextButton'
import { Column } from '../layout/Column'

import { ONBOARDING_STEPS } from './onboardingSteps'

interface PaginationProps {
  scrollX: Animated.Value
  nextAction: LabeledAction
  isBackDisabled: boolean
  onBack(): void
}

export function Pagination({ scrollX, nextAction, isBackDisabled, onBack }: PaginationProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  return (
    <Column style={[styles.bar, { marginBottom: insets.bottom }]}>
      <View style={styles.start}>
        <TextButton variant="button" label={t('common.back')} isDisabled={isBackDisabled} onPress={onBack} />
      </View>
      <ExpandingDot
        data={[...ONBOARDING_STEPS]}
        scrollX={scrollX}
        activeDotColor={colors.primary}
        inActiveDotColor={colors.primary}
        inActiveDotOpacity={0.35}
        containerStyle={styles.dots}
        dotStyle={styles.dot}
      />
      <View style={styles.end}>
        <TextButton variant="button" {...nextAction} />
      </View>
    </Column>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
  dots: { position: 'relative', bottom: 0 },
  dot: { width: 8, height: 8, marginHorizontal: SPACING.xs },
})
