const HORIZONTAL_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 }
const VERTICAL_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 }

/** Uses rendered positions, because the tiles wrap differently at large text sizes. */
function findVerticalNeighbour(tiles: HTMLElement[], origin: HTMLElement, step: number): HTMLElement | undefined {
  const { left, top } = origin.getBoundingClientRect()
  return tiles
    .map(tile => {
      const rect = tile.getBoundingClientRect()
      return {
        tile,
        rowDistance: (rect.top - top) * step,
        columnDistance: Math.max(rect.left - left, left - rect.right, 0),
      }
    })
    .filter(({ rowDistance }) => rowDistance > 1)
    .sort((first, second) => first.rowDistance - second.rowDistance || first.columnDistance - second.columnDistance)[0]
    ?.tile
}

/** Makes `tabStop` the grid's only tile in the Tab order. */
export function setTabStop(tiles: HTMLElement[], tabStop: HTMLElement | undefined): void {
  for (const tile of tiles) if (tile.tabIndex === 0) tile.tabIndex = -1
  if (tabStop) tabStop.tabIndex = 0
}

export function moveGridFocus(tiles: HTMLElement[], event: KeyboardEvent): void {
  const horizontalStep = HORIZONTAL_STEPS[event.key]
  const verticalStep = VERTICAL_STEPS[event.key]
  const origin = event.target as HTMLElement
  const index = tiles.indexOf(origin)
  let destination: HTMLElement | undefined
  if (index < 0) {
    if (origin === document.body && (horizontalStep || verticalStep))
      destination = tiles.find(tile => tile.tabIndex === 0)
  } else if (horizontalStep) destination = tiles[index + horizontalStep]
  else if (verticalStep) destination = findVerticalNeighbour(tiles, origin, verticalStep)
  if (!destination) return
  event.preventDefault()
  setTabStop(tiles, destination)
  destination.focus()
}
