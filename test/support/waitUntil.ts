import { setTimeout as sleep } from 'node:timers/promises'

const POLL_INTERVAL_MS = 20

/** Resolves to the first truthy result of `getValue`. */
export async function waitUntil<Value>(description: string, getValue: () => Value, timeoutMs = 30_000) {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(POLL_INTERVAL_MS)) {
    const value = await getValue()
    if (value) return value
  }
  throw new Error(`Timeout of ${timeoutMs} ms exceeded while waiting until ${description}`)
}
