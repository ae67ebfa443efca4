import { toPageIdentity } from '../../../core/identities/pageIdentity'
import { findFirstMatch, type MatchTarget, toMatchTarget } from '../../../core/rules/matcher'
import { type Policy, resolveIdentity } from '../../../core/rules/policy'
import type { BrowserApi } from '../../browserApi'
import type { FrameResolution } from '../../content/resolverProtocol'

const TOP_FRAME_ID = 0
const INHERITING_URL = /^(?:about|blob|data):/

export interface FrameLocation {
  tabId: number
  frameId: number
  url: string
}

export interface ResolvedFrame extends FrameResolution {
  /** The frame's URL, or for a blank frame that of its nearest ancestor with a web URL. */
  target: MatchTarget
}

/** Returns the URLs of a frame's ancestors, from its parent to the top page. */
async function listAncestorUrls(browser: BrowserApi, { tabId, frameId }: FrameLocation): Promise<string[]> {
  if (frameId === TOP_FRAME_ID) return []
  const frames = await browser.webNavigation.getAllFrames({ tabId })
  const framesById = new Map(frames?.map(frame => [frame.frameId, frame]))
  const urls: string[] = []
  for (let frame = framesById.get(frameId); frame; frame = framesById.get(frame.parentFrameId)) urls.push(frame.url)
  return urls.slice(1)
}

/** Returns null for a frame that belongs to no website. */
export async function resolveFrame(
  browser: BrowserApi,
  policy: Policy,
  frame: FrameLocation,
): Promise<ResolvedFrame | null> {
  const ownTarget = toMatchTarget(frame.url)
  const hasOwnRule = ownTarget && findFirstMatch(policy.rules, ownTarget)
  const ancestorTargets = hasOwnRule ? [] : (await listAncestorUrls(browser, frame)).map(toMatchTarget)
  const target = INHERITING_URL.test(frame.url) ? ancestorTargets.find(Boolean) : ownTarget
  if (!target) return null
  const identity = resolveIdentity(policy, target, ancestorTargets.at(-1))
  return { target, identity: identity && toPageIdentity(identity) }
}
