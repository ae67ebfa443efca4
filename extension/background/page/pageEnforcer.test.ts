import { setImmediate as flushPromises } from 'node:timers/promises'

import { toPageIdentity } from '../../../core/identities/pageIdentity'
import { createPolicy } from '../../../core/rules/policy'
import type { Rule } from '../../../core/rules/rule'
import { buildRules, getPreset } from '../../../test/support/records'
import type { BrowserApi, ScriptRegistration } from '../../browserApi'
import { VERIFY_MESSAGE_TYPE } from '../../content/resolverProtocol'

import { createPageEnforcer } from './pageEnforcer'

const CHROME = toPageIdentity(getPreset('chrome-win'))
const SITE_RULE = { pattern: 'site.test' }
const FRAMES = [
  { frameId: 0, parentFrameId: -1, url: 'https://site.test/' },
  { frameId: 1, parentFrameId: 0, url: 'https://widget.test/' },
  { frameId: 2, parentFrameId: 1, url: 'about:srcdoc' },
  { frameId: 3, parentFrameId: 0, url: 'https://bank.test/' },
  { frameId: 4, parentFrameId: 3, url: 'about:blank' },
]

function createHarness() {
  const installed = new Map<string, ScriptRegistration>()
  const storeScripts = async (scripts: ScriptRegistration[]) =>
    scripts.forEach(script => installed.set(script.id, script))
  const scripting = {
    getRegisteredContentScripts: async () =>
      [...installed.values()].map(script => ({ ...script, matches: [...script.matches!].reverse() })),
    registerContentScripts: jest.fn(storeScripts),
    updateContentScripts: jest.fn(storeScripts),
    unregisterContentScripts: jest.fn(async ({ ids }: { ids: string[] }) => ids.forEach(id => installed.delete(id))),
    executeScript: jest.fn().mockResolvedValue([{ result: true }]),
  }
  const onCommitted = { addListener: jest.fn() }
  const onMessage = { addListener: jest.fn() }
  const browser = {
    scripting,
    runtime: { onMessage },
    webNavigation: { onCommitted, getAllFrames: async () => FRAMES },
  }
  let policy = createPolicy(buildRules([SITE_RULE, { pattern: 'bank.test', identityId: 'none' }]), [], null)
  const enforcer = createPageEnforcer(browser as unknown as BrowserApi, async () => policy)
  const [handleCommit] = onCommitted.addListener.mock.calls[0]
  const [handleMessage] = onMessage.addListener.mock.calls[0]

  return {
    installed,
    scripting,
    handleMessage,
    installRules(fieldsList?: Partial<Rule>[]) {
      jest.clearAllMocks()
      if (fieldsList) policy = createPolicy(buildRules(fieldsList), [], null)
      return enforcer.install(policy)
    },
    /** Returns the identities that the fallback passed to the frame. */
    async commitFrame(frameId: number) {
      scripting.executeScript.mockClear()
      handleCommit({ ...FRAMES[frameId], tabId: 7, documentId: `document-${frameId}` })
      await flushPromises()
      return scripting.executeScript.mock.calls.flatMap(([{ args = [] }]) => args)
    },
  }
}

describe('install', () => {
  test('sends only the difference', async () => {
    const { installRules, scripting } = createHarness()
    const otherRules = [
      { pattern: 'a.test', identityId: 'edge-win' },
      { pattern: 'b.test', identityId: 'edge-win' },
    ]
    const countChanges = () => [
      scripting.registerContentScripts.mock.calls.flat(2).length,
      scripting.updateContentScripts.mock.calls.flat(2).length,
      scripting.unregisterContentScripts.mock.calls.flatMap(([{ ids }]) => ids).length,
    ]
    await installRules(otherRules)
    await installRules(otherRules)
    expect(countChanges()).toEqual([0, 0, 0])
    // Called with an empty list, this API would remove every registration.
    expect(scripting.unregisterContentScripts).not.toHaveBeenCalled()
    await installRules([...otherRules, SITE_RULE])
    expect(countChanges()).toEqual([1, 2, 0])
    await installRules([...otherRules, { ...SITE_RULE, identityId: 'firefox-mac' }])
    expect(countChanges()).toEqual([1, 0, 1])
  })

  test('restores vanished registrations and removes unknown ones', async () => {
    const { installRules, installed } = createHarness()
    await installRules()
    const expected = new Map(installed)
    installed.delete('resolver')
    installed.set('unknown', { id: 'unknown', js: ['unknown.js'], matches: ['*://*/*'] })
    await installRules()
    expect(installed).toEqual(expected)
  })

  test('rejects when the browser refuses, and leaves matched frames to the fallback', async () => {
    const { installRules, commitFrame, scripting } = createHarness()
    await installRules()
    scripting.updateContentScripts.mockRejectedValueOnce(new Error('Refused'))
    await expect(installRules([SITE_RULE])).rejects.toThrow('Refused')
    expect(await commitFrame(0)).toEqual([CHROME])
  })
})

describe('fallback', () => {
  test.each([
    ['a page that the registrations cover', 0, []],
    ['a cross-site frame', 1, [CHROME]],
    ['a srcdoc frame in a cross-site frame', 2, [CHROME]],
    ['a frame with a "no change" rule', 3, []],
    ['a blank frame in a frame with a "no change" rule', 4, []],
  ])('serves %s', async (_name, frameId, expected) => {
    const { installRules, commitFrame } = createHarness()
    await installRules()
    expect(await commitFrame(frameId)).toStrictEqual(expected)
  })

  test('serves a matched page before the first install, and addresses its document', async () => {
    const { commitFrame, scripting } = createHarness()
    expect(await commitFrame(0)).toEqual([CHROME])
    const targets = scripting.executeScript.mock.calls.map(([{ target }]) => target)
    expect(targets).toEqual(Array(3).fill({ tabId: 7, documentIds: ['document-0'] }))
  })

  test('passes the identity again when it arrived ahead of the scripts', async () => {
    const { commitFrame, scripting } = createHarness()
    scripting.executeScript.mockResolvedValue([{ result: false }])
    expect(await commitFrame(1)).toEqual([CHROME, CHROME])
  })
})

describe('verification', () => {
  test("answers for the sender's URL, whatever the message contains", async () => {
    const { handleMessage } = createHarness()
    const message = { type: VERIFY_MESSAGE_TYPE, url: 'https://site.test/' }
    const requestIdentity = (frameId: number) =>
      new Promise(resolve => handleMessage(message, { ...FRAMES[frameId], tab: { id: 7 } }, resolve))
    expect(await requestIdentity(1)).toStrictEqual({ identity: CHROME })
    expect(await requestIdentity(3)).toStrictEqual({ identity: null })
  })

  test.each([{ type: 'popup/getStatus' }, null, 'text'])('does not reply to %j', async message => {
    const sendResponse = jest.fn()
    expect(createHarness().handleMessage(message, { ...FRAMES[0], tab: { id: 7 } }, sendResponse)).toBeUndefined()
    await flushPromises()
    expect(sendResponse).not.toHaveBeenCalled()
  })
})
