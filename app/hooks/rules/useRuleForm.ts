import { useMemo, useState } from 'react'

import type { RuleDraft } from '../../../core/edits/drafts'
import type { Result, ValidationError } from '../../../core/result'
import { type NormalizedPattern, normalizePattern } from '../../../core/rules/patterns/normalizePattern'
import { validateUniquePattern } from '../../../core/rules/patterns/validateUniquePattern'
import type { Rule } from '../../../core/rules/rule'
import { useAppStore } from '../../store/useAppStore'

import { useIsIdle } from './useIsIdle'

type RuleFields = Omit<RuleDraft, 'id'>

const NEW_RULE_FIELDS: RuleFields = { matchType: 'domain', pattern: '', identityId: 'chrome-win', enabled: true }
const FIELD_NAMES = ['matchType', 'pattern', 'identityId', 'enabled'] as const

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
  const storedRule = useMemo(() => rules.find(({ id }) => id === ruleId), [ruleId, rules])
  const [initialRule] = useState(storedRule)
  // Only edited fields are state, so saving keeps a concurrent change to the others from the popup or iCloud.
  const [edits, setEdits] = useState<Partial<RuleFields>>({})
  const [submittedPattern, setSubmittedPattern] = useState<string | null>(null)
  const [isSubmitting, setIsSubmitting] = useState(false)

  const editedRule = storedRule ?? initialRule
  const savedFields = editedRule ?? NEW_RULE_FIELDS
  const { matchType, pattern, identityId, enabled } = { ...savedFields, ...edits }
  const fields = { matchType, pattern, identityId, enabled }
  const normalized = useMemo(() => normalizePattern(matchType, pattern), [matchType, pattern])
  const error = normalized.ok
    ? validateUniquePattern({ matchType, pattern: normalized.value.pattern }, rules, ruleId)
    : normalized.error

  const isIdle = useIsIdle(pattern)
  const isErrorVisible = pattern === submittedPattern || (isIdle && pattern !== '')

  return {
    editedRule,
    fields,
    normalized,
    // A new rule would be a duplicate of itself from the moment that it is saved.
    patternError: isErrorVisible && !isSubmitting ? error : null,
    hasUnsavedEdits: FIELD_NAMES.some(name => fields[name] !== savedFields[name]),
    isSubmitting,
    setFields: changedFields => setEdits(current => ({ ...current, ...changedFields })),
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
