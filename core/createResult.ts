import type { Result } from './result'

export function createSuccess<Value>(value: Value): Result<Value> {
  return { ok: true, value }
}

export function createFailure(message: string, offendingPart?: string): Result<never> {
  return { ok: false, error: offendingPart === undefined ? { message } : { message, offendingPart } }
}
