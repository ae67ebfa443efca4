import type { ValidationError } from '../../result'
import { formatCount } from '../../strings'
import { MAX_PATTERN_LENGTH, type TypedPattern } from '../rule'

const MAX_REGEX_LENGTH = 500

export function validatePatternLength({ matchType, pattern }: TypedPattern): ValidationError | null {
  if (!pattern) return { message: 'Enter a pattern.' }
  const maxLength = matchType === 'regex' ? MAX_REGEX_LENGTH : MAX_PATTERN_LENGTH
  if (pattern.length <= maxLength) return null
  const subject = matchType === 'regex' ? 'A regular expression' : 'A pattern'
  return { message: `${subject} can have at most ${formatCount(maxLength, 'character')}.` }
}
