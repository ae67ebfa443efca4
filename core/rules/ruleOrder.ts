import { applyAutomaticEdit } from '../timestamps'

import type { Rule } from './rule'

/** The gap between the `order` values of appended rules. */
export const ORDER_STEP = 1024

export function compareRules(first: Rule, second: Rule): number {
  return first.order - second.order || (first.id < second.id ? -1 : Number(first.id > second.id))
}

export interface OrderAllocation {
  order: number
  /** Neighbours whose `order` had to change because no gap was left. */
  renumberedRules: Rule[]
}

/**
 * Allocates the `order` of a rule inserted before `sortedRules[index]`, or appended when `index` equals the length.
 * `sortedRules` contains neither tombstones nor the inserted rule.
 */
export function allocateOrder(sortedRules: readonly Rule[], index: number): OrderAllocation {
  const previous = sortedRules[index - 1]
  const next = sortedRules[index]
  if (!next) return { order: (previous?.order ?? 0) + ORDER_STEP, renumberedRules: [] }
  if (!previous) return { order: next.order - ORDER_STEP, renumberedRules: [] }
  if (next.order - previous.order > 1) {
    return { order: Math.floor((previous.order + next.order) / 2), renumberedRules: [] }
  }
  const forward = shiftNeighbours(sortedRules, index, previous.order + 1, 1)
  const backward = shiftNeighbours(sortedRules, index - 1, next.order - 1, -1)
  return forward.renumberedRules.length <= backward.renumberedRules.length ? forward : backward
}

/** Frees `order` by shifting rules in `direction`, from `startIndex` up to the first gap. */
function shiftNeighbours(
  sortedRules: readonly Rule[],
  startIndex: number,
  order: number,
  direction: 1 | -1,
): OrderAllocation {
  const renumberedRules: Rule[] = []
  for (let distance = 0; ; distance++) {
    const neighbour = sortedRules[startIndex + distance * direction]
    const requiredOrder = order + (distance + 1) * direction
    if (!neighbour || (neighbour.order - requiredOrder) * direction >= 0) return { order, renumberedRules }
    renumberedRules.push(applyAutomaticEdit(neighbour, { order: requiredOrder }))
  }
}
