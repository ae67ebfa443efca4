import { type ReactElement, useLayoutEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'

import type { Rule } from '../../core/rules/rule'
import { Button } from '../components/buttons/Button'
import { HeaderButton } from '../components/buttons/HeaderButton'
import { FormContainer } from '../components/layout/FormContainer'
import { ConfirmationSheet } from '../components/modals/ConfirmationSheet'
import { abbreviateText } from '../components/rules/abbreviateText'
import { EnabledField } from '../components/rules/editor/EnabledField'
import { IdentityField } from '../components/rules/editor/IdentityField'
import { MatchTypeSelector } from '../components/rules/editor/MatchTypeSelector'
import { PatternField } from '../components/rules/editor/PatternField'
import { TestUrlField } from '../components/rules/editor/TestUrlField'
import { useRuleActions } from '../hooks/rules/useRuleActions'
import { useRuleForm } from '../hooks/rules/useRuleForm'
import { useUnsavedEditsGuard } from '../hooks/useUnsavedEditsGuard'
import type { ScreenProps } from '../navigators/routes'

export function RuleEditorScreen({ navigation, route }: ScreenProps<'RuleEditor'>): ReactElement {
  const { t } = useTranslation()
  const performAction = useRuleActions()
  const form = useRuleForm(route.params?.ruleId)
  const { editedRule, fields, normalized, setFields } = form
  const { leaveScreen, discardSheetProps } = useUnsavedEditsGuard(form.hasUnsavedEdits)
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false)
  const patternInputRef = useRef<TextInput>(null)
  const isNewRule = !editedRule

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(isNewRule ? 'ruleEditor.addTitle' : 'ruleEditor.editTitle'),
      headerRight: () =>
        !isNewRule && (
          <HeaderButton icon="delete" label={t('rules.actions.delete')} onPress={() => setIsDeleteSheetVisible(true)} />
        ),
    })
  }, [isNewRule, navigation, t])

  async function saveForm(): Promise<void> {
    if (await form.submitForm()) leaveScreen()
    else patternInputRef.current?.focus()
  }

  function confirmDeletion(rule: Rule): void {
    setIsDeleteSheetVisible(false)
    performAction(rule, 'delete')
    leaveScreen()
  }

  return (
    <>
      <FormContainer footer={<Button label={t('common.save')} isDisabled={form.isSubmitting} onPress={saveForm} />}>
        <MatchTypeSelector value={fields.matchType} onChange={matchType => setFields({ matchType })} />
        <PatternField
          ref={patternInputRef}
          value={fields}
          normalized={normalized}
          error={form.patternError}
          autoFocus={isNewRule}
          onChange={setFields}
        />
        <IdentityField identityId={fields.identityId} onChange={identityId => setFields({ identityId })} />
        <EnabledField value={fields.enabled} onValueChange={enabled => setFields({ enabled })} />
        <TestUrlField
          ruleId={editedRule?.id}
          pattern={normalized.ok ? { matchType: fields.matchType, pattern: normalized.value.pattern } : null}
          isRuleEnabled={fields.enabled}
        />
      </FormContainer>
      <ConfirmationSheet {...discardSheetProps} />
      {editedRule && (
        <ConfirmationSheet
          isVisible={isDeleteSheetVisible}
          icon="delete"
          title={t('ruleEditor.deletion.title')}
          message={t('ruleEditor.deletion.message', { pattern: abbreviateText(editedRule.pattern) })}
          confirmLabel={t('common.delete')}
          onConfirm={() => confirmDeletion(editedRule)}
          onCancel={() => setIsDeleteSheetVisible(false)}
        />
      )}
    </>
  )
}
