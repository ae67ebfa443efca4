import { v4 as createId } from 'uuid'

import { type AppReplica, type AppReplicaDependencies, loadAppReplica } from '../../core/storage/appReplica'
import { createRuleStore, type RuleStore } from '../../core/storage/ruleStore'
import { createSyncEngine, type SyncEngine } from '../../core/sync/syncEngine'
import type { AppServices } from '../services/appServices'

export interface DataLayer {
  ruleStore: RuleStore
  replica: AppReplica
  engine: SyncEngine
}

/** About three frames. A timer is used because `requestAnimationFrame` does not fire in the background. */
const WRITE_DELAY_MS = 50

/** Resolves to the cause when the stored data cannot be opened. */
export async function loadDataLayer(
  { container, localStorage, syncTransport }: AppServices,
  listeners: Pick<AppReplicaDependencies, 'onChange' | 'onChangesQueued'>,
): Promise<DataLayer | 'loadFailed' | 'newerFormat'> {
  const ruleStore = createRuleStore(container)
  const getTime = (): number => Date.now()
  const deferWrite = (): Promise<void> => new Promise(resolve => setTimeout(resolve, WRITE_DELAY_MS))
  const load = await loadAppReplica({ localStorage, ruleStore, getTime, createId, deferWrite, ...listeners })
  if (load.status !== 'ok') return load.status
  const { replica } = load
  return {
    ruleStore,
    replica,
    engine: createSyncEngine({ replica, transport: syncTransport, getTime }, listeners.onChange),
  }
}
