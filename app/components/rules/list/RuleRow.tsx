import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Rule } from '../../../../core/rules/rule'
import { createThemedStyles } from '../../../hooks/useTheme'
import { useAppStore } from '../../../store/useAppStore'
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme'
import { IconButton } from '../../buttons/IconButton'
import { PressableOpacity } from '../../buttons/PressableOpacity'
import { Switch } from '../../inputs/Switch'

import { listRuleActions, type RuleAction } from './ruleActions'
import { RuleSummary, type RuleSummaryProps } from './RuleSummary'

export const HANDLE_WIDTH = MIN_TOUCH_SIZE

export interface RuleRowProps extends RuleSummaryProps {
  isDraggable: boolean
  /** -1 removes the row's controls from the keyboard focus order. */
  tabIndex?: -1
  onEdit(rule: Rule): void
  onToggle(rule: Rule): void
  onShowActions(rule: Rule): void
  onAction(rule: Rule, action: RuleAction): void
}

export function RuleRow(props: RuleRowProps): ReactElement {
  const { rule, identityName, isUnapplied, isDraggable, tabIndex, onEdit, onToggle, onShowActions, onAction } = props
  const { id, pattern } = rule
  const { t } = useTranslation()
  const styles = useStyles()
  const isFirst = useAppStore(state => state.rules[0]?.id === id)
  const isLast = useAppStore(state => state.rules.at(-1)?.id === id)
  const actions = useMemo(
    () => listRuleActions(isFirst, isLast).map(name => ({ name, label: t(`rules.actions.${name}`) })),
    [isFirst, isLast, t],
  )
  const label = t('rules.row.label', { pattern, matchType: t(`common.matchTypes.${rule.matchType}`), identityName })

  return (
    <View style={styles.row}>
      <IconButton
        icon={isDraggable ? 'drag-indicator' : 'more-vert'}
        size={22}
        tabIndex={tabIndex}
        label={t('rules.row.handleLabel', { pattern })}
        onPress={() => onShowActions(rule)}
        style={[styles.control, styles.handle]}
      />
      <PressableOpacity
        aria-label={isUnapplied ? `${label}, ${t('rules.limit.mark')}` : label}
        accessibilityHint={t('rules.row.hint')}
        accessibilityActions={actions}
        tabIndex={tabIndex}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = actions.find(({ name }) => name === nativeEvent.actionName)
          if (action) onAction(rule, action.name)
        }}
        onPress={() => onEdit(rule)}
        style={[styles.control, styles.summary]}>
        <RuleSummary rule={rule} identityName={identityName} isUnapplied={isUnapplied} />
      </PressableOpacity>
      <Switch
        // Without the key, a recycled row would animate from the previous rule's value.
        key={id}
        label={t('rules.row.switchLabel', { pattern })}
        tabIndex={tabIndex}
        value={rule.enabled}
        onValueChange={() => onToggle(rule)}
      />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.gutter, backgroundColor: colors.surface },
  control: { alignSelf: 'stretch', outlineOffset: -2 },
  handle: { width: HANDLE_WIDTH },
  summary: {
    flex: 1,
    alignItems: 'stretch',
    paddingVertical: 10,
    paddingHorizontal: SPACING.xs,
    marginRight: SPACING.xs,
  },
}))
