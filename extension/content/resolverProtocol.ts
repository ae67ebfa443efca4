import type { PageIdentity } from '../../core/identities/pageIdentity'

declare global {
  /**
   * These properties exist only on the ISOLATED world's wrapper, which the page cannot reach. They are not on `window`
   * because a frame's initial blank document shares its window with the first same-origin document.
   */
  interface Document {
    /** The output of the marker and symbol files, in execution order. */
    siteguiseText?: string[]
    /** Defined by the resolver. Returns false when the override is not yet in the MAIN world. */
    siteguiseApplyIdentity?: (identity: PageIdentity | null) => boolean
  }
}

/** The `type` of the runtime message by which a resolver has its result verified. The message has no other field. */
export const VERIFY_MESSAGE_TYPE = 'page/verify'

/** The background's result for one frame. A null `identity` means "no change". */
export interface FrameResolution {
  identity: PageIdentity | null
}
