import { buildExtension } from '../../scripts/buildExtension'
import { PRIMARY_DEVICE_ID, SERVER_ORIGIN } from '../addresses'
import { EXTENSION_DIRECTORY } from '../directories'

import { buildDevBackground } from './buildDevBackground'
import { CHROMIUM_QUOTAS } from './chromiumAdapter'

/** Runs as its own process, because the build imports source modules that Node would otherwise cache. */
async function buildDevExtension(): Promise<void> {
  await buildExtension(EXTENSION_DIRECTORY)
  await buildDevBackground(EXTENSION_DIRECTORY, {
    serverOrigin: SERVER_ORIGIN,
    deviceId: PRIMARY_DEVICE_ID,
    quotas: CHROMIUM_QUOTAS,
    isInteractive: true,
  })
}

void buildDevExtension()
