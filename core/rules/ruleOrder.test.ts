import fc from 'fast-check'

import { buildRule, PROPERTY_SEED } from '../../test/support/records'

import { allocateOrder, compareRules } from './ruleOrder'

/** Ids descend with the input index, so that a tie introduced by renumbering would change the sequence. */
function buildSortedRules(orders: number[]) {
  return orders.map((order, index) => buildRule({ id: String(99 - index), order })).sort(compareRules)
}

test.each([
  [[], 0, 1024, []],
  [[1024], 1, 2048, []],
  [[1024], 0, 0, []],
  [[0, 1024], 1, 512, []],
  [[1, 2, 3, 4, 100], 3, 4, [5]],
  [[-100, 1, 2, 3, 4], 2, 1, [0]],
  [[7, 7], 1, 8, [9]],
])('inserting into %j at index %d allocates %d and renumbers neighbours to %j', (orders, index, order, newOrders) => {
  const allocation = allocateOrder(buildSortedRules(orders), index)
  expect(allocation).toMatchObject({
    order,
    renumberedRules: newOrders.map(newOrder => ({ order: newOrder, updatedAt: '2026-01-01T00:00:00.001Z' })),
  })
})

test('an insertion lands at its index and keeps the sequence of the other rules', () => {
  const ordersArbitrary = fc.array(fc.integer({ min: -4, max: 8 }), { maxLength: 12 })
  const property = fc.property(ordersArbitrary, fc.nat(), fc.constantFrom('0', 'z'), (orders, position, id) => {
    const rules = buildSortedRules(orders)
    const index = position % (rules.length + 1)
    const { order, renumberedRules } = allocateOrder(rules, index)
    const rulesById = new Map([...rules, ...renumberedRules, buildRule({ id, order })].map(rule => [rule.id, rule]))
    const sortedIds = [...rulesById.values()].sort(compareRules).map(rule => rule.id)
    expect(sortedIds).toEqual(rules.map(rule => rule.id).toSpliced(index, 0, id))
  })
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 1000 })
})
