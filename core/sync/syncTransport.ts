import type { RecordSet } from '../storage/mergeRecords'

export type SyncFailureReason = 'offline' | 'busy' | 'signedOut' | 'quotaExceeded' | 'cloudDataDeleted' | 'unknown'

export class SyncError extends Error {
  readonly reason: SyncFailureReason
  /** The delay that the server requested before the next call. */
  readonly retryAfterMs: number | null

  constructor(reason: SyncFailureReason, message: string, retryAfterMs: number | null = null) {
    super(message)
    this.reason = reason
    this.retryAfterMs = retryAfterMs
  }
}

export interface RecordReference {
  entity: 'rule' | 'identity'
  id: string
}

export interface TransportStatus {
  /** Null when no account is signed in. */
  accountId: string | null
}

export interface PullResult {
  /**
   * `delta`: the changes after the token. `complete`: every record on the server. `newZone`: the server had no
   * storage for this account, so no local record has been uploaded.
   */
  scope: 'delta' | 'complete' | 'newZone'
  records: RecordSet
  token: string | null
}

export interface PushResult {
  /** Server records that supersede the pushed ones. */
  newerRecords: RecordSet
  /** The first failure, if some changes were not saved. */
  error: SyncError | null
}

/** Every method rejects with a `SyncError`. */
export interface SyncTransport {
  getStatus(): Promise<TransportStatus>
  pullChanges(sinceToken: string | null): Promise<PullResult>
  pushChanges(changes: RecordSet): Promise<PushResult>
  /** Calls `listener` when the server's records or the account may have changed. Returns the unsubscribe function. */
  addRemoteChangeListener(listener: () => void): () => void
}
