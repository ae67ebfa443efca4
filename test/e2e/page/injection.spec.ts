import type { Page } from '@playwright/test'

import type { Device } from '../../support/launchDevice'
import { listInjectedScripts } from '../../support/listInjectedScripts'
import { getExpectedValues, PROBE_HTML } from '../../support/navigatorProbe'
import { buildDomainRules, buildIdentity, buildRules, getPreset } from '../../support/records'

import { expect, readCurrentValues, readFirstValues, test } from './fixtures'

const CHROME_VALUES = getExpectedValues(getPreset('chrome-win'))

function getRegistrations(device: Device) {
  return device.extensionPage.evaluate(() => chrome.scripting.getRegisteredContentScripts())
}

/** Registers `registrations` again under other ids and paths. The next snapshot removes the copies. */
function registerCopies(device: Device, registrations: chrome.scripting.RegisteredContentScript[]) {
  const copies = registrations.map(({ id, js, ...fields }) => ({
    ...fields,
    id: `copy-${id}`,
    js: js!.map(path => path.replace(/\/(?=[^/]+$)/, '/'.repeat(20))),
  }))
  return device.extensionPage.evaluate(scripts => chrome.scripting.registerContentScripts(scripts), copies)
}

/** Runs every registration in an open page, as Safari does after an update. */
function injectIntoOpenPage(device: Device, page: Page) {
  return device.extensionPage.evaluate(async url => {
    const tab = (await chrome.tabs.query({})).find(candidate => candidate.url === url)
    for (const { js, world } of await chrome.scripting.getRegisteredContentScripts()) {
      await chrome.scripting.executeScript({ target: { tabId: tab!.id! }, files: js!, world })
    }
  }, page.url())
}

test('no script is injected into an unmatched page with 100 domain rules', async ({ device, server, page }) => {
  await device.publishSnapshot({ rules: buildDomainRules(100) })
  expect(await listInjectedScripts(page, server.getSiteUrl('unmatched.test', '/probe'))).toEqual([])
  expect(await listInjectedScripts(page, server.getSiteUrl('site99.test', '/probe'))).toHaveLength(3)
})

test('running every script twice changes nothing', async ({ device, server, page }) => {
  const url = server.getSiteUrl('example.test', '/probe')
  await device.publishSnapshot({
    rules: buildRules([{ matchType: 'regex', pattern: 'probe' }, { identityId: 'edge-ios' }]),
  })
  await registerCopies(device, await getRegistrations(device))
  const scriptUrls = await listInjectedScripts(page, url)
  expect(scriptUrls.filter(scriptUrl => /resolver|override/.test(scriptUrl))).toHaveLength(4)
  expect(await readFirstValues(page)).toStrictEqual(CHROME_VALUES)
})

for (const [name, initialRules] of [
  ['no identity', []],
  ['another identity', buildRules([{ identityId: 'firefox-mac' }])],
] as const) {
  test(`an open page with ${name} keeps it until a reload`, async ({ device, server, page }) => {
    await device.publishSnapshot({ rules: [...initialRules] })
    await page.goto(server.getSiteUrl('example.test', '/probe'))
    await device.publishSnapshot({ rules: buildRules([{}]) })
    await injectIntoOpenPage(device, page)
    await page.evaluate("document.body.append('mutation')")
    expect(await readCurrentValues(page)).toStrictEqual(await readFirstValues(page))
    await page.reload()
    expect(await readFirstValues(page)).toStrictEqual(CHROME_VALUES)
  })
}

test('the background reverts the scripts of a deleted rule', async ({ device, server, page }) => {
  await device.publishSnapshot({ rules: buildRules([{}]) })
  const staleRegistrations = await getRegistrations(device)
  await device.publishSnapshot({})
  await page.goto(server.getSiteUrl('example.test', '/probe'))
  const realValues = await readFirstValues(page)

  await registerCopies(device, staleRegistrations)
  await page.reload()
  expect(await readFirstValues(page)).toStrictEqual(CHROME_VALUES)
  await expect.poll(() => readCurrentValues(page)).toStrictEqual(realValues)
})

test('a page finds no global, attribute or stored value of the extension', async ({ device, server, page }) => {
  const readPageState = `JSON.stringify([
    [window, document, navigator].map(target => Reflect.ownKeys(target).map(String).sort()),
    document.documentElement.outerHTML, document.cookie, localStorage, sessionStorage,
    performance.getEntriesByType('resource').filter(({ name }) => !name.startsWith('http')),
  ])`
  await device.publishSnapshot({})
  await page.goto(server.getSiteUrl('example.test', '/probe'))
  const stateWithoutRules = await page.evaluate(readPageState)

  await device.publishSnapshot({ rules: buildRules([{ matchType: 'regex', pattern: 'secret' }, {}]) })
  await page.reload()
  expect(await readFirstValues(page)).toStrictEqual(CHROME_VALUES)
  expect(await page.evaluate(readPageState)).toBe(stateWithoutRules)
})

test('only the winning identity enters the world of the page', async ({ device, server, page }) => {
  const identities = ['winner', 'secret'].map(id =>
    buildIdentity({ id, name: `secret ${id}`, uaString: `Bot/1.0 ${id}` }),
  )
  const rules = buildRules([
    { matchType: 'regex', pattern: 'secret', identityId: 'secret' },
    { matchType: 'regex', pattern: '/probe', identityId: 'winner' },
    { matchType: 'regex', pattern: '/parent', identityId: 'none' },
    { identityId: 'firefox-mac' },
  ])
  await device.publishSnapshot({ rules, identities, settings: { defaultIdentityId: 'secret' } })
  // The frame's document reuses its initial window, so the replaced function precedes the content scripts.
  server.addPage(
    '/parent',
    `${PROBE_HTML}<iframe src="/probe"></iframe>
    <script>
      window.parsedValues = []
      frames[0].JSON.parse = text => parsedValues[parsedValues.push(JSON.parse(text)) - 1]
    </script>`,
  )
  await page.goto(server.getSiteUrl('example.test', '/parent'))
  const identity = { uaString: 'Bot/1.0 winner', browser: 'other', os: 'other', deviceClass: null }
  expect(await page.evaluate('parsedValues')).toEqual([{ identity, screenSize: null }])
})
