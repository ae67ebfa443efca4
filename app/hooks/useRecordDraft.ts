import { useMemo, useState } from 'react'

import { hasEqualFields } from '../../core/storage/shallowEquality'

interface RecordDraft<Fields, Item> {
  /** Undefined for a new record. If the record is deleted elsewhere, this is its version from when the form opened. */
  editedRecord: Item | undefined
  fields: Fields
  hasUnsavedEdits: boolean
  setFields(fields: Partial<Fields>): void
}

/** Only edited fields are state, so saving keeps a concurrent change to the others from the popup or iCloud. */
export function useRecordDraft<Fields extends object, Item extends Fields & { id: string }>(
  records: readonly Item[],
  recordId: string | undefined,
  newRecordFields: Fields,
): RecordDraft<Fields, Item> {
  const storedRecord = useMemo(() => records.find(({ id }) => id === recordId), [recordId, records])
  const [initialRecord] = useState(storedRecord)
  const [edits, setEdits] = useState<Partial<Fields>>({})
  const editedRecord = storedRecord ?? initialRecord
  const savedFields: Fields = editedRecord ?? newRecordFields
  return {
    editedRecord,
    fields: { ...savedFields, ...edits },
    hasUnsavedEdits: !hasEqualFields(edits, savedFields),
    setFields: changedFields => setEdits(current => ({ ...current, ...changedFields })),
  }
}
