import type { PopupModel } from './model'

async function readUserAgent(tabId: number, world: 'MAIN' | 'ISOLATED'): Promise<unknown> {
  const [frame] = await browser.scripting.executeScript({
    target: { tabId },
    world,
    injectImmediately: true,
    func: () => navigator.userAgent,
  })
  return frame?.result
}

/** The isolated world has the tab's real value, which differs from the popup's after Request Desktop Website. */
export async function readPage(tabId: number): Promise<PopupModel['page']> {
  const [userAgent, realUserAgent] = await Promise.all([
    readUserAgent(tabId, 'MAIN'),
    readUserAgent(tabId, 'ISOLATED'),
  ]).catch(() => [])
  return typeof userAgent === 'string' && typeof realUserAgent === 'string'
    ? { userAgent, realUserAgent }
    : 'unavailable'
}
