import type { BrowserFamily } from '../../core/identities/identity'
import { toMatchTarget } from '../../core/rules/matcher'
import { type Policy, resolveIdentity } from '../../core/rules/policy'
import type { BrowserApi } from '../browserApi'

const BADGE_TEXTS: Record<BrowserFamily, string> = {
  chrome: 'Ch',
  firefox: 'Fx',
  edge: 'Ed',
  safari: 'Sa',
  other: 'UA',
}

/** Keeps each tab's badge current as it navigates. Returns a function that updates the active tabs after an edit. */
export function startBadgeUpdates(browser: BrowserApi, getPolicy: () => Promise<Policy>): () => Promise<void> {
  async function updateBadge({ id, url }: chrome.tabs.Tab): Promise<void> {
    const target = toMatchTarget(url ?? '')
    const identity = target && resolveIdentity(await getPolicy(), target)
    const text = identity ? BADGE_TEXTS[identity.browser] : ''
    // The call rejects when the tab has closed in the meantime.
    await browser.action.setBadgeText({ tabId: id, text }).catch(() => undefined)
  }

  async function updateActiveBadges(): Promise<void> {
    await Promise.all((await browser.tabs.query({ active: true })).map(updateBadge))
  }

  browser.tabs.onActivated.addListener(updateActiveBadges)
  browser.tabs.onUpdated.addListener((_tabId, change, tab) => {
    if (change.url || change.status) void updateBadge(tab)
  })
  return updateActiveBadges
}
