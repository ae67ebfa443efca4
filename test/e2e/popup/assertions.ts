import type { Device } from '../../support/launchDevice'
import { readStoredRules } from '../../support/readStoredRules'
import { expect } from '../fixtures'

/** Each expected entry is "pattern identityId", followed by " paused" for a disabled rule. */
export async function expectStoredRules(device: Device, expected: string[]) {
  await expect
    .poll(async () =>
      (await readStoredRules(device.ruleStore)).map(
        ({ pattern, identityId, enabled }) => `${pattern} ${identityId}${enabled ? '' : ' paused'}`,
      ),
    )
    .toEqual(expected)
}
