export const sync = {
  synced: 'Synced with iCloud {{elapsed}}',
  neverSynced: 'Not synced yet',
  lastSynced: 'Last synced {{elapsed}}',
  syncing: 'Syncing…',
  waiting: 'Waiting to sync',
  refused: 'Sign in to iCloud to sync',
  off: 'iCloud sync is off',
  reasons: {
    offline: 'Your changes will sync when iCloud can be reached.',
    busy: 'iCloud is busy. Syncing resumes by itself.',
    slow: 'iCloud is taking longer than usual.',
    unknown: 'iCloud reported a problem. Syncing resumes by itself.',
    signedOut: 'Until then, your data stays on this device.',
    quotaExceeded: 'Your iCloud storage is full.',
    accountChanged: 'A different iCloud account signed in. Turning sync on uploads your rules and identities to it.',
    cloudDataDeleted: 'Your {{productName}} data was deleted from iCloud. Turning sync on uploads it again.',
  },
} as const
