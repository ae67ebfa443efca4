import type { TFunction } from 'i18next'

import type { Identity } from '../../../core/identities/identity'
import { parseUserAgent } from '../../../core/identities/parseUserAgent'

export const TRAIT_SEPARATOR = ' · '

/** Returns the browser, system and device class, such as "Chrome 160 on Windows · Desktop". */
export function formatIdentityTraits({ uaString, deviceClass }: Identity, t: TFunction): string {
  const traits = [parseUserAgent(uaString).hint ?? t('identities.unrecognized')]
  if (deviceClass) traits.push(t(`identities.deviceClasses.${deviceClass}`))
  return traits.join(TRAIT_SEPARATOR)
}
