import { toMatchTarget } from '../../../core/rules/matcher'
import { NO_CHANGE_NAME, PRODUCT_NAME } from '../../../core/strings'
import { createTruncatedText, getElement, renderChildren } from '../dom'
import type { Blocker, PopupModel } from '../model'
import { TEXT } from '../text'

const BLOCKER_SUBTITLES: Record<Blocker, string> = {
  notWebsite: TEXT.notWebsiteSubtitle,
  noAccess: TEXT.noAccessSubtitle,
  accessDenied: TEXT.noAccessSubtitle,
  noAnswer: TEXT.noAnswerSubtitle,
}

export function renderHeader({ state, blocker }: PopupModel): void {
  const host = (state && toMatchTarget(state.tab.url)?.host) ?? PRODUCT_NAME
  const spellings = state && host.includes('xn--') ? [...new Set([state.unicodeHost, host])] : [host]
  renderChildren('host', spellings, () => spellings.flatMap(spelling => [createTruncatedText(spelling, true), ' ']))

  const identityName = state ? (state.identity?.name ?? NO_CHANGE_NAME) : ''
  const privateSuffix = state?.tab.isPrivate ? ` · ${TEXT.privateTab}` : ''
  getElement('identity').textContent = blocker ? BLOCKER_SUBTITLES[blocker] : identityName + privateSuffix
}
