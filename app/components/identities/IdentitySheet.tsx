import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Identity } from '../../../core/identities/identity'
import { useIdentityUsage } from '../../hooks/useIdentityUsage'
import { SPACING } from '../../theme'
import { Button } from '../buttons/Button'
import { CopyButton } from '../buttons/CopyButton'
import { Sheet } from '../modals/Sheet'
import { CodeBlock } from '../texts/CodeBlock'
import { Text } from '../texts/Text'

import { formatIdentityTraits, TRAIT_SEPARATOR } from './identityTraits'

interface IdentitySheetProps {
  identity: Identity
  isVisible: boolean
  /** Edits a custom identity, or starts one from a preset. */
  onEdit(): void
  onClose(): void
}

export function IdentitySheet({ identity, isVisible, onEdit, onClose }: IdentitySheetProps): ReactElement {
  const { t } = useTranslation()
  const { ruleCount, isDefault } = useIdentityUsage(identity.id)
  return (
    <Sheet isVisible={isVisible} title={identity.name} subtitle={formatIdentityTraits(identity, t)} onClose={onClose}>
      <View style={styles.content}>
        <CodeBlock text={identity.uaString} />
        <Text variant="caption" color="textMuted" style={styles.usage}>
          {isDefault && t('common.defaultIdentity') + TRAIT_SEPARATOR}
          {t('identities.usage', { count: ruleCount })}
        </Text>
        <CopyButton key={identity.id} text={identity.uaString} />
        <Button
          variant="outline"
          icon="edit"
          label={t(identity.isPreset ? 'identities.customize' : 'identities.edit')}
          onPress={onEdit}
        />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  usage: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
})
