import type { Page } from '@playwright/test'

import { test as deviceTest, expect } from '../fixtures'

import { type AppServer, type OpenAppOptions, startAppServer } from './startAppServer'

export { expect, expectIdentity } from '../fixtures'

interface AppFixtures {
  appServer: AppServer
  /** Opens the app in the browser of `device`. An uncaught exception in any of its tabs fails the test. */
  openApp(options?: OpenAppOptions): Promise<Page>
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
})
