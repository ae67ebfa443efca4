import { RULES_URL } from '../../core/links'
import type { PopupTab } from '../messages'

const WINDOW_SIZES = { phone: { width: 402, height: 874 }, tablet: { width: 820, height: 1180 } }

export function openApp(): void {
  // An external scheme opens its app and leaves the tab's page in place.
  void browser.tabs.update({ url: RULES_URL }).then(() => window.close())
}

/** Safari has `windows.create` only on the Mac. */
export function isMac(): boolean {
  return Boolean(browser.windows.create)
}

export function openDeviceWindow({ url, isPrivate }: PopupTab, deviceClass: keyof typeof WINDOW_SIZES): void {
  void browser.windows.create({ url, incognito: isPrivate, type: 'popup', ...WINDOW_SIZES[deviceClass] })
}
