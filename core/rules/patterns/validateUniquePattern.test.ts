import { buildRule } from '../../../test/support/records'

import { validateUniquePattern } from './validateUniquePattern'

describe('validateUniquePattern', () => {
  const rule = buildRule({ enabled: false })

  it('refuses the pattern and type of another rule, even a paused one', () => {
    expect(validateUniquePattern(rule, [rule])).toEqual({ message: 'Rule already exists' })
  })

  it('ignores the edited rule, tombstones and other match types', () => {
    const rules = [rule, buildRule({ deleted: true }), buildRule({ matchType: 'regex' })]
    expect(validateUniquePattern(rule, rules, rule.id)).toBeNull()
  })
})
