/** Every character of a serialized http(s) URL without its fragment: visible ASCII except `#`, in ascending order. */
const URL_CHARACTERS = Array.from({ length: 0x7f - 0x21 }, (_, index) => String.fromCharCode(0x21 + index))
  .join('')
  .replace('#', '')

const distinctCharactersByKey = new Map<string, string>()

/** Returns the URL characters that `atomSource`, a regex for one character, matches. */
export function selectUrlCharacters(atomSource: string): string {
  return URL_CHARACTERS.match(new RegExp(atomSource, 'g'))?.join('') ?? ''
}

/** Partitions the members of `characterSets` by the sets that contain them, and returns one character of each part. */
export function selectDistinctCharacters(characterSets: readonly string[]): string {
  const sets = [...new Set(characterSets)]
  const key = sets.join(' ')
  let characters = distinctCharactersByKey.get(key)
  if (characters === undefined) {
    const getSignature = (character: string): string => sets.map(set => Number(set.includes(character))).join('')
    characters = [...new Map([...new Set(sets.join(''))].map(member => [getSignature(member), member])).values()].join(
      '',
    )
    distinctCharactersByKey.set(key, characters)
  }
  return characters
}

export function countSharedCharacters(first: string, second: string): number {
  if (first === second) return first.length
  if (first.length > second.length) return countSharedCharacters(second, first)
  let count = 0
  for (const character of first) if (second.includes(character)) count++
  return count
}

/** Formats a non-empty result of `selectUrlCharacters` as a literal, a dot or a bracket class. */
export function formatCharacterSet(characters: string): string {
  if (characters === URL_CHARACTERS) return '.'
  if (characters.length === 1) return escapeRegex(characters)
  const excludedCharacters = [...URL_CHARACTERS].filter(character => !characters.includes(character)).join('')
  const positiveClass = `[${formatRanges(characters)}]`
  const negatedClass = `[^${formatRanges(excludedCharacters)}]`
  return negatedClass.length < positiveClass.length ? negatedClass : positiveClass
}

export function escapeRegex(text: string): string {
  return text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')
}

function formatRanges(characters: string): string {
  let source = ''
  for (let startIndex = 0, endIndex = 0; startIndex < characters.length; startIndex = ++endIndex) {
    while (characters.charCodeAt(endIndex + 1) === characters.charCodeAt(endIndex) + 1) endIndex++
    source += escapeClassCharacter(characters.charAt(startIndex))
    if (endIndex > startIndex + 1) source += '-'
    if (endIndex > startIndex) source += escapeClassCharacter(characters.charAt(endIndex))
  }
  return source
}

function escapeClassCharacter(character: string): string {
  return character.replace(/[-[\\\]^]/, '\\$&')
}
