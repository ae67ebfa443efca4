import { APP_ORIGIN, SERVER_ORIGIN, SITE_ORIGIN } from '../addresses'

/** Chromium cancels the navigations on its command line when it loads the extension, so the extension opens the tabs. */
async function openInitialTabs(): Promise<void> {
  // Only a tab with a website exposes its URL.
  if ((await chrome.tabs.query({})).some(tab => tab.url)) return
  await chrome.tabs.update({ url: SITE_ORIGIN })
  for (const url of [APP_ORIGIN, SERVER_ORIGIN]) await chrome.tabs.create({ url, active: false })
}

/** The behaviour that `npm run dev` has and the tests do not. */
export function startInteractiveMode(buildId: string): void {
  async function reloadIfRebuilt(): Promise<void> {
    const source = await (await fetch(chrome.runtime.getURL('background.js'))).text()
    // During a rebuild the file briefly holds the production entry, which has no server origin.
    if (source.includes(SERVER_ORIGIN) && !source.includes(buildId)) chrome.runtime.reload()
  }

  chrome.windows.onFocusChanged.addListener(reloadIfRebuilt)
  chrome.tabs.onActivated.addListener(reloadIfRebuilt)
  void openInitialTabs()
}
