import type { HeaderRule, ScriptRegistration } from '../../extension/browserApi'

import { createChromiumAdapter } from './chromiumAdapter'

function setUpAdapter() {
  const registrations: ScriptRegistration[] = []
  const rules: HeaderRule[] = []
  const chromium = {
    declarativeNetRequest: {
      ResourceType: {},
      updateSessionRules: jest.fn(),
      isRegexSupported: jest.fn(),
      getDynamicRules: async () => [...rules],
      updateDynamicRules: async ({ addRules }: { addRules: HeaderRule[] }) => rules.push(...addRules),
    },
    scripting: {
      executeScript: jest.fn(),
      getRegisteredContentScripts: async () => registrations,
      registerContentScripts: async (added: ScriptRegistration[]) => registrations.push(...added),
    },
    permissions: { contains: async () => true },
    webNavigation: { onCommitted: { addListener: jest.fn() } },
    userScripts: {},
  }
  const browser = createChromiumAdapter(chromium as never, { maxRuleCount: 2, maxRegexRuleCount: 2 })
  const addRules = (...added: object[]) =>
    browser.declarativeNetRequest.updateDynamicRules({ removeRuleIds: [], addRules: added as HeaderRule[] })
  return { browser, chromium, rules, registrations, addRules }
}

function buildHeaderRule(condition: object = {}, action: object = { type: 'allow' }) {
  return { id: 1, priority: 1, action, condition: { resourceTypes: ['main_frame'], ...condition } }
}

const buildHeaderAction = (header: string) => ({
  type: 'modifyHeaders',
  requestHeaders: [{ header, value: 'Agent/1' }],
})

describe('header rules', () => {
  it.each([
    ['header Sec-CH-UA', buildHeaderRule({}, buildHeaderAction('Sec-CH-UA'))],
    ['header user-agent', buildHeaderRule({}, buildHeaderAction('user-agent'))],
    ['responseHeaders', buildHeaderRule({}, { type: 'modifyHeaders', responseHeaders: [] })],
    ['allowAllRequests', buildHeaderRule({}, { type: 'allowAllRequests' })],
    ['without resourceTypes', buildHeaderRule({ resourceTypes: undefined })],
    ['resource type object', buildHeaderRule({ resourceTypes: ['main_frame', 'object'] })],
    ...['requestDomains', 'excludedRequestDomains', 'initiatorDomains', 'tabIds', 'topDomains'].map(
      key => [`condition ${key}`, buildHeaderRule({ [key]: [] })] as const,
    ),
    ...['a|b', '\\d', 'a{2}', '(?=a)', '(?i:a)', '(a)\\1', '\\ba', 'a^b', '(a$)', '[a-\\xff]'].map(
      regexFilter => [`regexFilter ${regexFilter}`, buildHeaderRule({ regexFilter })] as const,
    ),
  ])('rejects %s', async (expectedMessage, rule) => {
    const { addRules, rules } = setUpAdapter()
    await expect(addRules(rule)).rejects.toThrow(expectedMessage)
    expect(rules).toEqual([])
  })

  it('rejects a different action at the priority of an installed rule', async () => {
    const { addRules } = setUpAdapter()
    await addRules(buildHeaderRule())
    await expect(addRules(buildHeaderRule({}, buildHeaderAction('User-Agent')))).rejects.toThrow('priority 1')
  })

  it('counts installed rules twice against the quota', async () => {
    const { addRules } = setUpAdapter()
    await addRules(buildHeaderRule(), buildHeaderRule())
    await expect(addRules(buildHeaderRule())).rejects.toThrow('twice')
  })

  it('asks Chromium about the same filter that it installs', async () => {
    const { addRules, rules, browser, chromium } = setUpAdapter()
    await addRules(buildHeaderRule({ regexFilter: 'a.b$' }))
    await browser.declarativeNetRequest.isRegexSupported({ regex: 'a.b$', isCaseSensitive: true })
    const expectedOptions = { regex: rules[0].condition.regexFilter, isCaseSensitive: true }
    expect(chromium.declarativeNetRequest.isRegexSupported).toHaveBeenCalledWith(expectedOptions)
  })

  it('maps domains to topDomains and back', async () => {
    const { addRules, rules, browser } = setUpAdapter()
    await addRules(buildHeaderRule({ domains: ['a.test'] }))
    expect(rules).toEqual([buildHeaderRule({ topDomains: ['a.test'] })])
    expect(await browser.declarativeNetRequest.getDynamicRules()).toEqual([buildHeaderRule({ domains: ['a.test'] })])
  })
})

describe('script registrations', () => {
  it.each([
    { matches: ['*://a.test:8080/*'] },
    { matches: ['*://a.test/?query'] },
    { matches: ['*://*.127.0.0.1/*'] },
    { matches: ['*://*.[::1]/*'] },
    { matches: ['*://*/*'], excludeMatches: ['*://a.test/*'] },
  ])('rejects %j', async fields => {
    const { scripting } = setUpAdapter().browser
    await expect(scripting.registerContentScripts([{ id: 'a', js: ['content/a.js'], ...fields }])).rejects.toThrow(
      'Safari',
    )
  })

  it('gives each repetition of a file a distinct path and reports the original', async () => {
    const { browser, registrations } = setUpAdapter()
    const js = Array<string>(100).fill('content/symbols/a.js')
    for (const id of ['a', 'b']) await browser.scripting.registerContentScripts([{ id, js, matches: ['*://*/*'] }])
    expect(new Set(registrations.flatMap(registration => registration.js)).size).toBe(200)
    expect(await browser.scripting.getRegisteredContentScripts()).toMatchObject([{ js }, { js }])
  })
})

it('reproduces the gaps in the other namespaces', async () => {
  const { browser, chromium } = setUpAdapter()
  expect(browser).not.toHaveProperty('userScripts')
  expect(browser.declarativeNetRequest).not.toHaveProperty('ResourceType')
  expect(await browser.permissions.contains({ origins: ['<all_urls>'] })).toBe(false)
  await expect(browser.permissions.contains({ origins: ['http://a.test:80/*'] })).rejects.toThrow('match pattern')
  expect(() => browser.action.setBadgeBackgroundColor({ color: 'red' })).toThrow('setBadgeBackgroundColor')

  const listener = jest.fn()
  browser.webNavigation.onCommitted.addListener(listener)
  chromium.webNavigation.onCommitted.addListener.mock.lastCall[0]({ tabId: 1, transitionType: 'reload' })
  expect(listener).toHaveBeenCalledWith({ tabId: 1 })
})
