import type { Page } from '@playwright/test'

import { buildRules } from '../../support/records'

import { expect, test } from './fixtures'

const PHONE_SIZE = { width: 390, height: 844 }
const VIEWPORT_META = '<meta name="viewport" content="width=device-width, initial-scale=1">'
const RESPONSIVE_BODY = `<style>p::after { content: 'phone' } @media (min-width: 768px) { p::after { content: 'desktop' } }</style><p></p>`
const DESKTOP_LAYOUT = { layout: '"desktop"', clientWidth: 1280, screenWidth: 1280 }
const PHONE_LAYOUT = { layout: '"phone"', clientWidth: 390, screenWidth: 390 }

function readLayout(page: Page) {
  return page.evaluate(() => ({
    layout: getComputedStyle(document.querySelector('p')!, '::after').content,
    clientWidth: document.documentElement.clientWidth,
    screenWidth: screen.width,
  }))
}

test('a desktop identity leaves the layout of a computer unchanged', async ({ device, server, page }) => {
  await device.publishSnapshot({ rules: buildRules([{}]) })
  server.addPage('/layout', VIEWPORT_META)
  await page.goto(server.getSiteUrl('example.test', '/layout'))
  expect(await page.evaluate('[navigator.platform, document.head.innerHTML]')).toEqual(['Win32', VIEWPORT_META])
})

const phoneTest = test.extend({
  deviceOptions: [
    { contextOptions: { viewport: PHONE_SIZE, screen: PHONE_SIZE, isMobile: true, hasTouch: true } },
    { scope: 'worker' },
  ],
})

phoneTest.describe('on a phone', () => {
  phoneTest.describe.configure({ mode: 'default' })
  phoneTest.beforeAll(({ device }) =>
    device.publishSnapshot({ rules: buildRules([{}, { pattern: 'phone.test', identityId: 'chrome-android' }]) }),
  )

  phoneTest('only a desktop identity gives the desktop layout', async ({ server, page }) => {
    const firstScript = '<script>window.firstWidths = [document.documentElement.clientWidth, screen.width]</script>'
    server.addPage('/layout', `<!doctype html>${VIEWPORT_META}${firstScript}${RESPONSIVE_BODY}`)
    await page.goto(server.getSiteUrl('example.test', '/layout'))
    expect(await readLayout(page)).toEqual(DESKTOP_LAYOUT)
    expect(await page.evaluate('firstWidths')).toEqual([1280, 1280])
    await expect.poll(() => page.evaluate('Math.round(visualViewport.width)')).toBe(1280)
    for (const host of ['phone.test', 'unmatched.test']) {
      await page.goto(server.getSiteUrl(host, '/layout'))
      expect(await readLayout(page)).toEqual(PHONE_LAYOUT)
    }
  })

  phoneTest('the desktop layout holds with no meta tag, a late one and an edited one', async ({ server, page }) => {
    server.addPage('/layout', `<!doctype html>${RESPONSIVE_BODY}`)
    await page.goto(server.getSiteUrl('example.test', '/layout'))
    expect(await readLayout(page)).toEqual(DESKTOP_LAYOUT)
    await page.evaluate(html => document.head.insertAdjacentHTML('beforeend', html), VIEWPORT_META)
    expect(await readLayout(page)).toEqual(DESKTOP_LAYOUT)
    await page.evaluate("document.head.lastChild.content = 'width=320'")
    expect(await readLayout(page)).toEqual(DESKTOP_LAYOUT)
  })

  phoneTest('a page that restores its meta tag finishes loading with the desktop layout', async ({ server, page }) => {
    const restoringScript = `<script>
      const meta = document.querySelector('meta')
      window.restoreCount = 0
      function restoreViewport() {
        if (meta.content === 'width=device-width') return
        meta.content = 'width=device-width'
        restoreCount++
      }
      new MutationObserver(restoreViewport).observe(meta, { attributes: true })
      restoreViewport()
    </script>`
    server.addPage('/layout', `<!doctype html>${VIEWPORT_META}${restoringScript}${RESPONSIVE_BODY}`)
    await page.goto(server.getSiteUrl('example.test', '/layout'))
    const restoreCount = await page.evaluate<number>('restoreCount')
    expect(restoreCount).toBeGreaterThan(1)
    expect(restoreCount).toBeLessThan(100)
    expect(await readLayout(page)).toEqual(DESKTOP_LAYOUT)
  })
})
