import type { BrowserApi, ScriptRegistration } from '../../extension/browserApi'

import { rejectFeature } from './headerRuleRestrictions'

const HOST_ONLY_PATTERN = /^(?:\*|https?):\/\/(?:\*|\[[\da-f:]+\]|(?:\*\.)?[^*/:[]+)\/\*$/
const WILDCARD_IP_PATTERN = /\/\/\*\.[\d.]+\//
const MAX_SLASH_COUNT = 48

function checkRegistration({ matches = [], excludeMatches }: ScriptRegistration): void {
  if (excludeMatches) rejectFeature('excludeMatches')
  for (const pattern of matches) {
    if (!HOST_ONLY_PATTERN.test(pattern) || WILDCARD_IP_PATTERN.test(pattern)) rejectFeature(`match pattern ${pattern}`)
  }
}

/** Encodes `index` in the number of slashes at the separators of `path`. */
function getPathVariant(path: string, index: number): string {
  const lastSeparatorOffset = path.lastIndexOf('/')
  let remainder = index
  return path.replace(/\//g, (_separator, offset: number) => {
    const digit = offset === lastSeparatorOffset ? remainder : remainder % MAX_SLASH_COUNT
    remainder = Math.floor(remainder / MAX_SLASH_COUNT)
    return '/'.repeat(digit + 1)
  })
}

/** Safari runs a repeated file each time. Chromium runs each URL once, so every repetition gets its own URL. */
export function adaptScripting(api: typeof chrome.scripting): BrowserApi['scripting'] {
  let installedPaths: Promise<Map<string, string[]>> | undefined

  async function readInstalledPaths(): Promise<Map<string, string[]>> {
    return new Map((await api.getRegisteredContentScripts()).map(({ id, js = [] }) => [id, js]))
  }

  async function assignUniquePaths(registrations: ScriptRegistration[]): Promise<ScriptRegistration[]> {
    registrations.forEach(checkRegistration)
    const pathsById = await (installedPaths ??= readInstalledPaths())
    for (const { id, js } of registrations) if (js) pathsById.delete(id)
    const usedPaths = new Set([...pathsById.values()].flat())
    const nextIndexes = new Map<string, number>()

    function allocatePath(path: string): string {
      if (!path.includes('/')) throw new Error(`path ${path} must be inside a directory`)
      let index = nextIndexes.get(path) ?? 0
      while (usedPaths.has(getPathVariant(path, index))) index++
      nextIndexes.set(path, index + 1)
      return getPathVariant(path, index)
    }

    return registrations.map(registration => {
      if (!registration.js) return registration
      const js = registration.js.map(allocatePath)
      pathsById.set(registration.id, js)
      return { ...registration, js }
    })
  }

  return {
    executeScript: api.executeScript.bind(api),
    async getRegisteredContentScripts() {
      const registrations = await api.getRegisteredContentScripts()
      return registrations.map(({ js = [], ...fields }) => ({
        ...fields,
        js: js.map(path => path.replace(/\/+/g, '/')),
      }))
    },
    registerContentScripts: async registrations => api.registerContentScripts(await assignUniquePaths(registrations)),
    updateContentScripts: async registrations => api.updateContentScripts(await assignUniquePaths(registrations)),
    async unregisterContentScripts({ ids }) {
      await api.unregisterContentScripts({ ids })
      for (const id of ids) (await installedPaths)?.delete(id)
    },
  }
}
