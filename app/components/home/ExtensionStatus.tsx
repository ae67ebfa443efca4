import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ExtensionSummary } from '../../../core/storage/extensionSummary'
import { formatUnappliedRules } from '../../../core/strings'
import { useElapsedTime } from '../../hooks/useElapsedTime'
import { useAppStore } from '../../store/useAppStore'
import { SPACING, type Tone } from '../../theme'
import { Button } from '../buttons/Button'
import type { IconName } from '../icons/Icon'
import { IconCircle } from '../icons/IconCircle'
import { Notice } from '../notices/Notice'
import { Heading } from '../texts/Heading'
import { Text } from '../texts/Text'

const STATUS_ICONS: Record<ExtensionSummary['state'], { name: IconName; tone: Tone }> = {
  enabled: { name: 'check-circle', tone: 'success' },
  notDetected: { name: 'extension-off', tone: 'warning' },
  unknown: { name: 'help', tone: 'info' },
}

interface ExtensionStatusProps {
  onOpenSetup(): void
  onAllowWebsites(): void
  onOpenRules(): void
}

export function ExtensionStatus({ onOpenSetup, onAllowWebsites, onOpenRules }: ExtensionStatusProps): ReactElement {
  const { t } = useTranslation()
  const { state, heartbeatAt, hasWebsiteAccess, unappliedRuleCount, skippedRecordCount } = useAppStore(
    appState => appState.extension,
  )
  const elapsed = useElapsedTime(heartbeatAt)
  const reviewAction = { label: t('home.reviewRules'), onPress: onOpenRules }
  return (
    <View style={styles.container}>
      <View accessible style={styles.summary}>
        <IconCircle {...STATUS_ICONS[state]} size="large" />
        <Text variant="caption" color="textMuted" isCentered style={styles.paragraph}>
          {t('home.extension')}
        </Text>
        <Heading variant="display" isCentered>
          {t(`home.status.${state}.title`)}
        </Heading>
        {elapsed !== null && (
          <Text variant="caption" color="textMuted" isCentered>
            {t('home.lastActive', { elapsed })}
          </Text>
        )}
        {hasWebsiteAccess && (
          <Text variant="caption" isCentered style={styles.paragraph}>
            {t(`home.status.${state}.advice`)}
          </Text>
        )}
      </View>
      {state !== 'enabled' && (
        <View style={styles.action}>
          <Button
            variant={state === 'notDetected' ? 'filled' : 'outline'}
            label={t(`home.status.${state}.action`)}
            onPress={onOpenSetup}
          />
        </View>
      )}
      {!hasWebsiteAccess && (
        <Notice
          tone="warning"
          icon="lock"
          title={t('home.websiteAccess.title')}
          message={t('home.websiteAccess.message')}
          action={{ label: t('home.websiteAccess.action'), onPress: onAllowWebsites }}
        />
      )}
      {unappliedRuleCount > 0 && (
        <Notice
          tone="warning"
          title={formatUnappliedRules(unappliedRuleCount)}
          message={t('home.browserLimit')}
          action={reviewAction}
        />
      )}
      {skippedRecordCount > 0 && (
        <Notice
          tone="warning"
          title={t('home.skippedRecords.title', { count: skippedRecordCount })}
          message={t('home.skippedRecords.message')}
          action={reviewAction}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, padding: SPACING.gutter },
  summary: { alignItems: 'center', gap: 2, paddingVertical: SPACING.xs },
  paragraph: { maxWidth: 400, marginTop: SPACING.sm },
  action: { alignSelf: 'center', width: '100%', maxWidth: 400 },
})
