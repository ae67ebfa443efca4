import { createContext, type ReactElement, type ReactNode, type Ref, use, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { createThemedStyles } from '../../../hooks/useTheme'
import { SPACING } from '../../../theme'
import { Icon } from '../../icons/Icon'
import { Text } from '../../texts/Text'

const DELETE_THRESHOLD = 96
// A swipe to the right belongs to the navigator's back gesture.
const UNREACHABLE_OFFSET = 10_000
const SPRING_CONFIG = { mass: 1, stiffness: 900, damping: 60, energyThreshold: 1e-4 }

const ChildrenContext = createContext<ReactNode>(null)

interface SwipeToDeleteProps {
  ref: Ref<SwipeableMethods>
  onStart(): void
  onCancel(): void
  onDelete(): void
  children: ReactNode
}

/** `children` pass through a context, so that with stable callbacks recycling a row does not render Swipeable again. */
export function SwipeToDelete({ ref, onStart, onCancel, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const swipeable = useMemo(
    () => (
      <Swipeable
        ref={ref}
        enableTrackpadTwoFingerGesture
        animationOptions={SPRING_CONFIG}
        dragOffsetFromLeftEdge={UNREACHABLE_OFFSET}
        overshootRight={false}
        rightThreshold={DELETE_THRESHOLD}
        renderRightActions={renderDeleteIndicator}
        onSwipeableOpenStartDrag={onStart}
        onSwipeableClose={onCancel}
        onSwipeableOpen={onDelete}>
        <ContextChildren />
      </Swipeable>
    ),
    [onCancel, onDelete, onStart, ref],
  )
  return <ChildrenContext value={children}>{swipeable}</ChildrenContext>
}

function ContextChildren(): ReactNode {
  return use(ChildrenContext)
}

function renderDeleteIndicator(): ReactElement {
  return <DeleteIndicator />
}

function DeleteIndicator(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.indicator}>
      <Icon name="delete" color="surface" size={22} />
      <Text variant="label" color="surface">
        {t('common.delete')}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingRight: SPACING.gutter,
    backgroundColor: colors.error,
  },
}))
