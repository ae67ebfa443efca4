/** Priorities and quotas of the declarativeNetRequest rules. */

export interface RuleQuotas {
  maxRuleCount: number
  maxRegexRuleCount: number
}

/** One header rule for the domain's own URLs and one for the subresources of its pages. */
export const DOMAIN_RULE_COST = 2
export const DEFAULT_PRIORITY = 1

/** Two ranges of this size fit in 24 bits, the narrowest priority that a rule engine compares correctly. */
const RANGE_SIZE = 8_000_000
const ORDER_VALUES_PER_RANK = 64

export function getSafariQuotas(maxDynamicAndSessionRuleCount: number): RuleQuotas {
  // Safari's quota check counts the installed rules twice.
  const maxRuleCount = Math.floor(maxDynamicAndSessionRuleCount / 2)
  return { maxRuleCount, maxRegexRuleCount: maxRuleCount }
}

/**
 * Maps a rule's `order` to a rank in [0, RANGE_SIZE) that exceeds `previousRank` and leaves room for
 * `remainingRuleCount` rules. The rank follows `order`, not the list index, so an edit keeps the other priorities.
 */
export function getRank(order: number, previousRank: number, remainingRuleCount: number): number {
  const preferredRank = Math.floor(order / ORDER_VALUES_PER_RANK) + RANGE_SIZE / 2
  return Math.min(Math.max(preferredRank, previousRank + 1), RANGE_SIZE - 1 - remainingRuleCount)
}

export function getSubresourcePriority(rank: number): number {
  return DEFAULT_PRIORITY + RANGE_SIZE - rank
}

export function getUrlPriority(rank: number): number {
  return getSubresourcePriority(rank) + RANGE_SIZE
}
