import { startBackground } from '../../extension/background/startBackground'
import { createHttpContainer } from '../httpContainer'

import { createChromiumAdapter } from './chromiumAdapter'
import type { DevExtensionConfig } from './devExtensionConfig'
import { startInteractiveMode } from './interactiveMode'

declare const DEV_CONFIG: DevExtensionConfig & { buildId: string }

const { serverOrigin, deviceId, quotas, isInteractive, buildId } = DEV_CONFIG

if (isInteractive) startInteractiveMode(buildId)

startBackground({
  browser: createChromiumAdapter(chrome, quotas),
  container: createHttpContainer(serverOrigin, deviceId),
  quotas,
})
