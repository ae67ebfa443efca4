import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import type { Rule } from '../../../core/rules/rule'
import { abbreviateText } from '../../components/rules/abbreviateText'
import { getMoveTargetIndex, type RuleAction } from '../../components/rules/list/ruleActions'
import { showToast } from '../../components/toast/showToast'
import { useAppStore } from '../../store/useAppStore'

import { useRuleLocator } from './useRuleLocator'

/** Returns a stable function that moves or deletes a rule, and offers Undo in a toast. */
export function useRuleActions(): (rule: Rule, action: RuleAction) => void {
  const { t } = useTranslation()
  const moveRule = useAppStore(state => state.moveRule)
  const deleteRule = useAppStore(state => state.deleteRule)
  const restoreRule = useAppStore(state => state.restoreRule)
  const locateRule = useRuleLocator()

  return useCallback(
    (rule, action) => {
      const { id } = rule
      const pattern = abbreviateText(rule.pattern)
      const { index, ruleCount } = locateRule(rule)
      if (index < 0) return

      async function undoDeletion(): Promise<void> {
        const outcome = await restoreRule(id)
        if (outcome.status === 'invalid') showToast({ tone: 'error', message: outcome.error.message })
      }

      if (action === 'delete') {
        void deleteRule(id)
        showToast({
          icon: 'delete',
          message: t('rules.deleted', { pattern }),
          action: { label: t('common.undo'), onPress: undoDeletion },
        })
      } else {
        const targetIndex = getMoveTargetIndex(action, index, ruleCount)
        void moveRule(id, targetIndex)
        showToast({
          icon: 'swap-vert',
          message: t('rules.moved', { pattern, position: targetIndex + 1 }),
          action: { label: t('common.undo'), onPress: () => moveRule(id, index) },
        })
      }
    },
    [deleteRule, locateRule, moveRule, restoreRule, t],
  )
}
