import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { App } from '../../App'
import type { AppServices } from '../../app/services/appServices'
import { createRuleStore } from '../../core/storage/ruleStore'
import { createFakeSyncTransport } from '../../dev/FakeSyncTransport'
import { createMemoryContainer } from '../support/memoryContainer'
import { createMemoryStorage } from '../support/memoryStorage'
import { buildSnapshot, type SnapshotFields } from '../support/records'

/** In-memory storage and iCloud. */
export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    container: createMemoryContainer(),
    localStorage: createMemoryStorage(),
    syncTransport: createFakeSyncTransport(),
    files: { exportFile: async () => undefined, pickFile: async () => null },
    safari: { canOpenSettings: true, openSettings: async () => undefined, isExtensionEnabled: async () => null },
    deviceKind: 'iphone',
    appVersion: '1.2.3',
    ...overrides,
  }
}

/** Renders the whole app over stored data with the given fields. Onboarding is done unless `settings` says otherwise. */
export async function renderApp({ settings, ...fields }: SnapshotFields = {}, services = createTestServices()) {
  const ruleStore = createRuleStore(services.container)
  await ruleStore.writeSnapshot(buildSnapshot({ ...fields, settings: { onboardingDone: true, ...settings } }))
  await mountApp(services)

  /** The data that the extension would read. */
  async function readSnapshot() {
    const file = await ruleStore.readSnapshot()
    if (file.status !== 'ok') throw new Error(`The snapshot has status "${file.status}"`)
    return file.value
  }
  return { services, ruleStore, readSnapshot }
}

/** Renders the whole app over whatever `services` has stored. */
export async function mountApp(services: AppServices) {
  render(<App services={services} />)
  await screen.findAllByRole('heading')
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name })
  await act(async () => void fireEvent.press(control))
}
