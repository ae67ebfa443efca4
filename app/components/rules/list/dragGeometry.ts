/** A row's vertical extent in the list's content. */
export interface RowLayout {
  y: number
  height: number
}

/** Returns undefined for an index outside the list. */
export type GetRowLayout = (index: number) => RowLayout | undefined

export interface DragRange {
  sourceIndex: number
  /** The index of the dragged row if it were dropped now. */
  targetIndex: number
  /** The height of the dragged row, and so of the gap. */
  rowHeight: number
}

const AUTOSCROLL_EDGE_HEIGHT = 80
const MAX_AUTOSCROLL_POINTS_PER_MS = 1.6

/** Searches downwards from `startIndex`. Returns -1 when no row contains `y`. */
export function findRowIndex(y: number, startIndex: number, getLayout: GetRowLayout): number {
  for (let index = startIndex; ; index++) {
    const layout = getLayout(index)
    if (!layout || y < layout.y) return -1
    if (y < layout.y + layout.height) return index
  }
}

/** Returns the content offset of the gap, or Infinity when `targetIndex` is outside the list. */
export function getGapTop({ sourceIndex, targetIndex, rowHeight }: DragRange, getLayout: GetRowLayout): number {
  const layout = getLayout(targetIndex)
  if (!layout) return Infinity
  return targetIndex > sourceIndex ? layout.y + layout.height - rowHeight : layout.y
}

/** Returns the target index whose gap is nearest to `rowTop`, the content offset of the dragged row. */
export function findTargetIndex(range: DragRange, rowTop: number, getLayout: GetRowLayout): number {
  const getDistance = (targetIndex: number): number =>
    Math.abs(getGapTop({ ...range, targetIndex }, getLayout) - rowTop)
  let index = range.targetIndex
  while (getDistance(index + 1) < getDistance(index)) index++
  while (getDistance(index - 1) < getDistance(index)) index--
  return index
}

/** Returns the translation of the row at `index` that moves the gap from the source to the target. */
export function getRowShift({ sourceIndex, targetIndex, rowHeight }: DragRange, index: number): number {
  if (index > sourceIndex && index <= targetIndex) return -rowHeight
  if (index < sourceIndex && index >= targetIndex) return rowHeight
  return 0
}

/**
 * Returns points per millisecond, negative for upwards. An edge counts only when the pointer has moved towards it from
 * `startY`, so that picking up a row beside an edge does not scroll.
 */
export function getAutoscrollVelocity(pointerY: number, startY: number, viewportHeight: number): number {
  const direction = Math.sign(pointerY - startY)
  const edgeDistance = direction < 0 ? pointerY : viewportHeight - pointerY
  const edgeHeight = Math.min(AUTOSCROLL_EDGE_HEIGHT, viewportHeight / 4)
  if (edgeDistance >= edgeHeight) return 0
  return direction * MAX_AUTOSCROLL_POINTS_PER_MS * Math.min(1, 1 - edgeDistance / edgeHeight) ** 2
}
