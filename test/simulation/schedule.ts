import fc from 'fast-check'

import { DAY_MS } from '../../core/timestamps'

const DEVICE_COUNT = 3
export const EXTENSION_COUNT = 2

const ACTION_WEIGHTS = {
  addRule: 4,
  editRule: 4,
  toggleRule: 3,
  moveRule: 5,
  deleteRule: 4,
  restoreRule: 2,
  saveIdentity: 2,
  deleteIdentity: 1,
  importRules: 2,
  popupSwitch: 4,
  popupToggle: 2,
  popupReset: 2,
  popupRestore: 1,
  refreshExtension: 9,
  refreshApp: 3,
  sync: 16,
  setCloudMode: 4,
  toggleSync: 1,
  disruptZone: 1,
  resetData: 1,
}

export type ActionType = keyof typeof ACTION_WEIGHTS

/** `crash` stops the process before a write, `failure` rejects one write, and `lostReply` rejects it once applied. */
const faultArbitrary = fc.record({
  type: fc.constantFrom('crash', 'failure', 'lostReply'),
  writeIndex: fc.oneof(fc.nat(2), fc.nat(10)),
})

const actionArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([type, weight]) => ({ arbitrary: fc.constant(type as ActionType), weight })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  extensionIndex: fc.nat(EXTENSION_COUNT - 1),
  /** The action reduces these two modulo the number of records, patterns or modes. */
  targetIndex: fc.nat(59),
  valueIndex: fc.nat(59),
  fault: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, { arbitrary: faultArbitrary, weight: 1 }),
})

/** Steps of 0 and 1 ms cause timestamp ties. 31 days expires the tombstones while every device is away. */
const elapsedArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(0, 1, 1000, 60_000), weight: 18 },
  { arbitrary: fc.constant(16 * DAY_MS), weight: 1 },
  { arbitrary: fc.constant(31 * DAY_MS), weight: 1 },
)

const deviceProfileArbitrary = fc.record({
  clockSkewMs: fc.constantFrom(0, -DAY_MS, DAY_MS),
  /** The part that does not run for a month after the last step, while the others sync and purge their tombstones. */
  absentPart: fc.constantFrom(null, 'extensions', 'device'),
})

export const scheduleArbitrary = fc.noBias(
  fc.record({
    deviceProfiles: fc.array(deviceProfileArbitrary, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
    /** The number of microtasks that each successive I/O call waits, which interleaves the actions of a step. */
    callDelays: fc.array(fc.constantFrom(0, 3, 20, 90), { minLength: 1, maxLength: 7 }),
    steps: fc.array(
      fc.record({ elapsedMs: elapsedArbitrary, actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 3 }) }),
      { maxLength: 70, size: 'max' },
    ),
  }),
)

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never

export type Schedule = ValueOf<typeof scheduleArbitrary>
export type Action = ValueOf<typeof actionArbitrary>
export type Fault = ValueOf<typeof faultArbitrary>
