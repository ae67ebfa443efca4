import type { Rule } from '../../core/rules/rule'
import type { StoredRecord } from '../../core/storage/mergeRecords'
import { isRule } from '../../core/storage/recordKeys'
import { hasEqualFields } from '../../core/storage/shallowEquality'

export interface Write {
  record: StoredRecord
  /** The `updatedAt` of the user's edit: the record's own, or that of the version that an automatic write extends. */
  editedAt: string
  /** The `updatedAt` of the version that the user edited, or an empty string for a new record. */
  baseUpdatedAt: string
  deviceId: string
  source: 'app' | 'popup'
  /** False for a write that failed or that a reset discarded. It may take effect, but does not have to. */
  isConfirmed: boolean
}

export type WriteHistory = ReturnType<typeof createWriteHistory>

/** Two concurrent edits that are no further apart than the milliseconds added by automatic writes count as a tie. */
function canSupersede(write: Write, other: Write) {
  const isConcurrent = write.editedAt > other.baseUpdatedAt
  return other.editedAt <= (isConcurrent ? write.record.updatedAt : write.editedAt)
}

/** The oracle. It derives the permitted outcomes from the edits alone, without calling the merge. */
export function createWriteHistory() {
  const writes: Write[] = []
  /** The time of each reset of all devices, which may delete any record that was last edited before it. */
  const resetTimes: string[] = []

  /** A merge can add a suffix to an identity's name, so its version is recognized by its unique `uaString`. */
  function isVersionOf(write: Write, record: StoredRecord) {
    return hasEqualFields(
      isRule(record) ? record : { id: record.id, uaString: record.uaString, deleted: false },
      write.record,
    )
  }

  function addWrite(
    fields: Pick<Write, 'record' | 'deviceId' | 'source'>,
    baseRecord?: StoredRecord,
    isAutomatic = false,
  ) {
    const { editedAt, baseUpdatedAt } =
      baseRecord && isAutomatic
        ? writes.findLast(write => isVersionOf(write, baseRecord))!
        : { editedAt: fields.record.updatedAt, baseUpdatedAt: baseRecord?.updatedAt ?? '' }
    const write = { ...fields, editedAt, baseUpdatedAt, isConfirmed: false }
    writes.push(write)
    return write
  }

  /** The order is strict, so of two duplicates at most one can be lost to the other. */
  function hasNewerDuplicate(rule: Rule) {
    return writes.some(
      ({ record }) =>
        hasEqualFields<object>({ pattern: rule.pattern, deleted: false }, record) &&
        record.id !== rule.id &&
        record.updatedAt + record.id > rule.updatedAt + rule.id,
    )
  }

  function findViolation(recordWrites: Write[], liveRecord: StoredRecord | undefined) {
    const confirmedWrites = recordWrites.filter(write => write.isConfirmed)
    const latestWrites = recordWrites.filter(write => confirmedWrites.every(other => canSupersede(write, other)))
    if (liveRecord) {
      if (latestWrites.some(write => isVersionOf(write, liveRecord))) return null
      return latestWrites.some(({ record }) => record.deleted) ? 'A deleted record returned' : 'A saved edit was lost'
    }
    const isLostToDuplicate = ({ record }: Write) =>
      isRule(record) &&
      confirmedWrites.every(other => other.record.updatedAt <= record.updatedAt) &&
      hasNewerDuplicate(record)
    const isExplained = latestWrites.some(write => write.record.deleted || isLostToDuplicate(write))
    const isReset = resetTimes.some(resetAt => confirmedWrites.every(write => write.editedAt <= resetAt))
    return isExplained || isReset || confirmedWrites.length === 0 ? null : 'A saved record was lost'
  }

  /** Throws unless `liveRecords` is a permitted outcome of the writes. */
  function verifyOutcome(liveRecords: StoredRecord[]) {
    for (const id of new Set([...liveRecords, ...writes.map(write => write.record)].map(record => record.id))) {
      const recordWrites = writes.filter(write => write.record.id === id)
      const liveRecord = liveRecords.find(record => record.id === id)
      const violation = findViolation(recordWrites, liveRecord)
      if (!violation) continue
      const lines = [{ liveRecord }, ...recordWrites].map(entry => JSON.stringify(entry))
      throw new Error([violation, ...lines].join('\n'))
    }
  }

  return { writes, resetTimes, addWrite, verifyOutcome }
}
