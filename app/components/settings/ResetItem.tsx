import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStore } from '../../store/useAppStore'
import { ListItem } from '../listItems/ListItem'
import { ConfirmationSheet } from '../modals/ConfirmationSheet'
import { showToast } from '../toast/showToast'

export function ResetItem({ onReset }: { onReset(): void }): ReactElement {
  const { t } = useTranslation()
  const resetScope = useAppStore(state => state.resetScope)
  const resetAllData = useAppStore(state => state.resetAllData)
  // Fixed when the sheet opens, so that a change of sync state cannot widen what the user confirms.
  const [shownScope, setShownScope] = useState(resetScope)
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  function openSheet(): void {
    setShownScope(resetScope)
    setIsSheetVisible(true)
  }

  async function confirmReset(): Promise<void> {
    setIsSheetVisible(false)
    if (!(await resetAllData(shownScope))) return showToast({ tone: 'error', message: t('settings.reset.failed') })
    showToast({ tone: 'success', message: t('settings.reset.done') })
    onReset()
  }

  return (
    <>
      <ListItem
        icon="delete-forever"
        tone="error"
        title={t('settings.reset.title')}
        subtitle={t('settings.reset.detail')}
        onPress={openSheet}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        icon={shownScope === 'allDevices' ? 'devices' : 'delete-forever'}
        title={t(`settings.reset.${shownScope}.title`)}
        message={t(`settings.reset.${shownScope}.message`)}
        confirmLabel={t(`settings.reset.${shownScope}.confirm`)}
        onConfirm={confirmReset}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  )
}
