export type FrameWindow = Window & typeof globalThis

/** A cross-origin window has a null prototype. Unlike a property read, this test neither throws nor logs. */
function isSameOrigin(view: Window | null | undefined): view is FrameWindow {
  return Boolean(view && Object.getPrototypeOf(view))
}

/** Whether `view` is an accessible frame without a web URL: about:blank, about:srcdoc or blob:. */
export function isBlankFrame(view: Window | null | undefined): view is FrameWindow {
  return isSameOrigin(view) && !view.location.protocol.startsWith('http')
}

/** Returns the same-origin window whose identity this frame inherits, if this is a blank frame. */
export function findCreatorWindow(): Window | null {
  const creator: Window | null = parent === window ? opener : parent
  return isBlankFrame(window) && isSameOrigin(creator) ? creator : null
}
