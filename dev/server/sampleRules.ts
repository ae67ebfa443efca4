import { randomUUID } from 'node:crypto'

import { createRule, type MatchType } from '../../core/rules/rule'
import { ORDER_STEP } from '../../core/rules/ruleOrder'
import { createRuleStore } from '../../core/storage/ruleStore'
import type { SharedContainer } from '../../core/storage/sharedContainer'

const SAMPLE_RULES: [matchType: MatchType, pattern: string, identityId: string, enabled: boolean][] = [
  ['domain', 'meet.example.test', 'chrome-mac', true],
  ['prefix', 'https://app.example.org/beta', 'firefox-mac', true],
  ['regex', '^https?://qa[0-9]+\\.example\\.test', 'chrome-android', true],
  ['domain', 'bank.test', 'none', true],
  ['domain', 'shop.test', 'edge-win', false],
]

/** Adds the samples as a change file, so they merge with the device's own rules. */
export async function writeSampleRules(container: SharedContainer): Promise<void> {
  const changes = SAMPLE_RULES.map(([matchType, pattern, identityId, enabled], index) => {
    const order = (index + 1) * ORDER_STEP
    const rule = createRule({ id: randomUUID(), matchType, pattern, identityId, enabled, order }, Date.now())
    return { changedAt: rule.updatedAt, rule }
  })
  await createRuleStore(container).writeChangeBatch(randomUUID(), changes)
}
