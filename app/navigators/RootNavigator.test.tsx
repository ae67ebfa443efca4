import { render, screen, waitFor } from '@testing-library/react-native'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { Linking } from 'react-native'

import { RULES_URL } from '../../core/links'
import { createTestServices, mountApp, pressControl, renderApp } from '../../test/app/renderApp'
import { buildRules } from '../../test/support/records'
import { StartupErrorScreen } from '../screens/StartupErrorScreen'

jest.useFakeTimers()

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }))

beforeEach(() => jest.mocked(hideSplashScreen).mockClear())
afterEach(() => expect(hideSplashScreen).toHaveBeenCalled())

test('the rules link opens Rules above Home and ignores its parameters', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`${RULES_URL}?pattern=example.test&identityId=chrome-win`)
  await renderApp()
  expect(await screen.findByText('No rules yet')).toBeOnTheScreen()
  await pressControl('Back')
  expect(await screen.findByRole('button', { name: 'Rules, 0 rules' })).toBeOnTheScreen()
})

test('any other link opens Home', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('siteguise://IdentityEditor?presetId=chrome-win')
  await renderApp()
  expect(screen.getByRole('heading', { name: 'Siteguise' })).toBeOnTheScreen()
})

test('a failed save is shown on every screen and keeps the edit until a write succeeds', async () => {
  const { services, readSnapshot } = await renderApp()
  const setItem = jest.spyOn(services.localStorage, 'setItem').mockRejectedValue(new Error('Disk full'))
  await pressControl(/^Default identity/)
  await pressControl('Edge on iOS', 'radio')
  await screen.findByText('Your changes are not saved yet')
  await pressControl(/^Settings/)
  expect(screen.getByText('Your changes are not saved yet')).toBeOnTheScreen()

  setItem.mockRestore()
  await waitFor(() => expect(screen.queryAllByText('Your changes are not saved yet').length).toBe(0))
  await waitFor(async () => expect((await readSnapshot()).settings.defaultIdentityId).toBe('edge-ios'))
})

test('a recovery is reported until it is dismissed', async () => {
  const { services, readSnapshot } = await renderApp({ rules: buildRules([{}]) })
  await pressControl(/^Default identity/)
  await pressControl('Edge on iOS', 'radio')
  await waitFor(async () => expect((await readSnapshot()).settings.defaultIdentityId).toBe('edge-ios'))
  screen.unmount()

  const restartedServices = createTestServices({ localStorage: services.localStorage })
  await restartedServices.container.writeFile('snapshot.json', '{"formatVersion":1,"ru')
  await mountApp(restartedServices)
  expect(await screen.findByText('Your data was recovered')).toBeOnTheScreen()
  expect(screen.getByText('1 rule, 1 active')).toBeOnTheScreen()
  await pressControl('Dismiss')
  expect(screen.queryByText('Your data was recovered')).toBeNull()
})

test('a failed load can be retried', async () => {
  const services = createTestServices()
  const getItem = jest.spyOn(services.localStorage, 'getItem').mockRejectedValue(new Error('Device locked'))
  await renderApp({ rules: buildRules([{}]) }, services)
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen()

  getItem.mockRestore()
  await pressControl('Try again')
  expect(await screen.findByText('1 rule, 1 active')).toBeOnTheScreen()
})

test('data of a newer format asks for an update', async () => {
  const services = createTestServices()
  await services.container.writeFile('snapshot.json', '{"formatVersion":2}')
  await mountApp(services)
  expect(await screen.findByText('Update Siteguise')).toBeOnTheScreen()
})

test('a render error shows a screen that leads back to Home', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined)
  const services = Object.defineProperty(createTestServices(), 'appVersion', {
    get() {
      throw new Error('appVersion is unavailable')
    },
  })
  await renderApp({}, services)
  await pressControl(/^Settings/)
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
  await pressControl('Try again')
  expect(await screen.findByText('0 rules')).toBeOnTheScreen()
  logError.mockRestore()
})

test('the startup error screen renders without the providers of App', async () => {
  render(<StartupErrorScreen error={new Error('Native module is missing')} />)
  expect(await screen.findByText('Siteguise could not start')).toBeOnTheScreen()
  expect(screen.getByText('Native module is missing')).toBeOnTheScreen()
})
