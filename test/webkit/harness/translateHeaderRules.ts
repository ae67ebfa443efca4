import { escapeRegex } from '../../../core/rules/patterns/regex/characterSet'
import type { HeaderRuleDraft } from '../../../extension/background/headers/compileHeaderRules'

import type { ContentRule } from './launchWebKit'

export const ALLOW_ACTION = { type: 'ignore-following-rules' }

const URL_FILTER_OPERATORS: Record<string, string> = {
  '||': '^[^:]+://+([^:/]+\\.)?',
  '|': '^',
  '^': '[^a-zA-Z0-9_.%-]',
  '*': '.*',
}

/** Translates declarativeNetRequest rules to a content rule list as Safari does, apart from resource types. */
export function translateHeaderRules(
  headerRules: readonly HeaderRuleDraft[],
  createAction: (rule: HeaderRuleDraft) => ContentRule['action'] = translateAction,
): ContentRule[] {
  return [...headerRules]
    .sort((first, second) => second.priority - first.priority)
    .map(rule => ({ trigger: translateCondition(rule.condition), action: createAction(rule) }))
}

export function translateCondition(condition: HeaderRuleDraft['condition']): ContentRule['trigger'] {
  return {
    'url-filter':
      condition.regexFilter ??
      condition.urlFilter!.replace(/^\|\||./g, token => URL_FILTER_OPERATORS[token] ?? escapeRegex(token)),
    'url-filter-is-case-sensitive': condition.isUrlFilterCaseSensitive ?? false,
    'if-domain': condition.domains?.map(domain => `*${domain}`),
  }
}

function translateAction({ action, priority }: HeaderRuleDraft): ContentRule['action'] {
  if (action.type === 'allow') return ALLOW_ACTION
  return { type: 'modify-headers', priority, 'request-headers': action.requestHeaders }
}
