import { buildAutomaton, type CharacterState, computeClosure, type State } from './automaton'
import { countSharedCharacters } from './characterSet'
import { RegexError } from './regexError'
import { countCopies, type GroupNode, listNodes, type Sequence } from './regexNode'

/**
 * A merge is an NFA state that one input reaches along two paths, so that a failing match tries the rest of the
 * pattern again. The repetitions multiply, so each cost stands for the logarithm of a typical repetition count.
 */
const MERGE_COSTS = {
  /** `a?a?` */
  bounded: 1,
  /** `.*a.*` */
  delimitedLoop: 2,
  /** `.*.*` */
  adjacentLoop: 4,
}
const MAX_PATTERN_COST = 10
/** Admits the common `(\d{1,3}\.?){4}`, which is ambiguous but has few paths. */
const MAX_UNCHECKED_GROUP_PATHS = 2000
const REPEATED_SUBDOMAIN = /\\\.\)[*+]$/

/** Pages test the original pattern with a backtracking engine. Throws if that can take exponential time. */
export function assertBoundedBacktracking(pattern: Sequence): void {
  for (const node of listNodes(pattern)) {
    if (node.type !== 'group' || !hasManyPaths(node)) continue
    if (exceedsMergeCost([{ ...node, min: 0 }], 0)) {
      const hint = REPEATED_SUBDOMAIN.test(node.source) ? ' For subdomains, write ([^./]+\\.)* instead.' : ''
      throw new RegexError(
        `This repeated part can match the same text in several ways, which could freeze pages.${hint}`,
        node.source,
      )
    }
  }
  if (countChoices(pattern) > MAX_PATTERN_COST && exceedsMergeCost(pattern, MAX_PATTERN_COST)) {
    throw new RegexError('Too many parts of this pattern can match the same text, which could freeze pages.')
  }
}

function hasManyPaths(group: GroupNode): boolean {
  const bodyChoiceCount = countChoices([{ ...group, min: 1, max: 1 }])
  return bodyChoiceCount > 0 && (bodyChoiceCount + 1) ** group.max > MAX_UNCHECKED_GROUP_PATHS
}

/** A loop counts as its highest merge cost, which makes the result an upper bound on the cost of `sequence`. */
function countChoices(sequence: Sequence): number {
  let choiceCount = 0
  for (const node of sequence) {
    if (node.type !== 'group') continue
    const nestedCount = node.alternatives.reduce((sum, alternative) => sum + countChoices(alternative), 0)
    const bodyCount = nestedCount + Number(node.alternatives.length > 1)
    const quantifierCount = node.max === Infinity ? MERGE_COSTS.adjacentLoop : node.max - node.min
    choiceCount += bodyCount * countCopies(node) + quantifierCount
  }
  return choiceCount
}

/** Visits each pair of states that one input can reach, and sums the cost of the merges. */
function exceedsMergeCost(sequence: Sequence, maxCost: number): boolean {
  const costsByState = new Map<State, number>()
  const pairsByKey = new Map([['start', { states: [buildAutomaton(sequence)], isDelimited: false }]])
  let totalCost = 0

  function recordMerge(state: State, isDelimited: boolean): void {
    const loopCost = isDelimited ? MERGE_COSTS.delimitedLoop : MERGE_COSTS.adjacentLoop
    const previousCost = costsByState.get(state) ?? 0
    const cost = Math.max(previousCost, state.type === 'loop' ? loopCost : MERGE_COSTS.bounded)
    costsByState.set(state, cost)
    totalCost += cost - previousCost
  }

  function visitPair(first: CharacterState, second: CharacterState): void {
    const sharedCount = countSharedCharacters(first.characters, second.characters)
    if (sharedCount === 0) return
    const states = first === second ? [first.next] : [first.next, second.next]
    const isDelimited = sharedCount === 1
    pairsByKey.set(`${states[0]?.id} ${states[1]?.id} ${isDelimited}`, { states, isDelimited })
  }

  for (const { states, isDelimited } of pairsByKey.values()) {
    const { characterStates, mergeStates } = computeClosure(states)
    for (const state of mergeStates) recordMerge(state, isDelimited)
    if (totalCost > maxCost) return true
    characterStates.forEach((first, index) => characterStates.slice(index).forEach(second => visitPair(first, second)))
  }
  return false
}
