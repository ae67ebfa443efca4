import { createFakeSyncTransport } from '../../dev/FakeSyncTransport'

// NetInfo's real JavaScript runs over a native module that, as on iOS, does not report `isInternetReachable`.
jest.mock('react-native', () => {
  const addListener = () => ({ remove: jest.fn() })
  return {
    AppState: { addEventListener: addListener },
    NativeEventEmitter: jest.fn(() => ({ addListener })),
    NativeModules: {
      RNCNetInfo: { configure: jest.fn(), getCurrentState: () => Promise.resolve({ type: 'wifi', isConnected: true }) },
    },
    Platform: { OS: 'ios' },
  }
})

const OBSERVATION_PERIOD_MS = 10 * 60_000

beforeEach(() => {
  jest.resetModules()
  jest.useFakeTimers()
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 } as Response)
})

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

test('NetInfo polls a URL with its default configuration', async () => {
  jest.requireActual('@react-native-community/netinfo').addEventListener(jest.fn())
  await jest.advanceTimersByTimeAsync(OBSERVATION_PERIOD_MS)

  expect(fetch).toHaveBeenCalled()
})

test('NetInfo makes no request with the configuration of the app', async () => {
  const { addTriggers } = jest.requireActual('../../app/store/triggers')
  addTriggers(createFakeSyncTransport(), { refresh: jest.fn(), readContainer: jest.fn(), requestSync: jest.fn() })
  await jest.advanceTimersByTimeAsync(OBSERVATION_PERIOD_MS)

  expect(await jest.requireActual('@react-native-community/netinfo').fetch()).toMatchObject({ isConnected: true })
  expect(fetch).not.toHaveBeenCalled()
})
