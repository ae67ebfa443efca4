import { startBackground } from '../../extension/background/startBackground'
import { createHttpContainer } from '../httpContainer'

import { createChromiumAdapter } from './chromiumAdapter'
import type { DevExtensionConfig } from './devExtensionConfig'

declare const DEV_CONFIG: DevExtensionConfig & { buildId: string }

const { serverOrigin, deviceId, quotas, buildId } = DEV_CONFIG

async function reloadIfRebuilt(): Promise<void> {
  const source = await (await fetch(chrome.runtime.getURL('background.js'))).text()
  if (!source.includes(buildId)) chrome.runtime.reload()
}

if (DEV_CONFIG.reloadsOnRebuild) {
  chrome.windows.onFocusChanged.addListener(reloadIfRebuilt)
  chrome.tabs.onUpdated.addListener(reloadIfRebuilt)
}

startBackground({
  browser: createChromiumAdapter(chrome, quotas),
  container: createHttpContainer(serverOrigin, deviceId),
  quotas,
})
