import pTimeout from 'p-timeout'

import type { BrowserApi } from '../../browserApi'

/** A reload that fails, or that the user cancels, never commits. */
const COMMIT_TIMEOUT_MS = 3000

/**
 * Returns a function that reloads a tab without the cache. A browser can drop a reload as the duplicate of one in
 * progress, whose request had the previous identity, so each reload waits for the commit of the one before it.
 */
export function createTabReloader(browser: BrowserApi): (tabId: number) => Promise<void> {
  const reloadsByTabId = new Map<number, { onCommit?: () => void; mustRepeat?: boolean }>()

  browser.webNavigation.onCommitted.addListener(({ tabId, frameId }) => {
    if (frameId === 0) reloadsByTabId.get(tabId)?.onCommit?.()
  })

  return async function reloadTab(tabId) {
    const reload = reloadsByTabId.get(tabId) ?? {}
    reload.mustRepeat = reloadsByTabId.has(tabId)
    if (reload.mustRepeat) return
    reloadsByTabId.set(tabId, reload)
    const committed = new Promise<void>(resolve => (reload.onCommit = resolve))
    try {
      await browser.tabs.reload(tabId, { bypassCache: true })
      await pTimeout(committed, { milliseconds: COMMIT_TIMEOUT_MS, message: false })
    } finally {
      reloadsByTabId.delete(tabId)
    }
    if (reload.mustRepeat) await reloadTab(tabId)
  }
}
