import { useTranslation } from 'react-i18next'

import type { SyncStatus } from '../../core/sync/syncStatus'
import type { IconName } from '../components/icons/Icon'
import { useAppStore } from '../store/useAppStore'

import { useElapsedTime } from './useElapsedTime'

const ICONS: Record<SyncStatus['state'], IconName> = {
  off: 'cloud-off',
  synced: 'cloud-done',
  syncing: 'cloud-sync',
  waiting: 'cloud-queue',
  refused: 'cloud-off',
}

interface SyncSummary {
  icon: IconName
  title: string
  /** Why sync is delayed, refused or was turned off by the app. */
  reason: string | null
  /** The time of the last sync, where `title` does not state it. */
  lastSync: string | null
  /** True when sync does not resume without the user. */
  isBlocked: boolean
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation()
  const status = useAppStore(state => state.syncStatus)
  const elapsed = useElapsedTime(useAppStore(state => state.settings.lastSyncAt))
  const icon = ICONS[status.state]

  if (status.state === 'synced') {
    const title = elapsed ? t('sync.synced', { elapsed }) : t('sync.neverSynced')
    return { icon, title, reason: null, lastSync: null, isBlocked: false }
  }
  if (status.state === 'syncing')
    return { icon, title: t('sync.syncing'), reason: null, lastSync: null, isBlocked: false }
  return {
    icon,
    title: t(`sync.${status.state}`),
    reason: status.reason && t(`sync.reasons.${status.reason}`),
    lastSync: elapsed && t('sync.lastSynced', { elapsed }),
    isBlocked: status.state !== 'waiting' && status.reason !== null,
  }
}
