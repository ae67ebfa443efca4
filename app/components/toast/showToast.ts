import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

import type { Tone } from '../../theme'
import type { LabeledAction } from '../buttons/TextButton'
import type { IconName } from '../icons/Icon'

const SHORT_DURATION_MS = 3000
const LONG_DURATION_MS = 10_000

export const TOAST_TYPE = 'message'

export interface ToastContent {
  message: string
  tone?: Tone
  icon?: IconName
  /** Pressing the action also hides the toast. */
  action?: LabeledAction
}

/** Replaces the toast that is showing, if any. */
export function showToast(content: ToastContent): void {
  const visibilityTime = content.action || content.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS
  Toast.show({ type: TOAST_TYPE, props: content, visibilityTime })
  AccessibilityInfo.announceForAccessibility(content.message)
}

export function hideToast(): void {
  Toast.hide()
}
