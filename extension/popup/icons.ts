const CIRCLE = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18'

/** Stroked paths on a 24 × 24 grid. */
const ICON_PATHS = {
  check: `${CIRCLE}M8 12.5l3 3 5-6`,
  chevron: 'M7 10l5 5 5-5',
  close: 'M7 7l10 10M17 7 7 17',
  globe: `${CIRCLE}c-5 5-5 13 0 18 5-5 5-13 0-18M3 12h18`,
  lock: 'M5 10h14v11H5zM16 10V7a4 4 0 0 0-8 0M12 14.5v2',
  none: `${CIRCLE}M6 18 18 6`,
  phone: 'M7 2.5h10v19H7zM11 18h2',
  private: 'M2 12c5-8 15-8 20 0-5 8-15 8-20 0M4 3l16 18',
  redirect: 'M9 5 4 10l5 5M4 10h11a5 5 0 0 1 0 10h-3',
  reset: 'M4 4v5h5M4.5 9A8 8 0 1 1 4.5 15',
  rules: 'M3 6h10m4-2v4m0-2h4M3 12h4m0-2v4m4-2h10M3 18h6m4-2v4m0-2h8',
  tablet: 'M4.5 2.5h15v19h-15zM11 18h2',
  warning: 'M12 4 2.5 20h19zM12 10v4m0 3v.1',
}

export type IconName = keyof typeof ICON_PATHS

export function formatIconMarkup(name: IconName): string {
  return `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}"/></svg>`
}
