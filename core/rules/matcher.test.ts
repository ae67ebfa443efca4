import { matchesPattern, toMatchTarget } from './matcher'

describe('matchesPattern', () => {
  it.each([
    ['domain', 'example.com', 'https://example.com/', true],
    ['domain', 'example.com', 'https://www.example.com:8443/a', true],
    ['domain', 'example.com', 'https://user:secret@example.com/', true],
    ['domain', 'example.com', 'https://notexample.com/', false],
    ['domain', 'example.com', 'https://example.com.other.org/', false],
    ['domain', 'example.com', 'https://other.org/example.com', false],
    ['domain', 'example.com', 'https://example.com@other.org/', false],
    ['domain', 'example.com', 'https://example.com./', false],
    ['domain', '[::1]', 'http://[::1]:3000/', true],
    ['prefix', 'https://example.com/App', 'https://example.com/App/1', true],
    ['prefix', 'https://example.com/App', 'https://example.com/app/1', false],
    ['regex', '\\.pdf$', 'https://example.com/a.pdf#page=2', true],
    ['regex', 'section', 'https://example.com/#section', false],
  ] as const)('%s %s on %s is %s', (matchType, pattern, url, expected) => {
    expect(matchesPattern({ matchType, pattern }, toMatchTarget(url)!)).toBe(expected)
  })
})

describe('toMatchTarget', () => {
  it.each(['about:blank', 'file:///a.html', 'blob:https://example.com/1', ''])('returns null for "%s"', url => {
    expect(toMatchTarget(url)).toBeNull()
  })
})
