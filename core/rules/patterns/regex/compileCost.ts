import { buildAutomaton, type Closure, computeClosure, consumeCharacter } from './automaton'
import { selectDistinctCharacters } from './characterSet'
import { quantifySequence } from './expandSequence'
import type { Filter } from './filters'
import { RegexError } from './regexError'
import { getCharacterNode, isSingleCharacter, listNodes, type RegexNode, type Sequence } from './regexNode'

/** Admits `a[a-z]{10}/`. Each further class doubles the state count and more than triples the compile time. */
const MAX_EXTRA_STATES = 2500
const ANY_PREFIX = quantifySequence([getCharacterNode('.')], 0, Infinity)

/** The engine compiles filters to a DFA at every rule update. Throws if that of `filters` would be too large. */
export function assertCompileCost(filters: readonly Filter[], pattern: Sequence): void {
  let remainingStates = MAX_EXTRA_STATES
  for (const filter of filters) {
    remainingStates -= countExtraStates(filter, remainingStates)
    if (remainingStates < 0) {
      throw new RegexError(
        'Safari would take too long to load this pattern. Use + or * instead of a long run of wildcards.',
        findLongestRepetition(pattern),
      )
    }
  }
}

/** Counts the DFA states beyond one per node by subset construction, and stops once the count exceeds `limit`. */
function countExtraStates({ hasStartAnchor, body }: Filter, limit: number): number {
  const nodes = listNodes(body)
  if (nodes.length * 2 ** nodes.filter(canDoubleStates).length <= MAX_EXTRA_STATES) return 0

  const startClosure = computeClosure([buildAutomaton(hasStartAnchor ? body : [ANY_PREFIX, ...body])])
  const closuresByKey = new Map([[getClosureKey(startClosure), startClosure]])
  for (const closure of closuresByKey.values()) {
    if (closuresByKey.size > nodes.length + limit) break
    for (const character of selectDistinctCharacters(closure.characterStates.map(state => state.characters))) {
      const nextClosure = consumeCharacter(closure, character)
      closuresByKey.set(getClosureKey(nextClosure), nextClosure)
    }
  }
  return Math.max(closuresByKey.size - nodes.length, 0)
}

/** True for a class and for a quantifier, except that a quantified class counts once. */
function canDoubleStates(node: RegexNode): boolean {
  if (node.type !== 'group') return node.type === 'character' && node.characters.length > 1
  return !node.alternatives.every(body => isSingleCharacter(body) && body.every(canDoubleStates))
}

function getClosureKey({ characterStates, isAccepting }: Closure): string {
  const ids = characterStates.map(state => state.id).sort((first, second) => first - second)
  return String.fromCharCode(Number(isAccepting), ...ids)
}

function findLongestRepetition(pattern: Sequence): string | undefined {
  const groups = listNodes(pattern).filter(node => node.type === 'group')
  return groups.filter(group => group.min > 1).sort((first, second) => second.min - first.min)[0]?.source
}
