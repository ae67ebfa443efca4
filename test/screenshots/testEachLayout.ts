import { expect, type Page, test } from '@playwright/test'

import { MAX_HEADER_FONT_SCALE, TEXT_STYLES } from '../../app/theme'
import type { ExtensionStatus } from '../../core/storage/containerFiles'
import { PRIMARY_DEVICE_ID } from '../../dev/addresses'
import type { DeviceSettings } from '../../dev/cloud/fakeCloud'
import { createHttpContainer } from '../../dev/httpContainer'
import { type OpenAppOptions, startAppServer } from '../e2e/app/startAppServer'
import { writeExtensionStatus } from '../support/extensionStatus'
import { launchChromium } from '../support/launchChromium'
import { startTestServer } from '../support/testServer'

import { captureState } from './captureState'

const LAYOUTS: Record<string, OpenAppOptions & { fontScale?: number }> = {
  phone: { kind: 'iphone' },
  tablet: { kind: 'ipad' },
  desktop: { kind: 'mac' },
  narrow: { kind: 'iphone', viewport: { width: 320, height: 568 } },
  'large-text': { kind: 'iphone', fontScale: 2 },
}

/** Emulates Dynamic Type, which a browser lacks, by overriding the inline size of each text style. */
function createFontScaleCss(fontScale: number) {
  const rules = Object.values(TEXT_STYLES).map(
    ({ fontFamily, fontSize, lineHeight }) => `[style*="${fontFamily}"][style*="font-size: ${fontSize}px"]:not(svg *) {
      font-size: calc(${fontSize}px * var(--font-scale, ${fontScale})) !important;
      line-height: calc(${lineHeight}px * var(--font-scale, ${fontScale})) !important;
    }`,
  )
  return [...rules, `h1 { --font-scale: ${MAX_HEADER_FONT_SCALE} }`].join('\n')
}

/** A browser without the extension, so that each test controls the extension's status file. */
async function startScene(layoutName: string) {
  const { fontScale, ...layout } = LAYOUTS[layoutName]!
  const server = await startTestServer()
  const appServer = await startAppServer(server)
  const context = await launchChromium('', null, {
    reducedMotion: 'reduce',
    deviceScaleFactor: layoutName === 'phone' ? 2 : 1,
  })
  context.setDefaultTimeout(30_000)
  const container = createHttpContainer(server.origin, PRIMARY_DEVICE_ID)

  return {
    server,
    context,
    container,
    async openApp(options: OpenAppOptions = {}) {
      const app = await appServer.openApp(context, { ...layout, ...options })
      if (fontScale) await app.addStyleTag({ content: createFontScaleCss(fontScale) })
      return app
    },
    /** Waits for `expectedText` and scrolls to it before the capture. */
    async captureScreen(app: Page, name: string, expectedText: string | RegExp) {
      const text = app.getByText(expectedText).filter({ visible: true }).last()
      await text.scrollIntoViewIfNeeded()
      await expect(text).toBeInViewport()
      await captureState(app, `${layoutName}/${name}`)
    },
    writeStatus: (fields?: Partial<ExtensionStatus>) => writeExtensionStatus(container, fields),
    async configureCloud(settings: Partial<DeviceSettings>) {
      const url = `${server.origin}/cloud/devices/${PRIMARY_DEVICE_ID}/settings`
      await fetch(url, { method: 'POST', body: new URLSearchParams(settings) })
    },
    async close() {
      await context.close()
      appServer.close()
      await server.close()
    },
  }
}

/** Declares one test for each layout. */
export function testEachLayout(
  title: string,
  runScene: (scene: Awaited<ReturnType<typeof startScene>>) => Promise<void>,
) {
  for (const layoutName of Object.keys(LAYOUTS)) {
    test(`${title} @${layoutName}`, async () => {
      const scene = await startScene(layoutName)
      await runScene(scene).finally(scene.close)
    })
  }
}
