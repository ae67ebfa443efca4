import { getButton } from '../e2e/app/appControls'
import { importFile } from '../e2e/app/importFile'

import { SAMPLE_DATA } from './sampleData'
import { testEachLayout } from './testEachLayout'

testEachLayout('settings', async ({ openApp, captureScreen, configureCloud }) => {
  const app = await openApp({ data: SAMPLE_DATA })
  await app.getByText('Synced with iCloud').waitFor()
  await getButton(app, /^Settings/).click()
  await captureScreen(app, 'settings', 'Reopen onboarding')
  await captureScreen(app, 'settings-end', 'Version')

  await getButton(app, /^Reset all data/).click()
  await captureScreen(app, 'settings-reset-all-devices', 'Reset on all your devices?')
  await getButton(app, 'Cancel').click()

  await configureCloud({ accountId: 'second-account' })
  await captureScreen(app, 'settings-account-changed', 'A different iCloud account')

  await importFile(app, '{"format":"siteguise","formatVersion":2}')
  await captureScreen(app, 'settings-import-failed', 'Nothing was imported')
  const newRules = ['^https://new\\.example/', '(abc'].map(pattern => ({
    pattern,
    matchType: 'regex',
    identityId: 'none',
  }))
  await importFile(app, JSON.stringify([...SAMPLE_DATA.rules, ...newRules]))
  await captureScreen(app, 'settings-import-report', '(abc')

  await getButton(app, /^Reset all data/).click()
  await captureScreen(app, 'settings-reset-this-device', 'Reset this device?')
  await getButton(app, 'Reset this device').click()
  await captureScreen(app, 'settings-reset-done', 'All data was reset')

  await app.evaluate(() => void (Blob.prototype.text = () => new Promise(() => undefined)))
  await getButton(app, /^Settings/).click()
  await importFile(app, '[]')
  await captureScreen(app, 'settings-import-progress', 'Importing…')
})
