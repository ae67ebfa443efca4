import { createMemoryDevice, listLivePatterns } from '../../test/support/memoryDevice'
import { buildDomainRules, buildRule, buildSnapshot } from '../../test/support/records'

test('a change applies and survives a restart while the container fails, and is written later', async () => {
  const device = createMemoryDevice()
  const cache = {}
  await (await device.startExtension(cache)).commitRules([buildRule()])
  const extension = await device.startExtension(cache)
  jest.spyOn(device.container, 'writeFile').mockRejectedValueOnce(new Error('Simulated write failure'))
  await expect(extension.synchronize()).rejects.toThrow('Simulated write failure')
  expect([listLivePatterns(extension.getData()), extension.hasUnsavedChanges()]).toEqual([['example.test'], true])

  await extension.synchronize()
  expect(extension.hasUnsavedChanges()).toBe(false)
  expect(listLivePatterns((await device.startApp()).getData())).toEqual(['example.test'])
})

test('commitRules rejects and changes nothing when the cache cannot be written', async () => {
  const extension = await createMemoryDevice().startExtension(Object.freeze({}))
  await expect(extension.commitRules([buildRule()])).rejects.toThrow()
  expect(extension.getData().rules).toEqual([])
})

test('commitRules persists nothing when installData rejects, and otherwise keeps the installed object', async () => {
  const cache = {}
  const extension = await createMemoryDevice().startExtension(cache)
  const installData = jest.fn().mockRejectedValueOnce(new Error('Simulated refusal'))
  await expect(extension.commitRules([buildRule()], installData)).rejects.toThrow('Simulated refusal')
  expect([cache, extension.getData().rules]).toEqual([{}, []])

  await extension.commitRules([buildRule()], installData)
  await extension.synchronize()
  expect(listLivePatterns(extension.getData())).toEqual(['example.test'])
  expect(extension.getData()).toBe(installData.mock.lastCall[0])
})

test('a refresh without a change reads neither the snapshot nor a change file', async () => {
  const device = createMemoryDevice()
  await device.ruleStore.writeSnapshot(buildSnapshot({ rules: buildDomainRules(2) }))
  const extension = await device.startExtension()
  await extension.commitRules([buildRule()])
  await extension.synchronize()
  const data = extension.getData()
  const readFile = jest.spyOn(device.container, 'readFile')
  await extension.synchronize()
  expect(readFile.mock.calls).toEqual([['revision.json']])
  expect(extension.getData()).toBe(data)
})

test.each([
  ['unreadable', '{"formatVersion":1,"rul'],
  ['newerFormat', '{"formatVersion":2}'],
])('a snapshot with the problem %s keeps the last good data', async (problem, content) => {
  const device = createMemoryDevice()
  const app = await device.startApp()
  await app.addRecords(buildDomainRules(1))
  const extension = await device.startExtension()
  await extension.commitRules([buildRule({ order: 2048 })])
  await extension.synchronize()
  await app.synchronize()
  device.files.set('snapshot.json', content)
  await extension.synchronize()
  expect(extension.getFileProblem()).toBe(problem)
  expect(listLivePatterns(extension.getData())).toEqual(['site0.test', 'example.test'])
})

test('an invalid record is counted and does not disable the others', async () => {
  const device = createMemoryDevice()
  await device.ruleStore.writeSnapshot(buildSnapshot({ rules: [buildRule({ pattern: '' }), buildRule()] }))
  const extension = await device.startExtension()
  await extension.synchronize()
  expect(extension.getData()).toMatchObject({ rules: [{ pattern: 'example.test' }], skippedRecordCount: 1 })
})

test('a change that the app merges during a refresh is not missed', async () => {
  const device = createMemoryDevice()
  const app = await device.startApp()
  const [writer, reader] = [await device.startExtension(), await device.startExtension()]
  await writer.commitRules([buildRule()])
  await writer.synchronize()
  const { readFile } = device.container
  jest.spyOn(device.container, 'readFile').mockImplementationOnce(async path => {
    await app.synchronize()
    return readFile(path)
  })
  await reader.synchronize()
  expect(listLivePatterns(reader.getData())).toEqual(['example.test'])
})

test('5,000 changes from two instances occupy a bounded number of files, and the app merges all of them', async () => {
  const device = createMemoryDevice()
  const extensions = [await device.startExtension(), await device.startExtension()]
  const rules = buildDomainRules(5000)
  let maxFileCount = 0
  for (const [index, rule] of rules.entries()) {
    await extensions[index % 2].commitRules([rule])
    if (index % 40 >= 38) await extensions[index % 2].synchronize()
    maxFileCount = Math.max(maxFileCount, device.files.size)
  }
  expect(maxFileCount).toBeLessThanOrEqual(32)
  expect((await device.startApp()).getData().rules).toEqual(rules)
  expect(await device.ruleStore.listChangeBatchIds()).toEqual([])
}, 60_000)
