import type { PageIdentity } from '../../core/identities/pageIdentity'

import type { ScreenSize } from './overrideEvents'

const DESKTOP_WIDTH = 1280
const DESKTOP_VIEWPORT = `width=${DESKTOP_WIDTH}`
/** Between the shorter screen side of the largest iPhone and that of the smallest iPad, in CSS pixels. */
const MAX_PHONE_WIDTH = 600
/** A page that restores its meta tag from a MutationObserver would otherwise never leave the microtask queue. */
const MAX_REWRITES_PER_TASK = 10

/** Returns the screen size that a desktop identity reports on a phone, and null in every other case. */
export function getDesktopScreenSize({ deviceClass }: PageIdentity): ScreenSize | null {
  if (deviceClass !== 'desktop' || navigator.maxTouchPoints === 0) return null
  const shortSide = Math.min(screen.width, screen.height)
  const longSide = Math.max(screen.width, screen.height)
  if (shortSide > MAX_PHONE_WIDTH) return null
  return { width: DESKTOP_WIDTH, height: Math.round((DESKTOP_WIDTH * longSide) / shortSide) }
}

/** Keeps every viewport meta tag at the desktop width. Returns a function that restores the page's own values. */
export function enforceDesktopViewport(): () => void {
  const metaElements = document.getElementsByTagName('meta')
  const originalContents = new Map<HTMLMetaElement, string>()
  const addedMeta = Object.assign(document.createElement('meta'), { name: 'viewport', content: DESKTOP_VIEWPORT })
  let rewriteCount = 0

  function rewriteViewport(): void {
    const viewportMetas = [...metaElements].filter(meta => meta.name.toLowerCase() === 'viewport')
    const differingMetas = viewportMetas.filter(meta => meta.content !== DESKTOP_VIEWPORT)
    // Without a tag, a phone uses a 980 px viewport. The head is complete once the body exists.
    const isTagMissing = viewportMetas.length === 0 && document.body !== null
    if ((differingMetas.length === 0 && !isTagMissing) || rewriteCount === MAX_REWRITES_PER_TASK) return
    if (rewriteCount++ === 0) setTimeout(() => (rewriteCount = 0))
    // The engine obeys the tag that changed last, so a separate tag overrides one that the page keeps restoring.
    if (isTagMissing || rewriteCount === MAX_REWRITES_PER_TASK) {
      document.head?.append(addedMeta)
      return
    }
    for (const meta of differingMetas) {
      originalContents.set(meta, meta.content)
      meta.content = DESKTOP_VIEWPORT
    }
  }

  const observer = new MutationObserver(rewriteViewport)
  observer.observe(document, { childList: true, subtree: true, attributeFilter: ['name', 'content'] })
  rewriteViewport()

  return () => {
    observer.disconnect()
    addedMeta.remove()
    for (const [meta, content] of originalContents) meta.content = content
  }
}
