import { screen } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'

import { pressControl, renderApp } from '../../test/app/renderApp'
import { buildRules, getPreset } from '../../test/support/records'

jest.useFakeTimers()

const { uaString } = getPreset('chrome-win')

beforeEach(async () => {
  await renderApp({ rules: buildRules([{ pattern: 'a.test' }, { pattern: 'b.test' }]) })
  await pressControl(/^Identities/)
})

test('lists the 18 presets with browser, system and device class, and the empty custom section', async () => {
  expect(await screen.findByText('Paste a User Agent string to add one')).toBeOnTheScreen()
  expect(await screen.findByText(/^Safari \d+ on iPadOS · Tablet$/)).toBeOnTheScreen()
  expect(screen.getAllByText(/^\w+ \d+ on \w+ · (Desktop|Tablet|Phone)$/)).toHaveLength(18)
})

test('shows the full string and its use, and reports whether it was copied', async () => {
  await pressControl(/^Chrome on Windows/)
  expect(screen.getByText(uaString)).toBeOnTheScreen()
  expect(screen.getByText('Used by 2 rules')).toBeOnTheScreen()

  jest.mocked(setStringAsync).mockResolvedValueOnce(false).mockResolvedValueOnce(true)
  await pressControl('Copy')
  expect(screen.getByText(/could not be copied/)).toBeOnTheScreen()
  await pressControl('Copy')
  expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen()
  expect(setStringAsync).toHaveBeenLastCalledWith(uaString)
})

test('starts a custom identity from a preset', async () => {
  await pressControl(/^Chrome on Windows/)
  await pressControl('Make a custom version')
  expect(await screen.findByLabelText('User Agent string')).toHaveDisplayValue(uaString)
  await pressControl('Save')
  expect(await screen.findByText('Chrome on Windows (2)')).toBeOnTheScreen()
})
