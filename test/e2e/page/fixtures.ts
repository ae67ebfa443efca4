import { test as baseTest, type Frame, type Page } from '@playwright/test'

import { type Device, type DeviceOptions, launchDevice } from '../../support/launchDevice'
import { PROBE_HTML } from '../../support/navigatorProbe'
import { startTestServer, type TestServer } from '../../support/testServer'

export const { expect } = baseTest

/**
 * The tests of one worker share a browser, and each publishes its own snapshot. `/probe` serves `PROBE_HTML` on every
 * host. An uncaught exception in `page` fails the test.
 */
export const test = baseTest.extend<object, { deviceOptions: DeviceOptions; server: TestServer; device: Device }>({
  deviceOptions: [{}, { option: true, scope: 'worker' }],
  server: [
    async ({}, provide) => {
      const server = await startTestServer()
      server.addPage('/probe', PROBE_HTML)
      await provide(server)
      await server.close()
    },
    { scope: 'worker' },
  ],
  device: [
    async ({ server, deviceOptions }, provide) => {
      const device = await launchDevice(server, deviceOptions)
      await provide(device)
      await device.close()
    },
    { scope: 'worker' },
  ],
  page: async ({ device }, provide) => {
    const page = await device.context.newPage()
    const errors: Error[] = []
    page.on('pageerror', error => errors.push(error))
    await provide(page)
    await page.close()
    expect(errors).toEqual([])
  },
})

export function readFirstValues(frame: Page | Frame) {
  return frame.evaluate<Record<string, unknown>>('firstValues')
}

export function readCurrentValues(frame: Page | Frame) {
  return frame.evaluate<Record<string, unknown>>('readValues(window)')
}
