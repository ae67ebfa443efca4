import type { BrowserApi } from '../browserApi'

/** The app cannot notify the extension, so each event that can follow an edit in the app requests a refresh. */
export function addRefreshTriggers(browser: BrowserApi, requestRefresh: () => void): void {
  browser.runtime.onInstalled.addListener(requestRefresh)
  browser.runtime.onStartup.addListener(requestRefresh)
  browser.windows.onFocusChanged.addListener(requestRefresh)
  browser.tabs.onActivated.addListener(requestRefresh)
  browser.permissions.onAdded.addListener(requestRefresh)
  browser.permissions.onRemoved.addListener(requestRefresh)
  browser.webNavigation.onBeforeNavigate.addListener(({ frameId }) => {
    if (frameId === 0) requestRefresh()
  })
}
