/** Why the app, and not the user, turned sync off. */
export const SYNC_STOP_REASONS = ['accountChanged', 'cloudDataDeleted'] as const

export type SyncStopReason = (typeof SYNC_STOP_REASONS)[number]

export type SyncStatus =
  /** `reason` is null when the user turned sync off. Turning it on again uploads this device's data. */
  | { state: 'off'; reason: SyncStopReason | null }
  /** Nothing is pending. The time is `Settings.lastSyncAt`. */
  | { state: 'synced' }
  | { state: 'syncing' }
  /** "Waiting to sync". `slow` is a cycle that has been running for several seconds. */
  | { state: 'waiting'; reason: 'offline' | 'busy' | 'slow' | 'unknown' }
  /** "Sign in to iCloud to sync". `quotaExceeded` adds that iCloud storage is full. */
  | { state: 'refused'; reason: 'signedOut' | 'quotaExceeded' }
