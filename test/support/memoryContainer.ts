import { createRuleStore } from '../../core/storage/ruleStore'
import type { SharedContainer } from '../../core/storage/sharedContainer'

export function createMemoryContainer(files = new Map<string, string>()): SharedContainer {
  return {
    readFile: async path => files.get(path) ?? null,
    writeFile: async (path, content) => void files.set(path, content),
    deleteFile: async path => void files.delete(path),
    listFiles: async directory =>
      [...files.keys()].filter(path => path.startsWith(`${directory}/`)).map(path => path.slice(directory.length + 1)),
  }
}

export function createMemoryRuleStore() {
  const files = new Map<string, string>()
  const container = createMemoryContainer(files)
  return { files, container, ruleStore: createRuleStore(container) }
}
