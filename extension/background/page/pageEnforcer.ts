import { type Policy, resolveIdentity } from '../../../core/rules/policy'
import type { BrowserApi } from '../../browserApi'
import { type FrameResolution, VERIFY_MESSAGE_TYPE } from '../../content/resolverProtocol'

import { compileRegistrations } from './compileRegistrations'
import { injectIdentity } from './injectIdentity'
import { installRegistrations } from './installRegistrations'
import { type FrameLocation, resolveFrame } from './resolveFrame'

export interface PageEnforcer {
  /** Registers the content scripts for `policy`. Calls must not overlap. Rejects when the browser refuses. */
  install(policy: Policy): Promise<void>
}

/**
 * Enforces the policy on `navigator` and the layout. Registered scripts act before a page's first script, and an
 * asynchronous fallback serves the frames that they miss or resolve wrongly. Call this synchronously at background
 * start, since only listeners added then can wake the background.
 */
export function createPageEnforcer(browser: BrowserApi, getPolicy: () => Promise<Policy>): PageEnforcer {
  /** Null while the state of the registrations is unknown. */
  let registeredPolicy: Policy | null = null

  async function coverFrame(frame: FrameLocation & { documentId: string }): Promise<void> {
    const policyAtCommit = registeredPolicy
    const policy = await getPolicy()
    if (policy.rules.length === 0 && !policy.defaultIdentity) return
    const { target, identity } = (await resolveFrame(browser, policy, frame)) ?? {}
    // A frame that should have no identity needs no script: a resolver that applied one asks for verification.
    if (!target || !identity) return
    if (policyAtCommit && resolveIdentity(policyAtCommit, target)?.uaString === identity.uaString) return
    // A frame id would also address the next document in that frame, which may belong to another site.
    await injectIdentity(browser.scripting, { tabId: frame.tabId, documentIds: [frame.documentId] }, identity)
  }

  async function resolveSender({ tab, frameId, url }: chrome.runtime.MessageSender): Promise<FrameResolution | null> {
    if (tab?.id === undefined || frameId === undefined || !url) return null
    const frame = await resolveFrame(browser, await getPolicy(), { tabId: tab.id, frameId, url })
    return frame && { identity: frame.identity }
  }

  // Both operations reject when the frame is gone or website access is missing, and neither case has a remedy.
  browser.webNavigation.onCommitted.addListener(frame => void coverFrame(frame).catch(() => null))
  browser.runtime.onMessage.addListener((message: { type?: unknown } | null, sender, sendResponse) => {
    if (message?.type !== VERIFY_MESSAGE_TYPE) return undefined
    resolveSender(sender).then(sendResponse, () => sendResponse(null))
    return true
  })

  return {
    async install(policy) {
      const compiled = compileRegistrations(policy)
      registeredPolicy = null
      await installRegistrations(browser.scripting, compiled.registrations)
      registeredPolicy = compiled.registeredPolicy
    },
  }
}
