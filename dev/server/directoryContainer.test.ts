import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { createMemoryDevice, listLivePatterns } from '../../test/support/memoryDevice'
import { buildDomainRules } from '../../test/support/records'
import { createHttpContainer } from '../httpContainer'

/** Runs the dev server, which kills itself halfway through the first write that contains `fatalText`. */
const SERVER_SOURCE = `
  const [devicesDirectory, fatalText] = process.argv.slice(1)
  const fs = require('node:fs/promises')
  const { writeFile } = fs
  fs.writeFile = async (filePath, content) => {
    if (!fatalText || !content.includes(fatalText)) return writeFile(filePath, content)
    await writeFile(filePath, content.slice(0, content.length / 2))
    process.kill(process.pid, 'SIGKILL')
  }
  require('./startDevServer').startDevServer({ devicesDirectory, port: 0, sitePort: 0 }).then(({ origin }) => process.send(origin))
`

let devicesDirectory: string
let server: ChildProcess

beforeEach(async () => {
  devicesDirectory = await mkdtemp(path.join(tmpdir(), 'siteguise-'))
})

afterEach(async () => {
  server.kill()
  await rm(devicesDirectory, { recursive: true })
})

async function startServerProcess(fatalText = '') {
  server = spawn(process.execPath, ['--import', 'tsx', '--eval', SERVER_SOURCE, devicesDirectory, fatalText], {
    cwd: __dirname,
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  })
  const [origin] = await once(server, 'message')
  return createHttpContainer(origin, 'a')
}

test('a server that is killed during a write keeps the previous snapshot, and the app writes it again', async () => {
  const [firstRule, secondRule] = buildDomainRules(2)
  const device = createMemoryDevice()
  Object.assign(device.container, await startServerProcess(secondRule.pattern))
  const app = await device.startApp()
  await app.addRecords([firstRule])
  await app.addRecords([secondRule])
  expect(app.getProblem()).toBe('containerFailed')

  Object.assign(device.container, await startServerProcess())
  const extension = await device.startExtension()
  await extension.synchronize()
  expect([extension.getFileProblem(), listLivePatterns(extension.getData())]).toEqual([null, ['site0.test']])

  await app.synchronize()
  await extension.synchronize()
  expect([app.getProblem(), listLivePatterns(extension.getData())]).toEqual([null, ['site0.test', 'site1.test']])
}, 60_000)
