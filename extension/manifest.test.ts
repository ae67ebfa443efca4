import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import compatData from '@mdn/browser-compat-data'

import { createManifest } from './manifest'

const MIN_SAFARI_VERSION = 26
const MAC_ONLY_MEMBERS = ['windows.create']

function listUsedApiMembers() {
  const sources = readdirSync(__dirname, { recursive: true, encoding: 'utf8' })
    .filter(file => /(?<!\.test)\.ts$/.test(file))
    .map(file => readFileSync(path.join(__dirname, file), 'utf8'))
  return [...new Set([...sources.join('\n').matchAll(/\bbrowser\.(\w+\.\w+)/g)].map(([, member]) => member!))]
}

describe('the extension', () => {
  it('has the manifest keys that Safari requires', () => {
    expect(createManifest('1.2.3')).toMatchObject({
      version: '1.2.3',
      description: expect.stringMatching(/\w/),
      background: { scripts: ['background.js'], persistent: false },
      host_permissions: ['*://*/*'],
      permissions: expect.arrayContaining(['activeTab', 'declarativeNetRequestWithHostAccess', 'unlimitedStorage']),
    })
  })

  it.each(listUsedApiMembers())('uses %s, which Safari supports', member => {
    const [namespace, name] = member.split('.')
    const { support } = compatData.webextensions.api![namespace!]![name!]!.__compat!
    for (const statements of MAC_ONLY_MEMBERS.includes(member)
      ? [support.safari]
      : [support.safari, support.safari_ios]) {
      expect(parseFloat(String([statements].flat()[0]!.version_added))).toBeLessThanOrEqual(MIN_SAFARI_VERSION)
    }
  })
})
