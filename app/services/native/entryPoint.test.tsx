import { createFakeNativeModule } from '../../../test/support/fakeNativeModule'

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  requireOptionalNativeModule: jest.fn(),
}))
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }))
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

let unmountApp: () => void

/** Evaluates index.ts in a new module registry and renders the component that it registers. */
function launchApp(nativeModule: object | null) {
  jest.resetModules()
  const expo = jest.requireMock('expo')
  expo.requireOptionalNativeModule.mockImplementation(name => (name === 'SiteguiseNative' ? nativeModule : null))
  jest.requireActual('../../../index')

  const { configure, render } = jest.requireActual('@testing-library/react-native/pure')
  configure({ asyncUtilTimeout: 30_000 })
  const [[RootComponent]] = expo.registerRootComponent.mock.calls
  const screen = render(jest.requireActual('react').createElement(RootComponent))
  unmountApp = screen.unmount
  return screen
}

afterEach(() => unmountApp())

test('starts the app over the native container', async () => {
  const files = new Map<string, string>()
  const screen = launchApp(createFakeNativeModule({ files }))

  expect(await screen.findAllByText('Step 1 of 4')).toHaveLength(1)
  await jest
    .requireActual('@testing-library/react-native/pure')
    .waitFor(() => expect(files.has('snapshot.json')).toBe(true))
})

test.each([
  { cause: /native module SiteguiseNative is not linked/, nativeModule: null },
  {
    cause: /App Group container is not accessible/,
    nativeModule: { ...createFakeNativeModule(), isContainerAvailable: false },
  },
])('shows $cause instead of the app', async ({ cause, nativeModule }) => {
  const screen = launchApp(nativeModule)

  expect(await screen.findAllByText('Siteguise could not start')).toHaveLength(1)
  expect(screen.getAllByText(cause)).toHaveLength(1)
})
