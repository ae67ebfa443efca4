import { cleanPastedText } from '../../../../core/pastedText'
import { normalizePattern } from '../../../../core/rules/patterns/normalizePattern'
import type { Rule } from '../../../../core/rules/rule'

/**
 * Returns the rules whose pattern contains `query`, ignoring case and regex escapes, or `rules` itself for a blank
 * query. A pasted address or an internationalized name also finds the domain rule that it would be stored as.
 */
export function searchRules(rules: readonly Rule[], query: string): readonly Rule[] {
  const text = cleanPastedText(query).toLowerCase()
  if (!text) return rules
  const normalized = normalizePattern('domain', text)
  const domain = normalized.ok ? normalized.value.pattern : null
  return rules.filter(({ matchType, pattern }) => {
    if (matchType === 'domain') return pattern.includes(text) || pattern === domain
    const lowerCasePattern = pattern.toLowerCase()
    return lowerCasePattern.includes(text) || lowerCasePattern.replaceAll('\\', '').includes(text)
  })
}
