export const ONBOARDING_STEPS = ['introduction', 'openSettings', 'allowExtension', 'toolbar'] as const

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number]
