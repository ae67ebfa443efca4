import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useServices } from '../../contexts/services'
import { useAppStore } from '../../store/useAppStore'
import { SPACING } from '../../theme'
import { Button } from '../buttons/Button'
import { Notice } from '../notices/Notice'

/** Confirms that the extension works, or leads to its settings. */
export function ExtensionCheck(): ReactElement {
  const { t } = useTranslation()
  const { safari, deviceKind } = useServices()
  const { state, hasWebsiteAccess } = useAppStore(appState => appState.extension)
  const [canOpenSettings, setCanOpenSettings] = useState(safari.canOpenSettings)
  const isReady = state === 'enabled' && hasWebsiteAccess

  return (
    <View style={styles.container}>
      {isReady && (
        <Notice tone="success" title={t('onboarding.detected.title')} message={t('onboarding.detected.message')} />
      )}
      {!hasWebsiteAccess && (
        <Notice
          tone="warning"
          icon="lock"
          title={t('onboarding.noAccess.title')}
          message={t('onboarding.noAccess.message')}
        />
      )}
      {state !== 'enabled' && (
        <Notice
          tone="info"
          icon="hourglass-top"
          title={t('onboarding.notDetected.title')}
          message={t(`onboarding.notDetected.${canOpenSettings ? 'openSafari' : deviceKind}`)}
        />
      )}
      {canOpenSettings && (
        <Button
          variant={isReady ? 'outline' : 'filled'}
          label={t('onboarding.openSettings')}
          onPress={() => safari.openSettings().catch(() => setCanOpenSettings(false))}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, marginTop: SPACING.sm },
})
