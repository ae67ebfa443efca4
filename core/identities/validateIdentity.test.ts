import fc from 'fast-check'
import * as v from 'valibot'

import { buildIdentity, getPreset, PROPERTY_SEED } from '../../test/support/records'

import { IdentitySchema } from './identity'
import { validateIdentityName, validateUserAgent } from './validateIdentity'

const { uaString } = getPreset('firefox-win')

describe('validateUserAgent', () => {
  it.each([
    ['a trailing line break', `  ${uaString}\r\n`],
    ['quotes', `'${uaString}'`],
    ['smart quotes', `“${uaString}”`],
    ['a header name', `User-Agent: ${uaString}`],
    ['no-break spaces', uaString.replaceAll(' ', '\u00a0')],
    ['invisible characters', `\ufeff${uaString.replaceAll('/', '/\u200b')}`],
  ])('cleans a string with %s', (_description, input) => {
    expect(validateUserAgent(input)).toEqual({ ok: true, value: uaString })
  })

  it.each(['a'.repeat(10), 'a'.repeat(1024), `"quoted" \\ </script> 'text'`])(
    'keeps valid string %# unchanged',
    input => {
      expect(validateUserAgent(input)).toEqual({ ok: true, value: input })
    },
  )

  it.each([
    ['Paste a User Agent string', '\n'],
    ['line break', 'Mozilla/5.0\n(Windows NT 10.0)'],
    ['line break', 'Mozilla/5.0\u2028(Windows NT 10.0)'],
    ['tab', 'Mozilla/5.0\t(Windows NT 10.0)'],
    ['at least 10 characters', 'a'.repeat(9)],
    ['at most 1,024 characters', 'a'.repeat(1025)],
  ])('refuses with "%s"', (message, input) => {
    expect(validateUserAgent(input)).toEqual({ ok: false, error: { message: expect.stringContaining(message) } })
  })

  it('names a character outside printable ASCII', () => {
    expect(validateUserAgent('Mozilla/5.0 (Windows…')).toMatchObject({ error: { offendingPart: '…' } })
  })

  it('returns only strings that the stored schema accepts and that validate to themselves', () => {
    const unit = fc.constantFrom('Mozilla/5.0', 'User-Agent:', '"', "'", ' ', '\n', '\u00a0', '\u200d', 'a')
    fc.assert(
      fc.property(fc.string({ unit }), input => {
        const result = validateUserAgent(input)
        fc.pre(result.ok)
        expect(v.is(IdentitySchema.entries.uaString, result.value)).toBe(true)
        expect(validateUserAgent(result.value)).toEqual(result)
      }),
      { seed: PROPERTY_SEED, numRuns: 500 },
    )
  })
})

describe('validateIdentityName', () => {
  const identity = buildIdentity({ name: 'Café Bot' })

  it.each([
    [' Old \n Android ', 'Old Android'],
    ['😀'.repeat(60), '😀'.repeat(60)],
  ])('accepts %j', (input, name) => {
    expect(validateIdentityName(input, [identity])).toEqual({ ok: true, value: name })
  })

  it.each([
    ['\u200b ', 'Enter a name.'],
    ['😀'.repeat(61), 'A name can have at most 60 characters.'],
    ['CAFE\u0301  BOT', 'An identity with this name already exists.'],
    ['chrome on windows', 'An identity with this name already exists.'],
    ['Default', 'An identity with this name already exists.'],
  ])('refuses %j', (input, message) => {
    expect(validateIdentityName(input, [identity])).toEqual({ ok: false, error: { message } })
  })

  it('allows the name of the edited identity or of a deleted one', () => {
    expect(validateIdentityName(identity.name, [identity], identity.id).ok).toBe(true)
    expect(validateIdentityName(identity.name, [{ ...identity, deleted: true }]).ok).toBe(true)
  })
})
