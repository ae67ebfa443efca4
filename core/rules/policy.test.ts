import { buildIdentity, buildRules } from '../../test/support/records'

import { toMatchTarget } from './matcher'
import { createPolicy, resolveIdentity } from './policy'

const policy = createPolicy(
  buildRules([
    { pattern: 'paused.test', enabled: false },
    { pattern: 'deleted.test', deleted: true },
    { matchType: 'prefix', pattern: 'https://site.test/beta', identityId: 'firefox-mac' },
    { matchType: 'regex', pattern: '/(beta|alpha)$', identityId: 'custom' },
    { pattern: 'site.test' },
    { pattern: 'bank.test', identityId: 'none' },
    { pattern: 'default.test', identityId: 'default' },
    { pattern: 'orphan.test', identityId: 'removed' },
  ]),
  [buildIdentity({ id: 'custom' }), buildIdentity({ id: 'removed', deleted: true })],
  'edge-win',
)

describe('resolveIdentity', () => {
  it.each([
    ['site.test/beta', '', 'firefox-mac'],
    ['site.test/alpha', '', 'custom'],
    ['site.test/', '', 'chrome-win'],
    ['bank.test/', '', undefined],
    ...['paused', 'deleted', 'default', 'orphan', 'unmatched'].map(label => [`${label}.test/`, '', 'edge-win']),
    ['cdn.test/', 'site.test/beta', 'chrome-win'],
    ['cdn.test/', 'bank.test/', undefined],
    ['bank.test/', 'site.test/', undefined],
  ])('gives %s in top page "%s" the identity %s', (url, topUrl, expectedId) => {
    const identity = resolveIdentity(policy, toMatchTarget(`https://${url}`)!, toMatchTarget(`https://${topUrl}`))
    expect(identity?.id).toBe(expectedId)
  })
})
