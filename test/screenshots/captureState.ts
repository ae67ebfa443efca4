import path from 'node:path'

import { expect, type Page } from '@playwright/test'

import { PROJECT_DIRECTORY } from '../../scripts/bundleOptions'
import { findViolations } from '../support/findViolations'

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots')

/** Saves `page` as build/screenshots/`name`-light.png and -dark.png, and checks both appearances with axe. */
export async function captureState(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await saveStableScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`))
    expect.soft(await findViolations(page), `axe violations in ${name}-${colorScheme}`).toEqual([])
  }
}

/** Script-driven animations have ended when two consecutive screenshots are equal. */
async function saveStableScreenshot(page: Page, filePath: string) {
  let screenshot = await page.screenshot()
  await expect(async () => {
    const previousScreenshot = screenshot
    screenshot = await page.screenshot({ path: filePath })
    expect(screenshot.equals(previousScreenshot)).toBe(true)
  }).toPass({ intervals: [50] })
}
