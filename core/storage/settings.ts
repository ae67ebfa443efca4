import * as v from 'valibot'

import { TimestampSchema } from '../timestamps'

/** Settings belong to one device and are never synced. */
export const SettingsSchema = v.object({
  /** Null leaves the browser's own identity unchanged. */
  defaultIdentityId: v.nullable(v.string()),
  syncEnabled: v.boolean(),
  onboardingDone: v.boolean(),
  lastSyncAt: v.nullable(TimestampSchema),
  extensionHeartbeatAt: v.nullable(TimestampSchema),
})

export type Settings = v.InferOutput<typeof SettingsSchema>

export const INITIAL_SETTINGS: Settings = {
  defaultIdentityId: null,
  syncEnabled: true,
  onboardingDone: false,
  lastSyncAt: null,
  extensionHeartbeatAt: null,
}
