import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { test as baseTest, type Page } from '@playwright/test'

import { buildPopup } from '../../../scripts/buildPopup'
import { launchChromium } from '../../support/launchChromium'
import { createBrowserStandIn, createIosStyleScript, type PopupScenario } from '../../support/popupStandIn'

export interface PopupLayout {
  width: number
  height: number
  /** Selects the iOS sheet with this Dynamic Type size. Without it the layout is the Mac's popover. */
  iosFontSize?: number
}

export const POPUP_LAYOUTS = {
  mac: { width: 375, height: 600 },
  iphone: { width: 375, height: 400, iosFontSize: 17 },
  narrow: { width: 320, height: 400, iosFontSize: 17 },
  wide: { width: 430, height: 470, iosFontSize: 17 },
  largeText: { width: 320, height: 1500, iosFontSize: 34 },
} satisfies Record<string, PopupLayout>

type ShowScenario = (scenario: PopupScenario, layout: PopupLayout) => Promise<Page>

/** `showScenario` opens the built popup over a stand-in `browser`, and closes the previous one. */
export const test = baseTest.extend<object, { showScenario: ShowScenario }>({
  showScenario: [
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'siteguise-'))
      await buildPopup(directory)
      const context = await launchChromium('', null, { deviceScaleFactor: 2, reducedMotion: 'reduce' })
      let page: Page | undefined
      await provide(async (scenario, { iosFontSize, ...viewport }) => {
        await page?.close()
        page = await context.newPage()
        await page.setViewportSize(viewport)
        await page.addInitScript(createBrowserStandIn(scenario))
        if (iosFontSize) await page.addInitScript(createIosStyleScript(iosFontSize))
        await page.goto(`file://${directory}/popup/popup.html`)
        for (const selector of scenario.clicks ?? []) await page.dispatchEvent(selector, 'click')
        await page.getByText(scenario.expectedText).first().waitFor()
        return page
      })
      await context.close()
      await rm(directory, { recursive: true })
    },
    { scope: 'worker' },
  ],
})
