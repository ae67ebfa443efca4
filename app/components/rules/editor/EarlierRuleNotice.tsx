import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { MatchTarget } from '../../../../core/rules/matcher'
import { getPatternKey, type TypedPattern } from '../../../../core/rules/rule'
import { useEarlierMatch } from '../../../hooks/rules/useEarlierMatch'
import { useIdentities } from '../../../hooks/useIdentities'
import { Notice } from '../../notices/Notice'
import { Text } from '../../texts/Text'
import { abbreviateText } from '../abbreviateText'

interface EarlierRuleNoticeProps {
  /** Undefined for a new rule. */
  ruleId: string | undefined
  pattern: TypedPattern
  target: MatchTarget
}

/** Names the rule that takes precedence over the edited rule for `target`, if there is one. */
export function EarlierRuleNotice({ ruleId, pattern, target }: EarlierRuleNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const { getOption } = useIdentities()
  const rule = useEarlierMatch(ruleId, target)
  // An equal pattern is a duplicate, which the pattern field reports, or the new rule itself just after saving.
  if (!rule || getPatternKey(rule) === getPatternKey(pattern)) return null
  return (
    <Notice
      tone="warning"
      title={t('ruleEditor.test.earlierRuleTitle')}
      message={t('ruleEditor.test.earlierRule', {
        matchType: t(`common.matchTypes.${rule.matchType}`),
        pattern: abbreviateText(rule.pattern),
        identityName: getOption(rule.identityId).name,
      })}>
      <Text variant="caption" color="warning">
        {t('ruleEditor.test.earlierRuleAdvice')}
      </Text>
    </Notice>
  )
}
