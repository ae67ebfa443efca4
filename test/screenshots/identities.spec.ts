import { getButton, getTextbox } from '../e2e/app/appControls'

import { SAMPLE_DATA } from './sampleData'
import { testEachLayout } from './testEachLayout'

testEachLayout('new identity', async ({ openApp, captureScreen }) => {
  const app = await openApp({ data: {} })
  await getButton(app, /^Identities/).click()
  await captureScreen(app, 'identities-empty', 'Paste a User Agent string to add one')

  await getButton(app, /^Chrome on Windows/).click()
  await captureScreen(app, 'identities-preset', 'Mozilla/5.0')
  await getButton(app, 'Close').click()

  await getButton(app, 'Add custom identity').click()
  await captureScreen(app, 'identity-editor-new', 'Websites receive')
  await getTextbox(app, 'User Agent string').fill('Mozilla/5.0 (Smart TV; “Living room”)')
  await getButton(app, 'Save').click()
  await captureScreen(app, 'identity-editor-errors', 'printable ASCII')
  await getButton(app, 'Back').click()
  await captureScreen(app, 'identity-editor-discard', 'Discard changes?')
})

testEachLayout('custom identity', async ({ openApp, captureScreen }) => {
  const app = await openApp({ data: SAMPLE_DATA })
  await getButton(app, /^Identities/).click()
  await captureScreen(app, 'identities', 'Old Android')

  await getButton(app, /^Old Android/).click()
  await captureScreen(app, 'identities-custom', 'Used by 2 rules')
  await getButton(app, 'Edit').click()
  await app.getByRole('dialog').waitFor({ state: 'hidden' })
  await captureScreen(app, 'identity-editor', 'Looks like Chrome 60')
  await getButton(app, 'Delete identity').click()
  await captureScreen(app, 'identity-editor-delete', '2 rules use this identity')
})
