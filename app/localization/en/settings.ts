export const settings = {
  title: 'Settings',
  safari: 'Safari',
  defaultIdentityHint: 'Used on every site that has no rule.',
  reopenOnboarding: 'Reopen onboarding',
  reopenOnboardingDetail: 'How to turn on the extension',
  iCloud: 'iCloud',
  sync: 'iCloud sync',
  data: 'Your data',
  export: {
    title: 'Export rules',
    detail: 'Save as JSON, with custom identities',
    failed: 'The export could not be saved. Try again.',
  },
  import: {
    title: 'Import rules',
    detail: 'Add from a JSON file',
    progress: 'Importing…',
    failed: 'Nothing was imported',
    unreadable: 'The file could not be opened.',
    summary_zero: 'Imported {{imported}}',
    summary_one: 'Imported {{imported}}, skipped 1',
    summary_other: 'Imported {{imported}}, skipped {{count, number}}',
    withIdentities_zero: '{{rules}}',
    withIdentities_one: '{{rules}} and 1 identity',
    withIdentities_other: '{{rules}} and {{count, number}} identities',
    skipReason: '{{skippedCount, number}} skipped: {{message}}',
    otherReasons: '{{skippedCount, number}} skipped for other reasons',
  },
  reset: {
    title: 'Reset all data',
    detail: 'Delete rules, identities and settings',
    allDevices: {
      title: 'Reset on all your devices?',
      message:
        'Sync is on, so this deletes your rules and custom identities from iCloud and from every device that syncs with it. This cannot be undone.',
      confirm: 'Reset all devices',
    },
    thisDevice: {
      title: 'Reset this device?',
      message:
        'This deletes the rules, custom identities and settings on this device, and leaves sync off. iCloud and your other devices keep their data. This cannot be undone.',
      confirm: 'Reset this device',
    },
    done: 'All data was reset',
    failed: 'The reset failed, and nothing was deleted. Try again.',
  },
  privacy: {
    title: 'Privacy',
    statement:
      '{{productName}} has no accounts, analytics or servers, and keeps no browsing history. Your rules stay on your devices and in your own iCloud.',
  },
  version: 'Version {{version}}',
} as const
