import { readFileSync } from 'node:fs'
import path from 'node:path'

import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'

import { PROJECT_DIRECTORY } from '../../../scripts/bundleOptions'

import { listFiles } from './listFiles'

registerDynamicLanguage({ swift })

export const SWIFT_FILES = ['modules', 'targets']
  .flatMap(directory => listFiles(path.join(PROJECT_DIRECTORY, directory)).map(file => path.join(directory, file)))
  .filter(filePath => filePath.endsWith('.swift'))
  .map(filePath => ({ filePath, source: readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8') }))

export function parseSwift(source: string) {
  return parse('swift', source).root()
}

export function findNodes(root: SgNode, kind: string) {
  return root.findAll({ rule: { kind } })
}

/** The parser represents a missing token as a leaf without text. */
export function findSyntaxErrors(node: SgNode): string[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
  return isError ? [`line ${node.range().start.line + 1}: ${node.kind()}`] : node.children().flatMap(findSyntaxErrors)
}

export function listImports(source: string) {
  return findNodes(parseSwift(source), 'import_declaration').map(node => node.text().replace('import ', ''))
}

/** Returns the first capture group of each match of `pattern`. */
export function listCaptures(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map(match => match[1])
}
