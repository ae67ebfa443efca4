import { NO_ACCESS_TITLE, UNAPPLIED_RULES_DETAIL } from '../../../core/strings'

export const home = {
  extension: 'Safari extension',
  lastActive: 'Last active {{elapsed}}',
  status: {
    enabled: {
      title: 'Enabled',
      advice: 'To switch a site, open {{productName}} from Safari’s toolbar.',
    },
    notDetected: {
      title: 'Not detected',
      advice: 'Your rules need the extension. If you just turned it on, open Safari once.',
      action: 'Set up the extension',
    },
    unknown: {
      title: 'Unknown',
      advice: 'Open Safari once and come back. If nothing changes, check that the extension is on.',
      action: 'Check the setup',
    },
  },
  websiteAccess: {
    title: NO_ACCESS_TITLE,
    message: 'Rules apply only on websites where you allow {{productName}}.',
    action: 'Allow all websites',
  },
  browserLimit: UNAPPLIED_RULES_DETAIL,
  reviewRules: 'Review rules',
  skippedRecords: {
    title_one: '1 rule or identity is not valid',
    title_other: '{{count, number}} rules or identities are not valid',
    message: 'Safari applies all the others.',
  },
  identityCounter: '{{presetCount}} presets, {{customCount, number}} custom',
  settingsSummary: 'Sync, import and export',
} as const
