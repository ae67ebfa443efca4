import fc from 'fast-check'

import { toMatchTarget } from '../../../core/rules/matcher'
import { resolveIdentity } from '../../../core/rules/policy'
import type { Rule } from '../../../core/rules/rule'
import { mergeRecords } from '../../../core/storage/mergeRecords'
import { buildRule, buildRules, PROPERTY_SEED } from '../../../test/support/records'
import { createEnforcementPlan } from '../enforcementPlan'

import { describeSite } from './describeSite'
import { planPopupEdit } from './planPopupEdit'

function buildPlan(rules: readonly Rule[], changedRules: Rule[] = [], maxRuleCount = 100) {
  const records = mergeRecords({ rules, identities: [] }, { rules: changedRules, identities: [] })
  const data = { ...records, defaultIdentityId: null, skippedRecordCount: 0 }
  return createEnforcementPlan(data, { maxRuleCount, maxRegexRuleCount: 2 }, new Set())
}

function planTap(plan: ReturnType<typeof buildPlan>, url: string, identityId: string, includesAllSubdomains = false) {
  const request = {
    type: 'popup/switch',
    identityId,
    includesAllSubdomains,
    tab: { id: 1, url, isPrivate: false },
  } as const
  return planPopupEdit(request, { plan, target: toMatchTarget(url)!, nowMs: Date.now() })
}

describe('a tap', () => {
  it('always wins the URL, whatever the rules, their order values and the quota', () => {
    const hosts = ['a.test', 'www.a.test', 'm.a.test', 'x.a.test', 'b.test', 'c.test', 'd.test']
    const patterns = [
      ...hosts.map(pattern => ({ matchType: 'domain', pattern }) as const),
      ...hosts.map(host => ({ matchType: 'prefix', pattern: `https://${host}/` }) as const),
      ...['a\\.test', '(www|m)\\.', '^https'].map(pattern => ({ matchType: 'regex', pattern }) as const),
    ]
    const ruleArbitrary = fc
      .tuple(fc.uuid(), fc.constantFrom(...patterns), fc.boolean(), fc.nat(6))
      .map(([id, pattern, enabled, order]) => buildRule({ id, ...pattern, enabled, order }))
    const property = fc.property(
      fc.array(ruleArbitrary, { maxLength: 14 }),
      fc.constantFrom(...hosts),
      fc.constantFrom('edge-mac', 'safari-ios'),
      fc.integer({ min: 2, max: 12 }),
      fc.boolean(),
      (rules, host, identityId, maxRuleCount, includesAllSubdomains) => {
        const target = toMatchTarget(`https://${host}/page`)!
        const plan = buildPlan(rules, [], maxRuleCount)
        const { changedRules } = planTap(plan, target.url, identityId, includesAllSubdomains)
        const nextPlan = buildPlan(plan.data.rules, changedRules, maxRuleCount)
        expect(resolveIdentity(nextPlan.policy, target)?.id).toBe(identityId)
        expect(describeSite(nextPlan, target).winningRule).toMatchObject({ matchType: 'domain', identityId })
      },
    )
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 1000 })
  })

  it.each([
    ['m.example.com', 'chrome-win', 'example.com', null],
    ['mobile.shop.example.co.uk', 'chrome-win', 'shop.example.co.uk', 'example.co.uk'],
    ['m.example.com', 'chrome-android', 'm.example.com', 'example.com'],
    ['www.example.com', 'chrome-win', 'www.example.com', 'example.com'],
    ['www.example.com', 'safari-ipad', 'example.com', null],
    ['m.me', 'chrome-win', 'm.me', null],
    ['m.github.io', 'chrome-win', 'm.github.io', null],
    ['192.168.1.10', 'chrome-win', '192.168.1.10', null],
  ])('on %s with %s writes %s and offers %s', (host, identityId, pattern, parentDomain) => {
    expect(planTap(buildPlan([]), `https://${host}/`, identityId)).toMatchObject({
      changedRules: [{ pattern, identityId }],
      outcome: { parentDomain },
    })
  })

  it('enables a paused rule and keeps its order', () => {
    const rules = buildRules([{ enabled: false }, { pattern: 'other.test' }])
    const { changedRules } = planTap(buildPlan(rules), 'https://example.test/', 'none')
    expect(changedRules).toMatchObject([
      { id: rules[0]!.id, order: rules[0]!.order, enabled: true, identityId: 'none' },
    ])
  })

  it('rejects an unknown identity and a host that ends in a dot', () => {
    expect(() => planTap(buildPlan([]), 'https://example.test/', 'deleted-id')).toThrow('deleted-id')
    expect(() => planTap(buildPlan([]), 'https://example.test./', 'chrome-win')).toThrow('example.test.')
  })
})
