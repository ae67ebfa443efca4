import { readFileSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { serveStatic } from '@hono/node-server/serve-static'
import { Hono } from 'hono'

import { PALETTE } from '../../core/palette'
import type { PopupState, RuleSummary } from '../../extension/messages'
import { buildExtension } from '../../scripts/buildExtension'
import { PROJECT_DIRECTORY } from '../../scripts/bundleOptions'
import { getPreset } from '../support/records'

import { launchWebKit, type PageOptions, type WebKitBrowser, type WebKitPage } from './harness/launchWebKit'

jest.setTimeout(60_000)

const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'test-results/webkit')
const IOS_BODY_FONT_SIZE = 17
const IDENTITY = getPreset('chrome-win')
const RULE: RuleSummary = {
  id: 'rule',
  matchType: 'domain',
  pattern: 'example.com',
  enabled: true,
  identityId: IDENTITY.id,
  identityName: IDENTITY.name,
}
const MATCHED_STATE: PopupState = {
  unicodeHost: 'www.example.com',
  canSwitch: true,
  canReset: true,
  identity: IDENTITY,
  winningRule: RULE,
  pausedRules: [],
  customIdentities: [],
  unappliedRuleCount: 0,
  skippedRecordCount: 0,
  fileProblem: null,
  isUpdateRefused: false,
  hasUnsavedChanges: false,
}
const LONG_STATE: PopupState = {
  ...MATCHED_STATE,
  unicodeHost: 'preview-1234.staging.eu-central.internal.example.com',
  pausedRules: [{ ...RULE, id: 'paused', matchType: 'regex', pattern: '^https://preview-\\d+\\.', enabled: false }],
  customIdentities: ['Old Android', 'W'.repeat(60)].map(name => ({ id: name, name })),
  unappliedRuleCount: 1200,
}

