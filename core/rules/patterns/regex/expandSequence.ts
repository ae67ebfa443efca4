import { ENGINE_MESSAGES, RegexError } from './regexError'
import {
  countCopies,
  findAnchor,
  formatSequence,
  getCharacterNode,
  type GroupNode,
  isOptional,
  isSingleCharacter,
  type RegexNode,
  type Sequence,
} from './regexNode'

const MAX_FILTERS_PER_RULE = 32
const MAX_UNROLLED_LENGTH = 600

/** Groups such as `(www\.)?` and `\d+` recur across rules, and expanding them dominates the cost of a rewrite. */
const variantsByGroupSource = new Map<string, Sequence[]>()

/**
 * Expands alternation and counted repetition. The union of the returned sequences matches the same URLs as
 * `sequence`, and each of their groups has one alternative and the quantifier `?`, `*` or `+`.
 */
export function expandSequence(sequence: Sequence): Sequence[] {
  measureUnrolledLength(sequence)
  return expandNodes(sequence)
}

/** Applies `?`, `*` or `+` to `body`. */
export function quantifySequence(body: Sequence, min: 0 | 1, max: number): GroupNode {
  const isRequired = min === 1 && !body.every(isOptional)
  const quantifier = max === 1 ? '?' : isRequired ? '+' : '*'
  const atom = isSingleCharacter(body) ? formatSequence(body) : `(${formatSequence(body)})`
  return { type: 'group', alternatives: [body], min: Number(isRequired), max, source: atom + quantifier }
}

export function assertFilterCount(filterCount: number, offendingPart: string): void {
  if (filterCount <= MAX_FILTERS_PER_RULE) return
  throw new RegexError(
    `The choices in this pattern make more than ${MAX_FILTERS_PER_RULE} combinations. Split it into several rules.`,
    offendingPart,
  )
}

/** Throws as soon as the length exceeds `MAX_UNROLLED_LENGTH`, before any repetition is unrolled. */
function measureUnrolledLength(sequence: Sequence): number {
  let length = 0
  for (const node of sequence) {
    if (node.type !== 'group') {
      length++
      continue
    }
    const bodyLength = node.alternatives.reduce((sum, alternative) => sum + measureUnrolledLength(alternative), 0)
    length += Math.max(bodyLength, 1) * countCopies(node)
    if (length > MAX_UNROLLED_LENGTH) {
      throw new RegexError('This repeats too many times for Safari. Use + or * instead of a count.', node.source)
    }
  }
  return length
}

function expandNodes(sequence: Sequence): Sequence[] {
  let variants: RegexNode[][] = [[]]
  for (const node of sequence) {
    if (node.type === 'group') variants = appendVariants(variants, getGroupVariants(node), node)
    else if (node.type === 'character' && !node.characters) return []
    else for (const variant of variants) variant.push(node)
  }
  return variants
}

function getGroupVariants(group: GroupNode): Sequence[] {
  if (group.min === 1 && group.max === 1) return expandGroup(group)
  const variants = variantsByGroupSource.get(group.source) ?? expandGroup(group)
  variantsByGroupSource.set(group.source, variants)
  return variants
}

function expandGroup(group: GroupNode): Sequence[] {
  if (group.max === 0) return [[]]
  const expandedAlternatives = group.alternatives.flatMap(expandNodes)
  const bodies = mergeSingleCharacters(expandedAlternatives.filter(body => body.length > 0))
  const min = expandedAlternatives.some(body => body.length === 0) ? 0 : group.min
  if (min === 1 && group.max === 1) return bodies

  const anchor = bodies.map(findAnchor).find(Boolean)
  if (anchor && group.max > 1) throw new RegexError(ENGINE_MESSAGES.misplacedAnchor[anchor.source], group.source)
  if (anchor || bodies.length === 0) return min === 0 ? [...bodies, []] : bodies

  const copies = unrollRepetition(bodies, min, group.max)
  return copies.reduce<Sequence[]>((variants, copy) => appendVariants(variants, copy, group), [[]])
}

/** Returns the variants of each consecutive copy of a group whose alternatives are `bodies`. */
function unrollRepetition(bodies: Sequence[], min: number, max: number): Sequence[][] {
  const requiredCopies = Array<Sequence[]>(min).fill(bodies)
  if (max === Infinity && bodies.length === 1) {
    return [...requiredCopies.slice(1), bodies.map(body => [quantifySequence(body, min === 0 ? 0 : 1, max)])]
  }
  const optionalBodies = bodies.map(body => quantifySequence(body, 0, 1))
  // (ab|cd)* equals ((ab)?(cd)?)*.
  if (max === Infinity) return [...requiredCopies, [[quantifySequence(optionalBodies, 0, max)]]]
  return [...requiredCopies, ...Array<Sequence[]>(max - min).fill(optionalBodies.map(body => [body]))]
}

function appendVariants(prefixes: Sequence[], suffixes: Sequence[], group: GroupNode): RegexNode[][] {
  assertFilterCount(prefixes.length * suffixes.length, group.source)
  const variants: RegexNode[][] = []
  for (const prefix of prefixes) for (const suffix of suffixes) variants.push([...prefix, ...suffix])
  return variants
}

/** Turns `a|b|cd` into `[ab]|cd`, which needs fewer filters. */
function mergeSingleCharacters(bodies: Sequence[]): Sequence[] {
  const singleCharacters = bodies.filter(isSingleCharacter)
  if (singleCharacters.length < 2) return bodies
  const mergedNode = getCharacterNode(singleCharacters.map(formatSequence).join('|'))
  return [[mergedNode], ...bodies.filter(body => !isSingleCharacter(body))]
}
