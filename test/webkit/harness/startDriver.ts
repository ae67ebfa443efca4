import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { createInterface } from 'node:readline'

const MAX_LOG_LENGTH = 2000

/** Starts driver.mjs on a virtual display. It exits when its stdin closes, so it cannot outlive this process. */
export async function startDriver(temporaryDirectory: string, proxyUrl: string) {
  const driverCommand = ['gjs', '--module', path.join(__dirname, 'driver.mjs'), temporaryDirectory, proxyUrl]
  const child = spawn('xvfb-run', ['--auto-servernum', '--server-args=-screen 0 1600x1200x24', ...driverCommand], {
    // A process group of its own lets `stop` end an unresponsive driver together with its display.
    detached: true,
    env: {
      ...process.env,
      GDK_BACKEND: 'x11',
      LC_ALL: 'C.UTF-8',
      NO_AT_BRIDGE: '1',
      TMPDIR: temporaryDirectory,
      XDG_CACHE_HOME: temporaryDirectory,
    },
  })
  await once(child, 'spawn').catch(cause => {
    throw new Error('Cannot start xvfb-run; install the packages gjs, gir1.2-webkit2-4.1 and xvfb', { cause })
  })

  const exit = once(child, 'exit')
  const replies = createInterface({ input: child.stdout })[Symbol.asyncIterator]()
  let pendingCount = 0
  let log = ''
  const appendLog = (text: unknown) => (log = `${log}${text}`.slice(-MAX_LOG_LENGTH))
  child.stderr.on('data', appendLog)
  child.stdin.on('error', appendLog)

  return {
    async sendCommand<Value = void>(name: string, parameters: object): Promise<Value> {
      child.stdin.write(`${JSON.stringify({ name, parameters })}\n`)
      pendingCount++
      const line = await replies.next()
      pendingCount--
      const reply = line.done ? { error: 'the driver exited' } : JSON.parse(line.value)
      // The rule compiler reports the specific error on stderr only.
      if ('error' in reply) throw new Error(`WebKit command ${name} failed: ${reply.error}\n${log}`)
      return reply.value
    },

    async stop() {
      if (pendingCount > 0) process.kill(-child.pid!)
      child.stdin.end()
      await exit
    },
  }
}
