import pTimeout from 'p-timeout'

import { createMessageContainer, type SharedContainer } from '../../core/storage/sharedContainer'
import type { BrowserApi } from '../browserApi'

/** Safari ignores the application id and always delivers to the extension's own handler. */
const APPLICATION_ID = 'application.id'

/** A cold start of the handler takes seconds. Every request is idempotent, so the refresher retries after a timeout. */
const MESSAGE_TIMEOUT_MS = 15_000

export function createNativeContainer(runtime: Pick<BrowserApi['runtime'], 'sendNativeMessage'>): SharedContainer {
  return createMessageContainer(async request => {
    const reply = runtime.sendNativeMessage(APPLICATION_ID, { request }) as Promise<{ response: string }>
    return (await pTimeout(reply, { milliseconds: MESSAGE_TIMEOUT_MS })).response
  })
}
