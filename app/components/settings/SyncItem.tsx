import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useSyncSummary } from '../../hooks/useSyncSummary'
import { useAppStore } from '../../store/useAppStore'
import { Switch } from '../inputs/Switch'
import { ListItem } from '../listItems/ListItem'
import { ListItemFooter } from '../listItems/ListItemFooter'
import { Notice } from '../notices/Notice'

export function SyncItem(): ReactElement {
  const { t } = useTranslation()
  const syncEnabled = useAppStore(state => state.settings.syncEnabled)
  const setSyncEnabled = useAppStore(state => state.setSyncEnabled)
  const { icon, title, reason, lastSync, isBlocked } = useSyncSummary()
  return (
    <>
      <ListItem
        icon={icon}
        title={t('settings.sync')}
        subtitle={reason === null ? title : (lastSync ?? t('sync.neverSynced'))}
        trailing={<Switch label={t('settings.sync')} value={syncEnabled} onValueChange={setSyncEnabled} />}
      />
      {reason !== null && (
        <ListItemFooter>
          <Notice tone={isBlocked ? 'warning' : 'info'} title={title} message={reason} />
        </ListItemFooter>
      )}
    </>
  )
}
