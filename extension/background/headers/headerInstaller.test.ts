import type { HeaderRule } from '../../browserApi'

import type { HeaderRuleDraft } from './compileHeaderRules'
import { createHeaderInstaller } from './headerInstaller'

const buildDrafts = (...priorities: number[]): HeaderRuleDraft[] =>
  priorities.map(priority => ({ priority, action: { type: 'allow' }, condition: { urlFilter: '|http' } }))

function createFakeApi() {
  let rules: HeaderRule[] = []
  return {
    getDynamicRules: async () => rules,
    isRegexSupported: async () => ({ isSupported: true }),
    updateDynamicRules: jest.fn(async ({ removeRuleIds, addRules }) => {
      rules = [...rules.filter(rule => !removeRuleIds.includes(rule.id)), ...addRules]
    }),
  }
}

describe('createHeaderInstaller', () => {
  it('sends only the difference, and nothing when there is none', async () => {
    const api = createFakeApi()
    const installer = createHeaderInstaller(api)
    await installer.install(buildDrafts(10, 20, 30))
    await installer.install(buildDrafts(10, 25, 30))
    await installer.install(buildDrafts(10, 25, 30))
    expect(api.updateDynamicRules).toHaveBeenCalledTimes(2)
    expect(api.updateDynamicRules.mock.lastCall).toMatchObject([
      { removeRuleIds: [2], addRules: [{ id: 4, priority: 25 }] },
    ])
  })

  it('adds one rule again after a background start', async () => {
    const api = createFakeApi()
    await createHeaderInstaller(api).install(buildDrafts(10, 20))
    await createHeaderInstaller(api).install(buildDrafts(10, 20))
    expect(api.updateDynamicRules.mock.lastCall).toMatchObject([{ removeRuleIds: [1], addRules: [{ priority: 10 }] }])
  })

  it('rejects an update that was rolled back, and repeats it on the next call', async () => {
    const api = createFakeApi()
    const installer = createHeaderInstaller(api)
    api.updateDynamicRules.mockResolvedValueOnce()
    await expect(installer.install(buildDrafts(10))).rejects.toThrow('without changing rule id 1')
    await installer.install(buildDrafts(10))
    expect(await api.getDynamicRules()).toMatchObject([{ priority: 10 }])
  })
})
