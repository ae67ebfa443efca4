import * as v from 'valibot'

import { IdentitySchema } from '../identities/identity'
import { RuleSchema } from '../rules/rule'
import { TimestampSchema } from '../timestamps'

import type { RecordSet } from './mergeRecords'
import { type PurgeLog, PurgeLogSchema } from './purgeLog'
import { type Settings, SettingsSchema } from './settings'

const FORMAT_VERSION = 1

export interface Snapshot extends RecordSet {
  /** Unique to each write. */
  revision: string
  /** Time of the last "Reset all data". Changes made up to this time are discarded. */
  resetAt: string | null
  settings: Settings
  purgeLog?: PurgeLog
}

/** `changedAt` is this device's clock, whereas `rule.updatedAt` can run ahead of it after a sync. */
const RuleChangeSchema = v.object({ changedAt: TimestampSchema, rule: RuleSchema })

const ExtensionStatusSchema = v.object({
  heartbeatAt: TimestampSchema,
  hasWebsiteAccess: v.boolean(),
  /** Enabled rules at the end of the list that exceed the browser's quota. */
  unappliedRuleCount: v.number(),
  appliedRuleCount: v.optional(v.number()),
  /** Records that failed validation. */
  skippedRecordCount: v.number(),
})

export type RuleChange = v.InferOutput<typeof RuleChangeSchema>
export type ExtensionStatus = v.InferOutput<typeof ExtensionStatusSchema>

export type FileProblem = 'unreadable' | 'newerFormat'
export type FileRead<Value> =
  { status: 'ok'; value: Value; skippedRecordCount: number } | { status: 'missing' } | { status: FileProblem }

const VersionedJsonSchema = v.pipe(v.string(), v.parseJson(), v.looseObject({ formatVersion: v.number() }))

export const SnapshotEnvelopeSchema = v.object({
  revision: v.string(),
  resetAt: v.nullable(TimestampSchema),
  settings: SettingsSchema,
  purgeLog: v.optional(PurgeLogSchema),
  rules: v.array(v.unknown()),
  identities: v.array(v.unknown()),
})

const ChangeBatchEnvelopeSchema = v.object({ changes: v.array(v.unknown()) })

export function serializeFile(fields: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...fields })
}

export function parseFile<Value>(content: string | null, schema: v.GenericSchema<unknown, Value>): FileRead<Value> {
  if (content === null) return { status: 'missing' }
  const json = v.safeParse(VersionedJsonSchema, content)
  if (!json.success) return { status: 'unreadable' }
  if (json.output.formatVersion > FORMAT_VERSION) return { status: 'newerFormat' }
  const parsed = v.safeParse(schema, json.output)
  return parsed.success ? { status: 'ok', value: parsed.output, skippedRecordCount: 0 } : { status: 'unreadable' }
}

/** Omits the `entries` that fail `schema`, so that one corrupt record does not invalidate the others. */
function parseValidEntries<Value>(entries: readonly unknown[], schema: v.GenericSchema<unknown, Value>): Value[] {
  return entries.flatMap(entry => {
    const parsed = v.safeParse(schema, entry)
    return parsed.success ? [parsed.output] : []
  })
}

/** Parses a file with `rules` and `identities` arrays, and counts the records in them that are invalid. */
export function parseRecordFile<Envelope extends Record<keyof RecordSet, unknown[]>>(
  content: string | null,
  envelopeSchema: v.GenericSchema<unknown, Envelope>,
): FileRead<Omit<Envelope, keyof RecordSet> & RecordSet> {
  const file = parseFile(content, envelopeSchema)
  if (file.status !== 'ok') return file
  const rules = parseValidEntries(file.value.rules, RuleSchema)
  const identities = parseValidEntries(file.value.identities, IdentitySchema)
  const skippedRecordCount = file.value.rules.length - rules.length + file.value.identities.length - identities.length
  return { status: 'ok', value: { ...file.value, rules, identities }, skippedRecordCount }
}

export function parseSnapshot(content: string | null): FileRead<Snapshot> {
  return parseRecordFile(content, SnapshotEnvelopeSchema)
}

export function parseChangeBatch(content: string | null): FileRead<RuleChange[]> {
  const file = parseFile(content, ChangeBatchEnvelopeSchema)
  if (file.status !== 'ok') return file
  const changes = parseValidEntries(file.value.changes, RuleChangeSchema)
  return { status: 'ok', value: changes, skippedRecordCount: file.value.changes.length - changes.length }
}

export function parseExtensionStatus(content: string | null): FileRead<ExtensionStatus> {
  return parseFile(content, ExtensionStatusSchema)
}

export function isAfterReset({ changedAt }: RuleChange, resetAt: string | null): boolean {
  return resetAt === null || changedAt > resetAt
}
