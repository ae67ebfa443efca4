import { useCallback, useEffect, useRef } from 'react'

import type { Rule } from '../../../core/rules/rule'
import { useAppStore } from '../../store/useAppStore'

export interface RulePosition {
  rule: Rule
  /** In the complete list, or -1 after the rule was deleted. */
  index: number
  ruleCount: number
}

/** The returned function is stable, so that an edit to one rule does not render every row. */
export function useRuleLocator(): (rule: Rule) => RulePosition {
  const rules = useAppStore(state => state.rules)
  const rulesRef = useRef(rules)
  useEffect(() => {
    rulesRef.current = rules
  }, [rules])

  return useCallback(rule => {
    const index = rulesRef.current.findIndex(({ id }) => id === rule.id)
    return { rule, index, ruleCount: rulesRef.current.length }
  }, [])
}
