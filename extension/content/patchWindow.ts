import { createNavigatorProfile } from '../../core/identities/navigatorProfile'

import type { FrameWindow } from './blankFrames'
import type { OverrideSettings } from './overrideEvents'
import type { PropertyPatcher } from './propertyPatcher'
import { createUserAgentData } from './userAgentData'

function patchValues(patcher: PropertyPatcher, prototype: object, values: object): void {
  for (const [name, value] of Object.entries(values)) {
    if (value === undefined) patcher.removeProperty(prototype, name)
    else patcher.patchGetter(prototype, name, () => value)
  }
}

/** Gives `navigator`, `window.chrome` and `screen` of `view` the values of an identity. */
export function patchWindow(
  patcher: PropertyPatcher,
  view: FrameWindow,
  { identity, screenSize }: OverrideSettings,
): void {
  const profile = createNavigatorProfile(identity)
  const clientHints = profile.userAgentData
  patchValues(patcher, view.Navigator.prototype, {
    ...profile,
    ...(clientHints && { userAgentData: createUserAgentData(clientHints) }),
  })

  if (clientHints)
    patcher.addProperty(view, 'chrome', { app: { isInstalled: false }, csi: () => ({}), loadTimes: () => ({}) })
  else if ('userAgentData' in profile) patcher.removeProperty(view, 'chrome')

  if (screenSize) {
    const { width, height } = screenSize
    patchValues(patcher, view.Screen.prototype, { width, height, availWidth: width, availHeight: height })
  }
}
