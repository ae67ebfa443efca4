import type { ComponentType, ReactElement, ReactNode } from 'react'
import { Trans, useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, Text as NativeText, View } from 'react-native'

import { useServices } from '../../contexts/services'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { FONT_FAMILIES, SPACING } from '../../theme'
import { AllowExtensionIllustration } from '../illustrations/AllowExtensionIllustration'
import { CANVAS_ASPECT_RATIO, type IllustrationProps } from '../illustrations/DeviceFrame'
import { IntroductionIllustration } from '../illustrations/IntroductionIllustration'
import { OpenSettingsIllustration } from '../illustrations/OpenSettingsIllustration'
import { ToolbarIllustration } from '../illustrations/ToolbarIllustration'
import { Column } from '../layout/Column'
import { Heading } from '../texts/Heading'
import { Text } from '../texts/Text'

import { ONBOARDING_STEPS, type OnboardingStep } from './onboardingSteps'

const MAX_PAGE_WIDTH = 520
const ILLUSTRATIONS: Record<OnboardingStep, ComponentType<IllustrationProps>> = {
  introduction: IntroductionIllustration,
  openSettings: OpenSettingsIllustration,
  allowExtension: AllowExtensionIllustration,
  toolbar: ToolbarIllustration,
}

interface OnboardingPageProps {
  step: OnboardingStep
  isCurrent: boolean
  width: number
  /** Undefined until the pager has been measured. */
  height: number | undefined
  children?: ReactNode
}

export function OnboardingPage({ step, isCurrent, width, height, children }: OnboardingPageProps): ReactElement {
  const { t } = useTranslation()
  const { deviceKind } = useServices()
  const Illustration = ILLUSTRATIONS[step]
  const progress = t('onboarding.progress', {
    stepNumber: ONBOARDING_STEPS.indexOf(step) + 1,
    stepCount: ONBOARDING_STEPS.length,
  })
  const title = t(`onboarding.steps.${step}.title`)
  const contentWidth = Math.min(width, MAX_PAGE_WIDTH) - 2 * SPACING.gutter
  useAnnouncement(isCurrent ? `${progress}: ${title}` : null)
  return (
    <View aria-hidden={!isCurrent} style={{ width, height }}>
      <ScrollView
        alwaysBounceVertical={false}
        tabIndex={isCurrent ? 0 : -1}
        contentContainerStyle={styles.scrollContent}>
        <Column style={styles.page}>
          <View aria-hidden style={[styles.illustration, { maxHeight: contentWidth / CANVAS_ASPECT_RATIO }]}>
            <View style={StyleSheet.absoluteFill}>
              <Illustration deviceKind={deviceKind} />
            </View>
          </View>
          <View style={styles.texts}>
            <Text variant="label" color="textMuted" isCentered style={styles.progress}>
              {progress}
            </Text>
            <Heading variant="display" color="primary" isCentered>
              {title}
            </Heading>
            <Text variant="lead" isCentered>
              <Trans
                i18nKey={`onboarding.steps.${step}.${deviceKind}`}
                components={{ b: <NativeText style={styles.emphasis} /> }}
              />
            </Text>
            {children}
          </View>
        </Column>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.gutter,
    maxWidth: MAX_PAGE_WIDTH,
    padding: SPACING.gutter,
    paddingBottom: 0,
  },
  // The illustration takes the height that the text leaves.
  illustration: { flexGrow: 1, minHeight: 170 },
  // Equal heights keep the illustrations aligned from page to page.
  texts: { gap: SPACING.sm, minHeight: 170 },
  progress: { letterSpacing: 0.6, textTransform: 'uppercase' },
  emphasis: { fontFamily: FONT_FAMILIES.bold },
})
