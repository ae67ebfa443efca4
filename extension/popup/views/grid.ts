import { NO_CHANGE_IDENTITY_ID } from '../../../core/identities/reservedIds'
import { createElement, getElement, renderChildren } from '../dom'
import { setTabStop } from '../gridNavigation'
import type { PopupModel } from '../model'

export function getTiles(): HTMLButtonElement[] {
  return [...getElement('grid').querySelectorAll('button')]
}

/** Also runs while the state loads, so that an early tap shows at once. */
export function renderGrid({ state, pendingCommand }: PopupModel): void {
  const customIdentities = state?.customIdentities ?? []
  getElement('custom-row').hidden = customIdentities.length === 0
  renderChildren('custom-tiles', customIdentities, () =>
    customIdentities.map(({ id, name }) => createElement('button', { value: id }, name)),
  )

  const activeId = state && (state.identity?.id ?? NO_CHANGE_IDENTITY_ID)
  const pressedId = pendingCommand?.type === 'popup/switch' ? pendingCommand.identityId : activeId
  const pausedId = state?.winningRule ? undefined : state?.pausedRules[0]?.identityId
  const tiles = getTiles()
  for (const tile of tiles) {
    tile.ariaPressed = String(tile.value === pressedId)
    tile.classList.toggle('paused', tile.value === pausedId)
  }
  setTabStop(tiles, tiles.find(tile => tile === document.activeElement) ?? tiles.find(tile => tile.value === pressedId))
}
