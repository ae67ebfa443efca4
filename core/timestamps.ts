import * as v from 'valibot'

/** The fixed-width form of `Date.toISOString`, in which string order equals time order. */
export const TimestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/),
)

export const DAY_MS = 24 * 60 * 60 * 1000

/** An automatic edit adds 1 ms, so a user's edit supersedes up to 999 concurrent automatic edits of its record. */
const MIN_USER_EDIT_STEP_MS = 1000

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString()
}

/** Returns `nowMs` as a timestamp, or the first one after `previous` when the clock is behind it. */
export function getTimestampAfter(previous: string | null, nowMs: number): string {
  return toTimestamp(previous === null ? nowMs : Math.max(nowMs, Date.parse(previous) + 1))
}

/** Applies a user's edit. The result supersedes `record` even when `nowMs` comes from a slow clock. */
export function applyUserEdit<Item extends { updatedAt: string }>(
  record: Item,
  fields: NoInfer<Partial<Item>>,
  nowMs: number,
): Item {
  const updatedAt = toTimestamp(Math.max(nowMs, Date.parse(record.updatedAt) + MIN_USER_EDIT_STEP_MS))
  return { ...record, ...fields, updatedAt }
}

/** Applies a write that no user requested. It supersedes `record`, but not a later edit from another device. */
export function applyAutomaticEdit<Item extends { updatedAt: string }>(
  record: Item,
  fields: NoInfer<Partial<Item>>,
): Item {
  return { ...record, ...fields, updatedAt: toTimestamp(Date.parse(record.updatedAt) + 1) }
}
