import fc from 'fast-check'

import { PROPERTY_SEED } from '../../test/support/records'
import { runRecordFiles } from '../../test/support/replayRegistrations'

import { findMarkerPath, getSymbolPaths } from './contentFiles'
import {
  decodeRecords,
  DOMAIN_RECORD,
  encodeRecord,
  IDENTITY_RECORD,
  type PageRecord,
  PREFIX_RECORD,
  REGEX_RECORD,
} from './records'

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom('"', "'", '\\', '\n', '[[', ']', '</script>', '\u2028', '\x7f', '${a}') }),
)
const symbolRecord = fc.oneof(
  fc.tuple(fc.constantFrom(PREFIX_RECORD, REGEX_RECORD), fc.nat(), fc.nat(), text),
  fc.tuple(fc.nat(), text).map(([index, uaString]) => [IDENTITY_RECORD, index, uaString, 'other', 'other', null]),
) as fc.Arbitrary<PageRecord>
const MARKER_RECORD: PageRecord = [DOMAIN_RECORD, 0, 1]

describe('record files', () => {
  test('carry any record unchanged', () => {
    fc.assert(
      fc.property(fc.array(symbolRecord), records => {
        const output = runRecordFiles(records.flatMap(record => getSymbolPaths(record, 'v001')))
        expect(decodeRecords(output)).toEqual({ records, hasCorruptLine: false })
      }),
      { seed: PROPERTY_SEED, numRuns: 300 },
    )
  })

  test('keep the markers and report corruption when the engine skips repeated files', () => {
    fc.assert(
      fc.property(fc.array(symbolRecord, { minLength: 1 }), fc.nat(10), (records, markerIndex) => {
        const pathLists = records.map(record => getSymbolPaths(record, 'abcd'))
        pathLists.splice(markerIndex, 0, [findMarkerPath(MARKER_RECORD)!])
        const output = runRecordFiles([...new Set(pathLists.flat())])
        expect(decodeRecords(output)).toEqual({ records: [MARKER_RECORD], hasCorruptLine: true })
      }),
      { seed: PROPERTY_SEED, numRuns: 300 },
    )
  })
})

describe('decodeRecords', () => {
  test('discards everything up to the last record of another version', () => {
    const lines = ['', 'old1', '', 'old2', '', 'new1', '', 'new1'].map((version, index) =>
      encodeRecord([DOMAIN_RECORD, 0, index], version),
    )
    expect(decodeRecords(lines.join('')).records.map(record => record[2])).toEqual([4, 5, 6, 7])
  })

  test('reports a truncated line and decodes the next', () => {
    const output = `${encodeRecord([PREFIX_RECORD, 0, 1, 'a]b'], 'v001').slice(0, -5)}\n${encodeRecord(MARKER_RECORD, '')}`
    expect(decodeRecords(output)).toEqual({ records: [MARKER_RECORD], hasCorruptLine: true })
  })
})
