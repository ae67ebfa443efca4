import { v4 as createId } from 'uuid'

import { createSuccess } from '../../core/createResult'
import { deleteIdentity, saveIdentity } from '../../core/edits/identityEdits'
import { deleteRule, moveRule, restoreRule, saveRule, setRuleEnabled } from '../../core/edits/ruleEdits'
import { setSyncEnabled, updateSettings } from '../../core/edits/settingsEdits'
import type { Result } from '../../core/result'
import type { LocalData } from '../../core/storage/localData'

import type { EditActions, EditOutcome } from './appState'
import type { DataLayer } from './dataLayer'

export function createEditActions(getDataLayer: () => DataLayer): EditActions {
  async function runValidatedEdit(edit: (data: LocalData) => Result<LocalData>): Promise<EditOutcome> {
    const { replica } = getDataLayer()
    const result = edit(replica.getData())
    if (!result.ok) return { status: 'invalid', error: result.error }
    return { status: (await replica.updateData(() => result.value)) ? 'saved' : 'unsaved' }
  }

  function runEdit(edit: (data: LocalData) => LocalData): Promise<EditOutcome> {
    return runValidatedEdit(data => createSuccess(edit(data)))
  }

  return {
    saveRule: draft => runValidatedEdit(data => saveRule(data, draft, { nowMs: Date.now(), createId })),
    setRuleEnabled: (ruleId, enabled) => runEdit(data => setRuleEnabled(data, ruleId, enabled, Date.now())),
    moveRule: (ruleId, targetIndex) => runEdit(data => moveRule(data, ruleId, targetIndex, Date.now())),
    deleteRule: ruleId => runEdit(data => deleteRule(data, ruleId, Date.now())),
    restoreRule: ruleId => runValidatedEdit(data => restoreRule(data, ruleId, Date.now())),
    saveIdentity: draft => runValidatedEdit(data => saveIdentity(data, draft, { nowMs: Date.now(), createId })),
    deleteIdentity: identityId => runEdit(data => deleteIdentity(data, identityId, Date.now())),
    setDefaultIdentity: defaultIdentityId => runEdit(data => updateSettings(data, { defaultIdentityId })),
    finishOnboarding: () => runEdit(data => updateSettings(data, { onboardingDone: true })),
    setSyncEnabled(syncEnabled) {
      const outcome = runEdit(data => setSyncEnabled(data, syncEnabled))
      getDataLayer().engine.requestSync()
      return outcome
    },
  }
}
