import { type ReactElement, useCallback, useLayoutEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Identity } from '../../core/identities/identity'
import { HeaderButton } from '../components/buttons/HeaderButton'
import { IdentityList } from '../components/identities/IdentityList'
import { IdentitySheet } from '../components/identities/IdentitySheet'
import type { ScreenProps } from '../navigators/routes'

export function IdentitiesScreen({ navigation }: ScreenProps<'Identities'>): ReactElement {
  const { t } = useTranslation()
  // The identity outlives `isSheetVisible`, so that the sheet keeps its content while it fades out.
  const [selectedIdentity, setSelectedIdentity] = useState<Identity | null>(null)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const addIdentity = useCallback(() => navigation.navigate('IdentityEditor'), [navigation])

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <HeaderButton icon="add" label={t('identities.addIdentity')} onPress={addIdentity} />,
    })
  }, [addIdentity, navigation, t])

  function showIdentity(identity: Identity): void {
    setSelectedIdentity(identity)
    setIsSheetVisible(true)
  }

  function editIdentity({ id, isPreset }: Identity): void {
    setIsSheetVisible(false)
    navigation.navigate('IdentityEditor', isPreset ? { presetId: id } : { identityId: id })
  }

  return (
    <>
      <IdentityList onSelect={showIdentity} onAdd={addIdentity} />
      {selectedIdentity && (
        <IdentitySheet
          identity={selectedIdentity}
          isVisible={isSheetVisible}
          onEdit={() => editIdentity(selectedIdentity)}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  )
}
