import pLimit from 'p-limit'

import type { Rule } from '../../core/rules/rule'
import type { ExtensionData, ExtensionReplica } from '../../core/storage/extensionReplica'
import type { BrowserApi } from '../browserApi'

import { createEnforcementPlan, type EnforcementPlan } from './enforcementPlan'
import { findUnsupportedPatterns } from './headers/findUnsupportedPatterns'
import { createHeaderInstaller } from './headers/headerInstaller'
import type { RuleQuotas } from './headers/headerRuleLayout'
import { createPageEnforcer } from './page/pageEnforcer'

/** Owns the queue through which every update reaches the browser. */
export interface Enforcer {
  /** Does not wait for the queue. */
  getPlan(): Promise<EnforcementPlan>
  /** Installs the current data unless it is installed already. A failure is reported by `isUpdateRefused`. */
  installData(): Promise<void>
  isUpdateRefused(): boolean
  /** Installs and persists the rules that `planEdit` returns. On rejection the previous data stays in force. */
  applyEdit<Edit extends { changedRules: Rule[] }>(planEdit: (plan: EnforcementPlan) => Edit): Promise<Edit>
}

export function createEnforcer(
  browser: BrowserApi,
  quotas: RuleQuotas,
  getReplica: () => Promise<ExtensionReplica>,
): Enforcer {
  const enqueueUpdate = pLimit(1)
  const headerInstaller = createHeaderInstaller(browser.declarativeNetRequest)
  const pageEnforcer = createPageEnforcer(browser, async () => (await getPlan()).policy)
  const unsupportedPatternKeys = new Set<string>()
  const plansByData = new WeakMap<ExtensionData, EnforcementPlan>()
  let installedPlan: EnforcementPlan | null = null
  let isUpdateRefused = false

  function derivePlan(data: ExtensionData): EnforcementPlan {
    const plan = plansByData.get(data) ?? createEnforcementPlan(data, quotas, unsupportedPatternKeys)
    plansByData.set(data, plan)
    return plan
  }

  async function getPlan(): Promise<EnforcementPlan> {
    return derivePlan((await getReplica()).getData())
  }

  async function installPlan(plan: EnforcementPlan): Promise<void> {
    if (plan === installedPlan) return
    installedPlan = null
    const installations = [headerInstaller.install(plan.headerRules), pageEnforcer.install(plan.policy)]
    // Both must settle before the queue advances, even when one has already failed.
    await Promise.allSettled(installations)
    await Promise.all(installations)
    installedPlan = plan
    isUpdateRefused = false
  }

  async function installCurrentPlan(): Promise<void> {
    const plan = await getPlan()
    try {
      await installPlan(plan)
    } catch {
      isUpdateRefused = true
      // One rejected filter fails the whole update, so retry without the rules that have one.
      const patternKeys = await findUnsupportedPatterns(browser.declarativeNetRequest, plan.policy.rules)
      if (patternKeys.length === 0) return
      for (const patternKey of patternKeys) unsupportedPatternKeys.add(patternKey)
      plansByData.delete(plan.data)
      await installCurrentPlan()
    }
  }

  return {
    getPlan,
    installData: () => enqueueUpdate(installCurrentPlan),
    isUpdateRefused: () => isUpdateRefused,
    applyEdit: planEdit =>
      enqueueUpdate(async () => {
        const edit = planEdit(await getPlan())
        if (edit.changedRules.length === 0) return edit
        try {
          await (await getReplica()).commitRules(edit.changedRules, data => installPlan(derivePlan(data)))
        } catch (error) {
          await installCurrentPlan()
          throw error
        }
        return edit
      }),
  }
}
