import { randomUUID } from 'node:crypto'

import type { Identity } from '../../core/identities/identity'
import { PRESETS } from '../../core/identities/presets'
import type { Rule } from '../../core/rules/rule'
import { ORDER_STEP } from '../../core/rules/ruleOrder'
import type { Snapshot } from '../../core/storage/containerFiles'
import { INITIAL_SETTINGS, type Settings } from '../../core/storage/settings'

export const PROPERTY_SEED = 20270107
export const BASE_TIMESTAMP = '2026-01-01T00:00:00.000Z'

const METADATA = { createdAt: BASE_TIMESTAMP, updatedAt: BASE_TIMESTAMP, deleted: false }

export function getPreset(id: string) {
  const preset = PRESETS.find(identity => identity.id === id)
  if (!preset) throw new Error(`No preset has id ${id}`)
  return preset
}

export function buildRule(fields: Partial<Rule> = {}): Rule {
  const defaults = { pattern: 'example.test', matchType: 'domain', identityId: 'chrome-win', enabled: true } as const
  return { id: randomUUID(), order: ORDER_STEP, ...defaults, ...METADATA, ...fields }
}

/** Assigns ascending `order` values. */
export function buildRules(fieldsList: Partial<Rule>[]) {
  return fieldsList.map((fields, index) => buildRule({ order: (index + 1) * ORDER_STEP, ...fields }))
}

/** Domain rules for `site0.test`, `site1.test` and so on, cycling through the presets. */
export function buildDomainRules(ruleCount: number) {
  return buildRules(
    Array.from({ length: ruleCount }, (_, index) => ({
      pattern: `site${index}.test`,
      identityId: PRESETS[index % PRESETS.length]!.id,
    })),
  )
}

export function buildIdentity(fields: Partial<Identity> = {}): Identity {
  const defaults = { name: 'Crawler', uaString: 'ExampleBot/1.0', browser: 'other', os: 'other' } as const
  return { id: randomUUID(), deviceClass: null, isPreset: false, ...defaults, ...METADATA, ...fields }
}

export type SnapshotFields = Partial<Omit<Snapshot, 'settings'>> & { settings?: Partial<Settings> }

export function buildSnapshot({ settings, ...fields }: SnapshotFields = {}): Snapshot {
  const defaults = { revision: randomUUID(), resetAt: null, rules: [], identities: [] }
  return { ...defaults, settings: { ...INITIAL_SETTINGS, ...settings }, ...fields }
}
