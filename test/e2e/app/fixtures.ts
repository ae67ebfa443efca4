import type { Page } from '@playwright/test'

import { readReceivedIdentity } from '../../support/readReceivedIdentity'
import { test as deviceTest, expect } from '../fixtures'

import { type AppServer, type OpenAppOptions, startAppServer } from './startAppServer'

export { expect, expectIdentity } from '../fixtures'

interface AppFixtures {
  appServer: AppServer
  /** Opens the app in the browser of `device`. An uncaught exception in any of its tabs fails the test. */
  openApp(options?: OpenAppOptions): Promise<Page>
  /** Visits the test site in another tab until its server and its first script both receive `userAgent`. */
  expectSiteIdentity(host: string, userAgent: string, urlPath?: string): Promise<void>
}

export const test = deviceTest.extend<AppFixtures>({
  appServer: async ({ server }, provide) => {
    const appServer = await startAppServer(server)
    await provide(appServer)
    appServer.close()
  },
  openApp: async ({ appServer, device }, provide) => {
    const errors: Error[] = []
    device.context.on('weberror', webError => errors.push(webError.error()))
    await provide(options => appServer.openApp(device.context, { deviceId: device.deviceId, ...options }))
    expect(errors).toEqual([])
  },
  expectSiteIdentity: async ({ server, device }, provide) => {
    await provide(async (host, userAgent, urlPath) => {
      const page = await device.context.newPage()
      // The app cannot notify the extension, which reads the container after a tab switch or a navigation.
      await expect(async () => {
        await page.goto(server.getSiteUrl(host, urlPath))
        expect(await readReceivedIdentity(page)).toEqual({ header: userAgent, firstScript: userAgent })
      }).toPass({ timeout: 15_000 })
      await page.close()
    })
  },
})
