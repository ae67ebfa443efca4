import * as v from 'valibot'

import { createFailure, createSuccess } from '../createResult'
import type { EditContext } from '../edits/drafts'
import { type Identity, MAX_NAME_LENGTH } from '../identities/identity'
import { createUniqueName, getNameKey } from '../identities/identityNames'
import { parseUserAgent } from '../identities/parseUserAgent'
import { indexIdentities } from '../identities/presets'
import { DEFAULT_IDENTITY_ID, NO_CHANGE_IDENTITY_ID } from '../identities/reservedIds'
import { collectUsedNameKeys, normalizeIdentityName, validateUserAgent } from '../identities/validateIdentity'
import type { Result } from '../result'

import { createRecordMetadata, EntryMetadataSchema, KeywordSchema, parseEntry } from './importEntry'

export interface IdentityImporter {
  /** Returns the record to add for `entry`, or the reason to skip it. */
  importEntry: (entry: unknown) => Result<Identity>
  /** Maps an `identityId` of the file to the id on this device, once every identity entry has been imported. */
  resolveId: (fileId: string) => string | undefined
}

const IdentityEntrySchema = v.object({ ...EntryMetadataSchema.entries, name: KeywordSchema, uaString: v.string() })
const NAME_SUFFIX = / \(\d+\)$/

export function createIdentityImporter(identities: readonly Identity[], context: EditContext): IdentityImporter {
  const liveIdentities = [...indexIdentities(identities).values()]
  const localIds = new Set([DEFAULT_IDENTITY_ID, NO_CHANGE_IDENTITY_ID, ...liveIdentities.map(({ id }) => id)])
  const usedIds = new Set(identities.map(({ id }) => id))
  const usedNameKeys = collectUsedNameKeys(identities)
  const localIdsByFileId = new Map<string, string>()

  function importEntry(entry: unknown): Result<Identity> {
    const fields = parseEntry(IdentityEntrySchema, entry)
    if (!fields.ok) return fields
    const name = normalizeIdentityName(fields.value.name)
    if (!name.ok) return name
    const uaString = validateUserAgent(fields.value.uaString)
    if (!uaString.ok) return uaString

    const existingIdentity = findEqualIdentity(name.value, uaString.value)
    const identity = existingIdentity ?? addIdentity({ ...fields.value, name: name.value, uaString: uaString.value })
    const fileId = fields.value.id
    if (fileId && !localIdsByFileId.has(fileId)) localIdsByFileId.set(fileId, identity.id)
    return existingIdentity ? createFailure('Identity already exists') : createSuccess(identity)
  }

  function findEqualIdentity(name: string, uaString: string): Identity | undefined {
    if (!usedNameKeys.has(getNameKey(name))) return undefined
    const candidates = liveIdentities.filter(identity => identity.uaString === uaString)
    return (
      candidates.find(candidate => getNameKey(candidate.name) === getNameKey(name)) ??
      // An earlier import of the same entry has added a suffix.
      candidates.find(candidate => isSuffixedName(candidate.name, name))
    )
  }

  function addIdentity(fields: v.InferOutput<typeof IdentityEntrySchema>): Identity {
    const { hint, ...parsedFields } = parseUserAgent(fields.uaString)
    const identity = {
      ...createRecordMetadata(fields, usedIds, context),
      ...parsedFields,
      name: createUniqueName(fields.name, usedNameKeys),
      uaString: fields.uaString,
      isPreset: false,
    }
    usedNameKeys.add(getNameKey(identity.name))
    liveIdentities.push(identity)
    return identity
  }

  function resolveId(fileId: string): string | undefined {
    return localIdsByFileId.get(fileId) ?? [fileId, fileId.toLowerCase()].find(id => localIds.has(id))
  }

  return { importEntry, resolveId }
}

/** Whether `createUniqueName` can derive `candidate` from `name`. */
function isSuffixedName(candidate: string, name: string): boolean {
  if (!NAME_SUFFIX.test(candidate)) return false
  const stemKey = getNameKey(candidate.replace(NAME_SUFFIX, ''))
  const isTruncated = [...candidate].length === MAX_NAME_LENGTH
  return isTruncated ? getNameKey(name).startsWith(stemKey) : getNameKey(name) === stemKey
}
