import { getStringAsync } from 'expo-clipboard'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { IdentityDraft } from '../../core/edits/drafts'
import type { Identity } from '../../core/identities/identity'
import { createUniqueName } from '../../core/identities/identityNames'
import { PRESETS } from '../../core/identities/presets'
import { collectUsedNameKeys, validateIdentityName, validateUserAgent } from '../../core/identities/validateIdentity'
import type { ValidationError } from '../../core/result'
import type { RootStackParams } from '../navigators/routes'
import { useAppStore } from '../store/useAppStore'

import { useRecordDraft } from './useRecordDraft'

type Fields = Omit<IdentityDraft, 'id'>
type FieldErrors = Partial<Record<keyof Fields, ValidationError>>

interface IdentityForm {
  /** Undefined for a new identity. */
  editedIdentity: Identity | undefined
  fields: Fields
  errors: FieldErrors
  hasUnsavedEdits: boolean
  isSubmitting: boolean
  setField(fieldName: keyof Fields, value: string): void
  pasteUserAgent(): Promise<void>
  /** Resolves to false when a field is invalid. */
  submitForm(): Promise<boolean>
}

function createNewFields(presetId: string | undefined, customIdentities: readonly Identity[]): Fields {
  const preset = PRESETS.find(({ id }) => id === presetId)
  if (!preset) return { name: '', uaString: '' }
  return { name: createUniqueName(preset.name, collectUsedNameKeys(customIdentities)), uaString: preset.uaString }
}

export function useIdentityForm({ identityId, presetId }: RootStackParams['IdentityEditor'] = {}): IdentityForm {
  const { t } = useTranslation()
  const customIdentities = useAppStore(state => state.customIdentities)
  const saveIdentity = useAppStore(state => state.saveIdentity)
  const [newFields] = useState(() => createNewFields(presetId, customIdentities))
  const {
    editedRecord: editedIdentity,
    fields,
    hasUnsavedEdits,
    setFields,
  } = useRecordDraft(customIdentities, identityId, newFields)
  const [errors, setErrors] = useState<FieldErrors>({})
  const [isSubmitting, setIsSubmitting] = useState(false)

  function setError(fieldName: keyof Fields, error?: ValidationError): void {
    setErrors(current => ({ ...current, [fieldName]: error }))
  }

  function setField(fieldName: keyof Fields, value: string): void {
    setFields({ [fieldName]: value })
    setError(fieldName)
  }

  async function pasteUserAgent(): Promise<void> {
    // iOS reports a denied paste as an empty string.
    const text = (await getStringAsync().catch(() => '')).trim()
    if (!text) return setError('uaString', { message: t('identityEditor.pasteFailed') })
    const uaString = validateUserAgent(text)
    setField('uaString', uaString.ok ? uaString.value : text)
    if (!uaString.ok) setError('uaString', uaString.error)
  }

  async function submitForm(): Promise<boolean> {
    const name = validateIdentityName(fields.name, customIdentities, editedIdentity?.id)
    const uaString = validateUserAgent(fields.uaString)
    setErrors({ name: name.ok ? undefined : name.error, uaString: uaString.ok ? undefined : uaString.error })
    if (!name.ok || !uaString.ok) return false

    setIsSubmitting(true)
    const outcome = await saveIdentity({ id: editedIdentity?.id, name: name.value, uaString: uaString.value })
    if (outcome.status !== 'invalid') return true
    setIsSubmitting(false)
    setError('name', outcome.error)
    return false
  }

  return { editedIdentity, fields, errors, hasUnsavedEdits, isSubmitting, setField, pasteUserAgent, submitForm }
}
