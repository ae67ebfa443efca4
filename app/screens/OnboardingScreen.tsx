import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'

import { ExtensionCheck } from '../components/onboarding/ExtensionCheck'
import { OnboardingPage } from '../components/onboarding/OnboardingPage'
import { ONBOARDING_STEPS } from '../components/onboarding/onboardingSteps'
import { Pagination } from '../components/onboarding/Pagination'
import { usePager } from '../hooks/usePager'
import type { ScreenProps } from '../navigators/routes'
import { useAppStore } from '../store/useAppStore'

export function OnboardingScreen({ navigation, route }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const [height, setHeight] = useState<number>()
  const finishOnboarding = useAppStore(state => state.finishOnboarding)
  const initialIndex = ONBOARDING_STEPS.indexOf(route.params?.initialStep ?? 'introduction')
  const { pageIndex, scrollX, showPage, scrollViewProps } = usePager(width, initialIndex)
  const isLastPage = pageIndex === ONBOARDING_STEPS.length - 1

  function openHome(): void {
    void finishOnboarding()
    navigation.popTo('Home')
  }

  return (
    <>
      <ScrollView
        {...scrollViewProps}
        style={styles.pager}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}>
        {ONBOARDING_STEPS.map((step, index) => (
          <OnboardingPage key={step} step={step} isCurrent={index === pageIndex} width={width} height={height}>
            {isLastPage && index === pageIndex && <ExtensionCheck />}
          </OnboardingPage>
        ))}
      </ScrollView>
      <Pagination
        scrollX={scrollX}
        isBackDisabled={pageIndex === 0}
        onBack={() => showPage(pageIndex - 1)}
        nextAction={
          isLastPage
            ? { label: t('onboarding.done'), onPress: openHome }
            : { label: t('onboarding.next'), onPress: () => showPage(pageIndex + 1) }
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
})
