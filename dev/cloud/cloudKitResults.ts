import type { CloudKitErrorCode, CloudKitResult } from '../../core/sync/cloudKitModule'

export function createCloudSuccess<Value>(value: Value): CloudKitResult<Value> {
  return { ok: true, value }
}

export function createCloudFailure(code: CloudKitErrorCode, retryAfterSeconds?: number): CloudKitResult<never> {
  return { ok: false, error: { code, message: `Simulated ${code}`, retryAfterSeconds } }
}
