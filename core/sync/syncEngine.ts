import type { ResetScope } from '../edits/resetData'

import { runSyncCycle, type SyncDependencies } from './syncCycle'
import type { SyncStatus } from './syncStatus'
import type { SyncError } from './syncTransport'

/** Runs sync cycles one at a time, backs off when the server is busy, and derives the status. */
export interface SyncEngine {
  getStatus(): SyncStatus
  getResetScope(): ResetScope
  /** Starts a cycle now, after the running cycle, or after the backoff delay. */
  requestSync(): void
  /** Cancels the scheduled cycles. */
  cancelSync(): void
}

export const SLOW_CYCLE_MS = 4000
export const INITIAL_BACKOFF_MS = 2000
const MAX_BACKOFF_MS = 5 * 60_000

/** `onChange` is called after the status or the reset scope may have changed. */
export function createSyncEngine(dependencies: SyncDependencies, onChange: () => void): SyncEngine {
  const { replica } = dependencies
  let phase: 'idle' | 'running' | 'slow' | 'backoff' = 'idle'
  let isRequested = false
  let isCancelled = false
  let lastError: SyncError | null = null
  let backoffMs = INITIAL_BACKOFF_MS
  let timer: ReturnType<typeof setTimeout> | undefined

  function setPhase(nextPhase: typeof phase): void {
    phase = nextPhase
    onChange()
  }

  async function runCycle(): Promise<void> {
    isRequested = false
    setPhase('running')
    timer = setTimeout(() => setPhase('slow'), SLOW_CYCLE_MS)
    lastError = await runSyncCycle(dependencies)
    clearTimeout(timer)
    if (isCancelled) return setPhase('idle')
    if (lastError?.reason === 'busy') {
      timer = setTimeout(runCycle, lastError.retryAfterMs ?? backoffMs)
      backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS)
      return setPhase('backoff')
    }
    backoffMs = INITIAL_BACKOFF_MS
    if (isRequested) void runCycle()
    else setPhase('idle')
  }

  /** A retry keeps the previous failure and a periodic pull keeps `synced`, so that the status does not flicker. */
  function getStatus(): SyncStatus {
    const { settings, syncStopReason, pendingChanges } = replica.getData()
    if (!settings.syncEnabled) return { state: 'off', reason: syncStopReason }
    const reason = lastError?.reason
    if (reason === 'signedOut' || reason === 'quotaExceeded') return { state: 'refused', reason }
    if (reason) return { state: 'waiting', reason: reason === 'offline' || reason === 'busy' ? reason : 'unknown' }
    if (phase === 'slow') return { state: 'waiting', reason: 'slow' }
    const isSyncing = settings.lastSyncAt === null || (phase === 'running' && pendingChanges.size > 0)
    return { state: isSyncing ? 'syncing' : 'synced' }
  }

  return {
    getStatus,
    getResetScope() {
      const { settings, accountId } = replica.getData()
      const isSignedIn = accountId !== null && lastError?.reason !== 'signedOut'
      return settings.syncEnabled && isSignedIn ? 'allDevices' : 'thisDevice'
    },
    requestSync() {
      isRequested = true
      isCancelled = false
      if (phase === 'idle') void runCycle()
    },
    cancelSync() {
      isCancelled = true
      clearTimeout(timer)
      if (phase === 'backoff') phase = 'idle'
    },
  }
}
