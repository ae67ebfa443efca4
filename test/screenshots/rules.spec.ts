import { getButton, getRuleButton, getRuleHandle, getTextbox } from '../e2e/app/appControls'
import { getCenter, startRuleDrag } from '../e2e/app/ruleGestures'

import { SAMPLE_DATA } from './sampleData'
import { testEachLayout } from './testEachLayout'

testEachLayout('new rule', async ({ openApp, captureScreen }) => {
  const app = await openApp({ data: {}, path: '/rules' })
  await captureScreen(app, 'rules-empty', 'No rules yet')

  await getButton(app, 'Add rule').click()
  await captureScreen(app, 'rule-editor-new', 'Match by')
  await getTextbox(app, 'Pattern').fill('https://Example.com:8443/admin')
  await captureScreen(app, 'rule-editor-prefix-offer', 'ignores the port and path')

  await app.getByRole('radio', { name: 'REGEX' }).click()
  await getTextbox(app, 'Pattern').fill('(abc')
  await getButton(app, 'Save').click()
  await captureScreen(app, 'rule-editor-error', /Unterminated group/i)
})

testEachLayout('rules', async ({ openApp, captureScreen, writeStatus }) => {
  const app = await openApp({ data: SAMPLE_DATA, path: '/rules' })
  await captureScreen(app, 'rules', 'meet.example.com')

  await app.getByLabel('Search patterns').fill('video')
  await captureScreen(app, 'rules-no-results', 'No matching rules')
  await getButton(app, 'Clear search').click()

  await getRuleButton(app, 'meet.example.com').click()
  await getTextbox(app, 'Test a URL').fill('meet.example.com/room')
  await captureScreen(app, 'rule-editor', /^Matches$/)
  await getButton(app, /^Identity,/).click()
  await captureScreen(app, 'rule-editor-identity', 'Currently Safari')
  await getButton(app, 'Close').click()
  await getButton(app, 'Delete rule').click()
  await captureScreen(app, 'rule-editor-delete', 'Delete this rule?')
  await getButton(app, 'Cancel').click()
  await getButton(app, 'Back').click()

  await getRuleHandle(app, 'meet.example.com').click()
  await captureScreen(app, 'rules-actions', 'Move down')
  await app.getByRole('dialog').getByRole('button', { name: 'Delete rule' }).click()
  await captureScreen(app, 'rules-undo', 'Deleted meet.example.com')

  await getButton(app, 'Undo').click()
  await writeStatus({ unappliedRuleCount: 2 })
  await captureScreen(app, 'rules-browser-limit', /^Not applied/)
})

testEachLayout('rule drag', async ({ openApp, captureScreen }) => {
  const app = await openApp({ data: SAMPLE_DATA, path: '/rules' })
  await startRuleDrag(app, 'meet.example.com', (await getCenter(getRuleHandle(app, 'meet.example.com'))).y + 90)
  await captureScreen(app, 'rules-drag', 'First match wins')
})
