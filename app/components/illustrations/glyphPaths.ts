export const GLYPH_GRID_SIZE = 24

/** Stroked outlines. */
export const GLYPH_PATHS = {
  back: 'm15 5-7 7 7 7',
  check: 'm5 13 5 5 9-11',
  desktop: 'M3 4h18v12H3ZM12 16v4M8 20h8',
  extension: 'M4 7h5V6a2.5 2.5 0 0 1 5 0v1h4v4h1a2.5 2.5 0 0 1 0 5h-1v4H4v-4h1a2.5 2.5 0 0 0 0-5H4Z',
  forward: 'm9 5 7 7-7 7',
  globe: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18ZM3 12h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18Z',
  laptop: 'M5 5h14v11H5ZM2 19h20',
  lock: 'M5 11h14v9H5ZM8 11V8a4 4 0 0 1 8 0v3',
  more: 'M5 12h1M11.5 12h1M18 12h1',
  noChange: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18ZM18 6 6 18',
  pageMenu: 'M5 4h14v8H5ZM5 16h14M5 20h9',
  phone: 'M9 2h6a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H9a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2ZM11 18h2',
  reload: 'M19 14a7 7 0 1 1-7-7h4M13 3l4 4-4 4',
  sliders: 'M4 7h16M4 17h16M9 4v6M15 14v6',
  tablet: 'M6 2h12a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2ZM11 18h2',
}

export type GlyphName = keyof typeof GLYPH_PATHS
