import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Result } from '../../../core/result'
import type { ImportSummary } from '../../../core/transfer/planImport'
import { SPACING } from '../../theme'
import { Notice } from '../notices/Notice'
import { Text } from '../texts/Text'

const MAX_REASON_COUNT = 8

interface ImportReportProps {
  result: Result<ImportSummary>
  onDismiss(): void
}

export function ImportReport({ result, onDismiss }: ImportReportProps): ReactElement {
  const { t } = useTranslation()
  if (!result.ok) {
    return (
      <Notice tone="error" title={t('settings.import.failed')} message={result.error.message} onDismiss={onDismiss} />
    )
  }

  const { importedRuleCount, importedIdentityCount, skippedCount, skipReasons } = result.value
  const rules = t('common.ruleCount', { count: importedRuleCount })
  const imported = t('settings.import.withIdentities', { rules, count: importedIdentityCount })
  const unlistedCount = skipReasons.slice(MAX_REASON_COUNT).reduce((sum, { count }) => sum + count, 0)
  return (
    <Notice
      tone={skippedCount > 0 ? 'warning' : 'success'}
      title={t('settings.import.summary', { imported, count: skippedCount })}
      onDismiss={onDismiss}>
      {skipReasons.slice(0, MAX_REASON_COUNT).map(({ message, count, examples }) => (
        <View key={message} accessible style={styles.reason}>
          <Text variant="caption" color="warning">
            {t('settings.import.skipReason', { skippedCount: count, message })}
          </Text>
          {examples.map((example, index) => (
            <Text key={index} variant="footnote" numberOfLines={1} ellipsizeMode="middle" style={styles.example}>
              {example}
            </Text>
          ))}
        </View>
      ))}
      {unlistedCount > 0 && (
        <Text variant="caption" color="warning" style={styles.reason}>
          {t('settings.import.otherReasons', { skippedCount: unlistedCount })}
        </Text>
      )}
    </Notice>
  )
}

const styles = StyleSheet.create({
  reason: { gap: 2, marginTop: SPACING.sm },
  example: { marginLeft: SPACING.md },
})
