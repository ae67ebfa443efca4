import pTimeout from 'p-timeout'

import type { CloudKitError, CloudKitErrorCode, CloudKitModule, CloudKitResult } from './cloudKitModule'
import { SyncError, type SyncFailureReason } from './syncTransport'

export const CALL_TIMEOUT_MS = 60_000

const TIMEOUT_RESULT: CloudKitResult<never> = {
  ok: false,
  error: { code: 'networkFailure', message: `CloudKit did not respond within ${CALL_TIMEOUT_MS} ms` },
}

export interface CloudKitSession {
  cloudKit: CloudKitModule
  /** Rejects when the signed-in account is no longer the one that the sync cycle started with. */
  verifyAccount(): Promise<void>
}

const FAILURE_REASONS: Record<CloudKitErrorCode, SyncFailureReason> = {
  accountTemporarilyUnavailable: 'offline',
  networkFailure: 'offline',
  networkUnavailable: 'offline',
  serverResponseLost: 'offline',
  requestRateLimited: 'busy',
  serviceUnavailable: 'busy',
  zoneBusy: 'busy',
  // The next cycle's pull resolves these four.
  changeTokenExpired: 'busy',
  serverRecordChanged: 'busy',
  unknownItem: 'busy',
  zoneNotFound: 'busy',
  notAuthenticated: 'signedOut',
  quotaExceeded: 'quotaExceeded',
  userDeletedZone: 'cloudDataDeleted',
  limitExceeded: 'unknown',
  unknown: 'unknown',
}

export class CloudKitFailure extends SyncError {
  readonly code: CloudKitErrorCode

  constructor({ code, message, retryAfterSeconds }: CloudKitError) {
    super(FAILURE_REASONS[code], `${code}: ${message}`, retryAfterSeconds ? retryAfterSeconds * 1000 : null)
    this.code = code
  }
}

export function hasErrorCode(error: unknown, ...codes: CloudKitErrorCode[]): boolean {
  return error instanceof CloudKitFailure && codes.includes(error.code)
}

/** Returns the value of `result`, or throws its `CloudKitFailure`. */
export function unwrapResult<Value>(result: CloudKitResult<Value> | undefined): Value {
  if (result?.ok) return result.value
  throw new CloudKitFailure(result?.error ?? { code: 'unknown', message: 'The response has no result for a record' })
}

export async function awaitCall<Value>(call: Promise<CloudKitResult<Value>>): Promise<Value> {
  return unwrapResult(await pTimeout(call, { milliseconds: CALL_TIMEOUT_MS, fallback: () => TIMEOUT_RESULT }))
}

/** Like `unwrapResult`, but returns null for a record that does not exist. */
export function unwrapOptionalResult<Value>(result: CloudKitResult<Value> | undefined): Value | null {
  return result?.ok === false && result.error.code === 'unknownItem' ? null : unwrapResult(result)
}
