import { REAL_USER_AGENT } from '../../dev/chromium'
import type { RuleSummary } from '../../extension/messages'

import type { PopupScenario } from './popupStandIn'
import { getPreset } from './records'

const LONG_HOST = `${['a', 'b', 'c'].map(letter => letter.repeat(63)).join('.')}.${'d'.repeat(49)}.example.com`
const TILE = '[value="chrome-win"]'

function buildActiveState(identityId: string, fields: Partial<RuleSummary> = {}) {
  const identity = getPreset(identityId)
  const rule = { id: 'rule', matchType: 'domain', pattern: 'example.com', enabled: true } as const
  return { identity, canReset: true, winningRule: { ...rule, identityId, identityName: identity.name, ...fields } }
}

const ACTIVE = buildActiveState('chrome-win')
const PAUSED_RULE = { ...ACTIVE.winningRule, id: 'paused', enabled: false }

export const POPUP_SCENARIOS = {
  loading: { state: null, expectedText: 'Siteguise' },
  noRule: { expectedText: 'Default' },
  active: { state: ACTIVE, expectedText: 'Rule:' },
  paused: { state: { pausedRules: [PAUSED_RULE], canReset: true }, expectedText: 'Paused:' },
  pausedBelowWinner: {
    state: {
      ...buildActiveState('safari-ios', { matchType: 'regex', pattern: '^https://(www|m)\\.example\\.com/<b>/\\d+$' }),
      pausedRules: [PAUSED_RULE],
    },
    expectedText: 'See it at phone size',
  },
  details: {
    url: 'https://app.example.org/beta',
    state: {
      ...buildActiveState('firefox-mac', { matchType: 'prefix', pattern: 'https://app.example.org/beta' }),
      canReset: false,
      customIdentities: ['Old Android', 'Smart TV', 'Crawler'].map(name => ({ id: name, name })),
    },
    clicks: ['#details-toggle'],
    expectedText: 'This page sees Firefox on macOS',
  },
  outdatedPage: { state: ACTIVE, pageUserAgent: REAL_USER_AGENT, expectedText: 'older identity' },
  offers: {
    url: 'https://meet.example.com/unsupported',
    state: buildActiveState('chrome-win', { pattern: 'meet.example.com' }),
    outcome: {
      kind: 'switched',
      parentDomain: 'example.com',
      redirect: { url: 'https://meet.example.com/room/42', needsRule: false },
    },
    clicks: [TILE],
    expectedText: 'Apply to all of example.com',
  },
  undo: { outcome: { kind: 'removed', ruleId: 'rule', pattern: 'example.com' }, clicks: [TILE], expectedText: 'Undo' },
  privateTab: {
    isPrivate: true,
    outcome: { kind: 'needsConsent', pattern: 'example.com' },
    clicks: [TILE],
    expectedText: 'Save rule',
  },
  browserLimit: {
    state: { identity: getPreset('edge-win'), unappliedRuleCount: 214 },
    expectedText: '214 rules not applied (browser limit)',
  },
  refused: {
    outcome: { kind: 'failed', reason: 'Invalid rule' },
    clicks: [TILE],
    expectedText: 'Safari refused the update',
  },
  unsaved: { state: { ...ACTIVE, hasUnsavedChanges: true }, expectedText: 'not yet saved to the app' },
  internationalHost: {
    url: 'https://xn--bcher-kva.example/',
    state: { unicodeHost: 'bücher.example' },
    expectedText: 'bücher.example',
  },
  longHost: {
    url: `https://${LONG_HOST}/`,
    state: buildActiveState('chrome-win', { pattern: LONG_HOST }),
    expectedText: 'Rule:',
  },
  notWebsite: { tabProblem: 'notWebsite', expectedText: 'Open a website first' },
  trailingDot: {
    url: 'https://example.com./',
    state: { unicodeHost: 'example.com.', canSwitch: false },
    expectedText: 'ends in a dot',
  },
  noAccess: { tabProblem: 'noAccess', expectedText: 'Allow on all websites' },
  accessDenied: { tabProblem: 'noAccess', clicks: ['#blocker button'], expectedText: 'Always Allow on Every Website' },
  noAnswer: { state: null, skipsTimers: true, expectedText: 'Retry' },
} satisfies Record<string, PopupScenario>
