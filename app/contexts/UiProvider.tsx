import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { useFonts } from 'expo-font'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import jetBrainsMono from '../assets/fonts/JetBrainsMono-NoLigatures.ttf'
import { createThemedStyles } from '../hooks/useTheme'
import { i18n } from '../localization/i18n'
import { FONT_FAMILIES } from '../theme'

const FONT_SOURCES = {
  ...MaterialIcons.font,
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.monospace]: jetBrainsMono,
}

// The navigator or an error screen hides the splash screen once it has rendered.
void preventAutoHideAsync()

/** Provides what every component needs: fonts, text, gestures and safe-area insets. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  return (
    <GestureHandlerRootView role="main" style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>{(areFontsLoaded || fontError !== null) && children}</I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}))
