import { toMatchTarget } from '../../core/rules/matcher'
import type { PopupTab } from '../messages'
import { ALL_WEBSITES } from '../websiteAccess'

import type { Blocker } from './model'

export async function findActiveTab(): Promise<PopupTab | Blocker> {
  const [[tab], hasFullAccess] = await Promise.all([
    browser.tabs.query({ active: true, currentWindow: true }),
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

/** Safari may resolve this call after enabling only per-site prompts, so the caller checks the access again. */
export async function requestFullAccess(): Promise<void> {
  await browser.permissions.request({ origins: [ALL_WEBSITES] }).catch(() => false)
}
