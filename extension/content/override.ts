// Entry point in the MAIN world. It defines no global and receives only this frame's identity.

import { findCreatorWindow, type FrameWindow, isBlankFrame } from './blankFrames'
import { dispatchSettings, INHERIT_EVENT, type OverrideSettings, READY_EVENT, SETTINGS_EVENT } from './overrideEvents'
import { patchWindow } from './patchWindow'
import { createPropertyPatcher } from './propertyPatcher'

/** The first listener consumes the event, so neither the page nor a second copy of this script receives it. */
function consumeEvents<Detail>(view: Window, type: string, handleDetail: (detail: Detail) => void): void {
  const handleEvent = (event: Event): void => {
    event.stopImmediatePropagation()
    event.preventDefault()
    handleDetail((event as CustomEvent<Detail>).detail)
  }
  view.addEventListener(type, handleEvent, { capture: true })
}

function installOverride(view: FrameWindow): void {
  const patcher = createPropertyPatcher()
  let settingsJson = 'null'

  function forwardSettings(frame: Window | null | undefined): void {
    if (!isBlankFrame(frame) || dispatchSettings(frame, settingsJson)) return
    installOverride(frame)
    dispatchSettings(frame, settingsJson)
  }

  /** A page can read a new blank frame before the browser has injected any script into it. */
  function patchFrameGetters(): void {
    const { prototype } = view.HTMLIFrameElement
    patcher.patchGetter(prototype, 'contentWindow', frame => {
      forwardSettings(frame as Window | null)
      return frame
    })
    patcher.patchGetter(prototype, 'contentDocument', frameDocument => {
      forwardSettings((frameDocument as Document | null)?.defaultView)
      return frameDocument
    })
  }

  consumeEvents(view, INHERIT_EVENT, forwardSettings)
  consumeEvents(view, SETTINGS_EVENT, (newSettingsJson: string) => {
    if (newSettingsJson === settingsJson) return
    const settings = JSON.parse(newSettingsJson) as OverrideSettings | null
    settingsJson = newSettingsJson
    patcher.restoreProperties()
    if (settings) {
      patchWindow(patcher, view, settings)
      patchFrameGetters()
    }
    // A page's global variable can replace `length`, but not the indexed frames.
    for (let index = 0; view[index]; index++) forwardSettings(view[index])
  })
}

installOverride(window)
dispatchEvent(new Event(READY_EVENT))
findCreatorWindow()?.dispatchEvent(new CustomEvent(INHERIT_EVENT, { detail: window }))
