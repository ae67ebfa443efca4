import { useIsFocused } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'

import type { Rule } from '../../../core/rules/rule'
import { useAppStore } from '../../store/useAppStore'

/** A new rule goes last, so the list scrolls to its end if it became longer while the editor was open. */
export function useScrollToAddedRule(list: FlashListRef<Rule> | null): void {
  const ruleCount = useAppStore(state => state.rules.length)
  const isFocused = useIsFocused()
  const countAtBlurRef = useRef<number | null>(null)

  useEffect(() => {
    const countAtBlur = countAtBlurRef.current ?? ruleCount
    countAtBlurRef.current = isFocused ? null : countAtBlur
    if (isFocused && ruleCount > countAtBlur) list?.scrollToEnd({ animated: false })
  }, [isFocused, list, ruleCount])
}
