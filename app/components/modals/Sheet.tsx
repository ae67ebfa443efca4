import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createThemedStyles } from '../../hooks/useTheme'
import { MAX_COLUMN_WIDTH, SHEET_RADIUS, SPACING } from '../../theme'
import { IconButton } from '../buttons/IconButton'
import { Heading } from '../texts/Heading'
import { Text } from '../texts/Text'

import { ModalOverlay, type ModalOverlayProps } from './ModalOverlay'

export interface SheetProps extends ModalOverlayProps {
  subtitle?: string
}

/** A draggable bottom sheet that is as tall as its content, and scrolls when that exceeds the window. */
export function Sheet({ isVisible, title, subtitle, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  return (
    <ModalOverlay isVisible={isVisible} title={title} onClose={onClose}>
      <BottomSheet
        // By default the library exposes the whole sheet as one slider, which hides its controls from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        topInset={insets.top + SPACING.xl}
        onClose={onClose}
        style={styles.sheet}
        containerStyle={{ marginHorizontal: Math.max(0, (width - MAX_COLUMN_WIDTH) / 2) }}>
        <BottomSheetScrollView
          stickyHeaderIndices={[0]}
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.gutter }}>
          <View style={styles.header}>
            <View style={styles.headerRow}>
              <View style={styles.titles}>
                <Heading numberOfLines={3}>{title}</Heading>
                {!!subtitle && (
                  <Text variant="caption" color="textMuted">
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalOverlay>
  )
}

function SheetHandle(): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: { borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS, backgroundColor: colors.surface },
  handle: { alignItems: 'center', padding: SPACING.sm },
  handleIndicator: { width: 36, height: 5, borderRadius: 3, backgroundColor: colors.border },
  header: { backgroundColor: colors.surface },
  headerRow: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: SPACING.gutter, paddingRight: 10 },
  titles: { flex: 1, gap: 2, paddingVertical: 10 },
}))
