import * as v from 'valibot'

/**
 * The App Group directory that the app and the extension share. A path is `name.json` or `directory/name.json`.
 * Every method rejects when the operation did not complete, so a failure never reads as an empty container.
 */
export interface SharedContainer {
  /** Resolves to null when the file does not exist. */
  readFile(path: string): Promise<string | null>
  /** Replaces the file atomically and creates its directory. */
  writeFile(path: string, content: string): Promise<void>
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>
  /** Resolves to file names, or to an empty list when the directory does not exist. */
  listFiles(path: string): Promise<string[]>
}

export const ContainerRequestSchema = v.variant('type', [
  v.object({ type: v.picklist(['readFile', 'deleteFile', 'listFiles']), path: v.string() }),
  v.object({ type: v.literal('writeFile'), path: v.string(), content: v.string() }),
])

const CONTAINER_ERROR_CODES = ['invalidRequest', 'invalidPath', 'containerUnavailable', 'ioFailure'] as const

const ContainerResponseSchema = v.variant('ok', [
  v.object({ ok: v.literal(true), content: v.optional(v.string()), fileNames: v.optional(v.array(v.string())) }),
  v.object({ ok: v.literal(false), errorCode: v.picklist(CONTAINER_ERROR_CODES), errorMessage: v.string() }),
])

export type ContainerRequest = v.InferOutput<typeof ContainerRequestSchema>
export type ContainerResponse = v.InferOutput<typeof ContainerResponseSchema>
export type ContainerErrorCode = (typeof CONTAINER_ERROR_CODES)[number]

export class ContainerError extends Error {
  readonly code: ContainerErrorCode

  constructor(code: ContainerErrorCode, message: string) {
    super(message)
    this.code = code
  }
}

/** A container over any transport that exchanges one JSON `ContainerRequest` for one JSON `ContainerResponse`. */
export function createMessageContainer(sendMessage: (requestJson: string) => Promise<string>): SharedContainer {
  async function sendRequest(request: ContainerRequest): Promise<ContainerResponse & { ok: true }> {
    const response = v.parse(ContainerResponseSchema, JSON.parse(await sendMessage(JSON.stringify(request))))
    if (response.ok) return response
    throw new ContainerError(response.errorCode, `${request.type} failed for ${request.path}: ${response.errorMessage}`)
  }

  return {
    readFile: async path => (await sendRequest({ type: 'readFile', path })).content ?? null,
    writeFile: async (path, content) => void (await sendRequest({ type: 'writeFile', path, content })),
    deleteFile: async path => void (await sendRequest({ type: 'deleteFile', path })),
    listFiles: async path => (await sendRequest({ type: 'listFiles', path })).fileNames ?? [],
  }
}
