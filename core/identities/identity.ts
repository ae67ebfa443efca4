import * as v from 'valibot'

import { TimestampSchema } from '../timestamps'

export const MAX_NAME_LENGTH = 60
export const MIN_USER_AGENT_LENGTH = 10
export const MAX_USER_AGENT_LENGTH = 1024

export const IdentitySchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  name: v.pipe(v.string(), v.nonEmpty()),
  uaString: v.pipe(
    v.string(),
    v.minLength(MIN_USER_AGENT_LENGTH),
    v.maxLength(MAX_USER_AGENT_LENGTH),
    v.regex(/^[!-~][ -~]*[!-~]$/),
  ),
  browser: v.picklist(['chrome', 'firefox', 'edge', 'safari', 'other']),
  os: v.picklist(['windows', 'macos', 'ios', 'ipados', 'android', 'other']),
  deviceClass: v.nullable(v.picklist(['desktop', 'tablet', 'phone'])),
  isPreset: v.boolean(),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
  deleted: v.boolean(),
})

export type Identity = v.InferOutput<typeof IdentitySchema>
export type BrowserFamily = Identity['browser']
export type OperatingSystem = Identity['os']
export type DeviceClass = NonNullable<Identity['deviceClass']>
