import { formatIconMarkup, type IconName } from './icons'

/** A string child always becomes a text node. */
export type Child = Node | string | false | null | undefined

const renderedKeys = new WeakMap<Element, string>()

function removeEmptyChildren(children: Child[]): (Node | string)[] {
  return children.filter((child): child is Node | string => Boolean(child))
}

export function getElement<Type extends HTMLElement = HTMLElement>(id: string): Type {
  return document.getElementById(id) as Type
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties)
  element.append(...removeEmptyChildren(children))
  return element
}

export function createIcon(name: IconName): Node {
  return createElement('template', { innerHTML: formatIconMarkup(name) }).content
}

/** Truncates `text` to one line: at the start for a host, at the end otherwise. */
export function createTruncatedText(text: string, isHost: boolean): HTMLElement {
  const content = isHost ? createElement('bdi', { dir: 'ltr' }, text) : text
  return createElement('span', { className: isHost ? 'truncated host' : 'truncated', title: text }, content)
}

/** Replaces the children only when `key` changed, which preserves focus and avoids repeated announcements. */
export function renderChildren(id: string, key: unknown, createChildren: () => Child[]): void {
  const element = getElement(id)
  const keyJson = JSON.stringify([key])
  if (renderedKeys.get(element) === keyJson) return
  renderedKeys.set(element, keyJson)
  element.replaceChildren(...removeEmptyChildren(createChildren()))
}
