import type { Identity } from '../../../core/identities/identity'
import { PRESETS } from '../../../core/identities/presets'
import type { Policy, PolicyRule } from '../../../core/rules/policy'
import { MARKER_RANK_COUNT } from '../../content/contentFiles'
import {
  CUTOFF_RECORD,
  DEFAULT_RECORD,
  DOMAIN_RECORD,
  FIRST_PRESET_INDEX,
  IDENTITY_RECORD,
  NO_CHANGE_INDEX,
  type PageRecord,
  PREFIX_RECORD,
  REGEX_RECORD,
} from '../../content/records'

import { listEnclosingDomains } from './listEnclosingDomains'
import { ALL_URLS, findRuleHost, formatDomainPattern, formatHostPattern } from './matchPatterns'
import { createRecordTable, type ScopedRecord } from './recordTable'

const FIRST_CUSTOM_INDEX = FIRST_PRESET_INDEX + PRESETS.length

export interface CompiledRecords {
  scopedRecords: ScopedRecord[]
  /** The rules that the records express: those that are reachable and within the limits. */
  registeredRules: PolicyRule[]
}

/**
 * Expresses first-match order in records that can arrive in any order.
 *
 * A rule whose host lies within an earlier domain rule is unreachable. Among the remaining rules, a subdomain precedes
 * its parent, and a URL rule precedes the domain rules that enclose its host. Where a URL rule can still follow a
 * domain rule that matches the same URL, a cutoff record states the order. A domain rule's level therefore depends on
 * nesting alone, and the rule stays a marker however many URL rules precede it.
 */
export function compileRecords({ rules, defaultIdentity }: Policy): CompiledRecords {
  const table = createRecordTable()
  const identityIndexes = new Map(PRESETS.map(({ id }, index) => [id, FIRST_PRESET_INDEX + index]))
  const earlierDomains = new Set<string>()
  /** Has an entry for each parent of a registered domain. */
  const nextLevels = new Map<string, number>()
  const patternsWithoutCutoff: string[] = []
  let nextRank = 0

  /** Adds a record that refers to `identity`, together with the definition of a custom identity. */
  function addWithIdentity(
    identity: Identity | null,
    matchPattern: string,
    createRecord: (identityIndex: number) => PageRecord,
  ): boolean {
    if (!identity) return table.addRecords([createRecord(NO_CHANGE_INDEX)], matchPattern)
    const { id, uaString, browser, os, deviceClass } = identity
    const index = identityIndexes.get(id) ?? FIRST_PRESET_INDEX + identityIndexes.size
    const records = [createRecord(index)]
    if (index >= FIRST_CUSTOM_INDEX) records.push([IDENTITY_RECORD, index, uaString, browser, os, deviceClass])
    const isAdded = table.addRecords(records, matchPattern)
    if (isAdded) identityIndexes.set(id, index)
    return isAdded
  }

  function addDomainRule({ pattern: domain, identity }: PolicyRule, enclosingDomains: readonly string[]): boolean {
    earlierDomains.add(domain)
    const level = nextLevels.get(domain) ?? 0
    const matchPattern = formatDomainPattern(domain)
    if (!addWithIdentity(identity, matchPattern, index => [DOMAIN_RECORD, level, index])) return false
    for (const parent of enclosingDomains.slice(1)) {
      nextLevels.set(parent, Math.max(level + 1, nextLevels.get(parent) ?? 0))
    }
    patternsWithoutCutoff.push(matchPattern)
    return true
  }

  function addUrlRule({ matchType, pattern, identity }: PolicyRule, host: string | null): boolean {
    const kind = matchType === 'prefix' ? PREFIX_RECORD : REGEX_RECORD
    const formatPattern = matchType === 'prefix' ? formatHostPattern : formatDomainPattern
    const matchPattern = host ? formatPattern(host) : ALL_URLS
    // A rule that exceeds the symbol limit also consumes a rank, which bounds the number of rules that are encoded.
    const rank = nextRank++
    if (!addWithIdentity(identity, matchPattern, index => [kind, rank, index, pattern])) return false
    const followsOverlappingDomain = !host || nextLevels.has(host)
    if (followsOverlappingDomain) {
      for (const domainPattern of patternsWithoutCutoff.splice(0)) {
        table.addRecords([[CUTOFF_RECORD, rank]], domainPattern)
      }
    }
    return true
  }

  function addRule(rule: PolicyRule): boolean {
    if (rule.matchType !== 'domain' && nextRank === MARKER_RANK_COUNT) return false
    const host = findRuleHost(rule)
    const enclosingDomains = host ? listEnclosingDomains(host) : []
    if (enclosingDomains.some(domain => earlierDomains.has(domain))) return false
    return rule.matchType === 'domain' ? host !== null && addDomainRule(rule, enclosingDomains) : addUrlRule(rule, host)
  }

  // Added first, so that the symbol limit never excludes it.
  if (defaultIdentity) addWithIdentity(defaultIdentity, ALL_URLS, index => [DEFAULT_RECORD, index])
  const registeredRules: PolicyRule[] = []
  for (const rule of rules) if (addRule(rule)) registeredRules.push(rule)
  return { scopedRecords: table.listRecords(), registeredRules }
}
