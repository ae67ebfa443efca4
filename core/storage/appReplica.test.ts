import { createMemoryDevice, listLivePatterns } from '../../test/support/memoryDevice'
import { buildDomainRules, buildIdentity, buildRule } from '../../test/support/records'
import { mergeIncomingRecords } from '../edits/applyRecords'
import { resetData } from '../edits/resetData'
import { deleteRule, setRuleEnabled } from '../edits/ruleEdits'
import { updateSettings } from '../edits/settingsEdits'
import { DAY_MS } from '../timestamps'

import { CHECKPOINT_KEY, DATA_KEY } from './localStore'

const WRITE_ERROR = new Error('Simulated write failure')
const NEWER_CONTENT = '{"formatVersion":2}'
const ALL_PATTERNS = ['site0.test', 'site1.test', 'popup.test']

/** A device with saved rules, an identity, settings, and a change file that the app has not merged. */
async function createUsedDevice() {
  const device = createMemoryDevice()
  const app = await device.startApp()
  await app.addRecords([...buildDomainRules(2), buildIdentity()])
  await app.updateData(data => updateSettings(data, { defaultIdentityId: 'edge-mac' }))
  await app.updateData(data => updateSettings(data, { syncEnabled: false, onboardingDone: true }))
  const extension = await device.startExtension()
  await extension.commitRules([buildRule({ pattern: 'popup.test', order: 3072 })])
  await extension.synchronize()
  const changePath = [...device.files.keys()].find(path => path.startsWith('changes/'))!
  const listBackups = () =>
    [...device.files].filter(([path]) => path.startsWith('backups/')).map(([, content]) => content)
  return { ...device, app, extension, changePath, listBackups }
}

function truncateEntry(entries: Map<string, string>, key: string, fraction: number) {
  const content = entries.get(key)!
  return entries.set(key, content.slice(0, content.length * fraction)).get(key)
}

test('a fresh device loads empty without a problem', async () => {
  const app = await createMemoryDevice().startApp()
  expect(app.getData()).toMatchObject({ rules: [], identities: [], settings: { syncEnabled: true } })
  expect(app.getProblem()).toBeNull()
})

test('a change file is deleted after the local copy and then the snapshot are written', async () => {
  const { app, localStorage, container, changePath } = await createUsedDevice()
  const writtenKeys: string[] = []
  const recordWrite = async (key: string) => void writtenKeys.push(key)
  Object.assign(localStorage, { setItem: recordWrite })
  Object.assign(container, { writeFile: recordWrite, deleteFile: recordWrite })
  await app.synchronize()
  expect(writtenKeys).toEqual([DATA_KEY, CHECKPOINT_KEY, 'revision.json', 'snapshot.json', changePath])
})

test('neither a launch, a poll nor a setting that the extension ignores writes the snapshot', async () => {
  const device = await createUsedDevice()
  await device.app.synchronize()
  const writeFile = jest.spyOn(device.container, 'writeFile')
  const app = await device.startApp()
  const readFile = jest.spyOn(device.container, 'readFile')
  await app.updateData(data => updateSettings(data, { syncEnabled: true }))
  await app.synchronize()
  expect(writeFile).not.toHaveBeenCalled()
  expect(readFile).not.toHaveBeenCalledWith('snapshot.json')
})

describe.each([0, 0.5, 0.999])('after truncation to %d of its length', fraction => {
  test('the local copy is backed up and rebuilt with its settings', async () => {
    const device = await createUsedDevice()
    const content = truncateEntry(device.items, DATA_KEY, fraction)
    const app = await device.startApp()
    const { identities, settings } = device.app.getData()
    expect(listLivePatterns(app.getData())).toEqual(ALL_PATTERNS)
    expect(app.getData()).toMatchObject({ identities, settings, pendingChanges: { size: 4 } })
    expect([app.getProblem(), device.listBackups()]).toEqual(['recovered', [content]])
    app.dismissNotice()
    expect([app.getProblem(), (await device.startApp()).getProblem()]).toEqual([null, null])
  })

  test('the snapshot is backed up and rewritten', async () => {
    const device = await createUsedDevice()
    const content = truncateEntry(device.files, 'snapshot.json', fraction)
    const app = await device.startApp()
    expect([app.getProblem(), device.listBackups()]).toEqual(['recovered', [content]])
    expect(listLivePatterns((await device.ruleStore.readSnapshot()).value)).toEqual(ALL_PATTERNS)
  })

  test('a change file is backed up and reported, and the extension sends it again', async () => {
    const { app, extension, files, changePath, listBackups } = await createUsedDevice()
    const content = truncateEntry(files, changePath, fraction)
    await app.synchronize()
    expect([app.getProblem(), listBackups()]).toEqual(['unrecoverable', [content]])
    await extension.synchronize()
    await app.synchronize()
    expect(listLivePatterns(app.getData())).toEqual(ALL_PATTERNS)
  })

  test('the checkpoint and the revision file lose nothing', async () => {
    const device = await createUsedDevice()
    await device.app.synchronize()
    truncateEntry(device.items, CHECKPOINT_KEY, fraction)
    truncateEntry(device.files, 'revision.json', fraction)
    const app = await device.startApp()
    expect([app.getProblem(), app.getData()]).toEqual([null, device.app.getData()])
    expect(await device.ruleStore.readSnapshotRevision()).toBe((await device.ruleStore.readSnapshot()).value.revision)
  })

  test('both copies are backed up and reported as unrecoverable', async () => {
    const device = await createUsedDevice()
    const contents = [
      truncateEntry(device.items, DATA_KEY, fraction),
      truncateEntry(device.files, 'snapshot.json', fraction),
    ]
    expect([(await device.startApp()).getProblem(), device.listBackups()]).toEqual(['unrecoverable', contents])
  })
})

