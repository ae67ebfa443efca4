const LIGHT_COLORS = {
  primary: '#2150B8',
  onPrimary: '#FFFFFF',
  primaryTint: '#E3ECFC',
  header: '#2150B8',
  onHeader: '#FFFFFF',
  background: '#F2F3F6',
  surface: '#FFFFFF',
  text: '#22252B',
  textMuted: '#5B6270',
  border: '#DDE1E8',
  inactiveControl: '#858C9B',
  accent: '#FBB91E',
  onAccent: '#22252B',
  success: '#1F6B35',
  successTint: '#E0F2E3',
  warning: '#6E4A00',
  warningTint: '#FCF0C8',
  error: '#B3261E',
  errorTint: '#FBE4E2',
  regex: '#5B36A8',
  regexTint: '#EDE6FB',
}

export type Colors = Record<keyof typeof LIGHT_COLORS, string>

const DARK_COLORS: Colors = {
  primary: '#8FB2FF',
  onPrimary: '#0B1B40',
  primaryTint: '#1C2B4D',
  header: '#16306B',
  onHeader: '#FFFFFF',
  background: '#0F1218',
  surface: '#1A1F29',
  text: '#ECEFF4',
  textMuted: '#A3ABBA',
  border: '#2E3543',
  inactiveControl: '#6F7787',
  accent: '#FBB91E',
  onAccent: '#22252B',
  success: '#8FDBA3',
  successTint: '#15301E',
  warning: '#F5D27A',
  warningTint: '#372B0B',
  error: '#FFB1AA',
  errorTint: '#421917',
  regex: '#C9B3FA',
  regexTint: '#2C2149',
}

/** The source of the app's theme and of the popup's CSS variables. */
export const PALETTE: Record<'light' | 'dark', Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS }
