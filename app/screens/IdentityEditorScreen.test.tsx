import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getStringAsync } from 'expo-clipboard'

import { applyUserEdit } from '../../core/timestamps'
import { pressControl, renderApp } from '../../test/app/renderApp'
import { buildIdentity, getPreset } from '../../test/support/records'
import { SYNC_INTERVAL_MS } from '../store/triggers'

jest.useFakeTimers()

const crawler = buildIdentity()

async function openEditor(mode: 'add' | 'edit') {
  const app = await renderApp({ identities: [crawler], settings: { defaultIdentityId: crawler.id } })
  await pressControl(/^Identities/)
  if (mode === 'edit') await pressControl(/^Crawler/)
  await pressControl(mode === 'edit' ? 'Edit' : 'Add custom identity')
  return app
}

function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
}

test('pastes a string without its trailing line break and shows the parsed hint', async () => {
  const { uaString } = getPreset('firefox-android')
  await openEditor('add')
  jest.mocked(getStringAsync).mockResolvedValueOnce(`${uaString}\r\n`).mockResolvedValueOnce('')

  await pressControl('Paste')
  expect(screen.getByText(/^Looks like Firefox \d+ on Android$/)).toBeOnTheScreen()

  await pressControl('Paste')
  expect(screen.getByText(/^Nothing was pasted/)).toBeOnTheScreen()
  expect(screen.getByLabelText('User Agent string').props).toMatchObject({
    value: uaString,
    autoCorrect: false,
    keyboardType: 'ascii-capable',
  })
})

test('shows the error of each field until that field is edited, and stores nothing', async () => {
  const { readSnapshot } = await openEditor('add')
  fillField('Name', ' crawler ')
  fillField('User Agent string', 'ExampleBot/1.0\nCookie: a=b')
  await pressControl('Save')
  expect(screen.getByText(/name already exists/)).toBeOnTheScreen()

  fillField('Name', 'Other')
  expect(screen.getByRole('alert')).toHaveTextContent(/line break/)
  expect((await readSnapshot()).identities).toEqual([crawler])
})

test('updates an identity in place', async () => {
  const { readSnapshot } = await openEditor('edit')
  fillField('User Agent string', ' ExampleBot/2.0 ')
  await pressControl('Save')
  await screen.findByRole('heading', { name: 'Identities' })
  await waitFor(async () =>
    expect((await readSnapshot()).identities).toMatchObject([{ id: crawler.id, uaString: 'ExampleBot/2.0' }]),
  )
})

test('keeps a change that iCloud made to the other field while the editor was open', async () => {
  const { readSnapshot, services } = await openEditor('edit')
  fillField('Name', 'Renamed')
  const records = [applyUserEdit(crawler, { uaString: 'ExampleBot/2.0' }, Date.now())]
  await services.syncTransport.pushChanges({ records, purgeKeys: [], nowMs: Date.now() })
  await act(() => jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS))
  await pressControl('Save')
  await waitFor(async () =>
    expect((await readSnapshot()).identities).toMatchObject([{ name: 'Renamed', uaString: 'ExampleBot/2.0' }]),
  )
})

test('asks before discarding edits', async () => {
  await openEditor('edit')
  fillField('Name', 'Renamed')
  await pressControl('Back')
  await pressControl('Keep editing')
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed')

  // The stack's header throttles its back button.
  await act(() => jest.advanceTimersByTimeAsync(100))
  await pressControl('Back')
  await pressControl('Discard changes')
  expect(await screen.findByRole('button', { name: /^Crawler/ })).toBeOnTheScreen()
})

test('warns before deleting the default identity', async () => {
  await openEditor('edit')
  await pressControl('Delete identity')
  expect(screen.getByText(/the default becomes Safari \(no change\)/)).toBeOnTheScreen()
  await pressControl('Delete')
  expect(await screen.findByText('Paste a User Agent string to add one')).toBeOnTheScreen()
})
