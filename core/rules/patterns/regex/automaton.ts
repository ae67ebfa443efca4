import type { GroupNode, RegexNode, Sequence } from './regexNode'

/** A state of a Thompson NFA that consumes one of `characters`. */
export interface CharacterState {
  type: 'character'
  id: number
  characters: string
  next: State
}

/** A state that continues at each of `branches` without consuming input. The accepting state has none. */
interface BranchState {
  type: 'choice' | 'loop' | 'accept'
  id: number
  branches: State[]
}

export type State = CharacterState | BranchState

export interface Closure {
  characterStates: CharacterState[]
  /** States that were reached along more than one path. */
  mergeStates: State[]
  isAccepting: boolean
}

/** Returns the start state of an NFA with one path per backtracking path of `sequence`. Anchors are ignored. */
export function buildAutomaton(sequence: Sequence): State {
  let stateCount = 0

  function createBranchState(type: BranchState['type'], branches: State[]): BranchState {
    return { type, id: stateCount++, branches }
  }

  function prependNode(next: State, node: RegexNode): State {
    if (node.type === 'group') return prependGroup(next, node)
    return node.type === 'anchor' ? next : { type: 'character', id: stateCount++, characters: node.characters, next }
  }

  function prependGroup(exit: State, { alternatives, min, max }: GroupNode): State {
    const prependBody = (next: State): State[] => alternatives.map(nodes => nodes.reduceRight(prependNode, next))
    let entry = exit
    let requiredCount = min
    if (max === Infinity) {
      const loop = createBranchState('loop', [])
      loop.branches = min === 0 ? [exit, ...prependBody(loop)] : prependBody(createBranchState('choice', [exit, loop]))
      entry = loop
      requiredCount--
    } else {
      for (let count = min; count < max; count++) entry = createBranchState('choice', [exit, ...prependBody(entry)])
    }
    for (let count = 0; count < requiredCount; count++) entry = createBranchState('choice', prependBody(entry))
    return entry
  }

  return sequence.reduceRight<State>(prependNode, createBranchState('accept', []))
}

/** Computes the epsilon closure of `states`. */
export function computeClosure(states: readonly State[]): Closure {
  const closure: Closure = { characterStates: [], mergeStates: [], isAccepting: false }
  const visitedStates = new Set<State>()
  const stack = [...states]
  for (let state = stack.pop(); state; state = stack.pop()) {
    if (visitedStates.has(state)) closure.mergeStates.push(state)
    else if (state.type === 'character') closure.characterStates.push(state)
    else if (state.type === 'accept') closure.isAccepting = true
    else stack.push(...state.branches)
    visitedStates.add(state)
  }
  return closure
}

export function consumeCharacter({ characterStates }: Closure, character: string): Closure {
  return computeClosure(characterStates.filter(state => state.characters.includes(character)).map(state => state.next))
}
