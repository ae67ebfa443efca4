import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useMemo, useState } from 'react'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Rule } from '../../../core/rules/rule'
import { createDragController, DROP_DURATION_MS, type RuleDrag } from '../../components/rules/list/dragController'
import { HANDLE_WIDTH } from '../../components/rules/list/RuleRow'
import { useAppStore } from '../../store/useAppStore'

/** Less than the scroll view's threshold, so that the drag activates first. */
const ACTIVATION_DISTANCE = 4

interface RuleDragState {
  /** Attach to the list's container. A gesture on a row would end when its cell is recycled. */
  gesture: PanGesture
  drag: RuleDrag | null
  /** Relative to the list's container. */
  pointerY: SharedValue<number>
}

export function useRuleDrag(list: FlashListRef<Rule> | null, isEnabled: boolean): RuleDragState {
  const moveRule = useAppStore(state => state.moveRule)
  const [drag, setDrag] = useState<RuleDrag | null>(null)
  const pointerY = useSharedValue(0)
  const startY = useSharedValue(0)
  const controller = useMemo(
    () =>
      list && createDragController({ list, getPointerY: () => pointerY.get(), onChange: setDrag, onMove: moveRule }),
    [list, moveRule, pointerY],
  )
  useEffect(() => controller?.endDrag, [controller])

  const gesture = useMemo(() => {
    const startDrag = (y: number): void => controller?.startDrag(y)

    function dropRow(isCommitted: boolean): void {
      const finalPointerY = controller?.dropRow(isCommitted)
      if (finalPointerY !== undefined) pointerY.set(withTiming(finalPointerY, { duration: DROP_DURATION_MS }))
    }

    return Gesture.Pan()
      .withTestId('rule-drag')
      .enabled(isEnabled)
      .maxPointers(1)
      .hitSlop({ left: 0, width: HANDLE_WIDTH })
      .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onBegin(({ y }) => startY.set(y))
      .onStart(({ y }) => {
        pointerY.set(y)
        scheduleOnRN(startDrag, startY.get())
      })
      .onUpdate(({ y }) => pointerY.set(y))
      .onEnd((_event, isCompleted) => scheduleOnRN(dropRow, isCompleted))
  }, [controller, isEnabled, pointerY, startY])

  return { gesture, drag, pointerY }
}
