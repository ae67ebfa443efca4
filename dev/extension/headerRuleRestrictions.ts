import { RegExpValidator } from '@eslint-community/regexpp'

import type { HeaderRule } from '../../extension/browserApi'

const RESOURCE_TYPES = new Set(
  'main_frame sub_frame stylesheet script image font xmlhttprequest ping media websocket other'.split(' '),
)
const CONDITION_KEYS = new Set(['urlFilter', 'regexFilter', 'isUrlFilterCaseSensitive', 'domains', 'resourceTypes'])

export function rejectFeature(feature: string): never {
  throw new Error(`Safari rejects or mistranslates ${feature}`)
}

/** Written independently of the validator in core/, so that a fault there cannot hide itself. */
function checkRegexFilter(filter: string): void {
  const rejectSyntax = (start: number, end?: number): never =>
    rejectFeature(`"${filter.slice(start, end)}" in regexFilter ${filter}`)
  new RegExpValidator({
    onAlternativeEnter: (start, index) => index > 0 && rejectSyntax(start - 1, start),
    onQuantifier: (start, end, min, max) =>
      !((min === 0 && max === 1) || (min <= 1 && max === Infinity)) && rejectSyntax(start, end),
    onEdgeAssertion: (start, end, kind) =>
      (kind === 'start' ? start > 0 : end < filter.length) && rejectSyntax(start, end),
    onCharacter: (start, end, codePoint) => codePoint > 0x7f && rejectSyntax(start, end),
    onLookaroundAssertionEnter: start => rejectSyntax(start),
    onModifiersEnter: start => rejectSyntax(start),
    onEscapeCharacterSet: rejectSyntax,
    onWordBoundaryAssertion: rejectSyntax,
    onBackreference: rejectSyntax,
  }).validatePattern(filter)
}

export function checkHeaderRule({ action, condition }: HeaderRule): void {
  if (action.type !== 'allow' && action.type !== 'modifyHeaders') rejectFeature(`action type ${action.type}`)
  if (action.responseHeaders) rejectFeature('responseHeaders')
  for (const { header } of action.requestHeaders ?? []) if (header !== 'User-Agent') rejectFeature(`header ${header}`)
  for (const key of Object.keys(condition)) if (!CONDITION_KEYS.has(key)) rejectFeature(`condition ${key}`)
  if (!condition.resourceTypes) rejectFeature('a condition without resourceTypes')
  for (const type of condition.resourceTypes) if (!RESOURCE_TYPES.has(type)) rejectFeature(`resource type ${type}`)
  if (condition.regexFilter !== undefined) checkRegexFilter(condition.regexFilter)
}

export function checkPriorities(rules: Iterable<HeaderRule>): void {
  const actionsByPriority = new Map<number, string>()
  for (const { priority = 1, action } of rules) {
    const actionKey = `${action.type} ${action.requestHeaders?.[0]?.value}`
    if ((actionsByPriority.get(priority) ?? actionKey) !== actionKey) {
      rejectFeature(`different actions at priority ${priority}`)
    }
    actionsByPriority.set(priority, actionKey)
  }
}
