import type { Page } from '@playwright/test'

/** Loads `url` in `page` and returns the distinct URLs of the extension files that it parsed. */
export async function listInjectedScripts(page: Page, url: string) {
  const session = await page.context().newCDPSession(page)
  const scriptUrls = new Set<string>()
  session.on('Debugger.scriptParsed', script => scriptUrls.add(script.url))
  await session.send('Debugger.enable')
  // Enabling the debugger reports the scripts of the previous document.
  scriptUrls.clear()
  await page.goto(url)
  await session.send('Debugger.disable')
  await session.detach()
  return [...scriptUrls].filter(scriptUrl => scriptUrl.startsWith('chrome-extension:'))
}
