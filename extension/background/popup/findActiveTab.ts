import { toMatchTarget } from '../../../core/rules/matcher'
import type { BrowserApi } from '../../browserApi'
import type { PopupTab, TabProblem } from '../../messages'
import { ALL_WEBSITES } from '../../websiteAccess'

export async function findActiveTab(browser: BrowserApi, windowId?: number): Promise<PopupTab | TabProblem> {
  const [[tab], hasFullAccess] = await Promise.all([
    browser.tabs.query({ active: true, ...(windowId === undefined ? { currentWindow: true } : { windowId }) }),
    browser.permissions.contains({ origins: [ALL_WEBSITES] }),
  ])
  // Safari hides the URL of a tab that the extension cannot access.
  if (!tab?.url || tab.id === undefined) return hasFullAccess ? 'notWebsite' : 'noAccess'
  const target = toMatchTarget(tab.url)
  if (!target) return 'notWebsite'
  // A port makes a match pattern invalid in Safari.
  const originPattern = `${new URL(tab.url).protocol}//${target.host}/*`
  const hasAccess = hasFullAccess || (await browser.permissions.contains({ origins: [originPattern] }))
  return hasAccess ? { id: tab.id, url: tab.url, isPrivate: tab.incognito } : 'noAccess'
}
