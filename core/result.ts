export interface ValidationError {
  /** Shown to the user. */
  message: string
  /** The substring of the input that caused the error. */
  offendingPart?: string
}

export type Result<Value> = { ok: true; value: Value } | { ok: false; error: ValidationError }
