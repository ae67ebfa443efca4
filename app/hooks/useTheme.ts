import { StyleSheet, useColorScheme } from 'react-native'

import { type Theme, THEMES } from '../theme'

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light
}

/** Builds a style sheet for each theme at module load, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(getStyles(THEMES.light))
  const darkStyles = StyleSheet.create<Styles>(getStyles(THEMES.dark))
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