test('one corrupt record in the local copy is restored from the snapshot', async () => {
  const device = await createUsedDevice()
  device.items.set(DATA_KEY, device.items.get(DATA_KEY)!.replace('"site1.test"', 'null'))
  const app = await device.startApp()
  expect([app.getProblem(), listLivePatterns(app.getData())]).toEqual(['recovered', ALL_PATTERNS])
})

describe('a newer format', () => {
  test('in the local copy stops the load and changes nothing', async () => {
    const { items, files, loadApp } = await createUsedDevice()
    items.set(DATA_KEY, NEWER_CONTENT)
    const expectedEntries = [...items, ...files]
    expect(await loadApp()).toEqual({ status: 'newerFormat' })
    expect([...items, ...files]).toEqual(expectedEntries)
  })

  test.each(['snapshot.json', 'changes/newer.json'])('in %s is reported and left in place', async path => {
    const device = await createUsedDevice()
    device.files.set(path, NEWER_CONTENT)
    const app = await device.startApp()
    expect(await app.addRecords([buildRule()])).toBe(true)
    expect([app.getProblem(), device.files.get(path)]).toEqual(['newerFormat', NEWER_CONTENT])
  })
})

describe('a failure', () => {
  test('to read the local copy does not load as empty', async () => {
    const { localStorage, loadApp } = await createUsedDevice()
    jest.spyOn(localStorage, 'getItem').mockRejectedValue(new Error('Simulated read failure'))
    expect(await loadApp()).toEqual({ status: 'loadFailed' })
  })

  test('to write the local copy keeps the edit and the change file until a retry succeeds', async () => {
    const { app, localStorage, files, changePath, clock, startApp } = await createUsedDevice()
    jest.spyOn(localStorage, 'setItem').mockRejectedValueOnce(WRITE_ERROR)
    expect(await app.updateData(data => setRuleEnabled(data, data.rules[0].id, false, clock.nowMs))).toBe(false)
    expect([app.getProblem(), files.has(changePath)]).toEqual(['saveFailed', true])
    expect([await app.synchronize(), app.getProblem()]).toEqual([true, null])
    expect((await startApp()).getData().rules.map(rule => rule.enabled)).toEqual([false, true, true])
  })

  test.each(['listFiles', 'readFile', 'writeFile', 'deleteFile'] as const)(
    'of %s still saves the edit',
    async method => {
      const { app, container, files, changePath, ruleStore } = await createUsedDevice()
      jest.spyOn(container, method).mockRejectedValueOnce(WRITE_ERROR)
      expect(await app.addRecords([buildRule({ order: 4096 })])).toBe(true)
      expect([app.getProblem(), files.has(changePath)]).toEqual(['containerFailed', true])
      await app.synchronize()
      expect([app.getProblem(), files.has(changePath)]).toEqual([null, false])
      expect(listLivePatterns((await ruleStore.readSnapshot()).value)).toEqual([...ALL_PATTERNS, 'example.test'])
    },
  )

  test('in commitData leaves the data unchanged', async () => {
    const { app, localStorage } = await createUsedDevice()
    const previousData = app.getData()
    jest.spyOn(localStorage, 'setItem').mockRejectedValueOnce(WRITE_ERROR)
    expect(await app.commitData(data => mergeIncomingRecords(data, [buildRule()]))).toBe(false)
    expect(app.getData()).toBe(previousData)
  })
})

test('an edit made while commitData writes is kept', async () => {
  const { app, localStorage, startApp } = await createUsedDevice()
  jest.spyOn(localStorage, 'setItem').mockImplementationOnce(async () => {
    void app.addRecords([buildRule({ pattern: 'edited.test', order: 4096 })])
  })
  await app.commitData(data => mergeIncomingRecords(data, [buildRule({ id: 'imported', order: 5120 })]))
  expect(listLivePatterns((await startApp()).getData())).toEqual([...ALL_PATTERNS, 'edited.test', 'example.test'])
})

test.each(['allDevices', 'thisDevice'] as const)(
  'a reset of %s discards only the earlier popup changes',
  async scope => {
    const { app, extension, clock } = await createUsedDevice()
    await extension.commitRules([buildRule({ pattern: 'outbox.test' })])
    await app.commitData(data => resetData(data, scope, clock.nowMs))
    await extension.synchronize()
    expect([listLivePatterns(extension.getData()), extension.getData().defaultIdentityId]).toEqual([[], null])

    clock.nowMs -= DAY_MS
    await extension.commitRules([buildRule({ pattern: 'after-reset.test' })])
    await extension.synchronize()
    await app.synchronize()
    expect(listLivePatterns(app.getData())).toEqual(['after-reset.test'])
  },
)

test('a stale outbox entry does not restore a purged rule', async () => {
  const { app, extension, clock } = await createUsedDevice()
  const [rule] = extension.getData().rules
  await extension.commitRules([{ ...rule, enabled: false, updatedAt: '2026-01-01T12:00:00.000Z' }])
  await app.updateData(data => deleteRule(data, rule.id, clock.nowMs))
  clock.nowMs += 31 * DAY_MS
  await app.synchronize()
  expect(app.getData().rules).toHaveLength(2)
  for (const replica of [extension, app]) {
    await replica.synchronize()
    expect(listLivePatterns(replica.getData())).toEqual(ALL_PATTERNS.slice(1))
  }
})
