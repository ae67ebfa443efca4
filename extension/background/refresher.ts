import pLimit from 'p-limit'

import type { ExtensionReplica } from '../../core/storage/extensionReplica'

export interface Refresher {
  /** Exchanges data with the container. Calls made during a refresh share one further refresh. */
  requestRefresh(): Promise<void>
  hasLastRefreshFailed(): boolean
}

const MIN_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 30_000

/** `onRefreshed` runs after every attempt, failed ones included. */
export function createRefresher(
  getReplica: () => Promise<ExtensionReplica>,
  onRefreshed: () => Promise<void>,
): Refresher {
  const enqueueRefresh = pLimit(1)
  let queuedRefresh: Promise<void> | null = null
  let failureCount = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  async function runRefresh(): Promise<void> {
    queuedRefresh = null
    clearTimeout(retryTimer)
    const replica = await getReplica()
    try {
      await replica.synchronize()
      failureCount = 0
    } catch {
      const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS)
      // With nothing to save, the backoff ends at its cap, so that the browser can unload the background.
      if (delayMs < MAX_RETRY_DELAY_MS || replica.hasUnsavedChanges()) retryTimer = setTimeout(requestRefresh, delayMs)
    }
    await onRefreshed()
  }

  function requestRefresh(): Promise<void> {
    return (queuedRefresh ??= enqueueRefresh(runRefresh))
  }

  return { requestRefresh, hasLastRefreshFailed: () => failureCount > 0 }
}
