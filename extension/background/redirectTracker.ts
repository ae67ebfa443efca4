import pLimit from 'p-limit'

import { toMatchTarget } from '../../core/rules/matcher'
import type { BrowserApi } from '../browserApi'

interface TabNavigation {
  started?: { url: string; timeMs: number }
  committed?: { url: string; timeMs: number; sourceUrl?: string }
}

interface NavigationEvent {
  tabId: number
  frameId: number
  url: string
}

/** Safari reports no transition type, so a page that navigates this soon after its commit counts as a redirect. */
const CLIENT_REDIRECT_WINDOW_MS = 2000

const getStorageKey = (tabId: number): string => `navigation:${tabId}`

function isSameDocument(firstUrl: string, secondUrl: string): boolean {
  return toMatchTarget(firstUrl)?.url === toMatchTarget(secondUrl)?.url
}

function findSourceUrl({ started, committed }: TabNavigation, url: string): string | undefined {
  if (!started) return undefined
  if (!isSameDocument(started.url, url)) return started.url
  if (!committed) return undefined
  if (isSameDocument(committed.url, url)) return committed.sourceUrl
  return started.timeMs - committed.timeMs < CLIENT_REDIRECT_WINDOW_MS ? committed.url : undefined
}

/**
 * Records each tab's last pre-redirect URL in `storage.session`, which is never written to disk. Returns a function
 * that resolves to the URL that redirected `tabId` to `url`.
 */
export function startRedirectTracking(
  browser: BrowserApi,
): (tabId: number, url: string) => Promise<string | undefined> {
  const enqueueOperation = pLimit(1)

  async function readNavigation(tabId: number): Promise<TabNavigation> {
    const key = getStorageKey(tabId)
    return (await browser.storage.session.get<Record<string, TabNavigation>>(key))[key] ?? {}
  }

  function createListener(
    updateNavigation: (navigation: TabNavigation, url: string, timeMs: number) => TabNavigation,
  ): (event: NavigationEvent) => void {
    return ({ tabId, frameId, url }) => {
      if (frameId !== 0) return
      const timeMs = Date.now()
      void enqueueOperation(async () => {
        const navigation = updateNavigation(await readNavigation(tabId), url, timeMs)
        await browser.storage.session.set({ [getStorageKey(tabId)]: navigation })
      })
    }
  }

  browser.webNavigation.onBeforeNavigate.addListener(
    createListener((navigation, url, timeMs) => ({ ...navigation, started: { url, timeMs } })),
  )
  browser.webNavigation.onCommitted.addListener(
    createListener((navigation, url, timeMs) => ({
      committed: { url, timeMs, sourceUrl: findSourceUrl(navigation, url) },
    })),
  )
  browser.tabs.onRemoved.addListener(tabId => {
    void enqueueOperation(() => browser.storage.session.remove(getStorageKey(tabId)))
  })

  return async (tabId, url) => {
    const { committed } = await enqueueOperation(() => readNavigation(tabId))
    return committed && isSameDocument(committed.url, url) ? committed.sourceUrl : undefined
  }
}
