import { useTranslation } from 'react-i18next'

import { useAppStore } from '../store/useAppStore'

/** Returns text such as "12 rules, 10 active". */
export function useRuleCounter(): string {
  const { t } = useTranslation()
  const count = useAppStore(state => state.rules.length)
  const activeCount = useAppStore(state => state.activeRuleCount)
  return t('common.ruleCounter', { count, activeCount })
}
