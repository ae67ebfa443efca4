import { type PopupCommand, type PopupTab, STATE_CHANGED_MESSAGE } from '../messages'

import { sendRequest } from './backgroundClient'
import type { PopupActions, PopupModel } from './model'
import { readPage } from './readPage'
import { findActiveTab, requestFullAccess } from './tabAccess'

/** Loads the state, follows the tab and the background, and calls `onChange` with each new model. */
export function startController(onChange: (model: PopupModel) => void): PopupActions {
  let model: PopupModel = { tab: null, blocker: null, state: null, pendingCommand: null, result: null, page: 'loading' }
  /** From a reload request until the new document exists, the old document must not be read. */
  let isReloading = false
  let activeTab = loadTab()

  function updateModel(fields: Partial<PopupModel>): void {
    model = { ...model, ...fields }
    onChange(model)
  }

  async function loadTab(): Promise<PopupTab | null> {
    const tab = await findActiveTab()
    if (typeof tab === 'string') {
      updateModel({ tab: null, blocker: tab })
      return null
    }
    void loadSiteState(tab)
    updateModel({ tab, blocker: null })
    return tab
  }

  async function loadSiteState(tab: PopupTab): Promise<void> {
    const state = (await sendRequest({ type: 'popup/getState', tab }))?.state
    if (tab !== model.tab) return
    updateModel(state ? { state } : { blocker: 'noAnswer' })
    if (isReloading) return
    const page = await readPage(tab.id)
    if (tab === model.tab && !isReloading) updateModel({ page })
  }

  function loadState(): void {
    activeTab = loadTab()
  }

  function reloadTab(): void {
    if (!model.tab) return
    isReloading = true
    void browser.tabs.reload(model.tab.id, { bypassCache: true })
    updateModel({ page: 'loading' })
  }

  async function runCommand(command: PopupCommand): Promise<void> {
    // With the tab known, the request leaves in the task of the tap, so closing the popup cannot lose it.
    const tab = model.tab ?? (await activeTab)
    if (!tab) return
    const pendingResponse = sendRequest({ ...command, tab })
    isReloading = true
    updateModel({ pendingCommand: command, result: null, page: 'loading' })
    const response = await pendingResponse
    if (command !== model.pendingCommand) return
    const state = (tab.url === model.tab?.url && response?.state) || model.state
    updateModel({ state, pendingCommand: null, result: { command, url: tab.url, outcome: response?.outcome ?? null } })
    if (response?.isTabReloading) return
    isReloading = false
    if (response) loadState()
  }

  async function requestAccess(): Promise<void> {
    await requestFullAccess()
    loadState()
    // Header rules apply to a newly allowed site from its next load.
    if (await activeTab) reloadTab()
    else if (model.blocker === 'noAccess') updateModel({ blocker: 'accessDenied' })
  }

  function handleNavigationEnd({ tabId, frameId }: { tabId: number; frameId: number }): void {
    if (frameId !== 0 || (model.tab && tabId !== model.tab.id)) return
    isReloading = false
    loadState()
  }

  browser.webNavigation.onCommitted.addListener(handleNavigationEnd)
  browser.tabs.onUpdated.addListener((tabId, { status }) => {
    if (status === 'complete') handleNavigationEnd({ tabId, frameId: 0 })
  })
  browser.runtime.onMessage.addListener(({ type }: { type: string }) => {
    if (type === STATE_CHANGED_MESSAGE.type) loadState()
  })

  return { runCommand, loadState, requestAccess, reloadTab, dismissResult: () => updateModel({ result: null }) }
}
