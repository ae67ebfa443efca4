import { NO_CHANGE_NAME } from '../../../core/strings'
import type { PopupState } from '../../messages'
import { type Child, createElement, renderChildren } from '../dom'
import { isPageOutdated, type PopupActions, type PopupModel } from '../model'
import { TEXT } from '../text'

import { createNotice, type Notice } from './notice'

function createCopyButton(text: string): HTMLElement {
  const button = createElement('button', { className: 'link', ariaLive: 'polite' }, TEXT.copy)
  button.onclick = async (): Promise<void> => {
    button.textContent = await navigator.clipboard.writeText(text).then(
      () => TEXT.copied,
      () => TEXT.copyFailed,
    )
  }
  return button
}

/** Renders "What this site sees". */
export function renderDetails(state: PopupState, model: PopupModel, actions: PopupActions): void {
  const { page } = model
  const action: Notice['action'] = [TEXT.reload, actions.reloadTab]
  let verdict: Notice
  if (page === 'loading' || model.pendingCommand) verdict = { kind: 'info', icon: 'globe', title: TEXT.readingPage }
  else if (page === 'unavailable') verdict = { kind: 'warning', title: TEXT.pageUnavailable, action }
  else if (isPageOutdated(model)) verdict = { kind: 'warning', title: TEXT.pageOutdated, action }
  else verdict = { kind: 'success', icon: 'check', title: TEXT.formatPageSees(state.identity?.name ?? NO_CHANGE_NAME) }

  const userAgent = typeof page === 'object' && page.userAgent
  renderChildren('details', [verdict, userAgent], (): Child[] => [
    createNotice(verdict, userAgent && createCopyButton(userAgent)),
    createElement('code', {}, userAgent),
    createElement('p', { className: 'muted' }, TEXT.help),
  ])
}
