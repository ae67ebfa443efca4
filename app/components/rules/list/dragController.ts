import type { FlashListRef } from '@shopify/flash-list'

import type { Rule } from '../../../../core/rules/rule'

import { type DragRange, findRowIndex, findTargetIndex, getAutoscrollVelocity, getGapTop } from './dragGeometry'

/** Limits the scroll distance after a slow frame. */
const MAX_FRAME_DURATION_MS = 100

export const DROP_DURATION_MS = 120

export interface RuleDrag extends DragRange {
  rule: Rule
  /** The list's data when the drag started. Showing it until the drop keeps the indexes valid during a sync. */
  rules: readonly Rule[]
  startY: number
  /** The distance from the top of the row to the pointer. */
  grabOffset: number
  viewportHeight: number
  /** True while the released row animates into the gap. */
  isDropped: boolean
}

interface DragControllerDependencies {
  list: FlashListRef<Rule>
  /** Relative to the list's viewport. */
  getPointerY(): number
  onChange(drag: RuleDrag | null): void
  onMove(ruleId: string, targetIndex: number): void
}

interface DragController {
  /** Picks up the row at `startY` in the viewport, if there is one. */
  startDrag(startY: number): void
  /** Ends the drag after `DROP_DURATION_MS`. Returns the pointer position that aligns the row with the gap. */
  dropRow(isCommitted: boolean): number | undefined
  endDrag(): void
}

/** Returns the top of the dragged row, which stays inside the viewport. */
export function getDraggedRowTop(
  { grabOffset, rowHeight, viewportHeight }: Pick<RuleDrag, 'grabOffset' | 'rowHeight' | 'viewportHeight'>,
  pointerY: number,
): number {
  'worklet'
  return Math.max(0, Math.min(pointerY - grabOffset, viewportHeight - rowHeight))
}

export function createDragController(dependencies: DragControllerDependencies): DragController {
  const { list, getPointerY, onChange, onMove } = dependencies
  let drag: RuleDrag | null = null
  let frameId = 0
  let dropTimeoutId: ReturnType<typeof setTimeout> | undefined
  // The list reports its offset a frame late, so autoscroll accumulates its own.
  let scrollOffset = 0

  function setDrag(nextDrag: RuleDrag | null): void {
    drag = nextDrag
    onChange(drag)
  }

  function getTargetIndex(currentDrag: RuleDrag, pointerY: number): number {
    return findTargetIndex(currentDrag, scrollOffset + getDraggedRowTop(currentDrag, pointerY), list.getLayout)
  }

  function autoscrollList(distance: number): void {
    const endOffset = list.getChildContainerDimensions().height - list.getWindowSize().height
    scrollOffset = Math.max(0, Math.min(scrollOffset + distance, Math.max(scrollOffset, endOffset)))
    list.scrollToOffset({ offset: scrollOffset, animated: false })
  }

  function scheduleFrame(previousTime?: number): void {
    frameId = requestAnimationFrame(time => {
      if (!drag) return
      const pointerY = getPointerY()
      const velocity = getAutoscrollVelocity(pointerY, drag.startY, drag.viewportHeight)
      if (velocity === 0) scrollOffset = list.getAbsoluteLastScrollOffset()
      else autoscrollList(velocity * Math.min(time - (previousTime ?? time), MAX_FRAME_DURATION_MS))
      const targetIndex = getTargetIndex(drag, pointerY)
      if (targetIndex !== drag.targetIndex) setDrag({ ...drag, targetIndex })
      scheduleFrame(time)
    })
  }

  function endDrag(): void {
    cancelAnimationFrame(frameId)
    clearTimeout(dropTimeoutId)
    setDrag(null)
  }

  return {
    startDrag(startY) {
      endDrag()
      scrollOffset = list.getAbsoluteLastScrollOffset()
      const rules = list.props.data ?? []
      const index = findRowIndex(scrollOffset + startY, list.getFirstVisibleIndex(), list.getLayout)
      const rule = rules[index]
      const layout = list.getLayout(index)
      if (!rule || !layout) return
      setDrag({
        rule,
        rules,
        sourceIndex: index,
        targetIndex: index,
        rowHeight: layout.height,
        startY,
        grabOffset: scrollOffset + startY - layout.y,
        viewportHeight: list.getWindowSize().height,
        isDropped: false,
      })
      scheduleFrame()
    },
    dropRow(isCommitted) {
      cancelAnimationFrame(frameId)
      if (!drag) return undefined
      const targetIndex = isCommitted ? getTargetIndex(drag, getPointerY()) : drag.sourceIndex
      const droppedDrag = { ...drag, targetIndex, isDropped: true }
      const finalPointerY = getGapTop(droppedDrag, list.getLayout) - scrollOffset + drag.grabOffset
      if (targetIndex !== drag.sourceIndex) onMove(drag.rule.id, targetIndex)
      setDrag(droppedDrag)
      dropTimeoutId = setTimeout(endDrag, DROP_DURATION_MS)
      return finalPointerY
    },
    endDrag,
  }
}
