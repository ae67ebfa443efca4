import pLimit from 'p-limit'

import type { Fault } from './schedule'

const WRITE_METHODS = ['writeFile', 'deleteFile', 'setItem', 'writeCache', 'modifyRecords', 'saveZone']

/** One run of an app or an extension instance. After a crash, none of its I/O has any effect. */
export function createProcess(waitForTurn: () => Promise<void>) {
  let fault: Fault | null = null
  let hasCrashed = false

  async function runCall(methodName: string, call: () => Promise<unknown>) {
    await waitForTurn()
    const faultType = fault && WRITE_METHODS.includes(methodName) && fault.writeIndex-- === 0 ? fault.type : null
    hasCrashed ||= faultType === 'crash'
    if (hasCrashed || faultType === 'failure') throw new Error(`Simulated failure of ${methodName}`)
    const result = await call()
    // AsyncStorage and the extension's cache are in-process, so their replies cannot be lost.
    if (faultType === 'lostReply' && !['setItem', 'writeCache'].includes(methodName)) {
      throw new Error(`Simulated loss of the reply to ${methodName}`)
    }
    return result
  }

  return {
    hasCrashed: () => hasCrashed,
    setFault: (nextFault: Fault | null) => void (fault = nextFault && { ...nextFault }),
    /** Serializes the operations whose calls must not overlap. */
    enqueue: pLimit(1),
    /** Routes the calls of each method of `api` through the scheduler and the fault. */
    interceptCalls: <Api extends object>(api: Api) =>
      Object.fromEntries(
        Object.entries(api).map(([name, method]) => [
          name,
          (...args: unknown[]) => runCall(name, () => method(...args)),
        ]),
      ) as Api,
  }
}
