import { useMemo, useState } from 'react'

import type { RuleDraft } from '../../../core/edits/drafts'
import type { Result, ValidationError } from '../../../core/result'
import { type NormalizedPattern, normalizePattern } from '../../../core/rules/patterns/normalizePattern'
import { validateUniquePattern } from '../../../core/rules/patterns/validateUniquePattern'
import type { Rule } from '../../../core/rules/rule'
import { useAppStore } from '../../store/useAppStore'
import { useRecordDraft } from '../useRecordDraft'

import { useIsIdle } from './useIsIdle'

type RuleFields = Omit<RuleDraft, 'id'>

const NEW_RULE_FIELDS: RuleFields = { matchType: 'domain', pattern: '', identityId: 'chrome-win', enabled: true }

interface RuleForm {
  /** Undefined for a new rule. */
  editedRule: Rule | undefined
  fields: RuleFields
  normalized: Result<NormalizedPattern>
  patternError: ValidationError | null
  hasUnsavedEdits: boolean
  isSubmitting: boolean
  setFields(fields: Partial<RuleFields>): void
  /** Resolves to false when the pattern is invalid. */
  submitForm(): Promise<boolean>
}

export function useRuleForm(ruleId: string | undefined): RuleForm {
  const rules = useAppStore(state => state.rules)
  const saveRule = useAppStore(state => state.saveRule)
  const { editedRecord, fields, hasUnsavedEdits, setFields } = useRecordDraft(rules, ruleId, NEW_RULE_FIELDS)
  const [submittedPattern, setSubmittedPattern] = useState<string | null>(null)
  const [isSubmitting, setIsSubmitting] = useState(false)

  const { matchType, pattern } = fields
  const normalized = useMemo(() => normalizePattern(matchType, pattern), [matchType, pattern])
  const error = normalized.ok
    ? validateUniquePattern({ matchType, pattern: normalized.value.pattern }, rules, ruleId)
    : normalized.error

  const isIdle = useIsIdle(pattern)
  const isErrorVisible = pattern === submittedPattern || (isIdle && pattern !== '')

  return {
    editedRule: editedRecord,
    fields,
    normalized,
    // A new rule would be a duplicate of itself from the moment that it is saved.
    patternError: isErrorVisible && !isSubmitting ? error : null,
    hasUnsavedEdits,
    isSubmitting,
    setFields,
    async submitForm() {
      setSubmittedPattern(pattern)
      if (error) return false
      setIsSubmitting(true)
      const isAccepted = (await saveRule({ ...fields, id: ruleId })).status !== 'invalid'
      setIsSubmitting(isAccepted)
      return isAccepted
    },
  }
}
