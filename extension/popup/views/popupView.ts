import { getElement } from '../dom'
import { openApp } from '../externalLinks'
import { moveGridFocus } from '../gridNavigation'
import type { PopupActions, PopupModel } from '../model'

import { renderBlocker } from './blocker'
import { renderConditionNotices } from './conditionNotices'
import { renderDetails } from './details'
import { getTiles, renderGrid } from './grid'
import { renderHeader } from './header'
import { renderResultMessages } from './resultMessages'
import { renderRuleRows } from './ruleRows'

export function renderPopup(model: PopupModel, actions: PopupActions): void {
  const focusedElement = document.activeElement
  renderHeader(model)
  renderBlocker(model, actions)
  renderGrid(model)
  const { state } = model
  if (!state) return
  renderRuleRows(state, model, actions)
  renderConditionNotices(state, actions)
  renderResultMessages(model, actions)
  if (!getElement('details').hidden) renderDetails(state, model, actions)
  getElement<HTMLButtonElement>('reset').disabled = !state.canReset

  // Keyboard focus must not be lost with a control that this render removed or disabled.
  if (focusedElement && (!focusedElement.isConnected || focusedElement.matches(':disabled'))) {
    const successor = getElement('messages').querySelector('button') ?? getTiles().find(tile => tile.tabIndex === 0)
    successor?.focus({ preventScroll: true })
  }
}

/** Connects the controls of popup.html. `requestRender` renders the current model again. */
export function bindControls(actions: PopupActions, requestRender: () => void): void {
  getElement('open-app').onclick = openApp
  getElement('reset').onclick = (): void => actions.runCommand({ type: 'popup/reset' })
  getElement('grid').onclick = ({ target }): void => {
    const identityId = (target as Element).closest('button')?.value
    if (identityId) actions.runCommand({ type: 'popup/switch', identityId })
  }
  getElement('details-toggle').onclick = (): void => {
    const isExpanded = document.body.classList.toggle('expanded')
    getElement('details').hidden = !isExpanded
    getElement('details-toggle').ariaExpanded = String(isExpanded)
    requestRender()
    if (isExpanded) document.body.scrollIntoView({ block: 'end' })
  }
  document.onkeydown = (event): void => moveGridFocus(getTiles(), event)
}
