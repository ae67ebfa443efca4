import { buildAutomaton, type CharacterState, computeClosure, type State } from './automaton'
import { countSharedCharacters } from './characterSet'
import { RegexError } from './regexError'
import { countCopies, listNodes, type Sequence } from './regexNode'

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
/** A pattern with at most this many choices cannot exceed `MAX_PATTERN_COST`. */
const MAX_UNCHECKED_CHOICES = 3

/** Pages test the original pattern with a backtracking engine. Throws if that can take exponential time. */
export function assertBoundedBacktracking(pattern: Sequence): void {
  for (const node of listNodes(pattern)) {
    if (node.type !== 'group' || node.max !== Infinity || countChoices([node]) === 1) continue
    if (exceedsMergeCost([{ ...node, min: 0 }], 0)) {
      throw new RegexError(
        'This repeated part can match the same text in several ways, which could freeze pages.',
        node.source,
      )
    }
  }
  if (countChoices(pattern) > MAX_UNCHECKED_CHOICES && exceedsMergeCost(pattern, MAX_PATTERN_COST)) {
    throw new RegexError('Too many parts of this pattern can match the same text, which could freeze pages.')
  }
}

function countChoices(sequence: Sequence): number {
  let choiceCount = 0
  for (const node of sequence) {
    if (node.type !== 'group') continue
    const nestedCount = node.alternatives.reduce((sum, alternative) => sum + countChoices(alternative), 0)
    const bodyCount = nestedCount + Number(node.alternatives.length > 1)
    choiceCount += bodyCount * countCopies(node) + Number(node.min < node.max)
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
