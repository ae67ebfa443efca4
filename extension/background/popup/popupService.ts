import { type MatchTarget, toMatchTarget } from '../../../core/rules/matcher'
import type { ExtensionReplica } from '../../../core/storage/extensionReplica'
import type { BrowserApi } from '../../browserApi'
import { type BackgroundHealth, type PopupRequest, type PopupResponse, STATE_CHANGED_MESSAGE } from '../../messages'
import type { EnforcementPlan } from '../enforcementPlan'
import type { Enforcer } from '../enforcer'
import type { Refresher } from '../refresher'

import { describeSite } from './describeSite'
import { findActiveTab } from './findActiveTab'
import { type EditRequest, planPopupEdit, type PopupEdit } from './planPopupEdit'
import { createTabReloader } from './tabReloader'

interface PopupServiceDependencies {
  browser: BrowserApi
  enforcer: Enforcer
  refresher: Refresher
  getReplica(): Promise<ExtensionReplica>
  findRedirectSource(tabId: number, url: string): Promise<string | undefined>
}

function requireMatchTarget(url: string): MatchTarget {
  const target = toMatchTarget(url)
  if (!target) throw new Error(`url ${url} must have the scheme http or https`)
  return target
}

type CommandReport = Omit<PopupResponse, 'state'>

function toFailure(error: unknown): CommandReport {
  return { outcome: { kind: 'failed', reason: error instanceof Error ? error.message : String(error) } }
}

/**
 * Serves the popup's requests. An edit runs to completion, reload included, even if the popup closes. Returns a
 * function that notifies the popup when the state that it last received is outdated.
 */
export function startPopupService(dependencies: PopupServiceDependencies): () => Promise<void> {
  const { browser, enforcer, refresher, getReplica, findRedirectSource } = dependencies
  const reloadTab = createTabReloader(browser)
  let lastSwitchRequest: EditRequest | null = null
  let lastReport: { plan: EnforcementPlan; healthJson: string } | null = null

  async function getHealth(): Promise<BackgroundHealth> {
    const replica = await getReplica()
    return {
      fileProblem: replica.getFileProblem(),
      isUpdateRefused: enforcer.isUpdateRefused(),
      hasUnsavedChanges: replica.hasUnsavedChanges() && refresher.hasLastRefreshFailed(),
    }
  }

  function isSuperseded(request: EditRequest): boolean {
    if (request.type !== 'popup/switch' || request === lastSwitchRequest) return false
    return request.tab.id === lastSwitchRequest?.tab.id && request.tab.url === lastSwitchRequest.tab.url
  }

  async function runEdit(request: EditRequest): Promise<CommandReport> {
    const { tab } = request
    if (request.type === 'popup/switch') lastSwitchRequest = request
    const reopenUrl = request.type === 'popup/switch' ? request.reopenUrl : undefined
    const target = requireMatchTarget(reopenUrl ?? tab.url)
    const redirectSourceUrl = await findRedirectSource(tab.id, tab.url)
    const { changedRules, outcome } = await enforcer.applyEdit((plan): PopupEdit =>
      isSuperseded(request)
        ? { changedRules: [], outcome: { kind: 'done' } }
        : planPopupEdit(request, { plan, target, redirectSourceUrl, nowMs: Date.now() }),
    )
    if (changedRules.length === 0) return { outcome }
    const navigation = reopenUrl ? browser.tabs.update(tab.id, { url: reopenUrl }) : reloadTab(tab.id)
    // The edit stands even when the tab has closed.
    void navigation.catch(() => undefined)
    return { outcome, isTabReloading: true }
  }

  async function runCommand(request: PopupRequest): Promise<CommandReport> {
    if (request.type === 'popup/retry') await enforcer.installData()
    if (request.type === 'popup/retry' || request.type === 'popup/getState') return { outcome: { kind: 'done' } }
    const tab = request.tab ?? (await findActiveTab(browser, request.windowId))
    return typeof tab === 'string' ? { outcome: { kind: 'done' } } : runEdit({ ...request, tab })
  }

  async function handleRequest(request: PopupRequest): Promise<PopupResponse> {
    const report = await runCommand(request).catch(toFailure)
    const [tab, plan, health] = await Promise.all([
      findActiveTab(browser, request.windowId),
      enforcer.getPlan(),
      getHealth(),
    ])
    if (typeof tab === 'string') return { ...report, state: tab }
    lastReport = { plan, healthJson: JSON.stringify(health) }
    return { ...report, state: { tab, ...describeSite(plan, requireMatchTarget(tab.url)), ...health } }
  }

  browser.runtime.onMessage.addListener((request: PopupRequest, sender, sendResponse) => {
    // Content scripts share this channel. Safari varies the letter case of the extension's own origin.
    const isExtensionPage = sender.url?.toLowerCase().startsWith(browser.runtime.getURL('').toLowerCase())
    if (!isExtensionPage || !request.type.startsWith('popup/')) return false
    void handleRequest(request)
      .catch((error: unknown): PopupResponse => ({ ...toFailure(error), state: null }))
      .then(sendResponse)
      .then(refresher.requestRefresh)
    return true
  })

  return async () => {
    if (!lastReport) return
    const [plan, health] = await Promise.all([enforcer.getPlan(), getHealth()])
    if (plan === lastReport.plan && JSON.stringify(health) === lastReport.healthJson) return
    lastReport = null
    // The call rejects when the popup has closed.
    void browser.runtime.sendMessage(STATE_CHANGED_MESSAGE).catch(() => undefined)
  }
}
