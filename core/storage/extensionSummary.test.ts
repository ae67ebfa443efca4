import { createMemoryRuleStore } from '../../test/support/memoryContainer'
import { START_TIME_MS } from '../../test/support/memoryDevice'
import { DAY_MS, toTimestamp } from '../timestamps'

import { readExtensionSummary } from './extensionSummary'

/** Each instance is named after its heartbeat's age, and reports that age as `unappliedRuleCount`. */
async function createStatusFiles(agesInDays: number[]) {
  const store = createMemoryRuleStore()
  for (const age of agesInDays) {
    const heartbeatAt = toTimestamp(START_TIME_MS - age * DAY_MS)
    const status = { heartbeatAt, hasWebsiteAccess: false, unappliedRuleCount: age, skippedRecordCount: 1 }
    await store.ruleStore.writeStatus(String(age), status)
  }
  return store
}

test.each([
  [[], null, { state: 'notDetected' }],
  [[], true, { state: 'notDetected' }],
  [[1], false, { state: 'notDetected', hasWebsiteAccess: true, unappliedRuleCount: 0 }],
  [[7], null, { state: 'enabled', hasWebsiteAccess: false, skippedRecordCount: 1 }],
  [[8], true, { state: 'unknown', hasWebsiteAccess: true }],
  [[5, 2, 9], null, { state: 'enabled', unappliedRuleCount: 2 }],
])('heartbeats aged %j days with the system state %s give %j', async (agesInDays, isEnabled, expectedSummary) => {
  const { ruleStore } = await createStatusFiles(agesInDays)
  expect(await readExtensionSummary(ruleStore, isEnabled, START_TIME_MS)).toMatchObject(expectedSummary)
})

test('a truncated status file or a failing container gives unknown', async () => {
  const { ruleStore, files, container } = await createStatusFiles([1])
  jest.spyOn(container, 'listFiles').mockRejectedValueOnce(new Error('Simulated read failure'))
  expect(await readExtensionSummary(ruleStore, null, START_TIME_MS)).toMatchObject({ state: 'unknown' })
  files.set('status/1.json', files.get('status/1.json')!.slice(0, -1))
  expect(await readExtensionSummary(ruleStore, null, START_TIME_MS)).toMatchObject({ state: 'unknown' })
})

test.each([
  [
    [31, 1, 30],
    ['1', '30'],
  ],
  [[50, 40], ['40']],
])('of the status files aged %j days, %j are kept', async (agesInDays, expectedIds) => {
  const { ruleStore } = await createStatusFiles(agesInDays)
  await readExtensionSummary(ruleStore, null, START_TIME_MS)
  expect(await ruleStore.listInstanceIds()).toEqual(expectedIds)
})
