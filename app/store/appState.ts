import type { IdentityDraft, RuleDraft } from '../../core/edits/drafts'
import type { ResetScope } from '../../core/edits/resetData'
import type { Identity } from '../../core/identities/identity'
import type { Result, ValidationError } from '../../core/result'
import type { Rule } from '../../core/rules/rule'
import type { ExtensionSummary } from '../../core/storage/extensionSummary'
import type { Settings } from '../../core/storage/settings'
import type { StorageProblem } from '../../core/storage/storageProblem'
import type { SyncStatus } from '../../core/sync/syncStatus'
import type { ImportSummary } from '../../core/transfer/planImport'
import type { PickedFile } from '../services/appServices'

/** Each field keeps its object identity until its content changes, and so does each unchanged record. */
export interface AppData {
  /** While `failed`, `storageProblem` has the cause and the only valid action is `refreshData`. */
  loadStatus: 'loading' | 'ready' | 'failed'
  storageProblem: StorageProblem | null
  /** In first-match order, without tombstones. */
  rules: readonly Rule[]
  activeRuleCount: number
  /** In creation order, without tombstones. */
  customIdentities: readonly Identity[]
  settings: Settings
  extension: ExtensionSummary
  syncStatus: SyncStatus
  /** What `resetAllData` would delete now. */
  resetScope: ResetScope
  /** From 0 to 1 during an import, otherwise null. */
  importProgress: number | null
}

export type EditOutcome =
  | { status: 'saved' }
  /** The edit is in the state, `storageProblem` is `saveFailed`, and the store retries the write. */
  | { status: 'unsaved' }
  /** Nothing changed. */
  | { status: 'invalid'; error: ValidationError }

/** An edit changes the state synchronously; its promise resolves after the write. */
export interface EditActions {
  /** Normalizes and validates the pattern, and refuses a duplicate with "Rule already exists". */
  saveRule(draft: RuleDraft): Promise<EditOutcome>
  setRuleEnabled(ruleId: string, enabled: boolean): Promise<EditOutcome>
  /** `targetIndex` is the rule's index in `rules` after the move. */
  moveRule(ruleId: string, targetIndex: number): Promise<EditOutcome>
  deleteRule(ruleId: string): Promise<EditOutcome>
  /** Undoes `deleteRule`, at the same position. Invalid when the pattern has been added again. */
  restoreRule(ruleId: string): Promise<EditOutcome>
  /** Normalizes and validates both fields, and parses the browser, system and device class. */
  saveIdentity(draft: IdentityDraft): Promise<EditOutcome>
  /** Also switches the identity's rules to the default identity, and clears the default if it is this one. */
  deleteIdentity(identityId: string): Promise<EditOutcome>
  /** Null is "Safari (no change)". */
  setDefaultIdentity(identityId: string | null): Promise<EditOutcome>
  finishOnboarding(): Promise<EditOutcome>
  setSyncEnabled(syncEnabled: boolean): Promise<EditOutcome>
}

export interface TransferActions {
  /** `file` comes from `FileService.pickFile`. On failure the data is unchanged and `error.message` has the cause. */
  importRules(file: PickedFile): Promise<Result<ImportSummary>>
  /** Passes the export to `FileService.exportFile`, and rejects when that does. */
  exportRules(): Promise<void>
}

export interface AppActions extends EditActions, TransferActions {
  /** `scope` is the `resetScope` that the user confirmed. Resolves to false, with the data unchanged, on failure. */
  resetAllData(scope: ResetScope): Promise<boolean>
  /** Repeats a failed load or write, reads the extension's changes and status, and starts a sync. */
  refreshData(): Promise<void>
  /** Clears `recovered` or `unrecoverable`. */
  dismissStorageProblem(): void
}

export type AppState = AppData & AppActions
