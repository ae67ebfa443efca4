import fc from 'fast-check'

import { PROPERTY_SEED } from '../../../../test/support/records'

import { findRowIndex, findTargetIndex, getAutoscrollVelocity, getGapTop, getRowShift } from './dragGeometry'

function layOutRows(heights: number[]) {
  let y = 0
  return heights.map(height => ({ y: (y += height) - height, height }))
}

it('shows each row during a drag at the offset that it has after the drop', () => {
  const heightsArbitrary = fc.array(fc.integer({ min: 44, max: 300 }), { minLength: 1, maxLength: 12 })
  const property = fc.property(heightsArbitrary, fc.nat(), fc.nat(), (heights, source, target) => {
    const [sourceIndex, targetIndex] = [source % heights.length, target % heights.length]
    const range = { sourceIndex, targetIndex, rowHeight: heights[sourceIndex]! }
    const layouts = layOutRows(heights)
    const getLayout = (index: number) => layouts[index]
    const droppedOrder = [...heights.keys()].filter(index => index !== sourceIndex)
    droppedOrder.splice(targetIndex, 0, sourceIndex)

    const gapTop = getGapTop(range, getLayout)
    const offsets = droppedOrder.map(index =>
      index === sourceIndex ? gapTop : layouts[index]!.y + getRowShift(range, index),
    )
    expect(offsets).toEqual(layOutRows(droppedOrder.map(index => heights[index]!)).map(({ y }) => y))
    expect(findTargetIndex({ ...range, targetIndex: sourceIndex }, gapTop + 21, getLayout)).toBe(targetIndex)
  })
  fc.assert(property, { seed: PROPERTY_SEED })
})

it.each([
  [-1, -1],
  [0, 0],
  [60, 1],
  [179, 1],
  [180, -1],
])('finds at offset %d the row with index %d', (y, expectedIndex) => {
  expect(findRowIndex(y, 0, index => layOutRows([60, 120])[index])).toBe(expectedIndex)
})

it('autoscrolls faster near an edge, and only towards the edge that the pointer approached', () => {
  expect(getAutoscrollVelocity(300, 200, 600)).toBe(0)
  expect(getAutoscrollVelocity(10, 200, 600)).toBeLessThan(0)
  expect(getAutoscrollVelocity(595, 200, 600)).toBeGreaterThan(getAutoscrollVelocity(550, 200, 600))
  expect(getAutoscrollVelocity(900, 200, 600)).toBe(getAutoscrollVelocity(600, 200, 600))
  expect(getAutoscrollVelocity(570, 590, 600)).toBe(0)
})
