import type { ReactElement, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'

import type { Result, ValidationError } from '../../../../core/result'
import type { NormalizedPattern } from '../../../../core/rules/patterns/normalizePattern'
import { isIpAddress } from '../../../../core/rules/patterns/validateHost'
import type { TypedPattern } from '../../../../core/rules/rule'
import { TextField } from '../../inputs/TextField'
import { Notice } from '../../notices/Notice'
import { abbreviateText } from '../abbreviateText'

interface PatternFieldProps {
  /** As typed. */
  value: TypedPattern
  normalized: Result<NormalizedPattern>
  error: ValidationError | null
  autoFocus: boolean
  onChange(fields: Partial<TypedPattern>): void
  ref: Ref<TextInput>
}

/** The pattern's input. Its hint shows the form that will be stored. */
export function PatternField({ value, normalized, onChange, ...inputProps }: PatternFieldProps): ReactElement {
  const { t } = useTranslation()
  const { matchType } = value
  const { pattern, suggestedPrefix }: Partial<NormalizedPattern> = normalized.ok ? normalized.value : {}
  const coverage = matchType === 'domain' && pattern && isIpAddress(pattern) ? 'ipAddress' : matchType
  const hint = pattern
    ? t(`ruleEditor.coverage.${coverage}`, { pattern: abbreviateText(pattern) })
    : t(`ruleEditor.instructions.${matchType}`)

  return (
    <>
      <TextField
        {...inputProps}
        label={t('ruleEditor.pattern')}
        placeholder={t(`ruleEditor.placeholders.${matchType}`)}
        hint={hint}
        content={matchType === 'regex' ? 'code' : 'url'}
        returnKeyType="done"
        value={value.pattern}
        onChangeText={text => onChange({ pattern: text })}
      />
      {!!suggestedPrefix && (
        <Notice
          tone="info"
          title={t('ruleEditor.prefixOffer.title')}
          message={t('ruleEditor.prefixOffer.message', { prefix: abbreviateText(suggestedPrefix) })}
          action={{
            label: t('ruleEditor.prefixOffer.accept'),
            onPress: () => onChange({ matchType: 'prefix', pattern: suggestedPrefix }),
          }}
        />
      )}
    </>
  )
}
