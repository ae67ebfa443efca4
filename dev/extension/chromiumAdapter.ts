import type { RuleQuotas } from '../../extension/background/headers/headerRuleLayout'
import type { BrowserApi } from '../../extension/browserApi'

import { adaptHeaderRules } from './adaptHeaderRules'
import { adaptScripting } from './adaptScripting'
import { rejectFeature } from './headerRuleRestrictions'

export const CHROMIUM_QUOTAS: RuleQuotas = { maxRuleCount: 5000, maxRegexRuleCount: 1000 }

function overrideMembers<Namespace extends object>(namespace: Namespace, members: object): Namespace {
  return { ...namespace, ...members }
}

/** Makes Chromium's extension API behave as Safari's does, and throws on each call that would fail in Safari. */
export function createChromiumAdapter(api: typeof chrome, quotas: RuleQuotas): BrowserApi {
  return {
    runtime: api.runtime,
    storage: api.storage,
    tabs: api.tabs,
    windows: api.windows,
    declarativeNetRequest: adaptHeaderRules(api.declarativeNetRequest, quotas.maxRuleCount),
    scripting: adaptScripting(api.scripting),
    action: overrideMembers(api.action, { setBadgeBackgroundColor: () => rejectFeature('setBadgeBackgroundColor') }),
    permissions: overrideMembers(api.permissions, {
      async contains({ origins = [] }: chrome.permissions.Permissions): Promise<boolean> {
        const originWithPort = origins.find(origin => /:\d+\//.test(origin))
        if (originWithPort) rejectFeature(`match pattern ${originWithPort}`)
        return !origins.includes('<all_urls>') && api.permissions.contains({ origins })
      },
    }),
    webNavigation: overrideMembers(api.webNavigation, {
      onCommitted: {
        addListener(listener: (details: object) => void): void {
          api.webNavigation.onCommitted.addListener(
            ({ transitionType, transitionQualifiers, frameType, documentLifecycle, ...details }) => listener(details),
          )
        },
      },
    }),
  }
}
