/** The wording of Safari's rule engine for the constructs that have no equivalent in its syntax. */
export const ENGINE_MESSAGES = {
  nonAscii: 'Only ASCII characters are supported in pattern.',
  group: 'Groups are not supported yet.',
  backreference: 'Patterns cannot contain backreferences.',
  wordBoundary: 'Word boundaries assertions are not supported yet.',
  misplacedAnchor: {
    '^': 'Start of line assertion can only appear as the first term in a filter.',
    $: 'The end of line assertion must be the last term in an expression.',
  },
} as const

/** Ends the recursive stages of `rewriteRegex`, which converts it to a `ValidationError`. */
export class RegexError extends Error {
  readonly offendingPart: string | undefined

  constructor(message: string, offendingPart?: string) {
    super(message)
    this.offendingPart = offendingPart
  }
}
