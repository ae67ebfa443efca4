import { useMemo } from 'react'

import type { Rule } from '../../../core/rules/rule'
import { compareRules } from '../../../core/rules/ruleOrder'
import { useAppStore } from '../../store/useAppStore'

/** Returns a predicate that is true for an enabled rule beyond the browser's quota. */
export function useUnappliedPredicate(): (rule: Rule) => boolean {
  const rules = useAppStore(state => state.rules)
  const unappliedRuleCount = useAppStore(state => state.extension.unappliedRuleCount)
  const firstUnappliedRule = useMemo(
    () => (unappliedRuleCount > 0 ? rules.filter(rule => rule.enabled).slice(-unappliedRuleCount)[0] : undefined),
    [rules, unappliedRuleCount],
  )
  return rule => rule.enabled && firstUnappliedRule !== undefined && compareRules(rule, firstUnappliedRule) >= 0
}
