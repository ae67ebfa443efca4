import { mergeIncomingRecords } from '../../core/edits/applyRecords'
import { deleteIdentity, saveIdentity } from '../../core/edits/identityEdits'
import { resetData } from '../../core/edits/resetData'
import { deleteRule, moveRule, restoreRule, saveRule, setRuleEnabled } from '../../core/edits/ruleEdits'
import type { Result } from '../../core/result'
import type { Rule } from '../../core/rules/rule'
import type { LocalData } from '../../core/storage/localData'
import { listRecords } from '../../core/storage/recordKeys'
import { planImport } from '../../core/transfer/planImport'

import { type ActionContext, NAMES, PATTERNS, selectItem, selectRecord, trackEdit } from './actionContext'

/** Devices import these ids concurrently, as they would from one exported file. */
const IMPORTED_IDS = ['aaaaaaaa-0000-4000-8000-000000000000', '11111111-0000-4000-8000-000000000000']

function listChangedRecords(previous: LocalData, next: LocalData) {
  const previousRecords = new Set(listRecords(previous))
  return listRecords(next).filter(record => !previousRecords.has(record))
}

function getEditContext({ device }: ActionContext) {
  return { nowMs: device.getTime(), createId: device.createId }
}

async function applyEdit(context: ActionContext, result: LocalData | Result<LocalData>, targetId?: string) {
  if ('ok' in result && !result.ok) return
  const { replica } = context.device.app
  const previous = replica.getData()
  const next = 'ok' in result ? result.value : result
  const changedRecords = listChangedRecords(previous, next)
  await trackEdit(context, { source: 'app', previous, changedRecords, targetId }, () => replica.updateData(() => next))
}

function createRuleAction(
  editRule: (data: LocalData, rule: Rule, nowMs: number, context: ActionContext) => LocalData | Result<LocalData>,
  targetsTombstone = false,
) {
  return async (context: ActionContext) => {
    const data = context.device.app.replica.getData()
    const rule = selectRecord(data.rules, context.targetIndex, targetsTombstone)
    if (rule) await applyEdit(context, editRule(data, rule, context.device.getTime(), context), rule.id)
  }
}

function saveDraft(context: ActionContext, id?: string) {
  const data = context.device.app.replica.getData()
  const identityId = selectRecord(data.identities, context.valueIndex)?.id ?? 'edge-win'
  const pattern = selectItem(PATTERNS, context.valueIndex)!
  return saveRule(data, { id, pattern, matchType: 'domain', identityId, enabled: true }, getEditContext(context))
}

export const APP_ACTIONS = {
  addRule: (context: ActionContext) => applyEdit(context, saveDraft(context)),
  editRule: createRuleAction((_data, rule, _nowMs, context) => saveDraft(context, rule.id)),
  toggleRule: createRuleAction((data, rule, nowMs) => setRuleEnabled(data, rule.id, !rule.enabled, nowMs)),
  moveRule: createRuleAction((data, rule, nowMs, { valueIndex }) => moveRule(data, rule.id, valueIndex % 5, nowMs)),
  deleteRule: createRuleAction((data, rule, nowMs) => deleteRule(data, rule.id, nowMs)),
  restoreRule: createRuleAction((data, rule, nowMs) => restoreRule(data, rule.id, nowMs), true),

  async saveIdentity(context: ActionContext) {
    const { device, targetIndex, valueIndex } = context
    const data = device.app.replica.getData()
    const id = targetIndex % 2 === 0 ? undefined : selectRecord(data.identities, targetIndex >> 1)?.id
    const draft = { id, name: selectItem(NAMES, valueIndex)!, uaString: `Bot/${device.createId()}` }
    await applyEdit(context, saveIdentity(data, draft, getEditContext(context)), id)
  },

  async deleteIdentity(context: ActionContext) {
    const data = context.device.app.replica.getData()
    const id = selectRecord(data.identities, context.targetIndex)?.id
    if (id) await applyEdit(context, deleteIdentity(data, id, context.device.getTime()), id)
  },

  async importRules(context: ActionContext) {
    const { device, valueIndex } = context
    const { replica } = device.app
    const identities = [{ id: 'imported', name: selectItem(NAMES, valueIndex), uaString: 'ImportedBot/1.0' }]
    const rules = IMPORTED_IDS.map((id, index) => ({
      id,
      pattern: selectItem(PATTERNS, valueIndex + index),
      matchType: 'domain',
      identityId: 'imported',
    }))
    const previous = replica.getData()
    const plan = await planImport(JSON.stringify({ identities, rules }), previous, getEditContext(context))
    if (!plan.ok) throw new Error(plan.error.message)
    const changedRecords = listRecords(plan.value.records)
    await trackEdit(context, { source: 'app', previous, changedRecords }, () =>
      replica.commitData(data => mergeIncomingRecords(data, changedRecords)),
    )
  },

  /** Runs alone, because the oracle must know which writes precede the reset. */
  async resetData(context: ActionContext) {
    const { device, history, valueIndex } = context
    const { replica } = device.app
    const previous = replica.getData()
    const scope = previous.settings.syncEnabled && valueIndex % 2 === 0 ? 'allDevices' : 'thisDevice'
    const next = resetData(previous, scope, device.getTime())
    if (scope === 'allDevices') history.resetTimes.push(next.resetAt!)
    const discardedWrites = history.writes.filter(
      ({ deviceId, source }) => deviceId === device.deviceId && (scope === 'thisDevice' || source === 'popup'),
    )
    await trackEdit(
      context,
      { source: 'app', previous, changedRecords: listChangedRecords(previous, next) },
      async () => {
        const isSaved = await replica.commitData(() => next)
        if (isSaved) for (const write of discardedWrites) write.isConfirmed = false
        return isSaved
      },
    )
  },
}
