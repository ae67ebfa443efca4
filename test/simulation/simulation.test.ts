import fc from 'fast-check'

import { type mergeRecords, type RecordSet } from '../../core/storage/mergeRecords'
import { type extendPurgeLog } from '../../core/storage/purgeLog'
import { PROPERTY_SEED } from '../support/records'

import { runSchedule } from './runSchedule'
import { scheduleArbitrary } from './schedule'

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULE_COUNT ?? 200)
const MUTATION_SCHEDULE_COUNT = 200
const TIMEOUT_PER_SCHEDULE_MS = 1000

interface Mutation {
  mergeRecords?: (merge: typeof mergeRecords, current: RecordSet, incoming: RecordSet) => RecordSet
  extendPurgeLog?: typeof extendPurgeLog
}

let mockMutation: Mutation = {}

// These are plain wrappers because `jest.fn` would retain the arguments of millions of calls.
jest.mock('../../core/storage/mergeRecords', () => {
  const actual = jest.requireActual('../../core/storage/mergeRecords')
  return {
    ...actual,
    mergeRecords: (current: RecordSet, incoming: RecordSet) =>
      mockMutation.mergeRecords?.(actual.mergeRecords, current, incoming) ?? actual.mergeRecords(current, incoming),
  }
})
jest.mock('../../core/storage/purgeLog', () => {
  const actual = jest.requireActual('../../core/storage/purgeLog')
  return {
    ...actual,
    extendPurgeLog: (...args: unknown[]) => (mockMutation.extendPurgeLog ?? actual.extendPurgeLog)(...args),
  }
})

jest.setTimeout(Math.max(SCHEDULE_COUNT, MUTATION_SCHEDULE_COUNT) * TIMEOUT_PER_SCHEDULE_MS)

const property = fc.asyncProperty(scheduleArbitrary, runSchedule)

test(`three devices converge and lose no saved edit in ${SCHEDULE_COUNT} schedules`, async () => {
  mockMutation = {}
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: SCHEDULE_COUNT, includeErrorInReport: true })
})

test.each<[string, Mutation, RegExp]>([
  [
    'the merge prefers the incoming record',
    {
      mergeRecords: (merge, current, incoming) =>
        merge(
          { ...current, rules: current.rules.filter(({ id }) => !incoming.rules.some(rule => rule.id === id)) },
          incoming,
        ),
    },
    /was lost|returned/,
  ],
  [
    'the merge ignores tombstones',
    {
      mergeRecords: (merge, current, incoming) =>
        merge(current, { ...incoming, rules: incoming.rules.filter(rule => !rule.deleted) }),
    },
    /diverged|returned/,
  ],
  ['a purge is not logged', { extendPurgeLog: () => ({}) }, /returned|did not settle/],
])('the simulation fails when %s', async (_description, mutation, expectedMessage) => {
  mockMutation = mutation
  const report = await fc.check(property, { seed: PROPERTY_SEED, numRuns: MUTATION_SCHEDULE_COUNT, endOnFailure: true })
  expect(String(report.errorInstance)).toMatch(expectedMessage)
})
