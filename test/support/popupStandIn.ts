import { REAL_USER_AGENT } from '../../dev/chromium'
import type { CommandOutcome, PopupState, TabProblem } from '../../extension/messages'

/** The answers of a stand-in `browser`, which put the built popup in one state. */
export interface PopupScenario {
  /** Text that the popup shows once it is in the state. */
  expectedText: string
  url?: string
  isPrivate?: boolean
  tabProblem?: TabProblem
  /** Null makes the background never answer. */
  state?: Partial<PopupState> | null
  outcome?: CommandOutcome
  pageUserAgent?: string
  /** CSS selectors to click, in order. */
  clicks?: string[]
  /** Makes every timeout elapse at once. */
  skipsTimers?: boolean
}

/** Returns a script that defines `browser`. The script records navigation calls in `window.calls`. */
export function createBrowserStandIn(scenario: PopupScenario) {
  const { url = 'https://example.com/', isPrivate = false, tabProblem, outcome = { kind: 'done' } } = scenario
  const state: PopupState | null =
    scenario.state === null
      ? null
      : {
          tab: { id: 1, url, isPrivate },
          unicodeHost: 'example.com',
          canSwitch: true,
          canReset: false,
          identity: null,
          winningRule: null,
          pausedRules: [],
          customIdentities: [],
          unappliedRuleCount: 0,
          skippedRecordCount: 0,
          fileProblem: null,
          isUpdateRefused: false,
          hasUnsavedChanges: false,
          ...scenario.state,
        }
  const userAgents = {
    MAIN: scenario.pageUserAgent ?? state?.identity?.uaString ?? REAL_USER_AGENT,
    ISOLATED: REAL_USER_AGENT,
  }
  const answers = { tabProblem, state, outcome, userAgents }
  return `{
    const answers = (window.answers = ${JSON.stringify(answers)})
    const calls = (window.calls = [])
    if (${Boolean(scenario.skipsTimers)}) window.setTimeout = (schedule => callback => schedule(callback))(setTimeout)
    const event = { addListener() {} }
    const recordCall = name => async (...values) => calls.push([name, ...values])
    window.browser = {
      tabs: { onUpdated: event, update: recordCall('update'), reload: recordCall('reload') },
      windows: { create: recordCall('create'), getCurrent: () => new Promise(() => {}) },
      webNavigation: { onCommitted: event },
      permissions: { request: recordCall('request') },
      scripting: { executeScript: async ({ world }) => [{ result: answers.userAgents[world] }] },
      runtime: {
        onMessage: event,
        sendMessage: () =>
          new Promise(resolve => answers.state && resolve({ ...answers, state: answers.tabProblem ?? answers.state })),
      },
    }
  }`
}

/** The test browsers have neither the property that selects the iOS styles nor Dynamic Type. */
export function createIosStyleScript(fontSize: number) {
  return `addEventListener('DOMContentLoaded', () => {
    const [sheet] = document.styleSheets
    const index = [...sheet.cssRules].findIndex(rule => rule.conditionText?.includes('-webkit-touch-callout'))
    sheet.insertRule(sheet.cssRules[index].cssText.replace(/^[^{]+/, '@media all'), index)
    document.documentElement.style.fontSize = '${fontSize}px'
  })`
}
