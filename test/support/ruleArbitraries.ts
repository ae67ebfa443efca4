import fc from 'fast-check'

import { PRESETS } from '../../core/identities/presets'
import { DEFAULT_IDENTITY_ID, NO_CHANGE_IDENTITY_ID } from '../../core/identities/reservedIds'
import { getPatternKey, type TypedPattern } from '../../core/rules/rule'

import { buildIdentity, buildRules } from './records'

const PATHS = ['/', '/user', '/users/7', '/User', '/item/42', '/item/x?user']
const REGEXES = [
  '/item/\\d+',
  'user',
  '^http://(www|m)\\.',
  'other\\.test[:/]',
  '/users?/',
  '^https?://([a-z]+\\.)*site\\.test:\\d+/user',
  '^http://(www|m)\\.site\\.test:\\d+/',
]

export const CUSTOM_IDENTITIES = [1, 2, 3].map(number =>
  buildIdentity({ id: `custom-${number}`, name: `Bot ${number}`, uaString: `ExampleBot/${number}.0` }),
)

/** Generates overlapping rules of every match type, and URLs that they compete for. */
export function createRuleArbitraries(hosts: readonly string[], formatOrigin: (host: string) => string) {
  const host = fc.constantFrom(...hosts)
  const url = fc.tuple(host, fc.constantFrom(...PATHS)).map(([name, path]) => formatOrigin(name) + path)
  const identityId = fc.oneof(
    fc.constantFrom(...PRESETS.map(({ id }) => id)),
    fc.constantFrom(...CUSTOM_IDENTITIES.map(({ id }) => id)),
  )
  const typedPattern = fc.oneof<fc.Arbitrary<TypedPattern>[]>(
    ...Array(3).fill(host.map(name => ({ matchType: 'domain', pattern: name.replace(/\.$/, '') }))),
    url.map(pattern => ({ matchType: 'prefix', pattern })),
    host.map(name => ({ matchType: 'prefix', pattern: `http://${name}` })),
    fc.constantFrom(...REGEXES).map(pattern => ({ matchType: 'regex', pattern })),
  )
  const ruleFields = fc
    .tuple(typedPattern, fc.oneof(identityId, identityId, fc.constantFrom(DEFAULT_IDENTITY_ID, NO_CHANGE_IDENTITY_ID)))
    .map(([fields, id]) => ({ ...fields, identityId: id }))
  return {
    url,
    rules: fc.uniqueArray(ruleFields, { maxLength: 16, size: 'max', selector: getPatternKey }).map(buildRules),
    defaultIdentityId: fc.option(identityId, { freq: 2 }),
  }
}
