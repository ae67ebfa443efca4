import { createElement, createIcon, getElement, renderChildren } from '../dom'
import { isMac } from '../externalLinks'
import type { IconName } from '../icons'
import type { PopupActions, PopupModel } from '../model'
import { TEXT } from '../text'

import type { Notice } from './notice'

type BlockerContent = Pick<Notice, 'title' | 'body' | 'action'> & { icon: IconName }

function describeBlocker({ blocker, state }: PopupModel, actions: PopupActions): BlockerContent | null {
  switch (blocker) {
    case 'notWebsite':
      return { icon: 'globe', title: TEXT.notWebsiteTitle, body: TEXT.notWebsiteBody }
    case 'noAccess':
      return {
        icon: 'lock',
        title: TEXT.noAccessTitle,
        body: TEXT.noAccessBody,
        action: [TEXT.allowAccess, actions.requestAccess],
      }
    case 'accessDenied': {
      const body = isMac() ? TEXT.accessStepsMac : TEXT.accessStepsIos
      return { icon: 'lock', title: TEXT.noAccessTitle, body, action: [TEXT.checkAgain, actions.requestAccess] }
    }
    case 'noAnswer':
      return {
        icon: 'warning',
        title: TEXT.noAnswerTitle,
        body: TEXT.noAnswerBody,
        action: [TEXT.retry, actions.loadState],
      }
    case null: {
      if (!state || state.canSwitch) return null
      const body = state.unicodeHost.endsWith('.') ? TEXT.trailingDotBody : TEXT.invalidHostBody
      return { icon: 'none', title: TEXT.invalidHostTitle, body }
    }
  }
}

/** Renders the screen that replaces the picker when no identity can be chosen. */
export function renderBlocker(model: PopupModel, actions: PopupActions): void {
  const content = describeBlocker(model, actions)
  getElement('picker').hidden = content !== null
  renderChildren('blocker', content, () =>
    content
      ? [
          createIcon(content.icon),
          createElement('h2', {}, content.title),
          createElement('p', { className: 'muted' }, content.body),
          content.action && createElement('button', { onclick: content.action[1] }, content.action[0]),
        ]
      : [],
  )
}
