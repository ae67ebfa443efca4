import { RegExpValidator } from '@eslint-community/regexpp'

const NON_DELIMITER = '[^#]'
const URL_START = `^${NON_DELIMITER}*?`
const URL_END = '(?:#|$)'

/** Chromium matches a filter against a URL with its fragment. The result ignores the fragment, as WebKit does. */
export function excludeFragment(regexFilter: string): string {
  let result = regexFilter.startsWith('^') ? '' : URL_START
  let copiedLength = 0

  function replaceRange(start: number, end: number, replacement: string): void {
    result += regexFilter.slice(copiedLength, start) + replacement
    copiedLength = end
  }

  new RegExpValidator({
    onAnyCharacterSet: (start, end) => replaceRange(start, end, NON_DELIMITER),
    onCharacterClassEnter: (start, isNegated) => isNegated && replaceRange(start, start + '[^'.length, '[^#'),
    onEdgeAssertion: (start, end, kind) => kind === 'end' && replaceRange(start, end, URL_END),
  }).validatePattern(regexFilter)
  return result + regexFilter.slice(copiedLength)
}

/** The inverse of `excludeFragment` for a filter that had no `#`, which is every filter that core/ produces. */
export function restoreFilter(regexFilter: string): string {
  return regexFilter.replace(URL_START, '').replace(URL_END, '$').replaceAll(NON_DELIMITER, '.').replaceAll('[^#', '[^')
}
