// Entry point in the ISOLATED world. It selects this frame's identity and passes only that to the MAIN world.

import type { PageIdentity } from '../../core/identities/pageIdentity'
import { toMatchTarget } from '../../core/rules/matcher'

import { findCreatorWindow } from './blankFrames'
import { enforceDesktopViewport, getDesktopScreenSize } from './desktopLayout'
import { dispatchSettings, type OverrideSettings } from './overrideEvents'
import { decodeRecords } from './records'
import { type FrameResolution, VERIFY_MESSAGE_TYPE } from './resolverProtocol'
import { selectIdentity } from './selectIdentity'

let restoreViewport: (() => void) | undefined

function applyIdentity(identity: PageIdentity | null): boolean {
  const settings: OverrideSettings | null = identity && { identity, screenSize: getDesktopScreenSize(identity) }
  if (settings?.screenSize && window === top) {
    restoreViewport ??= enforceDesktopViewport()
  } else {
    restoreViewport?.()
    restoreViewport = undefined
  }
  return dispatchSettings(window, JSON.stringify(settings))
}

/** Returns whether the result needs verification. A web page that no record applies to sends no message. */
function applyRecords(): boolean {
  const { records, hasCorruptLine } = decodeRecords(document.siteguiseText?.join('') ?? '')
  const target = toMatchTarget(location.href)
  const identity = selectIdentity(records, target)
  applyIdentity(identity ?? null)
  return identity !== undefined || hasCorruptLine || !target
}

/** The records may be stale or incomplete, and they do not depend on the top page. */
async function verifyIdentity(): Promise<void> {
  const resolution = await chrome.runtime
    .sendMessage<unknown, FrameResolution | null>({ type: VERIFY_MESSAGE_TYPE })
    // Without a background, the result from the records stands.
    .catch(() => null)
  if (resolution) applyIdentity(resolution.identity)
}

function isAtDocumentStart(): boolean {
  return document.readyState === 'loading' && !document.head
}

function startResolver(): void {
  // Registrations run in no defined order, but all of them run before the parser inserts the head. The parser delivers
  // mutation records before it executes a script, so this observer sees every record and still precedes the page.
  const parserObserver = new MutationObserver(() => {
    // Another extension can modify the document between two registrations.
    if (isAtDocumentStart() && document.contentType === 'text/html') return
    parserObserver.disconnect()
    if (applyRecords()) void verifyIdentity()
  })
  // Safari also runs a new registration in open pages, which must keep the identity that they were loaded with.
  if (isAtDocumentStart() && !findCreatorWindow()) parserObserver.observe(document, { childList: true, subtree: true })

  document.siteguiseApplyIdentity = identity => {
    parserObserver.disconnect()
    return applyIdentity(identity)
  }
}

if (!document.siteguiseApplyIdentity) startResolver()
