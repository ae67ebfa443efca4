import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ConfirmationSheetProps } from '../components/modals/ConfirmationSheet'

interface UnsavedEditsGuard {
  /** Goes back without asking. Call it after a save or a delete. */
  leaveScreen(): void
  /** Spread into a `ConfirmationSheet`. */
  discardSheetProps: ConfirmationSheetProps
}

/** Asks for confirmation before any navigation removes the screen while `hasUnsavedEdits` is true. */
export function useUnsavedEditsGuard(hasUnsavedEdits: boolean): UnsavedEditsGuard {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isLeavingRef = useRef(false)
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  return {
    leaveScreen() {
      if (isLeavingRef.current) return
      isLeavingRef.current = true
      navigation.goBack()
    },
    discardSheetProps: {
      isVisible: blockedAction !== null,
      icon: 'edit-off',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      onConfirm() {
        setBlockedAction(null)
        if (blockedAction) navigation.dispatch(blockedAction)
      },
      onCancel: () => setBlockedAction(null),
    },
  }
}
