import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Rule } from '../../core/rules/rule'
import { pressControl, renderApp } from '../../test/app/renderApp'
import { readStoredRules } from '../../test/support/readStoredRules'
import { buildRules } from '../../test/support/records'

const enterText = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text)

/** Opens the editor through the button `openerName` of the Rules screen. */
async function renderEditor(rules: Partial<Rule>[] = [], openerName: string | RegExp = 'New rule') {
  const { ruleStore } = await renderApp({ rules: buildRules(rules) })
  await pressControl(/^Rules,/)
  await pressControl(openerName)
  await screen.findByLabelText('Pattern')
  return (expectedRules: Partial<Rule>[]) =>
    waitFor(async () => expect(await readStoredRules(ruleStore)).toMatchObject(expectedRules))
}

it('uses keyboards that do not alter an address', async () => {
  await renderEditor()
  for (const label of ['Pattern', 'Test a URL']) {
    const expectedProps = { keyboardType: 'url', autoCapitalize: 'none', autoCorrect: false }
    expect(screen.getByLabelText(label).props).toMatchObject(expectedProps)
  }
})

it('refuses an empty pattern, and a duplicate in another spelling', async () => {
  const expectStoredRules = await renderEditor([{ pattern: 'example.com' }])
  expect(screen.queryByRole('alert')).toBeNull()
  await pressControl('Save')
  expect(screen.getByText('Enter a pattern.')).toBeOnTheScreen()

  enterText('Pattern', 'HTTPS://Example.com/')
  expect(screen.queryByRole('alert')).toBeNull()
  expect(await screen.findByText('Rule already exists')).toBeOnTheScreen()
  await pressControl('Save')
  await expectStoredRules([{ pattern: 'example.com' }])
})

it('offers a PREFIX rule when a domain would lose its port and path', async () => {
  const expectStoredRules = await renderEditor()
  enterText('Pattern', 'localhost:3000/Admin')
  await pressControl('Use a PREFIX rule')
  expect(screen.getByRole('radio', { name: 'PREFIX' })).toBeChecked()
  await pressControl(/^Identity,/)
  await pressControl(/^Safari \(no change\)/, 'radio')
  await pressControl('Enabled', 'switch')
  await pressControl('Save')
  await expectStoredRules([
    { matchType: 'prefix', pattern: 'http://localhost:3000/Admin', identityId: 'none', enabled: false },
  ])
})

it('names an enabled, earlier rule that wins the test URL', async () => {
  await renderEditor(
    [
      { pattern: 'off.example.com', enabled: false },
      { pattern: 'earlier.example.com', identityId: 'edge-mac' },
      { pattern: 'example.com' },
      { pattern: 'later.example.com' },
    ],
    /^example\.com,/,
  )
  enterText('Test a URL', 'earlier.example.com')
  expect(screen.getByText('Tested as https://earlier.example.com/')).toBeOnTheScreen()
  expect(screen.getByText('DOMAIN earlier.example.com → Edge on macOS')).toBeOnTheScreen()

  for (const url of ['off.example.com', 'later.example.com']) {
    enterText('Test a URL', url)
    expect(screen.getByText('Matches')).toBeOnTheScreen()
    expect(screen.queryByText('An earlier rule wins this URL')).toBeNull()
  }
  enterText('Test a URL', 'ftp://example.com')
  expect(await screen.findByText('Rules apply only to http:// and https:// addresses.')).toBeOnTheScreen()
})

it('asks before leaving only while a field differs from the stored rule', async () => {
  await renderEditor([{ pattern: 'example.com' }], /^example\.com,/)
  enterText('Pattern', 'example.org')
  await pressControl('Back')
  await pressControl('Keep editing')
  expect(screen.getByLabelText('Pattern')).toHaveDisplayValue('example.org')

  enterText('Pattern', 'example.com')
  await pressControl('Back')
  expect(await screen.findByLabelText('Search patterns')).toBeOnTheScreen()
})

it('deletes a rule after confirmation, without asking about unsaved edits', async () => {
  const expectStoredRules = await renderEditor([{ pattern: 'example.com' }], /^example\.com,/)
  enterText('Pattern', 'example.org')
  await pressControl('Delete rule')
  await pressControl('Cancel')
  await expectStoredRules([{ pattern: 'example.com' }])

  await pressControl('Delete rule')
  await pressControl('Delete')
  expect(await screen.findByText('No rules yet')).toBeOnTheScreen()
  await expectStoredRules([])
})
