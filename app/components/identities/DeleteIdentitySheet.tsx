import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Identity } from '../../../core/identities/identity'
import { NO_CHANGE_NAME } from '../../../core/strings'
import { useIdentityUsage } from '../../hooks/useIdentityUsage'
import { ConfirmationSheet, type ConfirmationSheetProps } from '../modals/ConfirmationSheet'

interface DeleteIdentitySheetProps extends Pick<ConfirmationSheetProps, 'isVisible' | 'onConfirm' | 'onCancel'> {
  identity: Identity
}

export function DeleteIdentitySheet({ identity, ...sheetProps }: DeleteIdentitySheetProps): ReactElement {
  const { t } = useTranslation()
  const { ruleCount, isDefault } = useIdentityUsage(identity.id)
  const question = t('identityEditor.confirmDelete.message', { count: ruleCount })
  const defaultWarning = t('identityEditor.confirmDelete.defaultWarning', { name: NO_CHANGE_NAME })
  return (
    <ConfirmationSheet
      {...sheetProps}
      icon="delete"
      title={t('identityEditor.confirmDelete.title', { name: identity.name })}
      message={isDefault ? `${defaultWarning} ${question}` : question}
      confirmLabel={t(ruleCount > 0 ? 'identityEditor.confirmDelete.switchToDefault' : 'common.delete')}
    />
  )
}
