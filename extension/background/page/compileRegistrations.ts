import type { Policy } from '../../../core/rules/policy'
import type { ScriptRegistration } from '../../browserApi'
import { getSymbolPaths, OVERRIDE_PATH, RESOLVER_PATH } from '../../content/contentFiles'
import { IDENTITY_RECORD } from '../../content/records'

import { compileRecords } from './compileRecords'
import { mergeMatchPatterns } from './matchPatterns'
import { type ScopedRecord, VERSION_LENGTH } from './recordTable'

// Up to these counts, WebKit tests the patterns on an unmatched frame faster than it would run the scripts.
export const MAX_RESOLVER_PATTERN_COUNT = 2000
const MAX_IDENTITY_PATTERN_COUNT = 24

export interface CompiledRegistrations {
  registrations: ScriptRegistration[]
  /** The part of the policy that the registrations enforce without the background. */
  registeredPolicy: Policy
}

function createRegistration(
  id: string,
  js: string[],
  matches: string[],
  world: ScriptRegistration['world'] = 'ISOLATED',
): ScriptRegistration {
  return {
    id,
    js,
    matches,
    world,
    runAt: 'document_start',
    allFrames: true,
    matchOriginAsFallback: true,
    persistAcrossSessions: true,
  }
}

/** Hashes only the records that need symbol files, so that a change of markers leaves their registrations intact. */
function computeVersion(scopedRecords: readonly ScopedRecord[]): string {
  const text = JSON.stringify(scopedRecords.filter(({ markerPath }) => !markerPath).map(({ record }) => record))
  const hash = [...text].reduce((sum, character) => (sum * 131 + character.charCodeAt(0)) % 36 ** VERSION_LENGTH, 0)
  return hash.toString(36).padStart(VERSION_LENGTH, '0')
}

export function compileRegistrations(policy: Policy): CompiledRegistrations {
  const { scopedRecords, registeredRules } = compileRecords(policy)
  const version = computeVersion(scopedRecords)
  const registrations = scopedRecords.map(({ id, record, markerPath, matchPatterns }) =>
    createRegistration(
      id,
      markerPath ? [markerPath] : getSymbolPaths(record, version),
      // An identity record selects nothing by itself, so it is the only kind whose scope can be widened.
      record[0] === IDENTITY_RECORD
        ? mergeMatchPatterns([matchPatterns], MAX_IDENTITY_PATTERN_COUNT)
        : [...matchPatterns],
    ),
  )
  if (registrations.length > 0) {
    const patternSets = scopedRecords.map(({ matchPatterns }) => matchPatterns)
    const matches = mergeMatchPatterns(patternSets, MAX_RESOLVER_PATTERN_COUNT)
    registrations.push(
      createRegistration('resolver', [RESOLVER_PATH], matches),
      createRegistration('override', [OVERRIDE_PATH], matches, 'MAIN'),
    )
  }
  return { registrations, registeredPolicy: { ...policy, rules: registeredRules } }
}
