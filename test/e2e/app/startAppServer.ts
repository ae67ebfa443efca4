import { existsSync } from 'node:fs'

import { serveStatic } from '@hono/node-server/serve-static'
import type { BrowserContext } from '@playwright/test'
import { Hono } from 'hono'

import type { DeviceKind } from '../../../app/services/appServices'
import { createRuleStore } from '../../../core/storage/ruleStore'
import { PRIMARY_DEVICE_ID } from '../../../dev/addresses'
import { createHttpContainer } from '../../../dev/httpContainer'
import { listenOnLoopback } from '../../../dev/server/listenOnLoopback'
import { buildSnapshot, type SnapshotFields } from '../../support/records'
import type { TestServer } from '../../support/testServer'

import { APP_EXPORT_DIRECTORY } from './exportApp'

const VIEWPORTS = {
  iphone: { width: 390, height: 844 },
  ipad: { width: 820, height: 1180 },
  mac: { width: 1280, height: 800 },
}

export interface OpenAppOptions {
  /**
   * Written to the container before the device's first launch, with onboarding done unless `settings` says otherwise.
   * Without it the app opens as the device left it: on a new device, at onboarding.
   */
  data?: SnapshotFields
  /** Another id is a second device, with its own container and storage and the same iCloud account. */
  deviceId?: string
  kind?: DeviceKind
  /** Defaults to the size of `kind`. */
  viewport?: { width: number; height: number }
  colorScheme?: 'light' | 'dark'
  /** `/rules` opens the Rules screen. */
  path?: string
}

export type AppServer = Awaited<ReturnType<typeof startAppServer>>

/** Serves the result of `exportApp` on an ephemeral port. Its pages use the containers and iCloud of `server`. */
export async function startAppServer(server: TestServer) {
  if (!existsSync(APP_EXPORT_DIRECTORY)) throw new Error(`${APP_EXPORT_DIRECTORY} does not exist; run exportApp first`)
  const routes = new Hono().use(
    serveStatic({ root: APP_EXPORT_DIRECTORY }),
    serveStatic({ root: APP_EXPORT_DIRECTORY, path: 'index.html' }),
  )
  const { port, close } = await listenOnLoopback(routes, 0)
  const origin = `http://localhost:${port}`

  /** Opens the app in a new tab of `context` and waits for its first screen. */
  async function openApp(context: BrowserContext, options: OpenAppOptions = {}) {
    const { data, deviceId = PRIMARY_DEVICE_ID, kind = 'iphone', viewport = VIEWPORTS[kind], path = '/' } = options
    if (data) {
      const snapshot = buildSnapshot({ ...data, settings: { onboardingDone: true, ...data.settings } })
      await createRuleStore(createHttpContainer(server.origin, deviceId)).writeSnapshot(snapshot)
    }
    const page = await context.newPage()
    await page.setViewportSize(viewport)
    await page.emulateMedia({ colorScheme: options.colorScheme })
    await page.goto(`${origin}${path}?${new URLSearchParams({ server: server.origin, device: deviceId, kind })}`)
    await page.getByRole('heading').first().waitFor()
    return page
  }

  return { origin, openApp, close }
}
