import type { Frame, Page } from '@playwright/test'

/** Reads, from a test site page, the header that the server received and the value that the first inline script read. */
export function readReceivedIdentity(page: Page | Frame) {
  return page.evaluate(() => ({
    header: document.getElementById('header')?.textContent,
    firstScript: (window as { firstScript?: { userAgent: string } }).firstScript?.userAgent,
  }))
}
