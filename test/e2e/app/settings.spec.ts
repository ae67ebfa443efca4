import { readFile } from 'node:fs/promises'

import { REAL_USER_AGENT } from '../../../dev/chromium'
import { buildIdentity, buildRules } from '../../support/records'

import { expectRuleRows, getButton, getRuleSwitch, getStatus, openRules } from './appControls'
import { expect, test } from './fixtures'
import { importFile } from './importFile'

test('export, reset and import restore the rules, their order and the identities', async ({
  openApp,
  expectSiteIdentity,
}) => {
  const crawler = buildIdentity()
  const unusedIdentity = buildIdentity({ name: 'Télévision', uaString: 'ExampleTV/2.0 ("quoted")' })
  const otherIdentities = Array.from({ length: 18 }, (_, index) =>
    buildIdentity({ name: `Device ${index}`, uaString: `ExampleDevice/${index}`, createdAt: new Date().toISOString() }),
  )
  const rules = buildRules([
    { pattern: '^http://z\\.test', matchType: 'regex', identityId: crawler.id },
    { pattern: 'z.test', identityId: 'none' },
    { pattern: 'https://a.test/beta', matchType: 'prefix', enabled: false },
  ])
  const app = await openApp({ data: { identities: [crawler, unusedIdentity, ...otherIdentities], rules } })
  await getStatus(app, 'Synced with iCloud').waitFor()
  await expectSiteIdentity('z.test', crawler.uaString)

  await getButton(app, /^Settings,/).click()
  const [download] = await Promise.all([app.waitForEvent('download'), getButton(app, /^Export rules/).click()])
  const content = await readFile(await download.path(), 'utf8')

  await getButton(app, /^Reset all data/).click()
  await getButton(app, 'Reset all devices').click()
  await expect(getButton(app, 'Identities, 18 presets, 0 custom')).toBeVisible()
  await expect(getButton(app, 'Rules, 0 rules')).toBeVisible()
  await expectSiteIdentity('z.test', REAL_USER_AGENT)

  await getButton(app, /^Settings,/).click()
  await importFile(app, content)
  await expect(getStatus(app, 'Imported 3 rules and 20 identities')).toBeVisible()
  await importFile(app, content)
  await expect(getStatus(app, 'Imported 0 rules, skipped 23')).toBeVisible()
  await expectSiteIdentity('z.test', crawler.uaString)

  await openRules(app)
  await expectRuleRows(app, [
    '^http://z\\.test, REGEX, Crawler',
    'z.test, DOMAIN, Safari (no change)',
    'https://a.test/beta, PREFIX, Chrome on Windows',
  ])
  await expect(getRuleSwitch(app, 'https://a.test/beta')).not.toBeChecked()

  await getButton(app, 'Back').click()
  await getButton(app, /^Export rules/).waitFor()
  await getButton(app, 'Back').click()
  await getButton(app, 'Identities, 18 presets, 20 custom').click()
  await getButton(app, /^Télévision,/).click()
  await expect(app.getByText(unusedIdentity.uaString, { exact: true })).toBeVisible()
})
