import { type BrowserContextOptions, chromium } from '@playwright/test'

import { findChromium, getChromiumArguments, REAL_USER_AGENT } from '../../dev/chromium'

/** Sends the test hosts to the loopback server and makes every other host unreachable. */
const HOST_RULES = ['*.test', '*.test.', 'localhost', '127.0.0.1', '::1']
  .map(host => `MAP ${host} 127.0.0.1`)
  .concat('MAP * ~NOTFOUND')

/** With a null `extensionDirectory` the browser has no extension. An empty `profileDirectory` is temporary. */
export function launchChromium(
  profileDirectory: string,
  extensionDirectory: string | null,
  { userAgent = REAL_USER_AGENT, ...contextOptions }: BrowserContextOptions = {},
) {
  return chromium.launchPersistentContext(profileDirectory, {
    ...contextOptions,
    executablePath: findChromium(),
    ignoreDefaultArgs: ['--disable-extensions'],
    args: [
      ...getChromiumArguments(extensionDirectory, userAgent),
      `--host-resolver-rules=${HOST_RULES.join(', ')}`,
      '--remote-debugging-port=0',
      '--screen-info={1600x1200}',
    ],
  })
}
