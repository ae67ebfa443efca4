import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { matchesPattern } from '../../../../core/rules/matcher'
import { normalizeTestUrl } from '../../../../core/rules/patterns/normalizeTestUrl'
import type { TypedPattern } from '../../../../core/rules/rule'
import { useIsIdle } from '../../../hooks/rules/useIsIdle'
import { SPACING } from '../../../theme'
import { Icon } from '../../icons/Icon'
import { TextField } from '../../inputs/TextField'
import { Notice } from '../../notices/Notice'
import { abbreviateText } from '../abbreviateText'

import { EarlierRuleNotice } from './EarlierRuleNotice'

interface TestUrlFieldProps {
  /** Undefined for a new rule. */
  ruleId: string | undefined
  /** Normalized, or null while the pattern is invalid. */
  pattern: TypedPattern | null
  isRuleEnabled: boolean
}

export function TestUrlField({ ruleId, pattern, isRuleEnabled }: TestUrlFieldProps): ReactElement {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const isIdle = useIsIdle(text)
  const parsed = text.trim() ? normalizeTestUrl(text) : null
  const target = parsed?.ok ? parsed.value : null
  const isMatch = pattern && target && matchesPattern(pattern, target)

  function getHint(): string | undefined {
    if (!target) return undefined
    if (!pattern) return t('ruleEditor.test.needsPattern')
    return target.url === text ? undefined : t('ruleEditor.test.testedAs', { url: abbreviateText(target.url) })
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t('ruleEditor.test.label')}
        placeholder={t('ruleEditor.test.placeholder')}
        hint={getHint()}
        error={isIdle && parsed && !parsed.ok ? parsed.error : null}
        content="url"
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        // The keyboard can cover the result below the field.
        trailing={
          isMatch !== null && (
            <View style={styles.resultIcon}>
              <Icon name={isMatch ? 'check' : 'block'} color={isMatch ? 'success' : 'warning'} size={20} />
            </View>
          )
        }
      />
      {isMatch === false && <Notice tone="warning" icon="block" title={t('ruleEditor.test.noMatch')} />}
      {isMatch && target && (
        <>
          <Notice
            tone="success"
            title={t('ruleEditor.test.matches')}
            message={isRuleEnabled ? undefined : t('ruleEditor.test.disabled')}
          />
          <EarlierRuleNotice ruleId={ruleId} pattern={pattern} target={target} />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  resultIcon: { paddingRight: SPACING.md },
})
