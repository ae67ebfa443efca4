import type { PageIdentity } from '../../core/identities/pageIdentity'

/** `detail` is the JSON of `OverrideSettings | null`, since only a primitive crosses worlds unchanged. */
export const SETTINGS_EVENT = 'siteguise-settings'

/** Dispatched by the override once it listens for `SETTINGS_EVENT`. */
export const READY_EVENT = 'siteguise-ready'

/** Dispatched on the creator of a blank frame, within the MAIN world. `detail` is the blank frame's window. */
export const INHERIT_EVENT = 'siteguise-inherit'

export interface ScreenSize {
  width: number
  height: number
}

export interface OverrideSettings {
  identity: PageIdentity
  /** Null keeps the real screen. */
  screenSize: ScreenSize | null
}

/** Returns whether an override in `view` received the settings. */
export function dispatchSettings(view: Window, settingsJson: string): boolean {
  return !view.dispatchEvent(new CustomEvent(SETTINGS_EVENT, { detail: settingsJson, cancelable: true }))
}
