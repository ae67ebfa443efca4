import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { pressControl, renderApp } from '../../test/app/renderApp'
import { readStoredRules } from '../../test/support/readStoredRules'
import { buildRules } from '../../test/support/records'

const ROW_NAME = /, (DOMAIN|PREFIX|REGEX), /
const FIRST_ROW = 'a.test, DOMAIN, Chrome on Windows'
const SECOND_ROW = 'https://b.test/app, PREFIX, Safari (no change)'
const THIRD_ROW = 'c\\.test, REGEX, Default'

const getRow = (name: string) => screen.getByRole('button', { name })
const getRowNames = () => screen.queryAllByRole('button', { name: ROW_NAME }).map(row => row.props.accessibilityLabel)
const getActionLabels = (name: string) =>
  getRow(name).props.accessibilityActions.map(({ label }: { label: string }) => label)

function performAction(name: string, actionName: string) {
  return act(async () => fireEvent(getRow(name), 'accessibilityAction', { nativeEvent: { actionName } }))
}

async function renderRules() {
  const { ruleStore } = await renderApp({
    rules: buildRules([
      { id: 'a', pattern: 'a.test' },
      { id: 'b', pattern: 'https://b.test/app', matchType: 'prefix', identityId: 'none' },
      { id: 'c', pattern: 'c\\.test', matchType: 'regex', identityId: 'deleted-identity', enabled: false },
    ]),
  })
  await pressControl(/^Rules,/)
  await screen.findByRole('button', { name: THIRD_ROW })
  return (expectedIds: string[]) =>
    waitFor(async () => expect((await readStoredRules(ruleStore)).map(({ id }) => id)).toEqual(expectedIds))
}

it('lists, counts and toggles rules', async () => {
  await renderRules()
  expect(getRowNames()).toEqual([FIRST_ROW, SECOND_ROW, THIRD_ROW])
  expect(screen.getByText('3 rules, 2 active')).toBeOnTheScreen()

  await pressControl('Enable a.test', 'switch')
  expect(screen.getByRole('switch', { name: 'Enable a.test' })).not.toBeChecked()
  expect(screen.getByText('3 rules, 1 active')).toBeOnTheScreen()
})

it('filters by pattern and says when nothing is found', async () => {
  await renderRules()
  fireEvent.changeText(screen.getByLabelText('Search patterns'), 'B.TEST')
  expect(getRowNames()).toEqual([SECOND_ROW])
  expect(screen.getByText('1 of 3 rules')).toBeOnTheScreen()

  fireEvent.changeText(screen.getByLabelText('Search patterns'), '$t(rules.title) {{count}}')
  expect(screen.getByText('No pattern contains “$t(rules.title) {{count}}”.')).toBeOnTheScreen()
  await pressControl('Show all rules')
  expect(getRowNames()).toHaveLength(3)
})

it('moves and deletes through VoiceOver actions, with Undo', async () => {
  const expectStoredIds = await renderRules()
  expect(getActionLabels(FIRST_ROW)).toEqual(['Move down', 'Move to bottom', 'Delete rule'])
  expect(getActionLabels(THIRD_ROW)).toEqual(['Move to top', 'Move up', 'Delete rule'])

  await performAction(FIRST_ROW, 'moveDown')
  await expectStoredIds(['b', 'a', 'c'])
  expect(getActionLabels(FIRST_ROW)).toContain('Move up')
  await performAction(SECOND_ROW, 'moveToBottom')
  await expectStoredIds(['a', 'c', 'b'])
  await pressControl('Undo')
  await expectStoredIds(['b', 'a', 'c'])

  await performAction(FIRST_ROW, 'delete')
  await expectStoredIds(['b', 'c'])
  await pressControl('Undo')
  await expectStoredIds(['b', 'a', 'c'])
})

it.each([
  ['moves the rule when a drag ends', State.END, ['b', 'c', 'a']],
  ['keeps the order when the system cancels a drag', State.CANCELLED, ['a', 'b', 'c']],
])('%s', async (_title, finalState, expectedIds) => {
  const expectStoredIds = await renderRules()
  await act(async () =>
    fireGestureHandler(getByGestureTestId('rule-drag'), [
      { state: State.BEGAN, y: 30 },
      { state: State.ACTIVE, y: 40 },
      { y: 170 },
      { state: finalState, y: 170 },
    ]),
  )
  await expectStoredIds(expectedIds)
})
