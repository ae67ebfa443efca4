import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsWideWindow } from '../../hooks/useIsWideWindow'
import { createThemedStyles } from '../../hooks/useTheme'
import { SHEET_RADIUS, SPACING } from '../../theme'
import { Button } from '../buttons/Button'
import type { IconName } from '../icons/Icon'
import { IconCircle } from '../icons/IconCircle'
import { Heading } from '../texts/Heading'
import { Text } from '../texts/Text'

import { ModalOverlay } from './ModalOverlay'

export interface ConfirmationSheetProps {
  isVisible: boolean
  icon: IconName
  title: string
  message: string
  confirmLabel: string
  /** Defaults to "Cancel". */
  cancelLabel?: string
  onConfirm(): void
  onCancel(): void
}

/** Confirms a destructive action: a bottom sheet on a phone, a centred dialog in a wide window. */
export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  const { isVisible, icon, title, message, confirmLabel, cancelLabel, onConfirm, onCancel } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isWideWindow = useIsWideWindow()
  return (
    <ModalOverlay isVisible={isVisible} title={title} onClose={onCancel}>
      <View style={[styles.sheet, isWideWindow ? styles.dialog : { paddingBottom: insets.bottom }]}>
        <ScrollView alwaysBounceVertical={false} style={styles.scrollView} contentContainerStyle={styles.content}>
          <View style={styles.picture}>
            <IconCircle name={icon} tone="error" size="large" />
          </View>
          <Heading isCentered>{title}</Heading>
          <Text color="textMuted" isCentered style={styles.message}>
            {message}
          </Text>
          <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
          <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </ScrollView>
      </View>
    </ModalOverlay>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    maxHeight: '90%',
    marginTop: 'auto',
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.surface,
  },
  dialog: { alignSelf: 'center', width: 420, marginBottom: 'auto', borderRadius: SHEET_RADIUS },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, padding: SPACING.gutter },
  picture: { alignItems: 'center', marginTop: SPACING.sm },
  message: { marginTop: -SPACING.xs, marginBottom: SPACING.md },
}))
