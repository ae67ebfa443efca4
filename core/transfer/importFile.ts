import * as v from 'valibot'

import { createFailure, createSuccess } from '../createResult'
import type { Result, ValidationError } from '../result'
import { PRODUCT_NAME } from '../strings'

import { EXPORT_FORMAT, EXPORT_FORMAT_VERSION } from './exportFile'

const MAX_IMPORT_MEGABYTES = 50
/** Apple's file browsers count a megabyte as 1,000,000 bytes. */
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000

export interface ImportFile {
  identities: unknown[]
  rules: unknown[]
}

const FormatSchema = v.nullish(v.pipe(v.string(), v.trim(), v.toLowerCase(), v.value(EXPORT_FORMAT)))

const NewerFileSchema = v.object({
  format: FormatSchema,
  formatVersion: v.pipe(v.union([v.number(), v.string()]), v.toNumber(), v.gtValue(EXPORT_FORMAT_VERSION)),
})

const FileSchema = v.pipe(
  v.object({
    format: FormatSchema,
    identities: v.nullish(v.array(v.unknown())),
    rules: v.nullish(v.array(v.unknown())),
  }),
  v.check(({ identities, rules }) => Boolean(identities ?? rules)),
)

/** Call this with the size that the file picker reports, before reading the file. */
export function validateImportSize(byteCount: number): ValidationError | null {
  if (byteCount <= MAX_IMPORT_BYTES) return null
  return { message: `This file is larger than the limit of ${MAX_IMPORT_MEGABYTES} MB.` }
}

/** Parses an export, or a bare array of rules, without validating its entries. */
export function parseImportFile(content: string): Result<ImportFile> {
  const sizeError = validateImportSize(content.length)
  if (sizeError) return { ok: false, error: sizeError }
  // `trim` also removes a byte-order mark.
  const text = content.trim()
  if (!text) return createFailure('This file is empty.')

  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text)
  if (!json.success) {
    // `received` is the parser's message in quotes, which can cite several lines of the file.
    const reason = json.issues[0].received.slice(1, -1).replace(/\s+/g, ' ')
    return createFailure(`This file is not valid JSON (${reason}).`)
  }
  if (Array.isArray(json.output)) return createSuccess({ identities: [], rules: json.output })
  if (v.is(NewerFileSchema, json.output)) {
    return createFailure(`This file is from a newer version of ${PRODUCT_NAME}. Update the app to import it.`)
  }
  const file = v.safeParse(FileSchema, json.output)
  if (!file.success) return createFailure(`This file is not a ${PRODUCT_NAME} export or a list of rules.`)
  return createSuccess({ identities: file.output.identities ?? [], rules: file.output.rules ?? [] })
}
