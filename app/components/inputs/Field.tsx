import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { ValidationError } from '../../../core/result'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { createThemedStyles } from '../../hooks/useTheme'
import { BORDER_RADIUS, BORDER_WIDTH, SPACING } from '../../theme'
import { Icon } from '../icons/Icon'
import { Text } from '../texts/Text'

export interface FieldProps {
  label: string
  /** The label is then only the control's accessibility label. */
  isLabelHidden?: boolean
  /** Shown at the end of the label's row. */
  labelAccessory?: ReactNode
  hint?: string
  /** Replaces `hint`. */
  error?: ValidationError | null
}

/** The label above a form control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  labelAccessory,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useStyles()
  useAnnouncement(error?.message)
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text aria-hidden variant="label" style={styles.text}>
            {label}
          </Text>
          {labelAccessory && <View style={styles.labelAccessory}>{labelAccessory}</View>}
        </View>
      )}
      {children}
      {error ? (
        <View role="alert" accessible style={styles.errorRow}>
          <Icon name="error" color="error" size={20} />
          <View style={styles.text}>
            <Text variant="caption" color="error">
              {error.message}
            </Text>
            {!!error.offendingPart && (
              <Text variant="code" color="error" numberOfLines={3} style={styles.offendingPart}>
                {error.offendingPart}
              </Text>
            )}
          </View>
        </View>
      ) : (
        !!hint && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, zIndex: 1 },
  // The accessory keeps its touch size without making the row taller.
  labelAccessory: { marginVertical: -SPACING.md },
  errorRow: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
  offendingPart: {
    alignSelf: 'flex-start',
    marginTop: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: BORDER_RADIUS,
    backgroundColor: colors.errorTint,
  },
}))

/** The bordered box of a form control. */
export const useControlStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: BORDER_RADIUS,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}))
