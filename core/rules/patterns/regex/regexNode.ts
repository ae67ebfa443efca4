import { formatCharacterSet, selectUrlCharacters } from './characterSet'

export interface CharacterNode {
  type: 'character'
  /** The URL characters that the node matches. Empty for an atom such as `\s` or `#`. */
  characters: string
  /** In the engine's syntax, unless `characters` is empty. */
  source: string
}

export interface AnchorNode {
  type: 'anchor'
  source: '^' | '$'
}

/** One of `alternatives`, `min` to `max` times. A quantified character is a group with one alternative. */
export interface GroupNode {
  type: 'group'
  alternatives: readonly Sequence[]
  min: number
  max: number
  source: string
}

export type RegexNode = CharacterNode | AnchorNode | GroupNode
export type Sequence = readonly RegexNode[]

const characterNodesBySource = new Map<string, CharacterNode>()

export function getCharacterNode(atomSource: string): CharacterNode {
  let node = characterNodesBySource.get(atomSource)
  if (!node) {
    const characters = selectUrlCharacters(atomSource)
    node = { type: 'character', characters, source: characters ? formatCharacterSet(characters) : atomSource }
    characterNodesBySource.set(atomSource, node)
  }
  return node
}

export function formatSequence(sequence: Sequence): string {
  return sequence.reduce((source, node) => source + node.source, '')
}

export function findAnchor(sequence: Sequence): AnchorNode | undefined {
  return sequence.find(node => node.type === 'anchor')
}

export function isSingleCharacter(sequence: Sequence): boolean {
  return sequence.length === 1 && sequence[0]?.type === 'character'
}

export function isOptional(node: RegexNode): node is GroupNode {
  return node.type === 'group' && node.min === 0
}

/** The number of copies of the group's body after unrolling its quantifier. */
export function countCopies({ min, max }: GroupNode): number {
  return max === Infinity ? min + 1 : max
}

/** Lists the nodes at every depth, each group after its descendants. */
export function listNodes(sequence: Sequence, nodes: RegexNode[] = []): RegexNode[] {
  for (const node of sequence) {
    if (node.type === 'group') for (const alternative of node.alternatives) listNodes(alternative, nodes)
    nodes.push(node)
  }
  return nodes
}
