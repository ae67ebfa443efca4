import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Rule } from '../../../../core/rules/rule'
import type { RulePosition } from '../../../hooks/rules/useRuleLocator'
import { useIdentities } from '../../../hooks/useIdentities'
import { SPACING } from '../../../theme'
import type { IconName } from '../../icons/Icon'
import { Separator } from '../../layout/Section'
import { ListItem } from '../../listItems/ListItem'
import { Sheet } from '../../modals/Sheet'

import { listRuleActions, type RuleAction } from './ruleActions'
import { RuleSummary } from './RuleSummary'

const ACTION_ICONS: Record<RuleAction, IconName> = {
  moveToTop: 'vertical-align-top',
  moveUp: 'arrow-upward',
  moveDown: 'arrow-downward',
  moveToBottom: 'vertical-align-bottom',
  delete: 'delete',
}

interface RuleActionsSheetProps extends RulePosition {
  isVisible: boolean
  /** `onClose` is called first. */
  onAction(rule: Rule, action: RuleAction): void
  onClose(): void
}

/** Moves or deletes a rule without a gesture. React Native has no key events on iOS, so each action is a button. */
export function RuleActionsSheet(props: RuleActionsSheetProps): ReactElement {
  const { rule, index, ruleCount, isVisible, onAction, onClose } = props
  const { t } = useTranslation()
  const { getOption } = useIdentities()
  return (
    <Sheet isVisible={isVisible} title={t('rules.position', { position: index + 1, ruleCount })} onClose={onClose}>
      <View accessible style={styles.summary}>
        <RuleSummary rule={rule} identityName={getOption(rule.identityId).name} />
      </View>
      <Separator />
      {listRuleActions(index === 0, index === ruleCount - 1).map(action => (
        <ListItem
          key={action}
          icon={ACTION_ICONS[action]}
          tone={action === 'delete' ? 'error' : 'info'}
          title={t(`rules.actions.${action}`)}
          trailing={null}
          onPress={() => {
            onClose()
            onAction(rule, action)
          }}
        />
      ))}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
})
