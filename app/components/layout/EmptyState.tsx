import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../theme'
import { Button } from '../buttons/Button'
import type { LabeledAction } from '../buttons/TextButton'
import type { IconName } from '../icons/Icon'
import { EmptyListIllustration } from '../illustrations/EmptyListIllustration'
import { Heading } from '../texts/Heading'
import { Text } from '../texts/Text'

interface EmptyStateProps {
  /** Drawn on the illustration. */
  icon: IconName
  title: string
  message?: string
  action?: LabeledAction
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <EmptyListIllustration icon={icon} />
      <Heading isCentered>{title}</Heading>
      {!!message && (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 400,
    padding: SPACING.xxl,
  },
  action: { marginTop: SPACING.lg },
})
