import { buildSync } from 'esbuild'

import { validateStoredPattern } from './validateStoredPattern'

describe('validateStoredPattern', () => {
  it.each([
    ['domain', ''],
    ['domain', 'Example.com'],
    ['domain', '*.example.com'],
    ['domain', 'example.com.'],
    ['domain', 'example.com:80'],
    ['domain', 'example.com\n'],
    ['domain', 'münchen.de'],
    ['domain', '256.1.1.1'],
    ['domain', '[0:0:0:0:0:0:0:1]'],
    ['domain', '[:::]'],
    ['prefix', 'example.com/'],
    ['prefix', 'https://Example.com/'],
    ['prefix', 'https://example.com:3000'],
    ['prefix', 'https://example.com/é'],
    ['prefix', 'https://example.com/a b'],
    ['prefix', 'https://example.com/#a'],
    ['regex', '(abc'],
    ['regex', '[a-\\xff]'],
  ] as const)('rejects the %s %j', (matchType, pattern) => {
    expect(validateStoredPattern({ matchType, pattern })).toMatchObject({ message: expect.any(String) })
  })

  it('bundles without the IDNA tables', () => {
    const entryPoints = [require.resolve('./validateStoredPattern')]
    const { metafile } = buildSync({ entryPoints, bundle: true, write: false, metafile: true })
    expect(Object.keys(metafile.inputs).join()).not.toContain('tr46')
  })
})
