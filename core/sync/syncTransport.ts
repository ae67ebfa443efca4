import type { StoredRecord } from '../storage/mergeRecords'
import type { PurgeLog } from '../storage/purgeLog'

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

export function toSyncError(error: unknown): SyncError {
  return error instanceof SyncError ? error : new SyncError('unknown', String(error))
}

export interface TransportStatus {
  /** Null when no account is signed in. */
  accountId: string | null
}

export interface PullResult {
  records: StoredRecord[]
  /** Whether `records` and `ignoredKeys` are everything on the server, rather than the changes after a token. */
  isComplete: boolean
  /** Keys of the records that are malformed or have a newer format. */
  ignoredKeys: string[]
  /** Keys of the records that were removed from the server. */
  deletedKeys: string[]
  /** The server's log. It is fetched only when `isComplete` is true or `deletedKeys` has an entry. */
  purgeLog: PurgeLog
  token: string | null
  /** Set when some records could not be fetched. `token` is then unchanged. */
  error: SyncError | null
}

export interface OutgoingChanges {
  records: readonly StoredRecord[]
  /** Keys of the records to remove, provided that the server's version is a tombstone that has expired at `nowMs`. */
  purgeKeys: readonly string[]
  nowMs: number
  /** Once this returns true, no further batch is sent. */
  isCancelled?: () => boolean
}

export interface PushResult {
  /** For each record that the server accepted or superseded, the version that it now holds. */
  serverRecords: StoredRecord[]
  /** The `purgeKeys` that need no further attempt. */
  purgedKeys: string[]
  /** Set when some changes failed and should be sent again. */
  error: SyncError | null
}

/** A method that fails as a whole rejects with a `SyncError`. */
export interface SyncTransport {
  /** Later pulls and pushes fail if the account is no longer the one that this call returned. */
  getStatus(): Promise<TransportStatus>
  pullChanges(sinceToken: string | null): Promise<PullResult>
  pushChanges(changes: OutgoingChanges): Promise<PushResult>
  /** Calls `listener` when the server's records or the account may have changed. Returns the unsubscribe function. */
  addRemoteChangeListener(listener: () => void): () => void
}
