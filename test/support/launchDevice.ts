import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { type Browser, type BrowserContextOptions, chromium, type Page } from '@playwright/test'

import { createRuleStore } from '../../core/storage/ruleStore'
import { createProfile, getExtensionId } from '../../dev/chromium'
import { buildDevBackground } from '../../dev/extension/buildDevBackground'
import { CHROMIUM_QUOTAS } from '../../dev/extension/chromiumAdapter'
import { createDirectoryContainer } from '../../dev/server/directoryContainer'
import type { RuleQuotas } from '../../extension/background/headers/headerRuleLayout'
import { buildExtension } from '../../scripts/buildExtension'

import { launchChromium } from './launchChromium'
import { buildSnapshot, type SnapshotFields } from './records'
import type { TestServer } from './testServer'
import { waitUntil } from './waitUntil'

export interface DeviceOptions {
  deviceId?: string
  /** Loads the unmodified production build, which has no container to reach. */
  isProduction?: boolean
  quotas?: RuleQuotas
  contextOptions?: BrowserContextOptions
}

export type Device = Awaited<ReturnType<typeof launchDevice>>

/** Chromium with the extension, on its own container of `server`. */
export async function launchDevice(server: TestServer, options: DeviceOptions = {}) {
  const { deviceId = 'a', quotas = CHROMIUM_QUOTAS } = options
  const extensionDirectory = path.join(server.directory, `extension-${deviceId}`)
  const profileDirectory = path.join(server.directory, `profile-${deviceId}`)
  const container = createDirectoryContainer(path.join(server.devicesDirectory, deviceId))
  const ruleStore = createRuleStore(container)

  await buildExtension(extensionDirectory)
  if (!options.isProduction) {
    await buildDevBackground(extensionDirectory, {
      serverOrigin: server.origin,
      deviceId,
      quotas,
      isInteractive: false,
    })
  }
  const extensionId = getExtensionId(extensionDirectory)
  const extensionOrigin = `chrome-extension://${extensionId}`
  await createProfile(profileDirectory, { extensions: { settings: { [extensionId]: { incognito: true } } } })

  async function startBrowser() {
    const context = await launchChromium(profileDirectory, extensionDirectory, options.contextOptions)
    await waitUntil('the background starts', () => context.serviceWorkers()[0])
    const extensionPage = context.pages()[0]!
    await extensionPage.goto(`${extensionOrigin}/manifest.json`)
    return { context, extensionPage }
  }

  let popupConnection: Browser | undefined
  const device = {
    /** `extensionPage` is a tab of the extension's origin. It can call the extension API while the background is stopped. */
    ...(await startBrowser()),
    deviceId,
    extensionDirectory,
    extensionOrigin,
    container,
    ruleStore,

    getBackground: () => waitUntil('the background runs', () => device.context.serviceWorkers().at(-1)),

    /** Wakes the background, waits until its update queue has installed its data, and triggers a refresh. */
    async waitForInstallation() {
      await waitUntil('the background answers', () =>
        device.extensionPage.evaluate(() => chrome.runtime.sendMessage({ type: 'popup/retry' }).catch(() => null)),
      )
    },

    /** Writes a snapshot as the app would, and waits until the browser enforces it. */
    async publishSnapshot(fields: SnapshotFields) {
      const snapshot = buildSnapshot(fields)
      await ruleStore.writeSnapshot(snapshot)
      await device.waitForInstallation()
      await waitUntil('the extension caches the snapshot', () =>
        device.extensionPage.evaluate(
          async revision =>
            (await chrome.storage.local.get<{ snapshot?: { revision: string } }>('snapshot')).snapshot?.revision ===
            revision,
          snapshot.revision,
        ),
      )
      await device.waitForInstallation()
    },

    /** Opens `url` in a new foreground tab. */
    async openPage(url: string) {
      const page = await device.context.newPage()
      await page.goto(url)
      return page
    },

    /** Opens the real toolbar popup over the active tab, closing an open one first. */
    async openPopup(windowId?: number): Promise<Page> {
      await device.closePopup()
      await device.extensionPage.evaluate(id => chrome.action.openPopup({ windowId: id }), windowId)
      // Playwright lists the popup only on a connection that is made after it opened.
      const [port] = (await readFile(path.join(profileDirectory, 'DevToolsActivePort'), 'utf8')).split('\n')
      popupConnection = await chromium.connectOverCDP(`http://127.0.0.1:${port}`)
      return waitUntil('the popup opens', findPopup)
    },

    async closePopup() {
      await findPopup()?.close()
      await popupConnection?.close()
      popupConnection = undefined
    },

    async stopBackground() {
      const session = await device.context.newCDPSession(device.extensionPage)
      let hasStopped = false
      session.on('ServiceWorker.workerVersionUpdated', ({ versions }) => {
        hasStopped ||= versions.some(({ runningStatus }) => runningStatus === 'stopped')
      })
      await session.send('ServiceWorker.enable')
      await waitUntil('the background stops', async () => {
        await session.send('ServiceWorker.stopAllWorkers')
        return hasStopped
      })
      await session.detach()
    },

    /** Keeps the profile, and replaces `context` and `extensionPage`. */
    async restartBrowser() {
      await device.close()
      Object.assign(device, await startBrowser())
    },

    async close() {
      await popupConnection?.close()
      popupConnection = undefined
      await device.context.close()
    },
  }

  function findPopup() {
    const pages = popupConnection?.contexts().flatMap(context => context.pages())
    return pages?.find(page => page.url().startsWith(`${extensionOrigin}/popup/`))
  }

  await device.waitForInstallation()
  return device
}
