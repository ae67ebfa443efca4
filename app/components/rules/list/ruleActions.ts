export type MoveAction = 'moveToTop' | 'moveUp' | 'moveDown' | 'moveToBottom'

/** The alternatives to dragging and swiping, offered in a sheet and as VoiceOver actions. */
export type RuleAction = MoveAction | 'delete'

export function listRuleActions(isFirst: boolean, isLast: boolean): RuleAction[] {
  const upwardActions: RuleAction[] = isFirst ? [] : ['moveToTop', 'moveUp']
  const downwardActions: RuleAction[] = isLast ? [] : ['moveDown', 'moveToBottom']
  return [...upwardActions, ...downwardActions, 'delete']
}

export function getMoveTargetIndex(action: MoveAction, index: number, ruleCount: number): number {
  return { moveToTop: 0, moveUp: index - 1, moveDown: index + 1, moveToBottom: ruleCount - 1 }[action]
}
