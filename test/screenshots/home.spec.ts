import { SLOW_CYCLE_MS } from '../../core/sync/syncEngine'
import { DAY_MS, toTimestamp } from '../../core/timestamps'
import { getButton } from '../e2e/app/appControls'

import { SAMPLE_DATA } from './sampleData'
import { testEachLayout } from './testEachLayout'

testEachLayout('onboarding', async ({ openApp, captureScreen, writeStatus }) => {
  const app = await openApp()
  for (const stepNumber of [1, 2, 3, 4]) {
    if (stepNumber > 1) await getButton(app, 'Next').click()
    await captureScreen(app, `onboarding-${stepNumber}`, `Step ${stepNumber} of 4`)
  }
  await writeStatus({ hasWebsiteAccess: false })
  await captureScreen(app, 'onboarding-no-access', 'needs permission')
  await writeStatus()
  await captureScreen(app, 'onboarding-ready', 'You are ready')
})

testEachLayout('home', async ({ openApp, captureScreen, writeStatus, configureCloud }) => {
  await configureCloud({ mode: 'signedOut' })
  const app = await openApp({ data: SAMPLE_DATA })
  await app.getByText('Sign in to iCloud to sync').waitFor()
  await captureScreen(app, 'home-not-detected', 'Not detected')

  await configureCloud({ mode: 'quotaExceeded' })
  await writeStatus({ heartbeatAt: toTimestamp(Date.now() - 12.5 * DAY_MS) })
  await app.getByText('storage is full').waitFor()
  await captureScreen(app, 'home-unknown', 'Last active 12 days ago')

  await configureCloud({ mode: 'online' })
  await writeStatus()
  await app.getByText('Synced with iCloud').waitFor()
  await captureScreen(app, 'home-enabled', 'Enabled')

  await configureCloud({ mode: 'offline' })
  await captureScreen(app, 'home-waiting', 'Waiting to sync')

  await writeStatus({ hasWebsiteAccess: false, unappliedRuleCount: 2, skippedRecordCount: 1 })
  await captureScreen(app, 'home-notices', '2 rules not applied')

  await getButton(app, /^Default identity/).click()
  await captureScreen(app, 'home-default-identity', 'Used on every site')
})

testEachLayout('first sync', async ({ context, openApp, captureScreen, writeStatus, server }) => {
  await writeStatus()
  // The first call never returns, and the timer that would report a slow cycle never fires.
  server.addRoute('/cloud/devices/a/calls', async request =>
    (await request.json()).method === 'fetchUserRecordName' ? new Promise(() => {}) : undefined,
  )
  await context.addInitScript(
    `setTimeout = (schedule => (handler, delay) => delay === ${SLOW_CYCLE_MS} || schedule(handler, delay))(setTimeout)`,
  )
  await captureScreen(await openApp({ data: SAMPLE_DATA }), 'home-syncing', 'Syncing…')
})

testEachLayout('render error', async ({ openApp, captureScreen, writeStatus }) => {
  const app = await openApp({ data: SAMPLE_DATA })
  await app.evaluate("void (Number.prototype.toLocaleString = () => { throw new Error('Simulated render error') })")
  await writeStatus({ unappliedRuleCount: 2 })
  await captureScreen(app, 'render-error', 'Something went wrong')
})
