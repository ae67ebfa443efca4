// Entry point in the ISOLATED world. It selects this frame's identity and passes only that to the MAIN world.

import type { PageIdentity } from '../../core/identities/pageIdentity'
import { toMatchTarget } from '../../core/rules/matcher'

import { findCreatorWindow } from './blankFrames'
import { enforceDesktopViewport, getDesktopScreenSize } from './desktopLayout'
import { isAtDocumentStart, observeRecords } from './observeRecords'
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

/** The records may be stale or incomplete, and they do not depend on the top page. */
async function verifyIdentity(): Promise<void> {
  const resolution = await chrome.runtime
    .sendMessage<unknown, FrameResolution | null>({ type: VERIFY_MESSAGE_TYPE })
    // Without a background, the result from the records stands.
    .catch(() => null)
  if (resolution) applyIdentity(resolution.identity)
}

function applyRecords(text: string, isFinal: boolean): void {
  const { records, hasCorruptLine } = decodeRecords(text)
  const target = toMatchTarget(location.href)
  const identity = selectIdentity(records, target)
  applyIdentity(identity ?? null)
  const isUnmatchedWebPage = identity === undefined && target !== null && !hasCorruptLine
  if (isFinal && !isUnmatchedWebPage) void verifyIdentity()
}

function startResolver(): void {
  // Safari also runs a new registration in open pages, which must keep the identity that they were loaded with.
  const acceptsRecords = isAtDocumentStart() && !findCreatorWindow()
  const stopObserving = acceptsRecords ? observeRecords(applyRecords) : null
  document.siteguiseApplyIdentity = identity => {
    stopObserving?.()
    return applyIdentity(identity)
  }
}

if (!document.siteguiseApplyIdentity) startResolver()
