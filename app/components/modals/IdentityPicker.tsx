import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DEFAULT_IDENTITY_ID, NO_CHANGE_IDENTITY_ID } from '../../../core/identities/reservedIds'
import { useIdentities } from '../../hooks/useIdentities'
import { PresetGrid } from '../identities/PresetGrid'
import { SelectionMark } from '../identities/SelectionMark'
import { SectionHeading } from '../layout/Section'
import { ListItem } from '../listItems/ListItem'

import { Sheet, type SheetProps } from './Sheet'

interface IdentityPickerProps extends Omit<SheetProps, 'children'> {
  /** An identity's id, `DEFAULT_IDENTITY_ID` or `NO_CHANGE_IDENTITY_ID`. */
  selectedId: string
  /** Offers "Default", which only a rule can follow. */
  hasDefaultOption?: boolean
  /** `onClose` is called afterwards. */
  onSelect(identityId: string): void
}

export function IdentityPicker(props: IdentityPickerProps): ReactElement {
  const { isVisible, title, subtitle, selectedId, hasDefaultOption, onSelect, onClose } = props
  const { t } = useTranslation()
  const { customIdentities, defaultOption, getOption } = useIdentities()
  const checkedId = getOption(selectedId).id

  function selectIdentity(identityId: string): void {
    onSelect(identityId)
    onClose()
  }

  function renderOption(identityId: string, subtitle?: string): ReactElement {
    const { name, icon } = getOption(identityId)
    const isChecked = identityId === checkedId
    return (
      <ListItem
        key={identityId}
        role="radio"
        aria-checked={isChecked}
        icon={icon}
        title={name}
        subtitle={subtitle}
        trailing={isChecked && <SelectionMark />}
        onPress={() => selectIdentity(identityId)}
      />
    )
  }

  return (
    <Sheet isVisible={isVisible} title={title} subtitle={subtitle} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {hasDefaultOption &&
          renderOption(DEFAULT_IDENTITY_ID, t('common.identityPicker.defaultDetail', { name: defaultOption.name }))}
        {renderOption(NO_CHANGE_IDENTITY_ID, t('common.identityPicker.noChangeDetail'))}
        <SectionHeading title={t('common.presets')} />
        <PresetGrid selectedId={checkedId} onSelect={selectIdentity} />
        {customIdentities.length > 0 && <SectionHeading title={t('common.custom')} />}
        {customIdentities.map(({ id }) => renderOption(id))}
      </View>
    </Sheet>
  )
}
