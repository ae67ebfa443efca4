import type { PopupRequest, PopupResponse } from '../messages'

const STATE_TIMEOUT_MS = 5000
const STATE_RETRY_COUNT = 5
const RETRY_DELAY_MS = 100

/** Safari recompiles every rule on each update, which takes seconds for a long list. */
const EDIT_TIMEOUT_MS = 20_000

function waitForDelay(delayMs: number): Promise<undefined> {
  return new Promise(resolve => setTimeout(resolve, delayMs))
}

/** A message is lost when the browser unloads the background before it answers. The next message starts it again. */
async function sendMessage(request: PopupRequest, retryCount: number): Promise<PopupResponse | undefined> {
  const response = await browser.runtime
    .sendMessage<PopupRequest, PopupResponse | undefined>(request)
    .catch(() => undefined)
  if (response || retryCount === 0) return response
  await waitForDelay(RETRY_DELAY_MS)
  return sendMessage(request, retryCount - 1)
}

/** Resolves to undefined when the background does not answer in time. An edit is not resent, since it may have run. */
export function sendRequest(request: PopupRequest): Promise<PopupResponse | undefined> {
  return Promise.race(
    request.type === 'popup/getState'
      ? [sendMessage(request, STATE_RETRY_COUNT), waitForDelay(STATE_TIMEOUT_MS)]
      : [sendMessage(request, 0), waitForDelay(EDIT_TIMEOUT_MS)],
  )
}
