import type { Identity } from '../core/identities/identity'
import type { Rule } from '../core/rules/rule'
import type { FileProblem } from '../core/storage/containerFiles'

/** The tab that the popup was opened on. `url` has the scheme http or https. */
export interface PopupTab {
  id: number
  url: string
  isPrivate: boolean
}

export type TabProblem = 'notWebsite' | 'noAccess'

export interface SwitchCommand {
  type: 'popup/switch'
  identityId: string
  /** Writes the rule for the host's registrable domain. */
  includesAllSubdomains?: boolean
  /** Switches this URL's site and navigates to it, instead of reloading the tab. */
  reopenUrl?: string
  /** Permits a new rule to be saved from a private tab. */
  hasConsent?: boolean
}

export type PopupCommand =
  | { type: 'popup/getState' }
  | { type: 'popup/retry' }
  | SwitchCommand
  | { type: 'popup/reset' }
  | { type: 'popup/restore'; ruleId: string }
  | { type: 'popup/setEnabled'; ruleId: string; enabled: boolean }

/** A command applies to `tab`, else to the active tab of `windowId`, else to that of the focused window. */
export type PopupRequest = PopupCommand & { tab?: PopupTab; windowId?: number }

export interface RuleSummary extends Pick<Rule, 'id' | 'matchType' | 'pattern' | 'enabled'> {
  /** The id that the rule resolves to, or `none`. */
  identityId: string
  identityName: string
}

export interface BackgroundHealth {
  fileProblem: FileProblem | null
  isUpdateRefused: boolean
  /** True when the last attempt to write the outbox to the container failed. */
  hasUnsavedChanges: boolean
}

export interface PopupState extends BackgroundHealth {
  tab: PopupTab
  /** The host with punycode decoded. */
  unicodeHost: string
  /** False when no domain rule can match the host. */
  canSwitch: boolean
  canReset: boolean
  identity: Identity | null
  winningRule: RuleSummary | null
  /** Paused rules that would win if they were enabled. */
  pausedRules: RuleSummary[]
  customIdentities: Pick<Identity, 'id' | 'name'>[]
  unappliedRuleCount: number
  skippedRecordCount: number
}

export interface RedirectOffer {
  url: string
  /** True when reopening `url` also writes a rule for its host. */
  needsRule: boolean
}

export type CommandOutcome =
  | { kind: 'done' }
  | { kind: 'switched'; parentDomain: string | null; redirect: RedirectOffer | null }
  | { kind: 'needsConsent'; pattern: string }
  | { kind: 'removed'; ruleId: string; pattern: string }
  | { kind: 'failed'; reason: string }

/** `state` describes the active tab after the command. It is null when the background could not load its data. */
export interface PopupResponse {
  outcome: CommandOutcome
  isTabReloading?: boolean
  state: PopupState | TabProblem | null
}

/** The background sends this message when an open popup should request its state again. */
export const STATE_CHANGED_MESSAGE = { type: 'background/stateChanged' } as const
