import fc from 'fast-check'

import { buildIdentity, getPreset, PROPERTY_SEED } from '../../test/support/records'

import { IdentitySchema } from './identity'
import { createNavigatorProfile } from './navigatorProfile'
import { parseUserAgent } from './parseUserAgent'

const BLINK = 'AppleWebKit/537.36 (KHTML, like Gecko)'

function createCustomProfile(uaString: string) {
  return createNavigatorProfile(buildIdentity({ uaString, ...parseUserAgent(uaString) }))
}

function formatBrands(uaString: string) {
  const { brands } = createCustomProfile(uaString).userAgentData!.lowEntropy
  return brands.map(({ brand, version }) => `"${brand}";v="${version}"`).join(', ')
}

describe('createNavigatorProfile', () => {
  test.each([
    [120, '', '"Not_A Brand";v="8", "Chromium";v="120", "Google Chrome";v="120"'],
    [121, '', '"Not A(Brand";v="99", "Google Chrome";v="121", "Chromium";v="121"'],
    [122, '', '"Chromium";v="122", "Not(A:Brand";v="24", "Google Chrome";v="122"'],
    [131, '', '"Google Chrome";v="131", "Chromium";v="131", "Not_A Brand";v="24"'],
    [160, '', '"Chromium";v="160", "Google Chrome";v="160", "Not)A;Brand";v="99"'],
    [159, ' Edg/159.0.0.0', '"Microsoft Edge";v="159", "Not/A)Brand";v="8", "Chromium";v="159"'],
  ])('lists the brands of Chromium %d%s', (version, suffix, expected) => {
    const uaString = `Mozilla/5.0 (Windows NT 10.0; Win64; x64) ${BLINK} Chrome/${version}.0.0.0 Safari/537.36${suffix}`
    expect(formatBrands(uaString)).toBe(expected)
  })

  test('takes the model and full versions from an unreduced Android string', () => {
    const uaString = `Mozilla/5.0 (Linux; Android 8.1; moto g(6) Build/OPS27) ${BLINK} Chrome/99.0.4844.88 Mobile Safari/537.36`
    expect(createCustomProfile(uaString).userAgentData).toMatchObject({
      lowEntropy: { mobile: true, platform: 'Android' },
      highEntropy: { model: 'moto g(6)', platformVersion: '8.1.0', uaFullVersion: '99.0.4844.88' },
    })
  })

  test('does not report the frozen Android model or version', () => {
    const { highEntropy } = createNavigatorProfile(getPreset('chrome-android')).userAgentData!
    expect(highEntropy).toMatchObject({ model: '', platformVersion: '16.0.0', formFactors: ['Mobile'] })
  })

  test('reports an Android tablet as not mobile', () => {
    const profile = createNavigatorProfile({ ...getPreset('chrome-android'), deviceClass: 'tablet' })
    expect(profile.userAgentData).toMatchObject({
      lowEntropy: { mobile: false },
      highEntropy: { formFactors: ['Tablet'] },
    })
  })

  test.each([
    ['Windows NT 6.1; WOW64', { appVersion: '5.0 (Windows)', oscpu: 'Windows NT 6.1; WOW64' }],
    ['Macintosh; Intel Mac OS X 10.12', { appVersion: '5.0 (Macintosh)', oscpu: 'Intel Mac OS X 10.12' }],
    ['Android 9; Mobile', { appVersion: '5.0 (Android 9)', oscpu: 'Linux armv81' }],
  ])('derives the system values of a custom Firefox on %s', (system, expected) => {
    expect(createCustomProfile(`Mozilla/5.0 (${system}; rv:68.0) Gecko/20100101 Firefox/68.0`)).toMatchObject(expected)
  })

  test('reports an iPad in desktop mode as MacIntel with touch points', () => {
    const profile = createNavigatorProfile({ ...getPreset('safari-mac'), os: 'ipados' })
    expect(profile).toMatchObject({ platform: 'MacIntel', maxTouchPoints: 5 })
  })

  test.each([
    ['ExampleBot/1.0', 'ExampleBot/1.0'],
    ['Mozilla/5.0 (compatible; ExampleBot/2.1)', '5.0 (compatible; ExampleBot/2.1)'],
  ])('changes only userAgent and appVersion for %s', (userAgent, appVersion) => {
    expect(createCustomProfile(userAgent)).toStrictEqual({ userAgent, appVersion })
  })

  test('accepts any string with any browser and system', () => {
    const identity = fc.record({
      uaString: fc.string({ unit: fc.constantFrom('Chrome/', 'Edg/', 'Android ', '; ', ')', '.', '0', '12', 'x') }),
      browser: fc.constantFrom(...IdentitySchema.entries.browser.options),
      os: fc.constantFrom(...IdentitySchema.entries.os.options),
    })
    fc.assert(
      fc.property(identity, fields => {
        const profile = createNavigatorProfile(buildIdentity(fields))
        expect(profile.userAgent).toBe(fields.uaString)
        expect(JSON.stringify(profile)).not.toMatch(/undefined|NaN|null/)
      }),
      { seed: PROPERTY_SEED, numRuns: 1000 },
    )
  })
})
