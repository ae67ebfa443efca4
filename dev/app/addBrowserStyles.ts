/**
 * On iOS a covered screen keeps its layout. In a browser the navigator gives it `display: none`, so its list would
 * measure every row as empty, render all of them and lose its scroll position.
 */
const COVERED_SCREEN_STYLES = `
  [style*='display: none']:has(> [aria-hidden='true']) { display: flex !important }
  [style*='display: none'] > [aria-hidden='true'] { visibility: hidden !important }
`

/** A browser would otherwise cancel a touch on a rule's drag handle in order to scroll. */
const DRAG_HANDLE_STYLES = `[data-testid='rule-row'] [role='button']:first-child { touch-action: none }`

export function addBrowserStyles(): void {
  const styleSheet = new CSSStyleSheet()
  styleSheet.replaceSync(COVERED_SCREEN_STYLES + DRAG_HANDLE_STYLES)
  document.adoptedStyleSheets.push(styleSheet)
}
