import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import type { StorageProblem } from '../../../core/storage/storageProblem'
import { useIsWideWindow } from '../../hooks/useIsWideWindow'
import { useAppStore } from '../../store/useAppStore'
import { SPACING, type Tone } from '../../theme'
import { Column } from '../layout/Column'

import { Notice } from './Notice'

const PRESENTATIONS: Record<StorageProblem, { tone: Tone; control?: 'retry' | 'dismiss' }> = {
  loadFailed: { tone: 'error', control: 'retry' },
  saveFailed: { tone: 'error', control: 'retry' },
  containerFailed: { tone: 'warning', control: 'retry' },
  newerFormat: { tone: 'warning' },
  recovered: { tone: 'info', control: 'dismiss' },
  unrecoverable: { tone: 'error', control: 'dismiss' },
}

/** Sits above the content of every screen. */
export function StorageProblemBanner(): ReactElement | null {
  const { t } = useTranslation()
  const isFocused = useIsFocused()
  const isWideWindow = useIsWideWindow()
  const problem = useAppStore(state => state.storageProblem)
  const refreshData = useAppStore(state => state.refreshData)
  const dismissStorageProblem = useAppStore(state => state.dismissStorageProblem)
  if (!problem || !isFocused) return null

  const { tone, control } = PRESENTATIONS[problem]
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.banner}>
      <Column style={[styles.column, !isWideWindow && styles.inset]}>
        <Notice
          tone={tone}
          title={t(`errors.storage.${problem}.title`)}
          message={t(`errors.storage.${problem}.message`)}
          action={control === 'retry' ? { label: t('common.retry'), onPress: refreshData } : undefined}
          onDismiss={control === 'dismiss' ? dismissStorageProblem : undefined}
        />
      </Column>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  banner: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  column: { paddingVertical: SPACING.md },
  inset: { paddingHorizontal: SPACING.gutter },
})
