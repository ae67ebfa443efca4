import { type PopupCommand, type PopupResponse, STATE_CHANGED_MESSAGE } from '../messages'
import { ALL_WEBSITES } from '../websiteAccess'

import { sendRequest } from './backgroundClient'
import type { PopupActions, PopupModel } from './model'
import { readPage } from './readPage'

function toStateFields(state: PopupResponse['state'] | undefined): Pick<PopupModel, 'state' | 'blocker'> {
  return state && typeof state === 'object' ? { state, blocker: null } : { state: null, blocker: state ?? 'noAnswer' }
}

/** Loads the state, follows the tab and the background, and calls `onChange` with each new model. */
export function startController(onChange: (model: PopupModel) => void): PopupActions {
  let model: PopupModel = { blocker: null, state: null, pendingCommand: null, result: null, page: 'loading' }
  /** From a reload request until the new document exists, the old document must not be read. */
  let isReloading = false
  let windowId: number | undefined
  void loadState()
  /** The first use of each API namespace is slow, so what the status line does not need waits for this. */
  const firstFrameShown = new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)))

  function updateModel(fields: Partial<PopupModel>): void {
    model = { ...model, ...fields }
    onChange(model)
  }

  async function loadState(): Promise<void> {
    updateModel(toStateFields((await sendRequest({ type: 'popup/getState', windowId }))?.state))
    const { state } = model
    await firstFrameShown
    if (!state || isReloading) return
    const page = await readPage(state.tab.id)
    if (state === model.state && !isReloading) updateModel({ page })
  }

  function reloadTab(): void {
    if (!model.state) return
    isReloading = true
    void browser.tabs.reload(model.state.tab.id, { bypassCache: true })
    updateModel({ page: 'loading' })
  }

  async function runCommand(command: PopupCommand): Promise<void> {
    const tab = model.state?.tab
    // The request leaves in the task of the tap, so closing the popup cannot lose it.
    const pendingResponse = sendRequest({ ...command, tab, windowId })
    isReloading = true
    updateModel({ pendingCommand: command, result: null, page: 'loading' })
    const response = await pendingResponse
    if (command !== model.pendingCommand) return
    const { state, blocker } = response ? toStateFields(response.state) : model
    const result = { command, url: (tab ?? state?.tab)?.url, outcome: response?.outcome ?? null }
    updateModel({ state, blocker, result, pendingCommand: null })
    if (!response?.isTabReloading) isReloading = false
    if (response && !isReloading) await loadState()
  }

  async function requestAccess(): Promise<void> {
    // Safari may resolve this call after enabling only per-site prompts, so its result is not conclusive.
    await browser.permissions.request({ origins: [ALL_WEBSITES] }).catch(() => false)
    await loadState()
    if (model.blocker === 'noAccess') updateModel({ blocker: 'accessDenied' })
    // Header rules apply to a newly allowed site from its next load.
    reloadTab()
  }

  function handleNavigationEnd({ tabId, frameId }: { tabId: number; frameId: number }): void {
    if (frameId !== 0 || (model.state && tabId !== model.state.tab.id)) return
    isReloading = false
    void loadState()
  }

  void firstFrameShown.then(async () => {
    browser.webNavigation.onCommitted.addListener(handleNavigationEnd)
    browser.tabs.onUpdated.addListener((tabId, { status }) => {
      if (status === 'complete') handleNavigationEnd({ tabId, frameId: 0 })
    })
    // The first state assumed the focused window, and a navigation may have ended before the listeners were added.
    windowId = (await browser.windows.getCurrent()).id
    await loadState()
  })
  browser.runtime.onMessage.addListener(({ type }: { type: string }) => {
    if (type === STATE_CHANGED_MESSAGE.type) void loadState()
  })

  return { runCommand, loadState, requestAccess, reloadTab, dismissResult: () => updateModel({ result: null }) }
}
