import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DEFAULT_IDENTITY_ID } from '../../../../core/identities/reservedIds'
import { useIdentities } from '../../../hooks/useIdentities'
import { SelectField } from '../../inputs/SelectField'
import { IdentityPicker } from '../../modals/IdentityPicker'

interface IdentityFieldProps {
  identityId: string
  onChange(identityId: string): void
}

export function IdentityField({ identityId, onChange }: IdentityFieldProps): ReactElement {
  const { t } = useTranslation()
  const { defaultOption, getOption } = useIdentities()
  const [isPickerVisible, setIsPickerVisible] = useState(false)
  const { id, name, icon } = getOption(identityId)
  const followsDefault = id === DEFAULT_IDENTITY_ID
  return (
    <>
      <SelectField
        label={t('ruleEditor.identity')}
        hint={followsDefault ? t('common.identityPicker.defaultDetail', { name: defaultOption.name }) : undefined}
        value={name}
        icon={icon}
        onPress={() => setIsPickerVisible(true)}
      />
      <IdentityPicker
        isVisible={isPickerVisible}
        title={t('ruleEditor.identity')}
        selectedId={identityId}
        hasDefaultOption
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  )
}
