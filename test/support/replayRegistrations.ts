import { compileFunction } from 'node:vm'

import { toMatchTarget } from '../../core/rules/matcher'
import type { ScriptRegistration } from '../../extension/browserApi'
import { generateRecordFiles, OVERRIDE_PATH, RESOLVER_PATH } from '../../extension/content/contentFiles'
import { decodeRecords } from '../../extension/content/records'
import { selectIdentity } from '../../extension/content/selectIdentity'

const ENTRY_PATHS = [RESOLVER_PATH, OVERRIDE_PATH]
const recordScripts = new Map(
  [...generateRecordFiles()].map(([path, source]) => [path, compileFunction(source, ['document'])]),
)

/** Executes marker and symbol files, and returns their output. */
export function runRecordFiles(paths: readonly string[]) {
  const document: { siteguiseText?: string[] } = {}
  for (const path of paths) recordScripts.get(path)!(document)
  return document.siteguiseText?.join('') ?? ''
}

/** Like a browser's match patterns, this ignores the trailing dot of a host. */
function matchesUrl(matchPattern: string, url: string) {
  const [host, hostPattern] = [new URL(url).hostname, matchPattern.split('/')[2]!].map(text => text.replace(/\.$/, ''))
  return hostPattern!.startsWith('*') ? `.${host}`.endsWith(hostPattern!.slice(1)) : host === hostPattern
}

export function listInjectedPaths(registrations: readonly ScriptRegistration[], url: string) {
  return registrations
    .filter(({ matches }) => matches!.some(matchPattern => matchesUrl(matchPattern, url)))
    .flatMap(({ js }) => js!)
}

/** Returns the User Agent string that `registrations`, run in the given order, give a page at `url`. */
export function replayRegistrations(registrations: readonly ScriptRegistration[], url: string) {
  const paths = listInjectedPaths(registrations, url)
  if (!ENTRY_PATHS.every(path => paths.includes(path))) return undefined
  const { records } = decodeRecords(runRecordFiles(paths.filter(path => !ENTRY_PATHS.includes(path))))
  return selectIdentity(records, toMatchTarget(url))?.uaString
}
