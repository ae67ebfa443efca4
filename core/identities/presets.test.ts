import * as v from 'valibot'

import expectedUserAgents from '../../test/fixtures/presetUserAgents.json'

import { IdentitySchema } from './identity'
import { PRESETS } from './presets'

jest.mock('./browserVersions.json', () => ({ chrome: '160', edge: '159', firefox: '162', safari: '27.3' }))

describe('PRESETS', () => {
  it('has the 18 fixed ids with the strings of the real browsers', () => {
    expect(Object.fromEntries(PRESETS.map(({ id, uaString }) => [id, uaString]))).toEqual(expectedUserAgents)
    expect(v.parse(v.array(IdentitySchema), PRESETS)).toHaveLength(18)
  })
})
