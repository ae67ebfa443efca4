import type { KeyValueStorage } from '../../core/storage/keyValueStorage'

export function createMemoryStorage(items = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  }
}
