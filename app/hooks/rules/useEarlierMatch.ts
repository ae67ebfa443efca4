import { useMemo } from 'react'

import { findFirstMatch, type MatchTarget } from '../../../core/rules/matcher'
import { validateStoredPattern } from '../../../core/rules/patterns/validateStoredPattern'
import type { Rule } from '../../../core/rules/rule'
import { useAppStore } from '../../store/useAppStore'

/** Returns the first enabled rule that matches `target` and precedes rule `ruleId`. A new rule has no id and is last. */
export function useEarlierMatch(ruleId: string | undefined, target: MatchTarget): Rule | undefined {
  const rules = useAppStore(state => state.rules)
  const earlierRules = useMemo(() => {
    const index = rules.findIndex(({ id }) => id === ruleId)
    return (index < 0 ? rules : rules.slice(0, index)).filter(rule => rule.enabled && !validateStoredPattern(rule))
  }, [ruleId, rules])
  return findFirstMatch(earlierRules, target)
}
