import { screen, waitFor } from '@testing-library/react-native'

import { createTestServices, mountApp, pressControl } from '../../test/app/renderApp'
import { writeExtensionStatus } from '../../test/support/extensionStatus'

jest.useFakeTimers()

async function advanceSteps(stepCount: number) {
  for (let index = 0; index < stepCount; index++) await pressControl('Next')
}

test('moves through four steps with Next and Back, and is not shown again', async () => {
  const services = createTestServices()
  const setItem = jest.spyOn(services.localStorage, 'setItem')
  await mountApp(services)
  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled()

  await advanceSteps(2)
  await pressControl('Back')
  expect(screen.getByText(/^Step/)).toHaveTextContent('Step 2 of 4')

  await advanceSteps(2)
  await pressControl('Done')
  expect(await screen.findByText('0 rules')).toBeOnTheScreen()

  await waitFor(() =>
    expect(setItem).toHaveBeenCalledWith(expect.any(String), expect.stringContaining('"onboardingDone":true')),
  )
  screen.unmount()
  await mountApp(services)
  expect(screen.getByText('0 rules')).toBeOnTheScreen()
})

test.each([
  ['iphone', /All Websites/, /page menu/],
  ['ipad', /All Websites/, /extensions button/],
  ['mac', /Always Allow on Every Website/, /button beside the address bar/],
] as const)('names the controls of the %s', async (deviceKind, permissionText, toolbarText) => {
  await mountApp(createTestServices({ deviceKind }))
  await advanceSteps(2)
  expect(screen.getByText(permissionText)).toBeOnTheScreen()
  await advanceSteps(1)
  expect(screen.getByText(toolbarText)).toBeOnTheScreen()
})

test('opens Safari settings, and shows the path when that fails', async () => {
  const services = createTestServices()
  const openSettings = jest.spyOn(services.safari, 'openSettings')
  await mountApp(services)
  await advanceSteps(3)

  await pressControl('Open Safari settings')
  expect(openSettings).toHaveBeenCalledTimes(1)

  openSettings.mockRejectedValue(new Error('Refused'))
  await pressControl('Open Safari settings')
  expect(screen.getByText(/Settings → Apps → Safari → Extensions → Siteguise/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Open Safari settings' })).toBeNull()
})

test('confirms on the last step when the first heartbeat arrives', async () => {
  const services = createTestServices()
  await mountApp(services)
  await advanceSteps(3)
  expect(screen.getByText('Extension not detected yet')).toBeOnTheScreen()

  await writeExtensionStatus(services.container)
  expect(await screen.findByText('The extension is on')).toBeOnTheScreen()
})
