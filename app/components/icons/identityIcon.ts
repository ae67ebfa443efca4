import type { DeviceClass, Identity } from '../../../core/identities/identity'

import type { IconName } from './Icon'

export const DEFAULT_IDENTITY_ICON: IconName = 'public'
export const NO_CHANGE_ICON: IconName = 'block'

const DEVICE_ICONS: Record<DeviceClass, IconName> = {
  desktop: 'desktop-windows',
  tablet: 'tablet-mac',
  phone: 'smartphone',
}

export function getIdentityIcon({ os, deviceClass }: Pick<Identity, 'os' | 'deviceClass'>): IconName {
  if (os === 'macos') return 'laptop-mac'
  return deviceClass ? DEVICE_ICONS[deviceClass] : 'code'
}
