import type { BrowserApi } from '../browserApi'

import { getSafariQuotas } from './headers/headerRuleLayout'
import { createNativeContainer } from './nativeContainer'
import { startBackground } from './startBackground'

declare const browser: BrowserApi & { declarativeNetRequest: { MAX_NUMBER_OF_DYNAMIC_AND_SESSION_RULES: number } }

startBackground({
  browser,
  container: createNativeContainer(browser.runtime),
  quotas: getSafariQuotas(browser.declarativeNetRequest.MAX_NUMBER_OF_DYNAMIC_AND_SESSION_RULES),
})
