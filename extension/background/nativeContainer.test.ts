import { createNativeContainer } from './nativeContainer'

afterEach(() => jest.useRealTimers())

describe('createNativeContainer', () => {
  it('exchanges one JSON string in each direction', async () => {
    const sendNativeMessage = jest.fn().mockResolvedValue({ response: '{"ok":true,"content":"text"}' })
    expect(await createNativeContainer({ sendNativeMessage }).readFile('snapshot.json')).toBe('text')
    expect(sendNativeMessage.mock.lastCall[1]).toEqual({ request: '{"type":"readFile","path":"snapshot.json"}' })
  })

  it('rejects a failed read instead of reporting a missing file', async () => {
    const response = JSON.stringify({ ok: false, errorCode: 'ioFailure', errorMessage: 'locked' })
    const container = createNativeContainer({ sendNativeMessage: jest.fn().mockResolvedValue({ response }) })
    await expect(container.readFile('snapshot.json')).rejects.toMatchObject({ code: 'ioFailure' })
  })

  it('rejects after a timeout', async () => {
    jest.useFakeTimers()
    const container = createNativeContainer({ sendNativeMessage: jest.fn().mockReturnValue(new Promise(() => {})) })
    const read = container.readFile('snapshot.json')
    jest.runAllTimers()
    await expect(read).rejects.toThrow('timed out')
  })
})
