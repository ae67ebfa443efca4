import { Hono } from 'hono'
import * as v from 'valibot'

import { CLOUD_KIT_EVENT_NAMES, type CloudKitResult } from '../../core/sync/cloudKitModule'

import { createCloudSuccess } from './cloudKitResults'
import { CONTROLS_PATH, renderControlsPage, ZONE_ACTIONS } from './controlsPage'
import { CLOUD_MODES, type CloudMode, createFakeCloud, type FakeCloud } from './fakeCloud'
import { createFakeCloudKitModule } from './fakeCloudKitModule'

const NamesSchema = v.array(v.string())
const SaveSchema = v.object({
  recordName: v.string(),
  payload: v.string(),
  recordVersion: v.string(),
  systemFields: v.optional(v.string()),
})

const CallSchema = v.variant('method', [
  v.object({ method: v.picklist(['fetchUserRecordName', 'saveZone', 'saveSubscription']) }),
  v.object({ method: v.literal('fetchRecords'), args: v.tuple([NamesSchema]) }),
  v.object({ method: v.literal('modifyRecords'), args: v.tuple([v.array(SaveSchema), NamesSchema]) }),
  v.object({ method: v.literal('fetchZoneChanges'), args: v.tuple([v.nullable(v.string())]) }),
  v.object({ method: v.literal('countEvents'), args: v.tuple([v.picklist(CLOUD_KIT_EVENT_NAMES)]) }),
])

const DeviceSettingsSchema = v.object({
  mode: v.exactOptional(v.picklist(Object.keys(CLOUD_MODES) as CloudMode[])),
  accountId: v.exactOptional(v.pipe(v.string(), v.regex(/^[\w-]+$/))),
})

const ZoneActionSchema = v.object({ action: v.picklist(ZONE_ACTIONS.map(({ action }) => action)) })

type CallHandler = (call: v.InferOutput<typeof CallSchema>) => Promise<CloudKitResult<unknown>>

function createCallHandler(cloud: FakeCloud, deviceId: string): CallHandler {
  const cloudKit = createFakeCloudKitModule(cloud, deviceId)
  const eventCounts = { onRemoteChange: 0, onAccountChange: 0 }
  for (const eventName of CLOUD_KIT_EVENT_NAMES) cloudKit.addListener(eventName, () => eventCounts[eventName]++)

  return async call => {
    switch (call.method) {
      case 'fetchRecords':
        return cloudKit.fetchRecords(...call.args)
      case 'modifyRecords':
        return cloudKit.modifyRecords(...call.args)
      case 'fetchZoneChanges':
        return cloudKit.fetchZoneChanges(...call.args)
      case 'countEvents':
        return createCloudSuccess(eventCounts[call.args[0]])
      default:
        return cloudKit[call.method]()
    }
  }
}

/** Serves one fake CloudKit and its controls. Mount the routes at `/cloud`. */
export function createCloudRoutes(): Hono {
  const cloud = createFakeCloud()
  const handlersByDeviceId = new Map<string, CallHandler>()

  return new Hono()
    .onError((error, context) => context.text(error.message, v.isValiError(error) ? 400 : 500))
    .get('/controls', context => context.html(renderControlsPage(cloud, [...handlersByDeviceId.keys()])))
    .post('/devices/:deviceId{[\\w-]+}/calls', async context => {
      const call = v.parse(v.pipe(v.string(), v.parseJson(), CallSchema), await context.req.text())
      const deviceId = context.req.param('deviceId')
      const handleCall = handlersByDeviceId.get(deviceId) ?? createCallHandler(cloud, deviceId)
      handlersByDeviceId.set(deviceId, handleCall)
      return Response.json(await handleCall(call))
    })
    .post('/devices/:deviceId{[\\w-]+}/settings', async context => {
      cloud.configureDevice(context.req.param('deviceId'), v.parse(DeviceSettingsSchema, await context.req.parseBody()))
      return context.redirect(CONTROLS_PATH, 303)
    })
    .post('/accounts/:accountId{[\\w-]+}/zone', async context => {
      const { action } = v.parse(ZoneActionSchema, await context.req.parseBody())
      const accountId = context.req.param('accountId')
      const zone = cloud.getZone(accountId)
      if (action !== 'changeTokenExpired') cloud.deleteZone(accountId, action)
      else if (typeof zone !== 'string') zone.expireTokens()
      return context.redirect(CONTROLS_PATH, 303)
    })
}
