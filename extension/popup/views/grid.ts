import { NO_CHANGE_IDENTITY_ID } from '../../../core/identities/reservedIds'
import type { PopupState } from '../../messages'
import { createElement, getElement, renderChildren } from '../dom'
import { setTabStop } from '../gridNavigation'
import type { PopupModel } from '../model'

export function getTiles(): HTMLButtonElement[] {
  return [...getElement('grid').querySelectorAll('button')]
}

export function renderGrid(state: PopupState, { pendingCommand }: PopupModel): void {
  const { customIdentities, identity, winningRule, pausedRules } = state
  getElement('custom-row').hidden = customIdentities.length === 0
  renderChildren('custom-tiles', customIdentities, () =>
    customIdentities.map(({ id, name }) => createElement('button', { value: id }, name)),
  )

  const activeId = identity?.id ?? NO_CHANGE_IDENTITY_ID
  const pressedId = pendingCommand?.type === 'popup/switch' ? pendingCommand.identityId : activeId
  const pausedId = winningRule ? undefined : pausedRules[0]?.identityId
  const tiles = getTiles()
  for (const tile of tiles) {
    tile.ariaPressed = String(tile.value === pressedId)
    tile.classList.toggle('paused', tile.value === pausedId)
  }
  setTabStop(tiles, tiles.find(tile => tile === document.activeElement) ?? tiles.find(tile => tile.value === pressedId))
}
