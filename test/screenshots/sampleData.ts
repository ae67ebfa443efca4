import { buildIdentity, buildRules } from '../support/records'

export const OLD_ANDROID = buildIdentity({
  id: 'custom-1',
  name: 'Old Android',
  uaString:
    'Mozilla/5.0 (Linux; Android 6.0; Nexus 5) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/60.0.3112.107 Mobile Safari/537.36',
  browser: 'chrome',
  os: 'android',
  deviceClass: 'phone',
})

const CRAWLER = buildIdentity({ id: 'custom-2', name: 'Staging crawler for the nightly accessibility and link check' })

export const SAMPLE_DATA = {
  identities: [OLD_ANDROID, CRAWLER],
  rules: buildRules([
    { pattern: 'meet.example.com', identityId: 'chrome-mac' },
    { pattern: 'https://app.example.org/beta', matchType: 'prefix', identityId: 'firefox-mac' },
    { pattern: '^https://qa[0-9]+\\.example\\.net/(cart|checkout)', matchType: 'regex', identityId: OLD_ANDROID.id },
    { pattern: 'bank.example', identityId: 'none' },
    { pattern: 'example.com', identityId: 'edge-win', enabled: false },
    { pattern: 'shop.example', identityId: OLD_ANDROID.id },
    { pattern: 'nightly.links.staging.internal.example.org', identityId: CRAWLER.id },
  ]),
}
