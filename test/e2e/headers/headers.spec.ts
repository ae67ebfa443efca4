import { REAL_USER_AGENT } from '../../../dev/chromium'
import { buildRules, getPreset } from '../../support/records'
import { expect, expectIdentity, test } from '../fixtures'

const CHROME = getPreset('chrome-win')
const FIREFOX = getPreset('firefox-mac')
const EDGE = getPreset('edge-win')

test("a page's own and third-party requests carry one string and no client hints", async ({ server, device }) => {
  const thirdPartyUrls = ['/user-agent', '/library.js'].map(urlPath => server.getSiteUrl('api.other.test', urlPath))
  const ruledUrl = server.getSiteUrl('ruled.test', '/image.png')
  server.addPage(
    '/page',
    `<link rel="stylesheet" href="/style.css"><script src="/script.js"></script><img src="/image.png">
    <script src="${thirdPartyUrls[1]}"></script><img src="${ruledUrl}">
    <script>window.fetched = Promise.all([fetch('/user-agent'), fetch('${thirdPartyUrls[0]}')])</script>`,
  )
  await device.publishSnapshot({
    rules: buildRules([
      { pattern: 'site.test' },
      { pattern: 'localhost' },
      { pattern: 'bank.test', identityId: 'none' },
      { pattern: 'ruled.test', identityId: FIREFOX.id },
    ]),
    settings: { defaultIdentityId: EDGE.id },
  })

  for (const [host, expected] of [
    ['site.test', CHROME.uaString],
    ['localhost', CHROME.uaString],
    ['bank.test', REAL_USER_AGENT],
    ['unmatched.test', EDGE.uaString],
  ] as const) {
    const page = await device.openPage(server.getSiteUrl(host, '/page'))
    await page.evaluate('window.fetched')
    const ownUrls = ['/page', '/style.css', '/script.js', '/image.png', '/user-agent'].map(urlPath =>
      server.getSiteUrl(host, urlPath),
    )
    for (const url of [...ownUrls, ...thirdPartyUrls]) expect(server.getReceivedUserAgent(url), url).toBe(expected)
    expect(server.getReceivedUserAgent(ruledUrl)).toBe(FIREFOX.uaString)
  }
  const siteRequests = server.requests.filter(({ url }) => url.startsWith(server.getSiteUrl('localhost')))
  expect(siteRequests.flatMap(({ headers }) => Object.keys(headers))).not.toContain('sec-ch-ua')
})

test('a regex ignores the fragment, in the header as in the page', async ({ server, device }) => {
  await device.publishSnapshot({ rules: buildRules([{ matchType: 'regex', pattern: '/item/\\d+$' }]) })
  await expectIdentity(await device.openPage(server.getSiteUrl('site.test', '/item/7#reviews')), CHROME.uaString)
  await expectIdentity(await device.openPage(server.getSiteUrl('site.test', '/#/item/7')), REAL_USER_AGENT)
})
