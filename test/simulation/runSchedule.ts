import { isDeepStrictEqual } from 'node:util'

import { mergeIncomingRecords } from '../../core/edits/applyRecords'
import { setSyncEnabled } from '../../core/edits/settingsEdits'
import { createRule } from '../../core/rules/rule'
import type { RecordSet } from '../../core/storage/mergeRecords'
import { isRule, listRecords } from '../../core/storage/recordKeys'
import { DAY_MS } from '../../core/timestamps'
import { CLOUD_MODES, type CloudMode, createFakeCloud, DEFAULT_ACCOUNT_ID } from '../../dev/cloud/fakeCloud'
import { BASE_TIMESTAMP } from '../support/records'

import { type ActionContext, PATTERNS, selectItem } from './actionContext'
import { APP_ACTIONS } from './appActions'
import { POPUP_ACTIONS } from './popupActions'
import type { Action, ActionType, Schedule } from './schedule'
import { createDevice, type SimulatedDevice } from './simulatedDevice'
import { createWriteHistory, type WriteHistory } from './writeHistory'

const MAX_SETTLE_ROUNDS = 10
const FAULT_MODES = (Object.keys(CLOUD_MODES) as CloudMode[]).filter(mode => mode !== 'slow')

const ACTIONS: Record<ActionType, (context: ActionContext) => unknown> = {
  ...APP_ACTIONS,
  ...POPUP_ACTIONS,
  refreshExtension: ({ device, extensionIndex }) => Promise.allSettled([device.extensions[extensionIndex]!.refresh()]),
  refreshApp: ({ device }) => device.app.replica.synchronize(),
  sync: ({ device }) => device.app.runSync(),
  toggleSync: ({ device }) => device.app.replica.updateData(data => setSyncEnabled(data, !data.settings.syncEnabled)),
  setCloudMode({ device: { cloud, deviceId }, valueIndex }) {
    const isOnline = cloud.getDeviceSettings(deviceId).mode === 'online'
    cloud.configureDevice(deviceId, { mode: isOnline ? selectItem(FAULT_MODES, valueIndex) : 'online' })
  },
  disruptZone({ device: { cloud }, valueIndex }) {
    if (valueIndex % 3 === 0) cloud.deleteZone(DEFAULT_ACCOUNT_ID, 'zoneNotFound')
    else cloud.saveZone(DEFAULT_ACCOUNT_ID).expireTokens()
  },
}

/** Runs `schedule`, lets the devices settle, and throws if they diverge or the outcome is not permitted. */
export async function runSchedule({ deviceProfiles, callDelays, steps }: Schedule) {
  const cloud = createFakeCloud({ pageSize: 3, batchLimit: 4 })
  const history = createWriteHistory()
  let timeMs = Date.parse(BASE_TIMESTAMP)
  let callCount = 0
  let idCount = 0
  let isConcurrent = false

  // The multiplier makes the order of ids unrelated to the order of creation.
  const createId = () => (Math.imul(++idCount, 0x9e3779b1) >>> 0).toString(16).padStart(8, '0')
  async function waitForTurn() {
    if (!isConcurrent) return
    for (let remaining = selectItem(callDelays, callCount++)!; remaining > 0; remaining--) await null
  }
  const startDevice = (skewMs: number, index: number) =>
    createDevice({ deviceId: `device${index}`, cloud, getTime: () => timeMs + skewMs, createId, waitForTurn })
  const devices = await Promise.all(deviceProfiles.map(({ clockSkewMs }, index) => startDevice(clockSkewMs, index)))

  async function runActions(actions: Action[]) {
    isConcurrent = actions.length > 1
    await Promise.all(actions.map(action => runAction({ ...action, device: devices[action.deviceIndex]!, history })))
    isConcurrent = false
    for (const device of devices) await device.recoverProcesses()
  }

  await addInitialRules(devices[0]!, history)
  await settleDevices(devices)
  for (const { elapsedMs, actions } of steps) {
    timeMs += elapsedMs
    await runActions(actions.filter(action => action.type !== 'resetData'))
    const reset = actions.find(action => action.type === 'resetData')
    if (!reset) continue
    timeMs += 1000
    await runActions([reset])
    timeMs += 1000
  }

  const presentDevices = deviceProfiles.flatMap(({ absentPart }, index) =>
    absentPart === 'device' ? [] : { ...devices[index]!, ...(absentPart === 'extensions' && { extensions: [] }) },
  )
  await settleDevices(presentDevices)
  timeMs += 31 * DAY_MS
  await settleDevices(presentDevices)
  await settleDevices(devices)
  verifyDevices(devices, history)
  // Neither the purge of every tombstone nor a new device may change the outcome.
  timeMs += 33 * DAY_MS
  devices.push(await startDevice(0, devices.length))
  await settleDevices(devices)
  verifyDevices(devices, history)
  if (devices.some(({ app }) => listRecords(app.replica.getData()).some(record => record.deleted))) {
    throw new Error('An expired tombstone was not purged')
  }
}

