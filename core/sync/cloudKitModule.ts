/** The names of the `CKError.Code` cases that the transport distinguishes. Every other error is `unknown`. */
export const CLOUD_KIT_ERROR_CODES = [
  'accountTemporarilyUnavailable',
  'changeTokenExpired',
  'limitExceeded',
  'networkFailure',
  'networkUnavailable',
  'notAuthenticated',
  'quotaExceeded',
  'requestRateLimited',
  'serverRecordChanged',
  'serverResponseLost',
  'serviceUnavailable',
  'unknownItem',
  'userDeletedZone',
  'zoneBusy',
  'zoneNotFound',
  'unknown',
] as const

/** `onRemoteChange` follows a silent push for the zone and `onAccountChange` follows `.CKAccountChanged`. No payload. */
export const CLOUD_KIT_EVENT_NAMES = ['onRemoteChange', 'onAccountChange'] as const

export type CloudKitErrorCode = (typeof CLOUD_KIT_ERROR_CODES)[number]
export type CloudKitEventName = (typeof CLOUD_KIT_EVENT_NAMES)[number]

export interface CloudKitError {
  code: CloudKitErrorCode
  message: string
  /** `CKError.retryAfterSeconds`. The key is absent when the error has none. */
  retryAfterSeconds?: number
}

/** A failure resolves too, because a rejection from a native module cannot carry `retryAfterSeconds`. */
export type CloudKitResult<Value> = { ok: true; value: Value } | { ok: false; error: CloudKitError }

/** One result for each record, keyed by `CKRecord.ID.recordName`. */
export type CloudKitResultMap<Value> = Record<string, CloudKitResult<Value>>

/** The two fields of `CKRecord.encryptedValues`. A field that is absent or not a string reads as an empty string. */
export interface CloudKitFields {
  payload: string
  recordVersion: string
}

export interface CloudKitRecord extends CloudKitFields {
  /** Base64 of `CKRecord.encodeSystemFields(with:)`. It carries the change tag, so the module keeps no state. */
  systemFields: string
}

export interface CloudKitSave extends CloudKitFields {
  recordName: string
  /** The `systemFields` of the fetched record to update. The key is absent for a new record. */
  systemFields?: string
}

export interface CloudKitModifyResults {
  /** The `value` of a success is ignored, here and in `deleteResults`. */
  saveResults: CloudKitResultMap<unknown>
  deleteResults: CloudKitResultMap<unknown>
}

export interface CloudKitChangePage {
  modificationResults: CloudKitResultMap<CloudKitFields>
  deletedRecordNames: string[]
  /** Base64 of the `CKServerChangeToken`, archived with secure coding. */
  changeToken: string
  moreComing: boolean
}

/**
 * The native module. Each method is one CloudKit call, at `.userInitiated` quality of service, on one record type in
 * one custom zone of the private database. The module never retries, compares versions or parses a payload.
 */
export interface CloudKitModule {
  /** `CKContainer.userRecordID().recordName`. Fails with `notAuthenticated` when no account is signed in. */
  fetchUserRecordName(): Promise<CloudKitResult<string>>
  /** Saves the zone with `modifyRecordZones(saving:deleting:)`. Idempotent; the `value` is ignored. */
  saveZone(): Promise<CloudKitResult<unknown>>
  /** Saves a silent `CKRecordZoneSubscription` with a fixed id. Idempotent; the `value` is ignored. */
  saveSubscription(): Promise<CloudKitResult<unknown>>
  /** `records(for:)`. The result of an absent record is an `unknownItem` failure. */
  fetchRecords(recordNames: string[]): Promise<CloudKitResult<CloudKitResultMap<CloudKitRecord>>>
  /** `modifyRecords(saving:deleting:savePolicy: .ifServerRecordUnchanged, atomically: false)`. */
  modifyRecords(saves: CloudKitSave[], deletedRecordNames: string[]): Promise<CloudKitResult<CloudKitModifyResults>>
  /**
   * One page of `recordZoneChanges(inZoneWith:since:)`. A `changeToken` that cannot be unarchived fails with
   * `changeTokenExpired`.
   */
  fetchZoneChanges(changeToken: string | null): Promise<CloudKitResult<CloudKitChangePage>>
  addListener(eventName: CloudKitEventName, listener: () => void): { remove(): void }
}
