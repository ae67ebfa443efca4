import * as v from 'valibot'

import { PRIMARY_DEVICE_ID, SERVER_ORIGIN } from '../addresses'

const STORAGE_KEY = 'siteguise-dev-options'

const DevOptionsSchema = v.object({
  server: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^http:\/\/(?:localhost|127\.0\.0\.1):\d+$/, 'Query parameter "server" must be a loopback http origin'),
    ),
    SERVER_ORIGIN,
  ),
  device: v.optional(
    v.pipe(v.string(), v.regex(/^[\w-]+$/, 'Query parameter "device" must contain only letters, digits, "_" and "-"')),
    PRIMARY_DEVICE_ID,
  ),
  kind: v.optional(
    v.picklist(['iphone', 'ipad', 'mac'], 'Query parameter "kind" must be iphone, ipad or mac'),
    'iphone',
  ),
})

/** The query parameters of the dev app: the dev server's origin, the simulated device's id and its kind. */
export type DevOptions = v.InferOutput<typeof DevOptionsSchema>

/** Navigation rewrites the URL, so the options persist in `sessionStorage`, which is separate for each tab. */
export function loadDevOptions(): DevOptions {
  const options = v.parse(DevOptionsSchema, {
    ...Object.fromEntries(new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '')),
    ...Object.fromEntries(new URLSearchParams(location.search)),
  })
  sessionStorage.setItem(STORAGE_KEY, new URLSearchParams(options).toString())
  return options
}
