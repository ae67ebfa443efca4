import { type AST, RegExpParser, RegExpSyntaxError } from '@eslint-community/regexpp'

import { ENGINE_MESSAGES, RegexError } from './regexError'
import { getCharacterNode, type GroupNode, type RegexNode, type Sequence } from './regexNode'

// ES2025 allows duplicate group names, which `new RegExp` rejects in some of the engines that run the matcher.
const parser = new RegExpParser({ ecmaVersion: 2024 })

const NON_ASCII = /[^\0-\x7f]+/
const INLINE_FLAGS = /\(\?[a-z-]+[:)]/
const POSIX_CLASS = /\[:[a-z]+:\]$/
const MISSING_LOWER_BOUND = /^\{,\d+\}/

/** Parses `pattern`, and throws a `RegexError` for syntax that is invalid or has no equivalent in the engine. */
export function parseRegex(pattern: string): Sequence {
  const [nonAsciiText] = NON_ASCII.exec(pattern) ?? []
  if (nonAsciiText) throw new RegexError(ENGINE_MESSAGES.nonAscii, nonAsciiText)
  return [convertGroup(parseSyntax(pattern))]
}

function parseSyntax(pattern: string): AST.Pattern {
  try {
    return parser.parsePattern(pattern)
  } catch (error) {
    if (!(error instanceof RegExpSyntaxError)) throw error
    const reason = error.message.slice(error.message.lastIndexOf(': ') + 2)
    const [inlineFlags] = INLINE_FLAGS.exec(pattern) ?? []
    if (inlineFlags && reason === 'Invalid group') throw new RegexError(ENGINE_MESSAGES.group, inlineFlags)
    throw new RegexError(`Invalid regular expression: ${reason}.`)
  }
}

function convertGroup(group: AST.Pattern | AST.Group | AST.CapturingGroup): GroupNode {
  const alternatives = group.alternatives.map(({ elements }) => elements.map(convertElement))
  return { type: 'group', alternatives, min: 1, max: 1, source: group.raw }
}

function convertElement(element: AST.Element): RegexNode {
  switch (element.type) {
    case 'Character':
      assertSupportedCharacter(element)
      return getCharacterNode(element.raw)
    case 'CharacterClass':
      assertSupportedClass(element)
      return getCharacterNode(element.raw)
    case 'CharacterSet':
    case 'ExpressionCharacterClass':
      return getCharacterNode(element.raw)
    case 'Group':
    case 'CapturingGroup':
      return convertGroup(element)
    case 'Quantifier': {
      const body = convertElement(element.element)
      const alternatives = body.type === 'group' ? body.alternatives : [[body]]
      return { type: 'group', alternatives, min: element.min, max: element.max, source: element.raw }
    }
    case 'Assertion':
      if (element.kind === 'start') return { type: 'anchor', source: '^' }
      if (element.kind === 'end') return { type: 'anchor', source: '$' }
      throw new RegexError(element.kind === 'word' ? ENGINE_MESSAGES.wordBoundary : ENGINE_MESSAGES.group, element.raw)
    case 'Backreference':
      throw new RegexError(ENGINE_MESSAGES.backreference, element.raw)
  }
}

/** JavaScript reads syntax of other regex dialects, such as `\A`, `\p{L}` and `{,3}`, as literal text. */
function assertSupportedCharacter({ raw, value, start, parent }: AST.Character): void {
  if (raw === '{' && parent.type === 'Alternative') {
    const [quantifier] = MISSING_LOWER_BOUND.exec(parent.raw.slice(start - parent.start)) ?? []
    if (quantifier) throw new RegexError('A repeat count needs a lower limit, as in {0,3}.', quantifier)
  }
  if (raw[0] !== '\\') return
  if (/^\\[1-9]/.test(raw)) throw new RegexError(ENGINE_MESSAGES.backreference, raw)
  if (value > 0x7f) throw new RegexError(ENGINE_MESSAGES.nonAscii, raw)
  // The parser splits `\c` without a control letter into a literal backslash and a `c`.
  if (raw === '\\' || (/^\\[a-z]$/i.test(raw) && raw.charCodeAt(1) === value)) {
    throw new RegexError('Safari does not support this escape sequence.', raw.padEnd(2, 'c'))
  }
}

function assertSupportedClass({ raw, elements }: AST.CharacterClass): void {
  const [posixClass] = POSIX_CLASS.exec(raw) ?? []
  if (posixClass) throw new RegexError('Named classes are not supported. Use a range such as [a-z].', posixClass)
  for (const element of elements) {
    if (element.type === 'Character') assertSupportedCharacter(element)
    if (element.type === 'CharacterClassRange') [element.min, element.max].forEach(assertSupportedCharacter)
  }
}
