/**
 * On iOS a covered screen keeps its layout. In a browser the navigator gives it `display: none`, so its list would
 * measure every row as empty, render all of them and lose its scroll position.
 */
export function keepCoveredScreenLayout(): void {
  const styleSheet = new CSSStyleSheet()
  styleSheet.replaceSync(`
    [style*='display: none']:has(> [aria-hidden='true']) { display: flex !important }
    [style*='display: none'] > [aria-hidden='true'] { visibility: hidden !important }
  `)
  document.adoptedStyleSheets.push(styleSheet)
}
