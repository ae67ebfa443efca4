/** Safari reports `<all_urls>` as not granted even when it is, so the manifest and every check use this pattern. */
export const ALL_WEBSITES = '*://*/*'
