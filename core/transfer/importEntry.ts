import * as v from 'valibot'

import { createFailure, createSuccess } from '../createResult'
import type { EditContext } from '../edits/drafts'
import { cleanPastedText } from '../pastedText'
import type { Result } from '../result'
import { TimestampSchema, toTimestamp } from '../timestamps'

interface RecordMetadata {
  id: string
  createdAt: string
  updatedAt: string
  deleted: false
}

const UuidSchema = v.pipe(v.string(), v.uuid())

const DateTimeSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  v.transform(date => date.toISOString()),
  TimestampSchema,
)

export const KeywordSchema = v.pipe(
  v.union([v.string(), v.number()]),
  v.transform(value => cleanPastedText(String(value))),
)

export const FlagSchema = v.pipe(
  v.union([v.boolean(), KeywordSchema]),
  v.parseBoolean(undefined, 'must be true or false'),
)

export const EntryMetadataSchema = v.object({
  id: v.fallback(v.nullish(KeywordSchema), null),
  createdAt: v.fallback(v.nullish(v.union([TimestampSchema, DateTimeSchema])), null),
  deleted: v.nullish(FlagSchema),
})

type EntryMetadata = v.InferOutput<typeof EntryMetadataSchema>

/** Validates the structure of `entry`. A message in `schema` completes the sentence `The field "name" …`. */
export function parseEntry<Fields extends EntryMetadata>(
  schema: v.GenericSchema<unknown, Fields>,
  entry: unknown,
): Result<Fields> {
  const parsed = v.safeParse(schema, entry, { abortEarly: true, message: 'has the wrong type' })
  if (parsed.success) return parsed.output.deleted ? createFailure('Marked as deleted.') : createSuccess(parsed.output)
  const [issue] = parsed.issues
  const fieldName = v.getDotPath(issue)
  if (!fieldName) return createFailure('The entry is not a JSON object.')
  return createFailure(`The field "${fieldName}" ${(issue.input ?? null) === null ? 'is missing' : issue.message}.`)
}

/** Keeps the entry's id if it is a UUID that is not in `usedIds`, and adds the resulting id to that set. */
export function createRecordMetadata(
  entry: EntryMetadata,
  usedIds: Set<string>,
  { nowMs, createId }: EditContext,
): RecordMetadata {
  // Another device could import a different record under a hand-written id such as "1", and sync would keep only one.
  const id = v.is(UuidSchema, entry.id) && !usedIds.has(entry.id) ? entry.id : createId()
  usedIds.add(id)
  const updatedAt = toTimestamp(nowMs)
  return { id, createdAt: entry.createdAt ?? updatedAt, updatedAt, deleted: false }
}
