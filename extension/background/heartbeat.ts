import type { RuleStore } from '../../core/storage/ruleStore'
import { toTimestamp } from '../../core/timestamps'
import type { BrowserApi } from '../browserApi'
import { ALL_WEBSITES } from '../websiteAccess'

import type { EnforcementPlan } from './enforcementPlan'

const HEARTBEAT_INTERVAL_MS = 60_000

/** Returns a function that writes the status file when its values changed or its heartbeat is due. */
export function createHeartbeatWriter(
  browser: BrowserApi,
  ruleStore: RuleStore,
): (plan: EnforcementPlan) => Promise<void> {
  let lastWrite = { timeMs: 0, valuesJson: '' }

  /** Safari runs one instance, with its own `storage.local`, per profile. */
  async function loadInstanceId(): Promise<string> {
    const stored = await browser.storage.local.get<{ instanceId?: string }>('instanceId')
    if (stored.instanceId) return stored.instanceId
    const instanceId = crypto.randomUUID()
    await browser.storage.local.set({ instanceId })
    return instanceId
  }

  return async ({ policy, unappliedRuleCount, skippedRecordCount }) => {
    const hasWebsiteAccess = await browser.permissions.contains({ origins: [ALL_WEBSITES] })
    const values = { hasWebsiteAccess, appliedRuleCount: policy.rules.length, unappliedRuleCount, skippedRecordCount }
    const write = { timeMs: Date.now(), valuesJson: JSON.stringify(values) }
    if (write.valuesJson === lastWrite.valuesJson && write.timeMs - lastWrite.timeMs < HEARTBEAT_INTERVAL_MS) return
    await ruleStore.writeStatus(await loadInstanceId(), { heartbeatAt: toTimestamp(write.timeMs), ...values })
    lastWrite = write
  }
}
