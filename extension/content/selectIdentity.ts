import { type PageIdentity, toPageIdentity } from '../../core/identities/pageIdentity'
import { PRESETS } from '../../core/identities/presets'
import { matchesPattern, type MatchTarget } from '../../core/rules/matcher'

import {
  CUTOFF_RECORD,
  DEFAULT_RECORD,
  DOMAIN_RECORD,
  FIRST_PRESET_INDEX,
  IDENTITY_RECORD,
  type PageRecord,
  PREFIX_RECORD,
  REGEX_RECORD,
  type UrlRecord,
} from './records'

function findUrlRuleIndex(records: readonly PageRecord[], target: MatchTarget): number | undefined {
  const cutoffRank = Math.min(...records.filter(record => record[0] === CUTOFF_RECORD).map(([, rank]) => rank))
  return records
    .filter((record): record is UrlRecord => record[0] === PREFIX_RECORD || record[0] === REGEX_RECORD)
    .sort(([, firstRank], [, secondRank]) => firstRank - secondRank)
    .find(
      ([kind, rank, , pattern]) =>
        rank < cutoffRank &&
        matchesPattern({ matchType: kind === PREFIX_RECORD ? 'prefix' : 'regex', pattern }, target),
    )?.[2]
}

function findDomainRuleIndex(records: readonly PageRecord[]): number | undefined {
  return records
    .filter(record => record[0] === DOMAIN_RECORD)
    .sort(([, firstLevel], [, secondLevel]) => firstLevel - secondLevel)[0]?.[2]
}

function getIndexedIdentity(records: readonly PageRecord[], identityIndex: number): PageIdentity | null {
  const preset = PRESETS[identityIndex - FIRST_PRESET_INDEX]
  if (preset) return toPageIdentity(preset)
  const definition = records
    .filter(record => record[0] === IDENTITY_RECORD)
    .find(([, index]) => index === identityIndex)
  if (!definition) return null
  const [, , uaString, browser, os, deviceClass] = definition
  return { uaString, browser, os, deviceClass }
}

/**
 * Returns the winner among one frame's `records`: null for "no change", and undefined when none applies.
 * `target` is null for a frame without a web URL, which receives the records of its creator's origin.
 */
export function selectIdentity(
  records: readonly PageRecord[],
  target: MatchTarget | null,
): PageIdentity | null | undefined {
  // A match pattern may ignore the trailing dot of a host, which a domain rule does not.
  const excludedKinds = target?.host.endsWith('.') ? [DOMAIN_RECORD, CUTOFF_RECORD] : []
  // Current records never tie. A stale marker runs first, so the later record wins a tie.
  const newestFirst = records.filter(([kind]) => !excludedKinds.includes(kind)).reverse()
  const identityIndex =
    (target && findUrlRuleIndex(newestFirst, target)) ??
    findDomainRuleIndex(newestFirst) ??
    newestFirst.find(([kind]) => kind === DEFAULT_RECORD)?.[1]
  return identityIndex === undefined ? undefined : getIndexedIdentity(newestFirst, identityIndex)
}
