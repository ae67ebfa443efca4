/** What the app shows about the extension. */
export interface ExtensionSummary {
  state: 'enabled' | 'notDetected' | 'unknown'
  heartbeatAt: string | null
  /** False only when `state` is `enabled` and Safari withholds access to all websites. */
  hasWebsiteAccess: boolean
  /** The last `unappliedRuleCount` enabled rules exceed the browser's quota. */
  unappliedRuleCount: number
  /** Records that the extension ignored because they failed validation. */
  skippedRecordCount: number
}
