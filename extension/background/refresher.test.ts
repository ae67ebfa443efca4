import type { ExtensionReplica } from '../../core/storage/extensionReplica'

import { createRefresher } from './refresher'

function setUpRefresher(synchronize: jest.Mock, hasUnsavedChanges: boolean) {
  const replica = { synchronize, hasUnsavedChanges: () => hasUnsavedChanges } as unknown as ExtensionReplica
  return createRefresher(async () => replica, jest.fn())
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('createRefresher', () => {
  it('coalesces the requests made during a refresh into one', async () => {
    const synchronize = jest.fn(() => new Promise(resolve => setTimeout(resolve, 100)))
    const { requestRefresh } = setUpRefresher(synchronize, false)
    void requestRefresh()
    await jest.advanceTimersByTimeAsync(10)
    for (let index = 0; index < 50; index++) void requestRefresh()
    await jest.runAllTimersAsync()
    expect(synchronize).toHaveBeenCalledTimes(2)
  })

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with hasUnsavedChanges %s, has %d retry scheduled after an hour of failures',
    async (hasUnsavedChanges, expected) => {
      const refresher = setUpRefresher(jest.fn().mockRejectedValue(new Error('bridge down')), hasUnsavedChanges)
      void refresher.requestRefresh()
      await jest.advanceTimersByTimeAsync(3_600_000)
      expect(refresher.hasLastRefreshFailed()).toBe(true)
      expect(jest.getTimerCount()).toBe(expected)
    },
  )
})
