import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useRuleCounter } from '../../hooks/useRuleCounter'

import { ListItem } from './ListItem'

export function RuleCounterItem({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation()
  return <ListItem icon="rule" title={t('rules.title')} subtitle={useRuleCounter()} onPress={onPress} />
}
