import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

import type { SyncTransport } from '../../core/sync/syncTransport'

/** The extension cannot notify the app, which can stay visible beside Safari on an iPad or a Mac. */
export const CONTAINER_POLL_INTERVAL_MS = 1500
/** CloudKit does not guarantee the delivery of silent pushes. */
export const SYNC_INTERVAL_MS = 30_000

interface TriggerHandlers {
  refreshData(): void
  readContainer(): void
  requestSync(): void
}

/** Returns the function that removes the triggers. */
export function addTriggers(
  transport: SyncTransport,
  { refreshData, readContainer, requestSync }: TriggerHandlers,
): () => void {
  // By default NetInfo polls a Google URL, and iCloud must be the app's only network contact.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  let wasDisconnected = false
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && wasDisconnected) requestSync()
    wasDisconnected = !isConnected
  })

  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') refreshData()
  })
  const removeRemoteListener = transport.addRemoteChangeListener(requestSync)
  const timers = [
    setForegroundInterval(readContainer, CONTAINER_POLL_INTERVAL_MS),
    setForegroundInterval(requestSync, SYNC_INTERVAL_MS),
  ]

  return () => {
    removeNetworkListener()
    appStateSubscription.remove()
    removeRemoteListener()
    for (const timer of timers) clearInterval(timer)
  }
}

function setForegroundInterval(handler: () => void, intervalMs: number): ReturnType<typeof setInterval> {
  return setInterval(() => {
    if (AppState.currentState !== 'background') handler()
  }, intervalMs)
}
