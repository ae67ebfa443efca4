import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native'
import type { StackNavigationOptions } from '@react-navigation/stack'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useReducedMotion } from 'react-native-reanimated'

import { HeaderButton } from '../components/buttons/HeaderButton'
import { HeaderTitle } from '../components/texts/HeaderTitle'
import { createThemedStyles } from '../hooks/useTheme'
import type { Theme } from '../theme'

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background, card: colors.header } }
}

export function useStackOptions(): StackNavigationOptions {
  const styles = useStyles()
  const isMotionReduced = useReducedMotion()
  return {
    ...(isMotionReduced && { animation: 'fade' }),
    cardStyle: styles.card,
    headerMode: 'screen',
    headerStyle: styles.header,
    headerTitleAlign: 'center',
    headerTitle: ({ children }) => <HeaderTitle title={children} />,
    headerLeft: ({ canGoBack, onPress }) => canGoBack && onPress && <BackButton onPress={onPress} />,
  }
}

function BackButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation()
  return <HeaderButton icon="chevron-left" size={32} label={t('common.back')} onPress={onPress} />
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1 },
  header: { borderBottomWidth: 0, boxShadow: `0 2px 6px ${colors.shadow}` },
}))
