import type { SgNode } from '@ast-grep/napi'

import { findNodes, listCaptures, parseSwift, SWIFT_FILES } from './swiftSources'

const TYPESCRIPT_TYPES: Record<string, string> = {
  Bool: 'boolean',
  Double: 'number',
  String: 'string',
  '[String]': 'string[]',
  URL: 'string',
  Void: 'void',
}

function getFirstText(node: SgNode, kind: string) {
  return findNodes(node, kind)[0].text()
}

function convertType(swiftType: string): string {
  if (swiftType.endsWith('?')) return `${convertType(swiftType.slice(0, -1))} | null`
  return TYPESCRIPT_TYPES[swiftType] ?? 'compound'
}

function describeField(typeName: string, property: SgNode) {
  const swiftType = getFirstText(property, 'type_annotation').replace(': ', '')
  const optionalMark = swiftType.endsWith('?') ? '?' : ''
  const fieldType = convertType(swiftType.replace(/\?$/, ''))
  return `field ${typeName}.${getFirstText(property, 'pattern')}${optionalMark}: ${fieldType}`
}

function describeCodableType(declaration: SgNode) {
  if (!findNodes(declaration, 'inheritance_specifier').some(node => /codable$/i.test(node.text()))) return []
  const typeName = getFirstText(declaration, 'type_identifier')
  return [
    ...findNodes(declaration, 'enum_entry').map(node => `case ${typeName}.${getFirstText(node, 'simple_identifier')}`),
    ...findNodes(declaration, 'property_declaration')
      .filter(property => property.parent()?.kind() === 'class_body')
      .map(property => describeField(typeName, property)),
  ]
}

function describeFunction(name: string, call: SgNode) {
  const [signature] = findNodes(call, 'lambda_function_type')
  const parameters = findNodes(signature, 'lambda_parameter')
    .map(parameter => parameter.text().split(': '))
    .map(([parameterName, swiftType]) => `${parameterName}: ${convertType(swiftType)}`)
  return `function ${name}(${parameters.join(', ')}) => Promise<${convertType(signature.text().split(' -> ')[1])}>`
}

function describeDefinitionComponent(call: SgNode) {
  const strings = findNodes(call, 'line_str_text').map(node => node.text())
  switch (call.child(0)?.text()) {
    case 'Name':
      return [`module ${strings[0]}`]
    case 'Events':
      return strings.map(eventName => `event ${eventName}`)
    case 'self.forwardNotification':
      return [`emitter ${strings[0]}`]
    case 'Constant':
      return [`constant ${strings[0]}`]
    case 'Function':
    case 'Property':
      return [`synchronous ${strings[0]}`]
    case 'AsyncFunction':
      return [describeFunction(strings[0], call)]
    default:
      return []
  }
}

/** Lists what the Swift exposes to JavaScript, after applying `editSource` to each file. */
export function readSwiftContract(editSource = (source: string) => source) {
  return SWIFT_FILES.flatMap(file => {
    const source = editSource(file.source)
    const root = parseSwift(source)
    const isHandler = source.includes('NSExtensionRequestHandling')
    const isModule = source.includes('ModuleDefinition')
    return [
      ...findNodes(root, 'class_declaration').flatMap(describeCodableType),
      ...(isModule ? findNodes(root, 'call_expression').flatMap(describeDefinitionComponent) : []),
      ...(isHandler ? listCaptures(source, /let \w+Key = "(\w+)"/g).map(key => `messageKey ${key}`) : []),
    ]
  })
}
