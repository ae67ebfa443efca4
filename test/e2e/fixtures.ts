import { test as baseTest, expect, type Page } from '@playwright/test'

import { type Device, type DeviceOptions, launchDevice } from '../support/launchDevice'
import { readReceivedIdentity } from '../support/readReceivedIdentity'
import { startTestServer, type TestServer } from '../support/testServer'

export { expect }

/** Each test has its own server, container and browser profile. Set options with `test.use({ deviceOptions })`. */
export const test = baseTest.extend<{ deviceOptions: DeviceOptions; server: TestServer; device: Device }>({
  deviceOptions: [{}, { option: true }],
  server: async ({}, provide) => {
    const server = await startTestServer()
    await provide(server)
    await server.close()
  },
  device: async ({ server, deviceOptions }, provide) => {
    const device = await launchDevice(server, deviceOptions)
    await provide(device)
    await device.close()
  },
})

/** Waits, across reloads, until the server and the first inline script of `page` both received `userAgent`. */
export async function expectIdentity(page: Page, userAgent: string) {
  await expect
    .poll(() => readReceivedIdentity(page).catch(() => null))
    .toEqual({ header: userAgent, firstScript: userAgent })
}
