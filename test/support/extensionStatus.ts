import type { ExtensionStatus } from '../../core/storage/containerFiles'
import { createRuleStore } from '../../core/storage/ruleStore'
import type { SharedContainer } from '../../core/storage/sharedContainer'
import { toTimestamp } from '../../core/timestamps'

/** Writes the status file of an extension that has just run with website access, unless `fields` says otherwise. */
export function writeExtensionStatus(container: SharedContainer, fields: Partial<ExtensionStatus> = {}) {
  const defaults = { hasWebsiteAccess: true, unappliedRuleCount: 0, skippedRecordCount: 0 }
  const status = { heartbeatAt: toTimestamp(Date.now()), ...defaults, ...fields }
  return createRuleStore(container).writeStatus('instance', status)
}
