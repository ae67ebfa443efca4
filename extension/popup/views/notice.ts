import { type Child, createElement, createIcon } from '../dom'
import type { IconName } from '../icons'

export interface Notice {
  kind: 'info' | 'success' | 'warning' | 'error'
  icon?: IconName
  title?: string
  body?: string
  action?: [label: string, onclick: () => void]
}

export function createNotice(
  { kind, icon = 'warning', title, body, action }: Notice,
  trailingControl?: Child,
): HTMLElement {
  return createElement(
    'div',
    { className: `notice ${kind}` },
    createIcon(icon),
    title && createElement('p', {}, createElement('b', {}, title), ' ', body && createElement('span', {}, body)),
    action && createElement('button', { className: 'link', onclick: action[1] }, action[0]),
    trailingControl,
  )
}
