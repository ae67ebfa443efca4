import { readFileSync } from 'node:fs'
import path from 'node:path'

import { CLOUD_KIT_ERROR_CODES } from '../../core/sync/cloudKitModule'
import { PROJECT_DIRECTORY } from '../../scripts/bundleOptions'

import { findSyntaxErrors, listCaptures, listImports, parseSwift, SWIFT_FILES } from './support/swiftSources'

function joinSources(pathPart = '') {
  return SWIFT_FILES.flatMap(({ filePath, source }) => (filePath.includes(pathPart) ? [source] : [])).join('\n')
}

test.each(SWIFT_FILES)('$filePath parses', ({ source }) => {
  expect(findSyntaxErrors(parseSwift(source))).toEqual([])
})

test.each(['func run() { print(1 }', 'struct { let }', 'let text = "unterminated'])('%s does not parse', source => {
  expect(findSyntaxErrors(parseSwift(source))).not.toEqual([])
})

test.each([
  { directory: 'modules/siteguise/ios/Shared/', frameworks: ['Foundation'] },
  { directory: 'modules/siteguise/ios/CloudKit/', frameworks: ['CloudKit', 'Foundation'] },
  { directory: 'targets/safari/', frameworks: ['Foundation', 'SafariServices'] },
  { directory: 'modules/', frameworks: ['CloudKit', 'ExpoModulesCore', 'Foundation', 'SafariServices', 'UIKit'] },
])('$directory imports only $frameworks', ({ directory, frameworks }) => {
  expect(new Set(listImports(joinSources(directory)))).toEqual(new Set(frameworks))
})

test('the Swift has no network client besides CloudKit', () => {
  expect(joinSources()).not.toMatch(/URLSession|URLRequest|URLConnection|URL\(string:|https?:/)
})

test('each CKError code maps to the error code with the same name', () => {
  const mappedCodes = listCaptures(joinSources('CloudKitError.swift'), /case \.(\w+): self = \.\1\n/g)
  expect([...mappedCodes, 'unknown'].sort()).toEqual([...CLOUD_KIT_ERROR_CODES].sort())
})

test('schema.ckdb declares the record type and the encrypted fields that the Swift writes', () => {
  const schema = readFileSync(path.join(PROJECT_DIRECTORY, 'modules/siteguise/schema.ckdb'), 'utf8')
  const source = joinSources('CloudKitCoding.swift')

  expect(listCaptures(source, /let recordType = "(\w+)"/g)).toEqual(['SyncRecord'])
  expect(listCaptures(schema, /RECORD TYPE (\w+)/g)).toContain('SyncRecord')
  expect(listCaptures(source, /let \w+Key = "(\w+)"/g)).toEqual(['payload', 'recordVersion'])
  expect(listCaptures(schema, /(\w+) +ENCRYPTED STRING/g)).toEqual(['payload', 'recordVersion'])
})
