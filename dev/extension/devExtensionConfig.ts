import type { RuleQuotas } from '../../extension/background/headers/headerRuleLayout'

export interface DevExtensionConfig {
  serverOrigin: string
  deviceId: string
  quotas: RuleQuotas
  isInteractive: boolean
}
