import { memo, type ReactElement, useCallback, useLayoutEffect, useRef } from 'react'
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { RuleRow, type RuleRowProps } from './RuleRow'
import { SwipeToDelete } from './SwipeToDelete'

export const SwipeableRuleRow = memo(function SwipeableRuleRow(props: RuleRowProps): ReactElement {
  const { rule, onEdit, onToggle, onShowActions, onAction } = props
  const swipeableRef = useRef<SwipeableMethods>(null)
  const isSwipingRef = useRef(false)
  const ruleRef = useRef(rule)
  const startSwipe = useCallback(() => (isSwipingRef.current = true), [])
  const endSwipe = useCallback(() => (isSwipingRef.current = false), [])
  const deleteRule = useCallback(() => {
    // Recycling ends a swipe, whose callback can still arrive from the UI thread afterwards.
    if (isSwipingRef.current) onAction(ruleRef.current, 'delete')
  }, [onAction])

  useLayoutEffect(() => {
    const isRecycled = rule.id !== ruleRef.current.id
    ruleRef.current = rule
    if (!isRecycled || !isSwipingRef.current) return
    swipeableRef.current?.reset()
    endSwipe()
  }, [endSwipe, rule])

  // A control moves with the pointer during a swipe, so releasing the mouse button also presses it.
  function pressUnlessSwiping(onPress: RuleRowProps['onEdit']): void {
    if (!isSwipingRef.current) onPress(rule)
  }

  return (
    <SwipeToDelete ref={swipeableRef} onStart={startSwipe} onCancel={endSwipe} onDelete={deleteRule}>
      <RuleRow
        {...props}
        onEdit={() => pressUnlessSwiping(onEdit)}
        onToggle={() => pressUnlessSwiping(onToggle)}
        onShowActions={() => pressUnlessSwiping(onShowActions)}
      />
    </SwipeToDelete>
  )
})
