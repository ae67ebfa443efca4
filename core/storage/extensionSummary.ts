import { DAY_MS } from '../timestamps'

import type { ExtensionStatus } from './containerFiles'
import type { RuleStore } from './ruleStore'

/** What the app shows about the extension. */
export interface ExtensionSummary {
  state: 'enabled' | 'notDetected' | 'unknown'
  heartbeatAt: string | null
  /** False only when `state` is `enabled` and Safari withholds access to all websites. */
  hasWebsiteAccess: boolean
  /** The last `unappliedRuleCount` enabled rules exceed the browser's quota. */
  unappliedRuleCount: number
  appliedRuleCount?: number
  /** Records that the extension ignored because they failed validation. */
  skippedRecordCount: number
}

export const UNKNOWN_EXTENSION: ExtensionSummary = {
  state: 'unknown',
  heartbeatAt: null,
  hasWebsiteAccess: true,
  unappliedRuleCount: 0,
  skippedRecordCount: 0,
}

const MAX_HEARTBEAT_AGE_MS = 7 * DAY_MS
const STATUS_RETENTION_MS = 30 * DAY_MS

/**
 * Summarizes the newest status file and deletes the others once they expire. `isEnabledInSystem` is null where the
 * operating system does not report the extension's state.
 */
export async function readExtensionSummary(
  ruleStore: RuleStore,
  isEnabledInSystem: boolean | null,
  nowMs: number,
): Promise<ExtensionSummary> {
  const status = await readNewestStatus(ruleStore, nowMs).catch(() => 'unreadable' as const)
  const heartbeatAt = typeof status === 'string' ? null : status.heartbeatAt
  if (status === 'missing' || isEnabledInSystem === false) {
    return { ...UNKNOWN_EXTENSION, state: 'notDetected', heartbeatAt }
  }
  if (status === 'unreadable' || getAge(status, nowMs) > MAX_HEARTBEAT_AGE_MS) {
    return { ...UNKNOWN_EXTENSION, heartbeatAt }
  }
  return { state: 'enabled', ...status }
}

/** On an iPhone the extension does not run while the app is open, so its count is adjusted for the edits made since. */
export function adjustUnappliedRuleCount(summary: ExtensionSummary, activeRuleCount: number): ExtensionSummary {
  if (summary.unappliedRuleCount === 0 || summary.appliedRuleCount === undefined) return summary
  return { ...summary, unappliedRuleCount: Math.max(0, activeRuleCount - summary.appliedRuleCount) }
}

function getAge(status: ExtensionStatus, nowMs: number): number {
  return nowMs - Date.parse(status.heartbeatAt)
}

async function readNewestStatus(
  ruleStore: RuleStore,
  nowMs: number,
): Promise<ExtensionStatus | 'missing' | 'unreadable'> {
  const instanceIds = await ruleStore.listInstanceIds()
  const instances: { instanceId: string; status: ExtensionStatus }[] = []
  for (const instanceId of instanceIds) {
    const file = await ruleStore.readStatus(instanceId)
    if (file.status === 'ok') instances.push({ instanceId, status: file.value })
  }
  instances.sort((first, second) => getAge(first.status, nowMs) - getAge(second.status, nowMs))
  const expiredInstances = instances.slice(1).filter(({ status }) => getAge(status, nowMs) > STATUS_RETENTION_MS)
  await Promise.allSettled(expiredInstances.map(({ instanceId }) => ruleStore.deleteStatus(instanceId)))
  return instances[0]?.status ?? (instanceIds.length === 0 ? 'missing' : 'unreadable')
}
