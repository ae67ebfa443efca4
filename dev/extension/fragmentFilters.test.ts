import fc from 'fast-check'

import { rewriteRegex } from '../../core/rules/patterns/rewriteRegex'
import { regexArbitrary, regexUrlArbitrary } from '../../test/support/patternArbitraries'
import { PROPERTY_SEED } from '../../test/support/records'

import { excludeFragment, restoreFilter } from './fragmentFilters'

test('an adapted filter ignores any fragment, and is restored unchanged', () => {
  const urlPairs = fc.array(fc.tuple(regexUrlArbitrary, regexUrlArbitrary), { minLength: 5, maxLength: 5 })
  const property = fc.property(regexArbitrary, urlPairs, (pattern, pairs) => {
    const filters = rewriteRegex(pattern)
    fc.pre(filters.ok)
    for (const filter of filters.value) {
      const adaptedFilter = excludeFragment(filter)
      expect(restoreFilter(adaptedFilter)).toBe(filter)
      for (const [url, fragment] of pairs) {
        const expected = new RegExp(filter).test(url)
        expect([url, `${url}#${fragment}`].map(text => new RegExp(adaptedFilter).test(text))).toEqual([
          expected,
          expected,
        ])
      }
    }
  })
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 })
})
