import type { Page } from '@playwright/test'

/** Makes writes to the app's own storage fail as on a full disk. Resolves to the function that restores them. */
export async function failLocalWrites(app: Page) {
  const originalPut = await app.evaluateHandle(() => IDBObjectStore.prototype.put)
  await app.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The storage quota is exceeded', 'QuotaExceededError')
    }
  })
  return () => originalPut.evaluate(put => void (IDBObjectStore.prototype.put = put))
}
