import { DEFAULT_NAME } from '../../../core/strings'
import type { PopupState, RuleSummary } from '../../messages'
import { type Child, createElement, createTruncatedText, getElement, renderChildren } from '../dom'
import type { PopupActions, PopupModel } from '../model'
import { TEXT } from '../text'

function createRuleText({ enabled, matchType, pattern, identityName }: RuleSummary): Child[] {
  const ruleLine = createElement(
    'span',
    { className: 'rule-line' },
    enabled ? TEXT.rule : createElement('b', {}, TEXT.paused),
    ' ',
    createElement('span', { className: `badge ${matchType}` }, matchType.toUpperCase()),
    ' ',
    createTruncatedText(pattern, matchType === 'domain'),
    ' → ',
  )
  const className = enabled ? 'truncated' : 'truncated muted'
  return [ruleLine, createElement(enabled ? 'b' : 'span', { className }, identityName)]
}

/** Renders the status line, and a row for each further paused rule. */
export function renderRuleRows(state: PopupState, { pendingCommand }: PopupModel, actions: PopupActions): void {
  const [statusRule, ...otherRules] = state.winningRule ? [state.winningRule, ...state.pausedRules] : state.pausedRules

  function bindSwitch(control: HTMLElement, { id, enabled }: RuleSummary): void {
    const isPending = pendingCommand?.type === 'popup/setEnabled' && pendingCommand.ruleId === id
    const isChecked = isPending ? pendingCommand.enabled : enabled
    control.ariaChecked = String(isChecked)
    control.onclick = (): void => actions.runCommand({ type: 'popup/setEnabled', ruleId: id, enabled: !isChecked })
  }

  renderChildren('status', statusRule, () =>
    statusRule
      ? createRuleText(statusRule)
      : [createElement('b', {}, DEFAULT_NAME), createElement('span', { className: 'muted' }, ` · ${TEXT.tapHint}`)],
  )
  getElement('switch').hidden = !statusRule
  if (statusRule) bindSwitch(getElement('switch'), statusRule)

  renderChildren('paused-rules', otherRules, () =>
    otherRules.map(rule => {
      const ariaLabel = TEXT.formatSwitchLabel(rule.pattern)
      const control = createElement('button', { className: 'switch', role: 'switch', ariaLabel })
      bindSwitch(control, rule)
      return createElement('div', { className: 'rule-row' }, createElement('p', {}, ...createRuleText(rule)), control)
    }),
  )
}
