const INTRODUCTION =
  'Choose how Safari appears to each website: as Chrome, Firefox, Edge or another device. Get desktop sites, and open pages that block Safari.'
const OPEN_SETTINGS_APP = 'Open the <b>Settings</b> app and go to <b>Apps</b> → <b>Safari</b> → <b>Extensions</b>.'
const ALLOW_EXTENSION =
  'Tap <b>{{productName}}</b> and switch on <b>Allow Extension</b>, then set <b>All Websites</b> to <b>Allow</b>.'
const SETTINGS_APP_PATH =
  'Turn it on in Settings → Apps → Safari → Extensions → {{productName}}, then open Safari once.'

export const onboarding = {
  title: 'Set up',
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  next: 'Next',
  done: 'Done',
  steps: {
    introduction: {
      title: 'Any browser, site by site',
      iphone: INTRODUCTION,
      ipad: INTRODUCTION,
      mac: 'Choose how Safari appears to each website: as Chrome, Firefox, Edge or another device. Test mobile pages, and open sites that block Safari.',
    },
    openSettings: {
      title: 'Open Safari’s settings',
      iphone: OPEN_SETTINGS_APP,
      ipad: OPEN_SETTINGS_APP,
      mac: 'In Safari’s menu bar, choose <b>Safari</b> → <b>Settings…</b>, then click <b>Extensions</b>.',
    },
    allowExtension: {
      title: 'Turn it on',
      iphone: ALLOW_EXTENSION,
      ipad: ALLOW_EXTENSION,
      mac: 'Select the checkbox beside <b>{{productName}}</b>, then click <b>Always Allow on Every Website…</b>',
    },
    toolbar: {
      title: 'Try it from the toolbar',
      iphone:
        'On any website, tap the <b>page menu</b> in the address bar, choose <b>{{productName}}</b> and tap an identity.',
      ipad: 'On any website, tap the <b>extensions button</b> in the address bar, choose <b>{{productName}}</b> and tap an identity.',
      mac: 'On any website, click the <b>{{productName}}</b> button beside the address bar and choose an identity.',
    },
  },
  openSettings: 'Open Safari settings',
  notDetected: {
    title: 'Extension not detected yet',
    openSafari: 'If you just turned it on, open Safari once.',
    iphone: SETTINGS_APP_PATH,
    ipad: SETTINGS_APP_PATH,
    mac: 'Turn it on in Safari → Settings… → Extensions → {{productName}}.',
  },
  detected: { title: 'The extension is on', message: 'You are ready to switch your first site.' },
  noAccess: { title: 'The extension is on, but needs permission', message: 'Allow it on all websites, as in step 3.' },
  /** The labels of the system's controls in the illustrations. */
  drawing: {
    aboutSafari: 'About Safari',
    allWebsites: 'All Websites',
    allow: 'Allow',
    allowEveryWebsite: 'Always Allow on Every Website…',
    allowExtension: 'Allow Extension',
    apps: 'Apps',
    autoFill: 'AutoFill',
    blockPopups: 'Block Pop-ups',
    clearHistory: 'Clear History…',
    downloads: 'Downloads',
    edit: 'Edit',
    editWebsites: 'Edit Websites…',
    extensions: 'Extensions',
    file: 'File',
    general: 'General',
    history: 'History',
    installed: 'Installed',
    manageExtensions: 'Manage Extensions',
    permissions: 'Permissions',
    privacy: 'Privacy',
    privateBrowsing: 'In Private Browsing',
    safari: 'Safari',
    settings: 'Settings',
    settingsMenuItem: 'Settings…',
    view: 'View',
    websites: 'Websites',
  },
} as const
