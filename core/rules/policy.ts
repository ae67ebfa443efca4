import type { Identity } from '../identities/identity'
import { indexIdentities } from '../identities/presets'
import { NO_CHANGE_IDENTITY_ID } from '../identities/reservedIds'

import { findFirstMatch, matchesDomain, type MatchTarget } from './matcher'
import type { Rule } from './rule'

export interface PolicyRule extends Pick<Rule, 'id' | 'matchType' | 'pattern' | 'order'> {
  /** Null leaves the browser's own identity unchanged. */
  identity: Identity | null
}

/** What the browser enforces: rules in first-match order, with every identity reference resolved. */
export interface Policy {
  rules: readonly PolicyRule[]
  defaultIdentity: Identity | null
}

/** The reserved id `default` and an id that no longer exists both resolve to `defaultIdentity`. */
export function resolveIdentityId(
  identityId: string,
  identitiesById: ReadonlyMap<string, Identity>,
  defaultIdentity: Identity | null,
): Identity | null {
  return identityId === NO_CHANGE_IDENTITY_ID ? null : (identitiesById.get(identityId) ?? defaultIdentity)
}

/** `rules` must be sorted and have valid patterns. Disabled and deleted rules are omitted. */
export function createPolicy(
  rules: readonly Rule[],
  customIdentities: readonly Identity[],
  defaultIdentityId: string | null,
): Policy {
  const identitiesById = indexIdentities(customIdentities)
  const defaultIdentity = resolveIdentityId(defaultIdentityId ?? NO_CHANGE_IDENTITY_ID, identitiesById, null)
  return {
    defaultIdentity,
    rules: rules
      .filter(rule => rule.enabled && !rule.deleted)
      .map(({ id, matchType, pattern, order, identityId }) => ({
        id,
        matchType,
        pattern,
        order,
        identity: resolveIdentityId(identityId, identitiesById, defaultIdentity),
      })),
  }
}

/**
 * Returns the identity for a request or frame: the first rule that matches `target`, else the first domain rule that
 * matches `topTarget` (given for a subresource or subframe), else the default identity.
 */
export function resolveIdentity(policy: Policy, target: MatchTarget, topTarget?: MatchTarget | null): Identity | null {
  const rule =
    findFirstMatch(policy.rules, target) ??
    (topTarget && policy.rules.find(rule => rule.matchType === 'domain' && matchesDomain(rule.pattern, topTarget.host)))
  return rule ? rule.identity : policy.defaultIdentity
}
