import { useCallback, useLayoutEffect, useRef, useState } from 'react'

import type { Rule } from '../../../core/rules/rule'

import { type RulePosition, useRuleLocator } from './useRuleLocator'

interface ActionsSheet {
  /** Null until the sheet first opens. The position is kept afterwards, so the content is stable while it closes. */
  sheetProps: (RulePosition & { isVisible: boolean; onClose(): void }) | null
  /** Stable across renders. */
  showSheet(rule: Rule): void
}

export function useActionsSheet(isDragging: boolean): ActionsSheet {
  const locateRule = useRuleLocator()
  const [position, setPosition] = useState<RulePosition | null>(null)
  const [isVisible, setIsVisible] = useState(false)
  const isDraggingRef = useRef(isDragging)
  useLayoutEffect(() => {
    isDraggingRef.current = isDragging
  }, [isDragging])

  const showSheet = useCallback(
    (rule: Rule) => {
      // Releasing the mouse button after a drag also presses the handle, whose cell may by then show another rule.
      if (isDraggingRef.current) return
      setPosition(locateRule(rule))
      setIsVisible(true)
    },
    [locateRule],
  )

  return { sheetProps: position && { ...position, isVisible, onClose: () => setIsVisible(false) }, showSheet }
}
