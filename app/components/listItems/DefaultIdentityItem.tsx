import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { NO_CHANGE_IDENTITY_ID } from '../../../core/identities/reservedIds'
import { useIdentities } from '../../hooks/useIdentities'
import { useAppStore } from '../../store/useAppStore'
import { DEFAULT_IDENTITY_ICON } from '../icons/identityIcon'
import { IdentityPicker } from '../modals/IdentityPicker'

import { ListItem } from './ListItem'

/** Shows the default identity and opens its picker. */
export function DefaultIdentityItem(): ReactElement {
  const { t } = useTranslation()
  const { defaultOption } = useIdentities()
  const setDefaultIdentity = useAppStore(state => state.setDefaultIdentity)
  const [isPickerVisible, setIsPickerVisible] = useState(false)
  return (
    <>
      <ListItem
        icon={DEFAULT_IDENTITY_ICON}
        title={t('common.defaultIdentity')}
        subtitle={defaultOption.name}
        onPress={() => setIsPickerVisible(true)}
      />
      <IdentityPicker
        isVisible={isPickerVisible}
        title={t('common.defaultIdentity')}
        subtitle={t('settings.defaultIdentityHint')}
        selectedId={defaultOption.id}
        onSelect={identityId => setDefaultIdentity(identityId === NO_CHANGE_IDENTITY_ID ? null : identityId)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  )
}