function runAction(context: ActionContext) {
  const { type, device, extensionIndex, fault } = context
  const extension = device.extensions[extensionIndex]!
  if (fault) (type in POPUP_ACTIONS || type === 'refreshExtension' ? extension : device.app).process.setFault(fault)
  // The background plans and commits one popup edit at a time.
  return type in POPUP_ACTIONS ? extension.enqueueEdit(() => ACTIONS[type](context)) : ACTIONS[type](context)
}

/** Their `order` values have no gaps, so that moves renumber them. */
async function addInitialRules({ app, deviceId, createId, getTime }: SimulatedDevice, history: WriteHistory) {
  const fields = { matchType: 'domain', identityId: 'chrome-win', enabled: true } as const
  const rules = PATTERNS.slice(0, 5).map((pattern, order) =>
    createRule({ id: createId(), pattern, order, ...fields }, getTime()),
  )
  await app.replica.updateData(data => mergeIncomingRecords(data, rules))
  for (const record of rules) history.addWrite({ record, deviceId, source: 'app' }).isConfirmed = true
}

/** Brings every device online and runs it until a whole round changes no record. */
async function settleDevices(devices: SimulatedDevice[]) {
  const serializeRecords = () => JSON.stringify(devices.map(({ app }) => listRecords(app.replica.getData())))
  for (let round = 0; round < MAX_SETTLE_ROUNDS; round++) {
    const previousRecords = serializeRecords()
    let hasPendingChanges = false
    for (const { app, extensions, cloud, deviceId } of devices) {
      cloud.configureDevice(deviceId, { mode: 'online' })
      for (const extension of extensions) await extension.refresh()
      await app.replica.updateData(data => setSyncEnabled(data, true))
      hasPendingChanges ||= app.replica.getData().pendingChanges.size > 0
      await app.runSync()
    }
    if (round > 0 && !hasPendingChanges && serializeRecords() === previousRecords) return
  }
  throw new Error(`The devices did not settle within ${MAX_SETTLE_ROUNDS} rounds`)
}

function verifyDevices(devices: SimulatedDevice[], history: WriteHistory) {
  const listLiveRecords = (records: RecordSet) => listRecords(records).filter(record => !record.deleted)
  const copies = devices.flatMap(({ app, extensions }) => [app, ...extensions])
  const [expectedRecords, ...otherRecords] = copies.map(({ replica }) => listLiveRecords(replica.getData()))
  const divergentRecords = otherRecords.find(records => !isDeepStrictEqual(records, expectedRecords))
  if (divergentRecords) {
    throw new Error(`The devices diverged\n${JSON.stringify(expectedRecords)}\n${JSON.stringify(divergentRecords)}`)
  }
  const labels = expectedRecords!.map(record => (isRule(record) ? record.pattern : record.name))
  if (new Set(labels).size < labels.length) throw new Error(`A duplicate remains in ${labels.join(', ')}`)
  history.verifyOutcome(expectedRecords!)
}
