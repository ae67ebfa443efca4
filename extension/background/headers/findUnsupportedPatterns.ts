import { getPatternKey, type TypedPattern } from '../../../core/rules/rule'
import type { BrowserApi } from '../../browserApi'

import { createUrlConditions } from './compileHeaderRules'

/** Returns the pattern keys of the `rules` that passed validation but have a filter that the browser rejects. */
export async function findUnsupportedPatterns(
  api: BrowserApi['declarativeNetRequest'],
  rules: readonly TypedPattern[],
): Promise<string[]> {
  const patternKeys: string[] = []
  for (const rule of rules) {
    for (const { regexFilter } of createUrlConditions(rule)) {
      if (!regexFilter) continue
      const { isSupported } = await api.isRegexSupported({ regex: regexFilter, isCaseSensitive: true })
      if (!isSupported) patternKeys.push(getPatternKey(rule))
    }
  }
  return patternKeys
}
