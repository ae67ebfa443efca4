import type { PopupCommand } from '../../messages'
import { createElement, createIcon, getElement, renderChildren } from '../dom'
import { isPageOutdated, type PopupActions, type PopupModel } from '../model'
import { TEXT } from '../text'

import { createNotice, type Notice } from './notice'

function describeResult({ result, state }: PopupModel, actions: PopupActions): Notice[] {
  if (!result) return []
  const { command, outcome } = result
  const createAction = (label: string, nextCommand: PopupCommand): Notice['action'] => [
    label,
    (): void => actions.runCommand(nextCommand),
  ]

  if (!outcome) return [{ kind: 'error', title: TEXT.noAnswerTitle, action: createAction(TEXT.retry, command) }]
  if (outcome.kind === 'failed') {
    const body = `${TEXT.failedBody} (${outcome.reason})`
    return [{ kind: 'error', title: TEXT.refusedTitle, body, action: createAction(TEXT.retry, command) }]
  }
  if (outcome.kind === 'removed') {
    const action = createAction(TEXT.undo, { type: 'popup/restore', ruleId: outcome.ruleId })
    return [{ kind: 'info', icon: 'reset', title: TEXT.formatRemoved(outcome.pattern), action }]
  }
  if (outcome.kind === 'done' || command.type !== 'popup/switch') return []
  if (outcome.kind === 'needsConsent') {
    const action = createAction(TEXT.saveRule, { ...command, hasConsent: true })
    return [
      {
        kind: 'info',
        icon: 'private',
        title: TEXT.formatConsentTitle(outcome.pattern),
        body: TEXT.consentBody,
        action,
      },
    ]
  }

  const { type, identityId } = command
  const { redirect, parentDomain } = outcome
  const offers: Notice[] = []
  // Both offers concern the page that was switched, which the reload may have redirected away from.
  if (result.url !== state?.tab.url) return offers
  if (redirect) {
    const label = redirect.needsRule ? TEXT.switchAndReopen : TEXT.reopen
    const action = createAction(label, { type, identityId, reopenUrl: redirect.url })
    const body = redirect.url.replace(/^.*?\/\/|[?#].*/g, '')
    offers.push({ kind: 'info', icon: 'redirect', title: TEXT.redirectedFrom, body, action })
  }
  if (parentDomain) {
    const action = createAction(TEXT.formatApplyToAll(parentDomain), { type, identityId, includesAllSubdomains: true })
    offers.push({ kind: 'info', icon: 'globe', action })
  }
  return offers
}

/** Renders the bar at the bottom edge: the last command's error or offers, and the prompt to reload. */
export function renderResultMessages(model: PopupModel, actions: PopupActions): void {
  const messages = describeResult(model, actions)
  const isDismissible = messages.length > 0
  if (!isDismissible && isPageOutdated(model) && getElement('details').hidden) {
    messages.push({ kind: 'warning', title: TEXT.pageOutdated, action: [TEXT.reload, actions.reloadTab] })
  }
  renderChildren('messages', [messages, model.result], () => {
    const dismissProperties = { className: 'dismiss', ariaLabel: TEXT.dismiss, onclick: actions.dismissResult }
    const dismissButton = isDismissible && createElement('button', dismissProperties, createIcon('close'))
    return messages.map((message, index) => createNotice(message, index === 0 && dismissButton))
  })
}
