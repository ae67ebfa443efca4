import { type ReactElement, useCallback, useDeferredValue, useLayoutEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Rule } from '../../core/rules/rule'
import { HeaderButton } from '../components/buttons/HeaderButton'
import { EmptyState } from '../components/layout/EmptyState'
import { ScreenContainer } from '../components/layout/ScreenContainer'
import { abbreviateText } from '../components/rules/abbreviateText'
import { RuleList } from '../components/rules/list/RuleList'
import { RuleListHeader } from '../components/rules/list/RuleListHeader'
import { searchRules } from '../components/rules/list/searchRules'
import type { ScreenProps } from '../navigators/routes'
import { useAppStore } from '../store/useAppStore'

export function RulesScreen({ navigation }: ScreenProps<'Rules'>): ReactElement {
  const { t } = useTranslation()
  const rules = useAppStore(state => state.rules)
  const [query, setQuery] = useState('')
  // Typing does not wait for the rows to render.
  const appliedQuery = useDeferredValue(query)
  const matchingRules = useMemo(() => searchRules(rules, appliedQuery), [appliedQuery, rules])
  const isSearching = matchingRules !== rules

  const addRule = useCallback(() => {
    // The search could hide the new rule.
    setQuery('')
    navigation.navigate('RuleEditor')
  }, [navigation])
  const editRule = useCallback(({ id }: Rule) => navigation.navigate('RuleEditor', { ruleId: id }), [navigation])

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t('rules.title'),
      headerRight: () => <HeaderButton icon="add" label={t('ruleEditor.addTitle')} onPress={addRule} />,
    })
  }, [addRule, navigation, t])

  if (rules.length === 0) {
    return (
      <ScreenContainer>
        <EmptyState
          icon="add"
          title={t('rules.empty.title')}
          message={t('rules.empty.message')}
          action={{ label: t('rules.addRule'), onPress: addRule }}
        />
      </ScreenContainer>
    )
  }
  return (
    <ScreenContainer isScrollable={false}>
      <RuleListHeader query={query} resultCount={isSearching ? matchingRules.length : null} onChangeQuery={setQuery} />
      {matchingRules.length > 0 ? (
        <RuleList rules={matchingRules} query={appliedQuery} isDraggable={!isSearching} onEdit={editRule} />
      ) : (
        <ScreenContainer>
          <EmptyState
            icon="search"
            title={t('rules.search.emptyTitle')}
            message={t('rules.search.emptyMessage', { query: abbreviateText(appliedQuery.trim()) })}
            action={{ label: t('rules.search.showAll'), onPress: () => setQuery('') }}
          />
        </ScreenContainer>
      )}
    </ScreenContainer>
  )
}
