import { useMemo } from 'react'

import { useAppStore } from '../store/useAppStore'

/** Maps an identity's id to the number of rules that name it. Unused identities have no entry. */
export function useRuleCountsByIdentity(): ReadonlyMap<string, number> {
  const rules = useAppStore(state => state.rules)
  return useMemo(() => {
    const ruleCounts = new Map<string, number>()
    for (const { identityId } of rules) ruleCounts.set(identityId, (ruleCounts.get(identityId) ?? 0) + 1)
    return ruleCounts
  }, [rules])
}

export function useIdentityUsage(identityId: string): { ruleCount: number; isDefault: boolean } {
  return {
    ruleCount: useRuleCountsByIdentity().get(identityId) ?? 0,
    isDefault: useAppStore(state => state.settings.defaultIdentityId === identityId),
  }
}
