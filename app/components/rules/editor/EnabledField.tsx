import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Switch, type SwitchProps } from '../../inputs/Switch'
import { Text } from '../../texts/Text'

export function EnabledField(props: Omit<SwitchProps, 'label'>): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {t('ruleEditor.enabled')}
      </Text>
      <Switch label={t('ruleEditor.enabled')} {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})
