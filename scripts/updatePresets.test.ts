import { selectNewestVersion } from './updatePresets'

describe('selectNewestVersion', () => {
  const releases = { '27.9': { status: 'retired' }, '27.10': { status: 'current' }, '29': { status: 'beta' } }

  it.each(['9', '27', '27.9'])('raises %s to the stable release', storedVersion => {
    expect(selectNewestVersion(storedVersion, releases)).toBe('27.10')
  })

  it('keeps a version that is newer than the stable release', () => {
    expect(selectNewestVersion('28', releases)).toBe('28')
  })
})
