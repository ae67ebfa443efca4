import type { CloudKitChangePage, CloudKitRecord, CloudKitResult, CloudKitSave } from '../../core/sync/cloudKitModule'

import { createCloudFailure, createCloudSuccess } from './cloudKitResults'

/** One record zone with its change history. */
export interface FakeZone {
  readonly records: ReadonlyMap<string, CloudKitRecord>
  fetchRecord(recordName: string): CloudKitResult<CloudKitRecord>
  /** Follows the `.ifServerRecordUnchanged` policy. */
  saveRecord(save: CloudKitSave): CloudKitResult<null>
  deleteRecord(recordName: string): CloudKitResult<null>
  fetchChanges(changeToken: string | null, pageSize: number): CloudKitResult<CloudKitChangePage>
  expireTokens(): void
}

/** `createId` supplies change tags and token prefixes, which must be unique across zones. */
export function createFakeZone(createId: () => string): FakeZone {
  const records = new Map<string, CloudKitRecord>()
  /** The record name of every change. A token holds an index into it. */
  const history: string[] = []
  const lastIndexByName = new Map<string, number>()
  let tokenPrefix = `${createId()}:`

  function logChange(recordName: string): CloudKitResult<null> {
    lastIndexByName.set(recordName, history.push(recordName) - 1)
    return createCloudSuccess(null)
  }

  return {
    records,
    fetchRecord(recordName) {
      const record = records.get(recordName)
      return record ? createCloudSuccess(record) : createCloudFailure('unknownItem')
    },
    saveRecord({ recordName, systemFields, ...fields }) {
      const record = records.get(recordName)
      if (record?.systemFields !== systemFields) {
        return createCloudFailure(record ? 'serverRecordChanged' : 'unknownItem')
      }
      records.set(recordName, { ...fields, systemFields: createId() })
      return logChange(recordName)
    },
    deleteRecord: recordName => (records.delete(recordName) ? logChange(recordName) : createCloudSuccess(null)),
    fetchChanges(changeToken, pageSize) {
      if (changeToken?.startsWith(tokenPrefix) === false) return createCloudFailure('changeTokenExpired')
      const modificationResults: CloudKitChangePage['modificationResults'] = {}
      const deletedRecordNames: string[] = []
      let index = Number(changeToken?.slice(tokenPrefix.length) ?? 0)
      for (let changeCount = 0; index < history.length && changeCount < pageSize; index++) {
        const recordName = history[index] ?? ''
        if (lastIndexByName.get(recordName) !== index) continue
        changeCount++
        const record = records.get(recordName)
        if (record) modificationResults[recordName] = createCloudSuccess(record)
        else if (changeToken !== null) deletedRecordNames.push(recordName)
      }
      const moreComing = index < history.length
      return createCloudSuccess({
        modificationResults,
        deletedRecordNames,
        changeToken: tokenPrefix + index,
        moreComing,
      })
    },
    expireTokens() {
      tokenPrefix = `${createId()}:`
    },
  }
}
