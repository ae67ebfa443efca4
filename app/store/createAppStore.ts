import { createStore, type StoreApi } from 'zustand'

import { resetData } from '../../core/edits/resetData'
import { updateSettings } from '../../core/edits/settingsEdits'
import { readExtensionSummary, UNKNOWN_EXTENSION } from '../../core/storage/extensionSummary'
import { hasEqualFields } from '../../core/storage/shallowEquality'
import type { AppServices } from '../services/appServices'

import type { AppState } from './appState'
import { type DataLayer, loadDataLayer } from './dataLayer'
import { createEditActions } from './editActions'
import { type AppDataSelector, createAppDataSelector, INITIAL_APP_DATA } from './selectAppData'
import { createTransferActions } from './transferActions'
import { addTriggers } from './triggers'

export interface AppStore {
  store: StoreApi<AppState>
  /** Loads the data and adds the refresh and sync triggers. Returns the function that removes them. */
  start: () => () => void
}

export function createAppStore(services: AppServices): AppStore {
  let dataLayer: DataLayer | null = null
  let selectAppData: AppDataSelector | null = null
  let extension = UNKNOWN_EXTENSION
  let runningLoad: Promise<void> | null = null
  let isStarted = false

  function getDataLayer(): DataLayer {
    if (!dataLayer) throw new Error(`An action was called while loadStatus is "${store.getState().loadStatus}"`)
    return dataLayer
  }

  function updateState(): void {
    const appData = selectAppData?.(store.getState(), extension)
    if (appData && !hasEqualFields(appData, store.getState())) store.setState(appData)
  }

  function requestSync(): void {
    if (isStarted) dataLayer?.engine.requestSync()
  }

  async function readExtensionStatus({ ruleStore, replica }: DataLayer): Promise<void> {
    const isEnabled = await services.safari.isExtensionEnabled().catch(() => null)
    extension = await readExtensionSummary(ruleStore, isEnabled, Date.now())
    updateState()
    const extensionHeartbeatAt = extension.heartbeatAt
    if (extensionHeartbeatAt && extensionHeartbeatAt !== replica.getData().settings.extensionHeartbeatAt) {
      void replica.updateData(data => updateSettings(data, { extensionHeartbeatAt }))
    }
  }

  async function readContainer(): Promise<void> {
    if (dataLayer) await Promise.all([dataLayer.replica.synchronize(), readExtensionStatus(dataLayer)])
  }

  async function loadData(): Promise<void> {
    const result = await loadDataLayer(services, { onChange: updateState, onChangesQueued: requestSync })
    if (typeof result === 'string') return store.setState({ loadStatus: 'failed', storageProblem: result })
    await readExtensionStatus(result)
    dataLayer = result
    selectAppData = createAppDataSelector(result.replica, result.engine)
    store.setState({ ...selectAppData(store.getState(), extension), loadStatus: 'ready' })
  }

  async function refreshData(): Promise<void> {
    if (!dataLayer) await (runningLoad ??= loadData().finally(() => (runningLoad = null)))
    await readContainer()
    requestSync()
  }

  const store = createStore<AppState>()(setState => ({
    ...INITIAL_APP_DATA,
    ...createEditActions(getDataLayer),
    ...createTransferActions(getDataLayer, services.files, importProgress => setState({ importProgress })),
    async resetAllData(scope) {
      const { replica, ruleStore } = getDataLayer()
      const nowMs = Date.now()
      if (!(await replica.commitData(data => resetData(data, scope, nowMs)))) return false
      // A container that fails here also failed for the snapshot, which `storageProblem` reports.
      await ruleStore.deleteBackups().catch(() => undefined)
      return true
    },
    refreshData,
    dismissStorageProblem: () => getDataLayer().replica.dismissNotice(),
  }))

  function start(): () => void {
    isStarted = true
    const removeTriggers = addTriggers(services.syncTransport, { refreshData, readContainer, requestSync })
    void refreshData()
    return () => {
      isStarted = false
      removeTriggers()
      dataLayer?.engine.cancelSync()
    }
  }

  return { store, start }
}
