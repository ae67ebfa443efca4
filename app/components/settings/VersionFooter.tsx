import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'

import { PRODUCT_NAME } from '../../../core/strings'
import logo from '../../assets/icons/logo.png'
import { useServices } from '../../contexts/services'
import { SPACING } from '../../theme'
import { Text } from '../texts/Text'

export function VersionFooter(): ReactElement {
  const { t } = useTranslation()
  const { appVersion } = useServices()
  return (
    <View accessible style={styles.footer}>
      <Image source={logo} accessibilityIgnoresInvertColors style={styles.logo} />
      <Text variant="bodyStrong">{PRODUCT_NAME}</Text>
      <Text variant="caption" color="textMuted">
        {t('settings.version', { version: appVersion })}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', padding: SPACING.xl, paddingTop: SPACING.lg },
  logo: { width: 56, height: 56, marginBottom: SPACING.sm },
})
