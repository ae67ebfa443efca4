import { createRule, type Rule } from '../../core/rules/rule'
import { allocateOrder } from '../../core/rules/ruleOrder'
import { applyUserEdit } from '../../core/timestamps'

import { type ActionContext, PATTERNS, selectItem, selectRecord, trackEdit } from './actionContext'

function getReplica({ device, extensionIndex }: ActionContext) {
  return device.extensions[extensionIndex]!.replica
}

async function commitRules(context: ActionContext, editedRule: Rule, renumberedRules: Rule[] = []) {
  const replica = getReplica(context)
  const changedRecords = [editedRule, ...renumberedRules]
  const edit = { source: 'popup', previous: replica.getData(), changedRecords, targetId: editedRule.id } as const
  await trackEdit(context, edit, async () => {
    const [outcome] = await Promise.allSettled([replica.commitRules(changedRecords)])
    return outcome.status === 'fulfilled'
  })
}

function createPopupAction(getFields: (rule: Rule) => Partial<Rule>, targetsTombstone = false) {
  return async (context: ActionContext) => {
    const rule = selectRecord(getReplica(context).getData().rules, context.targetIndex, targetsTombstone)
    if (rule) await commitRules(context, applyUserEdit(rule, getFields(rule), context.device.getTime()))
  }
}

export const POPUP_ACTIONS = {
  async popupSwitch(context: ActionContext) {
    const { device, targetIndex, valueIndex } = context
    const pattern = selectItem(PATTERNS, valueIndex)!
    const liveRules = getReplica(context)
      .getData()
      .rules.filter(rule => !rule.deleted)
    const existingRule = liveRules.find(rule => rule.pattern === pattern)
    const otherRules = liveRules.filter(rule => rule !== existingRule)
    const { order, renumberedRules } = allocateOrder(otherRules, targetIndex % (otherRules.length + 1))
    const fields = { identityId: 'firefox-mac', enabled: true, order }
    const rule = existingRule
      ? applyUserEdit(existingRule, fields, device.getTime())
      : createRule({ id: device.createId(), matchType: 'domain', pattern, ...fields }, device.getTime())
    await commitRules(context, rule, renumberedRules)
  },
  popupToggle: createPopupAction(rule => ({ enabled: !rule.enabled })),
  popupReset: createPopupAction(() => ({ deleted: true })),
  popupRestore: createPopupAction(() => ({ deleted: false }), true),
}
