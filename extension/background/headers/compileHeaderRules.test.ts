import fc from 'fast-check'

import { createPolicy } from '../../../core/rules/policy'
import type { Rule } from '../../../core/rules/rule'
import { buildDomainRules, buildRules, PROPERTY_SEED } from '../../../test/support/records'

import { compileHeaderRules } from './compileHeaderRules'
import { getSafariQuotas } from './headerRuleLayout'

const SAFARI_QUOTAS = getSafariQuotas(30_000)

function compileRules(rules: Rule[], defaultIdentityId: string | null = null, quotas = SAFARI_QUOTAS) {
  return compileHeaderRules(createPolicy(rules, [], defaultIdentityId), quotas)
}

describe('compileHeaderRules', () => {
  it('ranks URL rules above subresource rules above the default, for any order values', () => {
    const orderArbitrary = fc.oneof(fc.maxSafeInteger(), fc.integer({ min: -2, max: 2 }))
    const property = fc.property(fc.array(orderArbitrary, { maxLength: 20 }), orders => {
      const sortedOrders = [...orders].sort((first, second) => first - second)
      const rules = buildDomainRules(orders.length).map((rule, index) => ({ ...rule, order: sortedOrders[index]! }))
      const [defaultRule, ...headerRules] = compileRules(rules, 'edge-win').headerRules
      const priorities = [
        ...headerRules.filter(rule => !rule.condition.domains),
        ...headerRules.filter(rule => rule.condition.domains),
        defaultRule!,
      ].map(rule => rule.priority)
      priorities.forEach((priority, index) => expect(priority).toBeLessThan(priorities[index - 1] ?? 2 ** 24))
      expect(priorities.at(-1)).toBe(1)
    })
    fc.assert(property, { seed: PROPERTY_SEED })
  })

  it('keeps the other rules unchanged when one is removed', () => {
    const rules = buildDomainRules(3)
    expect(compileRules(rules.slice(1)).headerRules).toEqual(compileRules(rules).headerRules.slice(2))
  })

  it("fits 7,499 domain rules and the default identity in Safari's quota", () => {
    const { headerRules, appliedRuleCount } = compileRules(buildDomainRules(8000), 'edge-win')
    expect(appliedRuleCount).toBe(7499)
    expect(headerRules[0]).toMatchObject({ priority: 1, condition: { urlFilter: '|http' } })
  })

  it('stops at the first rule that exceeds the regex quota', () => {
    const rules = buildRules([{}, { matchType: 'regex', pattern: '/(one|two|three)/' }, { pattern: 'later.test' }])
    expect(compileRules(rules, null, { maxRuleCount: 100, maxRegexRuleCount: 2 }).appliedRuleCount).toBe(1)
  })

  it('escapes a prefix that contains a urlFilter operator', () => {
    const { headerRules } = compileRules(buildRules([{ matchType: 'prefix', pattern: 'https://a.test/?q=*' }]))
    expect(headerRules).toMatchObject([{ condition: { regexFilter: '^https://a\\.test/\\?q=\\*' } }])
  })
})
