import { indexIdentities } from '../identities/presets'
import { DEFAULT_IDENTITY_ID, NO_CHANGE_IDENTITY_ID } from '../identities/reservedIds'
import { compareRules } from '../rules/ruleOrder'
import type { RecordSet } from '../storage/mergeRecords'

export const EXPORT_FORMAT = 'siteguise'
export const EXPORT_FORMAT_VERSION = 1

/** Serializes the non-deleted custom identities and rules, the latter in first-match order. */
export function serializeExport(records: RecordSet): string {
  const identitiesById = indexIdentities(records.identities)
  const identities = records.identities
    .filter(identity => !identity.deleted && !identity.isPreset)
    .map(({ deleted, isPreset, ...fields }) => fields)
  const rules = records.rules
    .filter(rule => !rule.deleted)
    .sort(compareRules)
    .map(({ deleted, ...fields }, index) => {
      // A rule whose identity was deleted follows the default identity, whereas an import skips an unknown id.
      const isResolvable = fields.identityId === NO_CHANGE_IDENTITY_ID || identitiesById.has(fields.identityId)
      return { ...fields, identityId: isResolvable ? fields.identityId : DEFAULT_IDENTITY_ID, order: index + 1 }
    })
  const file = { format: EXPORT_FORMAT, formatVersion: EXPORT_FORMAT_VERSION, identities, rules }
  return `${JSON.stringify(file, null, 2)}\n`
}

/** Returns a name such as `siteguise-2027-01-07.json`, with the local date. */
export function createExportFileName(nowMs: number): string {
  const date = new Date(nowMs)
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
  return `${EXPORT_FORMAT}-${dateParts.map(part => String(part).padStart(2, '0')).join('-')}.json`
}
