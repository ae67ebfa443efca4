import { buildAutomaton, computeClosure, consumeCharacter } from './automaton'
import { quantifySequence } from './expandSequence'
import { ENGINE_MESSAGES, RegexError } from './regexError'
import { findAnchor, formatSequence, getCharacterNode, isOptional, type Sequence } from './regexNode'

/** A regex in the engine's syntax. */
export interface Filter {
  hasStartAnchor: boolean
  /** Contains no anchors. */
  body: Sequence
  source: string
}

const URL_SCHEMES = ['http://', 'https://']
const LITERAL_SCHEME = /^\^http(?:s\??)?:\/\//
const MATCH_ALL_FILTER = createFilter(true, [...'http'].map(getCharacterNode), false)

/** Converts a result of `expandSequence` to equivalent filters, omitting those that no URL can start with. */
export function convertToFilters(sequence: Sequence): Filter[] {
  const hasStartAnchor = sequence[0]?.source === '^'
  const hasEndAnchor = sequence[sequence.length - 1]?.source === '$'
  const body = sequence.slice(Number(hasStartAnchor), sequence.length - Number(hasEndAnchor))
  const anchor = findAnchor(body)
  if (anchor) throw new RegexError(ENGINE_MESSAGES.misplacedAnchor[anchor.source], anchor.source)

  // The engine applies a filter that can match the empty string to every URL, even between both anchors.
  if (body.every(isOptional) && !(hasStartAnchor && hasEndAnchor)) return [MATCH_ALL_FILTER]
  return excludeEmptyMatch(body)
    .map(variant => createFilter(hasStartAnchor, variant, hasEndAnchor))
    .filter(canMatchUrlStart)
}

function createFilter(hasStartAnchor: boolean, body: Sequence, hasEndAnchor: boolean): Filter {
  const source = (hasStartAnchor ? '^' : '') + formatIsolatedBody(body) + (hasEndAnchor ? '$' : '')
  return { hasStartAnchor, body, source }
}

/**
 * The engine builds one DFA for all filters that are equal up to their last quantifier, and classes after it multiply
 * the state counts: `a.{6}/` compiles in milliseconds, but four such rules take many seconds. An optional space, which
 * no URL contains, moves the last quantifier behind those classes and so gives the filter a DFA of its own.
 */
function formatIsolatedBody(body: Sequence): string {
  // The engine discards optional nodes at the end.
  const lastRequiredIndex = body.findLastIndex(node => !isOptional(node))
  const head = body.slice(0, lastRequiredIndex)
  const lastNonLiteral = head.findLast(node => node.type !== 'character' || node.characters.length > 1)
  const separator = lastNonLiteral?.type === 'character' ? ' ?' : ''
  return formatSequence(head) + separator + formatSequence(body.slice(lastRequiredIndex))
}

/** Returns sequences that together match the non-empty strings that `sequence` matches. */
function excludeEmptyMatch(sequence: Sequence): Sequence[] {
  if (!sequence.every(isOptional)) return [sequence]
  return sequence.flatMap(({ alternatives, max }, index) => {
    const body = alternatives.flat()
    const repetition = max === Infinity ? [quantifySequence(body, 0, max)] : []
    return excludeEmptyMatch(body).map(firstCopy => [...firstCopy, ...repetition, ...sequence.slice(index + 1)])
  })
}

function canMatchUrlStart({ hasStartAnchor, body, source }: Filter): boolean {
  if (!hasStartAnchor || LITERAL_SCHEME.test(source)) return true
  const startClosure = computeClosure([buildAutomaton(body)])
  return URL_SCHEMES.some(scheme => {
    let closure = startClosure
    for (const character of scheme) if (!closure.isAccepting) closure = consumeCharacter(closure, character)
    return closure.isAccepting || closure.characterStates.length > 0
  })
}
