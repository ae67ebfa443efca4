import { formatUnappliedRules } from '../../../core/strings'
import type { PopupState } from '../../messages'
import { renderChildren } from '../dom'
import { isMac, openApp, openDeviceWindow } from '../externalLinks'
import type { PopupActions } from '../model'
import { TEXT } from '../text'

import { createNotice, type Notice } from './notice'

/** Renders the notices that last as long as their condition does. */
export function renderConditionNotices(state: PopupState, actions: PopupActions): void {
  const { tab, unappliedRuleCount, skippedRecordCount, fileProblem } = state
  const notices: Notice[] = []
  const openAppAction: Notice['action'] = [TEXT.openApp, openApp]

  if (state.isUpdateRefused) {
    const action: Notice['action'] = [TEXT.retry, (): void => actions.runCommand({ type: 'popup/retry' })]
    notices.push({ kind: 'error', title: TEXT.refusedTitle, body: TEXT.refusedBody, action })
  }
  if (unappliedRuleCount > 0) {
    notices.push({ kind: 'warning', title: formatUnappliedRules(unappliedRuleCount), body: TEXT.browserLimitBody })
  }
  if (fileProblem) {
    const title = fileProblem === 'newerFormat' ? TEXT.newerFormatTitle : TEXT.unreadableTitle
    notices.push({ kind: 'warning', title, body: TEXT.unreadableBody, action: openAppAction })
  }
  if (skippedRecordCount > 0) {
    const title = TEXT.formatSkipped(skippedRecordCount)
    notices.push({ kind: 'warning', title, body: TEXT.skippedBody, action: openAppAction })
  }
  if (state.hasUnsavedChanges) notices.push({ kind: 'warning', title: TEXT.unsavedTitle, body: TEXT.unsavedBody })

  const deviceClass = state.identity?.deviceClass
  if (deviceClass && deviceClass !== 'desktop' && isMac()) {
    const action: Notice['action'] = [TEXT.openWindow, (): void => openDeviceWindow(tab, deviceClass)]
    notices.push({ kind: 'info', icon: deviceClass, title: TEXT.formatWindowOffer(deviceClass), action })
  }

  renderChildren('notices', [notices, tab.url], () => notices.map(notice => createNotice(notice)))
}
