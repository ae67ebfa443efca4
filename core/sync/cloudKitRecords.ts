import * as v from 'valibot'

import { IdentitySchema } from '../identities/identity'
import { normalizeIdentityName } from '../identities/validateIdentity'
import { validateStoredPattern } from '../rules/patterns/validateStoredPattern'
import { RuleSchema } from '../rules/rule'
import { parseFile, serializeFile } from '../storage/containerFiles'
import { getVersionKey, type StoredRecord } from '../storage/mergeRecords'
import { getRecordKey, isRule } from '../storage/recordKeys'

import type { CloudKitFields, CloudKitRecord, CloudKitSave } from './cloudKitModule'

const PayloadSchema = v.object({ record: v.union([RuleSchema, IdentitySchema]) })

export function encodeRecord(record: StoredRecord): CloudKitFields {
  return { payload: serializeFile({ record }), recordVersion: getVersionKey(record) }
}

/** Returns null when the payload is malformed, has a newer format or fails validation. */
export function decodeRecord(recordName: string, { payload }: CloudKitFields): StoredRecord | null {
  const file = parseFile(payload, PayloadSchema)
  if (file.status !== 'ok') return null
  const { record } = file.value
  return getRecordKey(record) === recordName && (record.deleted || isValidRecord(record)) ? record : null
}

/** The save succeeds only while the server's record is still `serverRecord`, or still absent when that is null. */
export function createSave(
  recordName: string,
  fields: CloudKitFields,
  serverRecord: CloudKitRecord | null,
): CloudKitSave {
  return { recordName, ...fields, ...(serverRecord && { systemFields: serverRecord.systemFields }) }
}

function isValidRecord(record: StoredRecord): boolean {
  if (isRule(record)) return validateStoredPattern(record) === null
  return !record.isPreset && normalizeIdentityName(record.name).ok
}
