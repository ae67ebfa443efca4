import { type ReactElement, useLayoutEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'

import type { Identity } from '../../core/identities/identity'
import { parseUserAgent } from '../../core/identities/parseUserAgent'
import { validateUserAgent } from '../../core/identities/validateIdentity'
import { Button } from '../components/buttons/Button'
import { HeaderButton } from '../components/buttons/HeaderButton'
import { TextButton } from '../components/buttons/TextButton'
import { getIdentityIcon } from '../components/icons/identityIcon'
import { DeleteIdentitySheet } from '../components/identities/DeleteIdentitySheet'
import { TextField } from '../components/inputs/TextField'
import { FormContainer } from '../components/layout/FormContainer'
import { ConfirmationSheet } from '../components/modals/ConfirmationSheet'
import { Notice } from '../components/notices/Notice'
import { showToast } from '../components/toast/showToast'
import { useIdentityForm } from '../hooks/useIdentityForm'
import { useUnsavedEditsGuard } from '../hooks/useUnsavedEditsGuard'
import type { ScreenProps } from '../navigators/routes'
import { useAppStore } from '../store/useAppStore'

export function IdentityEditorScreen({ navigation, route }: ScreenProps<'IdentityEditor'>): ReactElement {
  const { t } = useTranslation()
  const deleteIdentity = useAppStore(state => state.deleteIdentity)
  const form = useIdentityForm(route.params)
  const { editedIdentity, fields, errors } = form
  const { leaveScreen, discardSheetProps } = useUnsavedEditsGuard(form.hasUnsavedEdits)
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false)
  const userAgentInputRef = useRef<TextInput>(null)
  const uaString = validateUserAgent(fields.uaString)
  const parsed = uaString.ok ? parseUserAgent(uaString.value) : null

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(editedIdentity ? 'identityEditor.editTitle' : 'identityEditor.addTitle'),
      headerRight: () =>
        editedIdentity && (
          <HeaderButton
            icon="delete"
            label={t('identityEditor.deleteIdentity')}
            onPress={() => setIsDeleteSheetVisible(true)}
          />
        ),
    })
  }, [editedIdentity, navigation, t])

  async function saveForm(): Promise<void> {
    if (await form.submitForm()) leaveScreen()
  }

  function confirmDeletion({ id, name }: Identity): void {
    setIsDeleteSheetVisible(false)
    void deleteIdentity(id)
    leaveScreen()
    showToast({ icon: 'delete', message: t('identityEditor.deleted', { name }) })
  }

  return (
    <>
      <FormContainer footer={<Button label={t('common.save')} isDisabled={form.isSubmitting} onPress={saveForm} />}>
        <TextField
          label={t('identityEditor.name')}
          placeholder={t('identityEditor.namePlaceholder')}
          value={fields.name}
          error={errors.name}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={text => form.setField('name', text)}
          onSubmitEditing={() => userAgentInputRef.current?.focus()}
        />
        <TextField
          ref={userAgentInputRef}
          label={t('identityEditor.userAgent')}
          labelAccessory={
            <TextButton icon="content-paste" label={t('identityEditor.paste')} onPress={form.pasteUserAgent} />
          }
          placeholder={t('identityEditor.userAgentPlaceholder')}
          hint={t('identityEditor.userAgentHint')}
          content="code"
          multiline
          value={fields.uaString}
          error={errors.uaString}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onChangeText={text => form.setField('uaString', text)}
        />
        {!!parsed?.hint && (
          <Notice
            tone="info"
            icon={getIdentityIcon(parsed)}
            title={t('identityEditor.parsedHint', { hint: parsed.hint })}
          />
        )}
      </FormContainer>
      <ConfirmationSheet {...discardSheetProps} />
      {editedIdentity && (
        <DeleteIdentitySheet
          identity={editedIdentity}
          isVisible={isDeleteSheetVisible}
          onConfirm={() => confirmDeletion(editedIdentity)}
          onCancel={() => setIsDeleteSheetVisible(false)}
        />
      )}
    </>
  )
}
