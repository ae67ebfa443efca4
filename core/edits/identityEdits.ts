import { createSuccess } from '../createResult'
import type { Identity } from '../identities/identity'
import { parseUserAgent } from '../identities/parseUserAgent'
import { DEFAULT_IDENTITY_ID } from '../identities/reservedIds'
import { validateIdentityName, validateUserAgent } from '../identities/validateIdentity'
import type { Result } from '../result'
import type { LocalData } from '../storage/localData'
import { mergeRecords } from '../storage/mergeRecords'
import { hasEqualFields } from '../storage/shallowEquality'
import { enqueueRecords } from '../sync/pendingChanges'
import { applyAutomaticEdit, applyUserEdit, toTimestamp } from '../timestamps'

import { writeRules } from './applyRecords'
import type { EditContext, IdentityDraft } from './drafts'
import { updateSettings } from './settingsEdits'

export function saveIdentity(
  data: LocalData,
  draft: IdentityDraft,
  { nowMs, createId }: EditContext,
): Result<LocalData> {
  const name = validateIdentityName(draft.name, data.identities, draft.id)
  if (!name.ok) return name
  const uaString = validateUserAgent(draft.uaString)
  if (!uaString.ok) return uaString
  const { hint, ...parsedFields } = parseUserAgent(uaString.value)
  const fields = { name: name.value, uaString: uaString.value, ...parsedFields, isPreset: false, deleted: false }

  const identity = data.identities.find(({ id }) => id === draft.id)
  if (!identity) {
    const createdAt = toTimestamp(nowMs)
    return createSuccess(writeIdentity(data, { id: createId(), ...fields, createdAt, updatedAt: createdAt }))
  }
  if (hasEqualFields(fields, identity)) return createSuccess(data)
  return createSuccess(writeIdentity(data, applyUserEdit(identity, fields, nowMs)))
}

/** Deletes the identity, switches its rules to the default identity, and clears the default if it is this identity. */
export function deleteIdentity(data: LocalData, identityId: string, nowMs: number): LocalData {
  const identity = data.identities.find(({ id }) => id === identityId)
  if (!identity || identity.deleted) return data
  // An id that no longer exists also follows the default, so these writes can yield to a concurrent edit of the rule.
  const switchedRules = data.rules
    .filter(rule => rule.identityId === identityId && !rule.deleted)
    .map(rule => applyAutomaticEdit(rule, { identityId: DEFAULT_IDENTITY_ID }))
  const nextData = writeIdentity(writeRules(data, switchedRules), applyUserEdit(identity, { deleted: true }, nowMs))
  const isDefault = data.settings.defaultIdentityId === identityId
  return isDefault ? updateSettings(nextData, { defaultIdentityId: null }) : nextData
}

function writeIdentity(data: LocalData, identity: Identity): LocalData {
  const { identities } = mergeRecords({ rules: [], identities: data.identities }, { rules: [], identities: [identity] })
  return { ...data, identities, pendingChanges: enqueueRecords(data.pendingChanges, [identity]) }
}
