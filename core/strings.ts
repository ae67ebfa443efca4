/** Text that both the app and the popup show. */

export const PRODUCT_NAME = 'Siteguise'
export const NO_CHANGE_NAME = 'Safari (no change)'
export const DEFAULT_NAME = 'Default'
export const NO_ACCESS_TITLE = 'Safari needs your permission'
export const UNAPPLIED_RULES_DETAIL = 'Rules higher in your list come first.'

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`
}

export function formatUnappliedRules(ruleCount: number): string {
  return `${formatCount(ruleCount, 'rule')} not applied (browser limit)`
}
