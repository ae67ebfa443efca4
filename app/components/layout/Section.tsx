import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { useIsWideWindow } from '../../hooks/useIsWideWindow'
import { createThemedStyles } from '../../hooks/useTheme'
import { BORDER_RADIUS, SPACING } from '../../theme'
import { Heading } from '../texts/Heading'

/** A full-width surface whose children are divided by separators. */
export function Section({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const styles = useStyles()
  const isWideWindow = useIsWideWindow()
  return (
    <View style={[styles.section, isWideWindow && styles.rounded]}>
      {!!title && <SectionHeading title={title} />}
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
    </View>
  )
}

export function SectionHeading({ title }: { title: string }): ReactElement {
  const styles = useStyles()
  return (
    <Heading variant="button" color="primary" style={styles.heading}>
      {title}
    </Heading>
  )
}

export function Separator(): ReactElement {
  const styles = useStyles()
  return <View style={styles.separator} />
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { backgroundColor: colors.surface },
  rounded: { borderRadius: BORDER_RADIUS, overflow: 'hidden' },
  heading: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  separator: { height: 1, marginHorizontal: SPACING.gutter, backgroundColor: colors.border },
}))
