import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { formatUnappliedRules } from '../../../../core/strings'
import { useAnnouncement } from '../../../hooks/useAnnouncement'
import { useIsWideWindow } from '../../../hooks/useIsWideWindow'
import { useRuleCounter } from '../../../hooks/useRuleCounter'
import { useAppStore } from '../../../store/useAppStore'
import { SPACING } from '../../../theme'
import { IconButton } from '../../buttons/IconButton'
import { TextField } from '../../inputs/TextField'
import { Notice } from '../../notices/Notice'
import { Text } from '../../texts/Text'

interface RuleListHeaderProps {
  query: string
  /** Null while the list is not filtered. */
  resultCount: number | null
  onChangeQuery(query: string): void
}

export function RuleListHeader({ query, resultCount, onChangeQuery }: RuleListHeaderProps): ReactElement {
  const { t } = useTranslation()
  const isWideWindow = useIsWideWindow()
  const ruleCounter = useRuleCounter()
  const count = useAppStore(state => state.rules.length)
  const unappliedRuleCount = useAppStore(state => state.extension.unappliedRuleCount)
  const resultCounter = resultCount === null ? null : t('rules.search.resultCount', { count, resultCount })
  useAnnouncement(resultCounter)

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      style={styles.header}
      contentContainerStyle={[styles.content, !isWideWindow && styles.inset]}>
      <TextField
        label={t('rules.search.label')}
        isLabelHidden
        placeholder={t('rules.search.label')}
        role="searchbox"
        content="url"
        icon="search"
        returnKeyType="search"
        value={query}
        onChangeText={onChangeQuery}
        trailing={
          !!query && (
            <IconButton icon="cancel" size={20} label={t('rules.search.clear')} onPress={() => onChangeQuery('')} />
          )
        }
      />
      {unappliedRuleCount > 0 && !resultCounter && (
        <Notice tone="warning" title={formatUnappliedRules(unappliedRuleCount)} message={t('rules.limit.advice')} />
      )}
      <View style={styles.captions}>
        <Text role="status" variant="label">
          {resultCounter ?? ruleCounter}
        </Text>
        <Text variant="caption" color="textMuted">
          {t(resultCounter ? 'rules.search.dragDisabled' : 'rules.firstMatchWins')}
        </Text>
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  // With large text or in a short window, the header scrolls instead of displacing the list.
  header: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  content: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  inset: { paddingHorizontal: SPACING.gutter },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
})
