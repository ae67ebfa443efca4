import { randomUUID } from 'node:crypto'
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { ContainerError, type SharedContainer } from '../../core/storage/sharedContainer'

const VALID_PATH = /^[\w-]+(?:\/[\w-]+)?(?:\.json)?$/

async function ignoreMissingFile<Value>(operation: Promise<Value>): Promise<Value | null> {
  try {
    return await operation
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null
    throw error
  }
}

/** Stands in for the App Group directory. */
export function createDirectoryContainer(rootDirectory: string): SharedContainer {
  function resolvePath(containerPath: string): string {
    if (!VALID_PATH.test(containerPath)) throw new ContainerError('invalidPath', `path ${containerPath} is not allowed`)
    return path.join(rootDirectory, containerPath)
  }

  return {
    readFile: async containerPath => ignoreMissingFile(readFile(resolvePath(containerPath), 'utf8')),
    listFiles: async containerPath => (await ignoreMissingFile(readdir(resolvePath(containerPath)))) ?? [],
    deleteFile: async containerPath => rm(resolvePath(containerPath), { force: true }),
    async writeFile(containerPath, content) {
      const filePath = resolvePath(containerPath)
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`
      await mkdir(path.dirname(filePath), { recursive: true })
      await writeFile(temporaryPath, content)
      await rename(temporaryPath, filePath)
    },
  }
}
