import { START_TIME_MS as nowMs } from '../../test/support/memoryDevice'
import { buildIdentity, buildRules, getPreset } from '../../test/support/records'
import { INITIAL_LOCAL_DATA } from '../storage/localData'

import { deleteIdentity, saveIdentity } from './identityEdits'
import { updateSettings } from './settingsEdits'

const identity = buildIdentity()
const data = { ...INITIAL_LOCAL_DATA, identities: [identity] }
const context = { nowMs, createId: () => 'new' }
const { uaString } = getPreset('chrome-android')

test('a new identity is trimmed, parsed and queued', () => {
  const { value } = saveIdentity(data, { name: ' Old Android ', uaString: `${uaString}\n` }, context)
  const parsedFields = { browser: 'chrome', os: 'android', deviceClass: 'phone' }
  expect(value.identities).toMatchObject([identity, { id: 'new', name: 'Old Android', uaString, ...parsedFields }])
  expect([...value.pendingChanges.values()]).toEqual([{ entity: 'identity', id: 'new', op: 'upsert' }])
})

test('an edit keeps the id and parses the new string', () => {
  const { value } = saveIdentity(data, { ...identity, uaString }, context)
  expect(value.identities).toMatchObject([{ id: identity.id, name: identity.name, os: 'android' }])
  expect(saveIdentity(data, identity, context).value).toBe(data)
})

test('a used name or a line break is refused', () => {
  expect(saveIdentity(data, { name: 'CRAWLER', uaString }, context).ok).toBe(false)
  expect(saveIdentity(data, { name: 'Other', uaString: 'ExampleBot/1.0\nSecond/2.0' }, context).ok).toBe(false)
})

test('deleting an identity switches its rules to the default and clears the default', () => {
  const rules = buildRules(
    [identity.id, 'edge-win', identity.id].map((identityId, index) => ({ identityId, pattern: `site${index}.test` })),
  )
  const usedData = updateSettings({ ...data, rules }, { defaultIdentityId: identity.id })
  expect(deleteIdentity(usedData, identity.id, nowMs)).toMatchObject({
    identities: [{ deleted: true }],
    rules: [{ identityId: 'default' }, { identityId: 'edge-win' }, { identityId: 'default' }],
    settings: { defaultIdentityId: null },
    pendingChanges: { size: 3 },
  })
})