/** Inter is about as wide as Apple's system font, whereas the system font of Linux varies and can be much wider. */
const FONT_STYLES = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map(style => {
  const data = readFileSync(require.resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`), 'base64')
  return `@font-face { font-family: Inter; font-weight: ${parseInt(style)}; src: url(data:font/ttf;base64,${data}) }`
})
const FONT_SCRIPT = `document.adoptedStyleSheets = [new CSSStyleSheet()]
  document.adoptedStyleSheets[0].replaceSync('${FONT_STYLES.join('')} html { font-family: Inter }')`

/** WebKitGTK has neither the property that selects the iOS styles nor Dynamic Type. */
function createIosStyleScript(fontSize: number) {
  return `addEventListener('DOMContentLoaded', () => {
    const [sheet] = document.styleSheets
    const index = [...sheet.cssRules].findIndex(rule => rule.conditionText?.includes('-webkit-touch-callout'))
    sheet.insertRule(sheet.cssRules[index].cssText.replace(/^[^{]+/, '@media all'), index)
    document.documentElement.style.fontSize = '${fontSize}px'
  })`
}

function createBrowserScript(state: PopupState, hasAccess: boolean) {
  const tab = { id: 1, url: hasAccess ? `https://${state.unicodeHost}/` : '', incognito: false }
  return `{
    const event = { addListener() {} }
    const resolveWith = value => async () => value
    window.errors = []
    window.requests = []
    addEventListener('error', ({ message }) => errors.push(message))
    addEventListener('unhandledrejection', ({ reason }) => errors.push(String(reason)))
    window.browser = {
      permissions: { contains: resolveWith(${hasAccess}) },
      scripting: { executeScript: resolveWith([{ result: ${JSON.stringify(IDENTITY.uaString)} }]) },
      tabs: { query: resolveWith([${JSON.stringify(tab)}]), onUpdated: event },
      webNavigation: { onCommitted: event },
      runtime: {
        onMessage: event,
        async sendMessage(request) {
          requests.push(request)
          return { outcome: { kind: 'done' }, state: ${JSON.stringify(state)} }
        },
      },
    }
  }`
}

const LIST_LAYOUT_FAULTS = `(() => {
  const buttons = [...document.querySelectorAll('button')].filter(button => button.checkVisibility())
  const elements = [...buttons, ...document.querySelectorAll('.tile-row b')]
  const hasOverflow = element => element.scrollWidth > element.clientWidth
  const intersectsBox = (box, other) =>
    box.left < other.right && other.left < box.right && box.top < other.bottom && other.top < box.bottom
  const faults = hasOverflow(document.documentElement) ? ['the page scrolls horizontally'] : []
  for (const element of elements) {
    const name = element.ariaLabel ?? element.textContent
    const box = element.getBoundingClientRect()
    if (buttons.includes(element) && Math.min(box.width, box.height) < 44) faults.push(name + ' is under 44 px')
    if (element.ariaPressed !== 'true' && hasOverflow(element)) faults.push(name + ' overflows')
    if (elements.some(other => other !== element && intersectsBox(box, other.getBoundingClientRect()))) {
      faults.push(name + ' overlaps another element')
    }
  }
  return faults
})()`

let extensionDirectory: string
let webkit: WebKitBrowser
let page: WebKitPage

beforeAll(async () => {
  extensionDirectory = await mkdtemp(path.join(tmpdir(), 'siteguise-popup-'))
  await buildExtension(extensionDirectory)
  webkit = await launchWebKit(new Hono().use(serveStatic({ root: extensionDirectory })).fetch)
})
afterEach(() => page.close())
afterAll(async () => {
  await webkit.close()
  await rm(extensionDirectory, { recursive: true })
})

interface PopupOptions extends PageOptions {
  state?: PopupState
  hasAccess?: boolean
  /** Selects the iOS styles. */
  fontSize?: number
}

/** The stand-in answers in microtasks, so the popup has rendered its state by the load event. */
async function openPopup({ state = MATCHED_STATE, hasAccess = true, fontSize, ...pageOptions }: PopupOptions) {
  const sources = [
    FONT_SCRIPT,
    createBrowserScript(state, hasAccess),
    ...(fontSize ? [createIosStyleScript(fontSize)] : []),
  ]
  const userScripts = sources.map(source => ({ source }))
  page = await webkit.openPage({ width: 375, height: 600, ...pageOptions, userScripts })
  await page.loadUrl('http://extension.test/popup/popup.html')
  await page.evaluate('Promise.all([...document.fonts].map(font => font.load()))')
}

describe('the popup in WebKit', () => {
  it.each<[string, PopupOptions]>([
    ['mac', {}],
    ['mac-dark-long', { colorScheme: 'dark', state: LONG_STATE }],
    ['phone', { width: 390, fontSize: IOS_BODY_FONT_SIZE }],
    ['phone-no-access', { width: 390, fontSize: IOS_BODY_FONT_SIZE, hasAccess: false }],
    ['phone-narrow', { width: 320, fontSize: IOS_BODY_FONT_SIZE, state: LONG_STATE }],
    ['phone-large-text', { height: 1200, fontSize: 2 * IOS_BODY_FONT_SIZE }],
  ])('has a usable layout: %s', async (name, options) => {
    await openPopup(options)
    await page.evaluate('Promise.all(document.getAnimations().map(animation => animation.finished))')
    await page.saveScreenshot(path.join(SCREENSHOT_DIRECTORY, `popup-${name}.png`))
    expect(await page.evaluate('errors')).toEqual([])
    expect(await page.evaluate(LIST_LAYOUT_FAULTS)).toEqual([])
  })

  it("shows the rule and all 19 tiles within the height of Safari's popover", async () => {
    await openPopup({})
    const view = await page.evaluate(`{
      status: document.getElementById('status').textContent,
      tileCount: [...document.querySelectorAll('#grid button')].filter(tile => tile.checkVisibility()).length,
      selectedIds: [...document.querySelectorAll('[aria-pressed=true]')].map(tile => tile.value),
      isScrollable: document.documentElement.scrollHeight > innerHeight,
    }`)
    const status = expect.stringMatching(/DOMAIN\s+example\.com\s+→\s+Chrome on Windows/)
    expect(view).toEqual({ status, tileCount: 19, selectedIds: [IDENTITY.id], isScrollable: false })
  })

  it.each(['light', 'dark'] as const)('has the opaque %s background', async colorScheme => {
    await openPopup({ colorScheme })
    const channels = Buffer.from(PALETTE[colorScheme].background.slice(1), 'hex').join(', ')
    expect(await page.evaluate('getComputedStyle(document.documentElement).backgroundColor')).toBe(`rgb(${channels})`)
  })

  it('sends a switch request when a tile is clicked', async () => {
    await openPopup({})
    await page.evaluate(`document.querySelector('[aria-label="Firefox on macOS"]').click()`)
    const request = expect.objectContaining({ type: 'popup/switch', identityId: 'firefox-mac' })
    expect(await page.evaluate('requests')).toContainEqual(request)
  })
})
