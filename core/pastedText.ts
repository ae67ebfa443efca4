/** Soft hyphen, zero-width space, word joiner, directional formatting characters and byte-order mark. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

/** Zero-width joiners are significant inside Persian words and emoji, so they are removed only at the ends. */
const TRIMMED_CONTENT = /[^\s\u200c\u200d](?:[^]*[^\s\u200c\u200d])?/

/** Removes surrounding whitespace and the invisible characters that messages and documents add to copied text. */
export function cleanPastedText(input: string): string {
  return TRIMMED_CONTENT.exec(input.replace(INVISIBLE_CHARACTERS, ''))?.[0] ?? ''
}
