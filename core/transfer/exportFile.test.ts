import { randomUUID } from 'node:crypto'

import fixture from '../../test/fixtures/exportVersion1.json'
import { buildIdentity, buildRule } from '../../test/support/records'

import { createExportFileName, serializeExport } from './exportFile'
import { planImport } from './planImport'

describe('serializeExport', () => {
  it('reproduces an imported file of format version 1, with a new updatedAt', async () => {
    const updatedAt = '2027-01-01T00:00:00.000Z'
    const options = { nowMs: Date.parse(updatedAt), createId: randomUUID }
    const plan = await planImport(JSON.stringify(fixture), { rules: [], identities: [] }, options)
    expect(plan.ok && JSON.parse(serializeExport(plan.value.records))).toEqual({
      ...fixture,
      identities: fixture.identities.map(identity => ({ ...identity, updatedAt })),
      rules: fixture.rules.map(rule => ({ ...rule, updatedAt })),
    })
  })

  it('sorts rules, omits tombstones and replaces the id of a deleted identity with "default"', () => {
    const identity = buildIdentity({ deleted: true })
    const rules = [
      buildRule({ pattern: 'second.test', order: 2, identityId: identity.id }),
      buildRule({ pattern: 'first.test', order: -5 }),
      buildRule({ deleted: true }),
    ]
    expect(JSON.parse(serializeExport({ rules, identities: [identity] }))).toMatchObject({
      identities: [],
      rules: [{ pattern: 'first.test' }, { pattern: 'second.test', identityId: 'default' }],
    })
  })
})

describe('createExportFileName', () => {
  it('uses the local date', () => {
    expect(createExportFileName(new Date(2027, 0, 7, 23, 59).getTime())).toBe('siteguise-2027-01-07.json')
  })
})
