export const errors = {
  startup: {
    title: '{{productName}} could not start',
    message:
      'A part of the app is missing or unavailable. Close the app and open it again, or install the latest update.',
  },
  render: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved rules and identities are not affected.',
  },
  storage: {
    loadFailed: {
      title: 'Your data could not be opened',
      message: 'Nothing was changed or deleted. If trying again does not help, restart this device.',
    },
    newerFormat: {
      title: 'Update {{productName}}',
      message: 'Some of your data was saved by a newer version. It stays untouched until you update the app.',
    },
    saveFailed: {
      title: 'Your changes are not saved yet',
      message: 'Keep the app open, and check that this device has free storage.',
    },
    containerFailed: {
      title: 'Safari may not have your latest changes',
      message: 'They are saved in the app, but could not be exchanged with the extension.',
    },
    recovered: {
      title: 'Your data was recovered',
      message: 'A damaged file was restored from its second copy. Check your most recent changes.',
    },
    unrecoverable: {
      title: 'Some data may be missing',
      message: 'A damaged file was set aside. Check your rules. An export or iCloud can bring back any that are gone.',
    },
  },
} as const
