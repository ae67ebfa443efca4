import { type ExtensionCache, type ExtensionReplica, loadExtensionReplica } from '../../core/storage/extensionReplica'
import { createRuleStore } from '../../core/storage/ruleStore'
import type { SharedContainer } from '../../core/storage/sharedContainer'
import type { BrowserApi } from '../browserApi'

import { startBadgeUpdates } from './badge'
import { createEnforcer } from './enforcer'
import type { RuleQuotas } from './headers/headerRuleLayout'
import { createHeartbeatWriter } from './heartbeat'
import { startPopupService } from './popup/popupService'
import { startRedirectTracking } from './redirectTracker'
import { createRefresher } from './refresher'
import { addRefreshTriggers } from './refreshTriggers'

export interface BackgroundDependencies {
  browser: BrowserApi
  container: SharedContainer
  quotas: RuleQuotas
}

/** Adds every listener synchronously, which the browser requires in order to wake the background for its event. */
export function startBackground({ browser, container, quotas }: BackgroundDependencies): void {
  const ruleStore = createRuleStore(container)
  let replica: Promise<ExtensionReplica> | null = null

  function getReplica(): Promise<ExtensionReplica> {
    return (replica ??= loadExtensionReplica({
      ruleStore,
      readCache: () => browser.storage.local.get<ExtensionCache>(null),
      writeCache: entries => browser.storage.local.set(entries),
      getTime: Date.now,
      createId: () => crypto.randomUUID(),
    }).catch((error: unknown) => {
      replica = null
      throw error
    }))
  }

  const enforcer = createEnforcer(browser, quotas, getReplica)
  const writeHeartbeat = createHeartbeatWriter(browser, ruleStore)
  const updateActiveBadges = startBadgeUpdates(browser, async () => (await enforcer.getPlan()).policy)
  const findRedirectSource = startRedirectTracking(browser)
  const refresher = createRefresher(getReplica, async () => {
    await enforcer.installData()
    await Promise.allSettled([notifyPopup(), updateActiveBadges(), enforcer.getPlan().then(writeHeartbeat)])
  })
  const notifyPopup = startPopupService({ browser, enforcer, refresher, getReplica, findRedirectSource })

  addRefreshTriggers(browser, () => void refresher.requestRefresh())
  // Repairs from the cache without waiting for the container.
  void enforcer.installData()
  void refresher.requestRefresh()
}
