import type { StackScreenProps } from '@react-navigation/stack'

import type { OnboardingStep } from '../components/onboarding/onboardingSteps'

export type RootStackParams = {
  Onboarding: { initialStep?: OnboardingStep } | undefined
  Home: undefined
  Rules: undefined
  /** Without `ruleId` the editor creates a rule. */
  RuleEditor: { ruleId?: string } | undefined
  Identities: undefined
  /** Without `identityId` the editor creates an identity, prefilled from the preset `presetId` if that is given. */
  IdentityEditor: { identityId?: string; presetId?: string } | undefined
  Settings: undefined
}

export type ScreenProps<Name extends keyof RootStackParams> = StackScreenProps<RootStackParams, Name>
