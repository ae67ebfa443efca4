import type { PageIdentity } from '../../../core/identities/pageIdentity'
import type { BrowserApi } from '../../browserApi'
import { OVERRIDE_PATH, RESOLVER_PATH } from '../../content/contentFiles'

/** The browser serializes this function into the ISOLATED world, so it cannot refer to this module. */
function callResolver(identity: PageIdentity): boolean {
  return document.siteguiseApplyIdentity?.(identity) ?? false
}

/** Applies `identity` to a loaded document, whether or not the content scripts are already in it. */
export async function injectIdentity(
  scripting: BrowserApi['scripting'],
  target: chrome.scripting.InjectionTarget,
  identity: PageIdentity,
): Promise<void> {
  const options = { target, injectImmediately: true }

  async function applyIdentity(): Promise<boolean> {
    const [injection] = await scripting.executeScript({ ...options, func: callResolver, args: [identity] })
    return injection?.result === true
  }

  // The page's scripts are already running, so the calls are concurrent. The last is repeated if it ran out of order.
  const [, , isApplied] = await Promise.all([
    scripting.executeScript({ ...options, files: [OVERRIDE_PATH], world: 'MAIN' }),
    scripting.executeScript({ ...options, files: [RESOLVER_PATH] }),
    applyIdentity(),
  ])
  if (!isApplied) await applyIdentity()
}
