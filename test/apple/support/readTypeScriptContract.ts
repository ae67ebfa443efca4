import path from 'node:path'

import ts from 'typescript'

import { PROJECT_DIRECTORY } from '../../../scripts/bundleOptions'

const MODULE_PATH = 'modules/siteguise/nativeModule.ts'
const CLOUD_KIT_PATH = 'core/sync/cloudKitModule.ts'
const CONTAINER_PATH = 'core/storage/sharedContainer.ts'
const MESSAGING_PATH = 'extension/background/nativeContainer.ts'

/** Every other type that `CLOUD_KIT_PATH` and `CONTAINER_PATH` export is serialized. */
const UNSERIALIZED_TYPES = ['CloudKitEventName', 'CloudKitModule', 'CloudKitResultMap', 'SharedContainer']
const PRIMITIVE_TYPES = ['boolean', 'number', 'string', 'string[]']

function createProgram(editSource: (source: string) => string) {
  const options = { strict: true, types: [], lib: ['lib.es2022.d.ts'], module: ts.ModuleKind.Preserve }
  const rootPaths = [MODULE_PATH, CLOUD_KIT_PATH, CONTAINER_PATH, MESSAGING_PATH].map(file =>
    path.join(PROJECT_DIRECTORY, file),
  )
  const host = ts.createCompilerHost(options)
  host.readFile = file => (rootPaths.includes(file) ? editSource(ts.sys.readFile(file)!) : ts.sys.readFile(file))
  return ts.createProgram(rootPaths, options, host)
}

function listVariants(type: ts.Type) {
  return type.isUnion() ? type.types : [type]
}

function listStringLiterals(type: ts.Type) {
  return listVariants(type).flatMap(variant => (variant.isStringLiteral() ? [variant.value] : []))
}

/** Flattens a union of objects as the Swift does: a field that some variant lacks is optional. */
function describeType(checker: ts.TypeChecker, symbol: ts.Symbol) {
  const type = checker.getDeclaredTypeOfSymbol(symbol)
  const literals = listStringLiterals(type)
  if (literals.length > 0) return literals.map(literal => `case ${symbol.name}.${literal}`)

  const variants = listVariants(type)
  return variants
    .flatMap(variant => variant.getProperties())
    .flatMap(field => {
      const isOptional = field.flags & ts.SymbolFlags.Optional || variants.some(other => !other.getProperty(field.name))
      const fieldType = checker.getNonNullableType(checker.getTypeOfSymbol(field))
      const typeName = fieldType.flags & ts.TypeFlags.BooleanLike ? 'boolean' : checker.typeToString(fieldType)
      const description = PRIMITIVE_TYPES.includes(typeName) ? typeName : 'compound'
      return [
        `field ${symbol.name}.${field.name}${isOptional ? '?' : ''}: ${description}`,
        // The Swift declares a discriminator as an enum that is named after its message.
        ...(field.name === 'type' ? listStringLiterals(fieldType).map(name => `case ${symbol.name}Type.${name}`) : []),
      ]
    })
}

function describeModuleMember(checker: ts.TypeChecker, member: ts.Symbol) {
  const type = checker.getTypeOfSymbol(member)
  const isFunction = type.getCallSignatures().length > 0
  return isFunction ? `function ${member.name}${checker.typeToString(type)}` : `constant ${member.name}`
}

/** Returns the keys in `sendNativeMessage(id, { ...keys }) as Promise<{ ...keys }>`. */
function listMessageKeys(node: ts.Node, isInMessage = false): string[] {
  if (isInMessage && (ts.isObjectLiteralElement(node) || ts.isPropertySignature(node))) return [node.name!.getText()]
  const isMessage = ts.isAsExpression(node) && node.getText().includes('.sendNativeMessage(')
  return node.getChildren().flatMap(child => listMessageKeys(child, isInMessage || isMessage))
}

/** Lists what the TypeScript expects of the Swift, after applying `editSource` to each file. */
export function readTypeScriptContract(editSource = (source: string) => source) {
  const program = createProgram(editSource)
  const checker = program.getTypeChecker()
  const getSourceFile = (file: string) => program.getSourceFile(path.join(PROJECT_DIRECTORY, file))!
  const listExports = (file: string) => checker.getExportsOfModule(checker.getSymbolAtLocation(getSourceFile(file))!)
  const getExport = (file: string, name: string) => listExports(file).find(symbol => symbol.name === name)!

  const moduleNameType = checker.getTypeOfSymbol(getExport(MODULE_PATH, 'NATIVE_MODULE_NAME'))
  const moduleType = checker.getDeclaredTypeOfSymbol(getExport(MODULE_PATH, 'SiteguiseNativeModule'))
  const eventNameType = checker.getDeclaredTypeOfSymbol(getExport(CLOUD_KIT_PATH, 'CloudKitEventName'))
  // Expo's base class implements `addListener`.
  const moduleMembers = moduleType.getProperties().filter(member => member.name !== 'addListener')
  const serializedTypes = [CLOUD_KIT_PATH, CONTAINER_PATH]
    .flatMap(listExports)
    .filter(symbol => symbol.flags & (ts.SymbolFlags.Interface | ts.SymbolFlags.TypeAlias))
    .filter(symbol => !UNSERIALIZED_TYPES.includes(symbol.name))

  return [
    ...listStringLiterals(moduleNameType).map(name => `module ${name}`),
    ...listStringLiterals(eventNameType).flatMap(name => [`event ${name}`, `emitter ${name}`]),
    ...moduleMembers.map(member => describeModuleMember(checker, member)),
    ...new Set(serializedTypes.flatMap(symbol => describeType(checker, symbol))),
    ...listMessageKeys(getSourceFile(MESSAGING_PATH)).map(key => `messageKey ${key}`),
  ]
}
