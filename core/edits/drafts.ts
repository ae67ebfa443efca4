import type { Identity } from '../identities/identity'
import type { Rule } from '../rules/rule'

/** The rule editor's fields as typed. Without `id`, a rule is appended. */
export type RuleDraft = Pick<Rule, 'pattern' | 'matchType' | 'identityId' | 'enabled'> & { id?: string }

/** The identity editor's fields as typed. Without `id`, an identity is created. */
export type IdentityDraft = Pick<Identity, 'name' | 'uaString'> & { id?: string }

export interface EditContext {
  nowMs: number
  /** Returns a new UUID. */
  createId: () => string
}
