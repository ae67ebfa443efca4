import { readFileSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { serveStatic } from '@hono/node-server/serve-static'
import { Hono } from 'hono'

import { PALETTE } from '../../core/palette'
import { buildExtension } from '../../scripts/buildExtension'
import { PROJECT_DIRECTORY } from '../../scripts/bundleOptions'
import { POPUP_SCENARIOS } from '../support/popupScenarios'
import { createBrowserStandIn, createIosStyleScript, type PopupScenario } from '../support/popupStandIn'
import { waitUntil } from '../support/waitUntil'

import { launchWebKit, type PageOptions, type WebKitBrowser, type WebKitPage } from './harness/launchWebKit'

jest.setTimeout(60_000)

const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'test-results/webkit')
const IOS_BODY_FONT_SIZE = 17

/** Inter is about as wide as Apple's system font, whereas the system font of Linux varies and can be much wider. */
const FONT_STYLES = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map(style => {
  const data = readFileSync(require.resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`), 'base64')
  return `@font-face { font-family: Inter; font-weight: ${parseInt(style)}; src: url(data:font/ttf;base64,${data}) }`
})
const FONT_SCRIPT = `document.adoptedStyleSheets = [new CSSStyleSheet()]
  document.adoptedStyleSheets[0].replaceSync('${FONT_STYLES.join('')} html { font-family: Inter }')`

const LIST_LAYOUT_FAULTS = `(() => {
  const buttons = [...document.querySelectorAll('button')].filter(button => button.checkVisibility())
  const elements = [...buttons, ...document.querySelectorAll('.tile-row b')]
  const { scrollWidth, clientWidth } = document.documentElement
  const intersectsBox = (box, other) =>
    box.left < other.right && other.left < box.right && box.top < other.bottom && other.top < box.bottom
  const faults = scrollWidth > clientWidth ? ['the page scrolls horizontally'] : []
  for (const element of elements) {
    const name = element.ariaLabel ?? element.textContent
    const box = element.getBoundingClientRect()
    if (buttons.includes(element) && Math.min(box.width, box.height) < 44) faults.push(name + ' is under 44 px')
    const content = new Range()
    content.selectNodeContents(element)
    const contentWidth = Math.floor(content.getBoundingClientRect().width)
    if (contentWidth > Math.ceil(box.width) - 2 * element.clientLeft) faults.push(name + ' overflows')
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

interface PopupLayout extends PageOptions {
  /** Selects the iOS styles. */
  fontSize?: number
}

const LAYOUTS = {
  mac: {},
  phone: { width: 390, fontSize: IOS_BODY_FONT_SIZE, colorScheme: 'dark' },
  narrow: { width: 320, fontSize: IOS_BODY_FONT_SIZE },
  largeText: { height: 1200, fontSize: 2 * IOS_BODY_FONT_SIZE },
} satisfies Record<string, PopupLayout>

async function openPopup(scenario: PopupScenario, { fontSize, ...pageOptions }: PopupLayout) {
  const sources = [FONT_SCRIPT, createBrowserStandIn(scenario), ...(fontSize ? [createIosStyleScript(fontSize)] : [])]
  const userScripts = sources.map(source => ({ source }))
  page = await webkit.openPage({ width: 375, height: 600, ...pageOptions, userScripts })
  await page.loadUrl('http://extension.test/popup/popup.html')
  await page.evaluate('Promise.all([...document.fonts].map(font => font.load()))')
  for (const selector of scenario.clicks ?? []) {
    await page.evaluate(`document.querySelector(${JSON.stringify(selector)}).click()`)
  }
  await waitUntil(`the popup shows "${scenario.expectedText}"`, () =>
    page.evaluate(`document.body.textContent.includes(${JSON.stringify(scenario.expectedText)})`),
  )
}

async function expectUsableLayout(scenarioName: string, scenario: PopupScenario, layoutName: keyof typeof LAYOUTS) {
  await openPopup(scenario, LAYOUTS[layoutName])
  await page.evaluate('Promise.allSettled(document.getAnimations().map(animation => animation.finished))')
  await page.saveScreenshot(path.join(SCREENSHOT_DIRECTORY, `popup-${layoutName}-${scenarioName}.png`))
  expect(await page.evaluate(LIST_LAYOUT_FAULTS)).toEqual([])
}

describe('the popup in WebKit', () => {
  it.each(Object.entries(POPUP_SCENARIOS))('has a usable layout on a phone in the %s state', (name, scenario) =>
    expectUsableLayout(name, scenario, 'phone'),
  )

  it.each(['mac', 'narrow', 'largeText'] as const)('has a usable %s layout', layoutName =>
    expectUsableLayout('details', POPUP_SCENARIOS.details, layoutName),
  )

  it("shows the rule and all 19 tiles within the height of Safari's popover", async () => {
    await openPopup(POPUP_SCENARIOS.active, LAYOUTS.mac)
    const view = await page.evaluate(`{
      status: document.getElementById('status').textContent,
      tileCount: [...document.querySelectorAll('#grid button')].filter(tile => tile.checkVisibility()).length,
      selectedIds: [...document.querySelectorAll('[aria-pressed=true]')].map(tile => tile.value),
      isScrollable: document.documentElement.scrollHeight > innerHeight,
    }`)
    const status = expect.stringMatching(/DOMAIN\s+example\.com\s+→\s+Chrome on Windows/)
    expect(view).toEqual({ status, tileCount: 19, selectedIds: ['chrome-win'], isScrollable: false })
  })

  it.each(['light', 'dark'] as const)('has the opaque %s background', async colorScheme => {
    await openPopup(POPUP_SCENARIOS.active, { colorScheme })
    const channels = Buffer.from(PALETTE[colorScheme].background.slice(1), 'hex').join(', ')
    expect(await page.evaluate('getComputedStyle(document.documentElement).backgroundColor')).toBe(`rgb(${channels})`)
  })
})
