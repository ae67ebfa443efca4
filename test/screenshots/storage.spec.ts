import { expect } from '@playwright/test'

import { getButton } from '../e2e/app/appControls'
import { failLocalWrites } from '../e2e/app/failLocalWrites'

import { SAMPLE_DATA } from './sampleData'
import { testEachLayout } from './testEachLayout'

testEachLayout('storage problems', async ({ server, context, container, openApp, captureScreen, writeStatus }) => {
  await writeStatus()
  let app = await openApp({ data: SAMPLE_DATA })
  const restoreWrites = await failLocalWrites(app)
  await getButton(app, /^Default identity/).click()
  await app.getByRole('radio', { name: 'Chrome on Windows' }).click()
  await captureScreen(app, 'storage-save-failed', 'not saved yet')
  await restoreWrites()
  await expect.poll(() => container.readFile('snapshot.json')).toContain('"defaultIdentityId":"chrome-win"')

  const restoreContainer = server.addRoute('/devices/a/container', () => new Response(null, { status: 503 }))
  await captureScreen(app, 'storage-container-failed', 'Safari may not have your latest changes')
  restoreContainer()
  await container.writeFile('changes/truncated.json', '{"formatVersion":1,"cha')
  await captureScreen(app, 'storage-unrecoverable', 'Some data may be missing')

  for (const [name, content, expectedText] of [
    ['storage-recovered', '{"formatVersion":1,"rul', 'Your data was recovered'],
    ['storage-newer-format', '{"formatVersion":2}', 'Update Siteguise'],
  ] as const) {
    await app.close()
    await container.writeFile('snapshot.json', content)
    app = await openApp()
    await captureScreen(app, name, expectedText)
  }

  await context.addInitScript(() => Reflect.deleteProperty(IDBObjectStore.prototype, 'get'))
  await captureScreen(await openApp(), 'storage-load-failed', 'Your data could not be opened')
})
