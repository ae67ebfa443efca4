import { readSwiftContract } from './support/readSwiftContract'
import { readTypeScriptContract } from './support/readTypeScriptContract'

const typeScriptContract = readTypeScriptContract()
const swiftContract = readSwiftContract()

function compareContracts(typeScriptEntries: string[], swiftEntries: string[]) {
  return {
    missingInSwift: typeScriptEntries.filter(entry => !swiftEntries.includes(entry)),
    missingInTypeScript: swiftEntries.filter(entry => !typeScriptEntries.includes(entry)),
  }
}

test('TypeScript and Swift declare the same functions, message types, fields, events and error codes', () => {
  expect(compareContracts(typeScriptContract, swiftContract)).toEqual({ missingInSwift: [], missingInTypeScript: [] })
})

describe.each([
  {
    entry: 'function fetchZoneChanges(changeToken: string | null) => Promise<string>',
    swiftText: /AsyncFunction\("fetchZoneChanges"\).*\n.*\n.*\n/,
    typeScriptText: 'fetchZoneChanges(changeToken: string | null): Promise<string>',
  },
  {
    entry: 'constant canOpenSafariSettings',
    swiftText: /Constant\("canOpenSafariSettings"\)[^}]*\}/,
    typeScriptText: 'readonly canOpenSafariSettings: boolean',
  },
  { entry: 'case ContainerRequestType.deleteFile', swiftText: 'case deleteFile', typeScriptText: "'deleteFile', " },
  { entry: 'case ContainerErrorCode.invalidPath', swiftText: 'case invalidPath', typeScriptText: "'invalidPath', " },
  { entry: 'case CloudKitErrorCode.zoneBusy', swiftText: 'case zoneBusy', typeScriptText: "'zoneBusy'," },
  {
    entry: 'field ContainerResponse.fileNames?: string[]',
    swiftText: 'var fileNames: [String]?',
    typeScriptText: ', fileNames: v.optional(v.array(v.string()))',
  },
  {
    entry: 'field CloudKitChangePage.moreComing: boolean',
    swiftText: 'let moreComing: Bool',
    typeScriptText: 'moreComing: boolean',
  },
  { entry: 'event onAccountChange', swiftText: ', "onAccountChange"', typeScriptText: ", 'onAccountChange'" },
  {
    entry: 'messageKey response',
    swiftText: 'private static let responseKey = "response"',
    typeScriptText: 'response: string',
  },
])('$entry', ({ entry, swiftText, typeScriptText }) => {
  test('is reported when it is removed from the Swift', () => {
    const editedContract = readSwiftContract(source => source.replace(swiftText, ''))
    expect(compareContracts(typeScriptContract, editedContract).missingInSwift).toContain(entry)
  })

  test('is reported when it is removed from the TypeScript', () => {
    const editedContract = readTypeScriptContract(source => source.replace(typeScriptText, ''))
    expect(compareContracts(editedContract, swiftContract).missingInTypeScript).toContain(entry)
  })
})
