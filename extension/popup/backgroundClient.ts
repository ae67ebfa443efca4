import type { PopupRequest, PopupResponse } from '../messages'

const STATE_TIMEOUT_MS = 5000

/** Safari recompiles every rule on each update, which takes seconds for a long list. */
const EDIT_TIMEOUT_MS = 20_000

/** Resolves to undefined when the background does not answer in time. */
export function sendRequest(request: PopupRequest): Promise<PopupResponse | undefined> {
  const timeoutMs = request.type === 'popup/getState' ? STATE_TIMEOUT_MS : EDIT_TIMEOUT_MS
  const response = browser.runtime.sendMessage<PopupRequest, PopupResponse | undefined>(request)
  const timeout = new Promise<undefined>(resolve => setTimeout(resolve, timeoutMs))
  return Promise.race([response.catch(() => undefined), timeout])
}
