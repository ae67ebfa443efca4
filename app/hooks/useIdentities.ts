import { useMemo } from 'react'

import type { Identity } from '../../core/identities/identity'
import { indexIdentities } from '../../core/identities/presets'
import { DEFAULT_IDENTITY_ID, NO_CHANGE_IDENTITY_ID } from '../../core/identities/reservedIds'
import { DEFAULT_NAME, NO_CHANGE_NAME } from '../../core/strings'
import type { IconName } from '../components/icons/Icon'
import { DEFAULT_IDENTITY_ICON, getIdentityIcon, NO_CHANGE_ICON } from '../components/icons/identityIcon'
import { useAppStore } from '../store/useAppStore'

/** How an identity id is displayed. */
interface IdentityOption {
  id: string
  name: string
  icon: IconName
}

interface Identities {
  customIdentities: readonly Identity[]
  /** The default identity, or "Safari (no change)". */
  defaultOption: IdentityOption
  /** Accepts the reserved ids. An id that no longer exists gives "Default". */
  getOption(identityId: string): IdentityOption
}

const FOLLOW_DEFAULT_OPTION = { id: DEFAULT_IDENTITY_ID, name: DEFAULT_NAME, icon: DEFAULT_IDENTITY_ICON }
const NO_CHANGE_OPTION = { id: NO_CHANGE_IDENTITY_ID, name: NO_CHANGE_NAME, icon: NO_CHANGE_ICON }

export function useIdentities(): Identities {
  const customIdentities = useAppStore(state => state.customIdentities)
  const defaultIdentityId = useAppStore(state => state.settings.defaultIdentityId)

  return useMemo(() => {
    const identitiesById = indexIdentities(customIdentities)

    function findOption(identityId: string | null): IdentityOption | undefined {
      if (identityId === null || identityId === NO_CHANGE_IDENTITY_ID) return NO_CHANGE_OPTION
      const identity = identitiesById.get(identityId)
      return identity && { id: identity.id, name: identity.name, icon: getIdentityIcon(identity) }
    }

    return {
      customIdentities,
      defaultOption: findOption(defaultIdentityId) ?? NO_CHANGE_OPTION,
      getOption: identityId => findOption(identityId) ?? FOLLOW_DEFAULT_OPTION,
    }
  }, [customIdentities, defaultIdentityId])
}
