import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Section } from '../components/layout/Section'
import { SectionsContainer } from '../components/layout/SectionsContainer'
import { DefaultIdentityItem } from '../components/listItems/DefaultIdentityItem'
import { ListItem } from '../components/listItems/ListItem'
import { ListItemFooter } from '../components/listItems/ListItemFooter'
import { RuleCounterItem } from '../components/listItems/RuleCounterItem'
import { ImportItem } from '../components/settings/ImportItem'
import { ResetItem } from '../components/settings/ResetItem'
import { SyncItem } from '../components/settings/SyncItem'
import { VersionFooter } from '../components/settings/VersionFooter'
import { Text } from '../components/texts/Text'
import { showToast } from '../components/toast/showToast'
import type { ScreenProps } from '../navigators/routes'
import { useAppStore } from '../store/useAppStore'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation()
  const exportRules = useAppStore(state => state.exportRules)
  return (
    <SectionsContainer>
      <Section title={t('settings.safari')}>
        <DefaultIdentityItem />
        <ListItem
          icon="extension"
          title={t('settings.reopenOnboarding')}
          subtitle={t('settings.reopenOnboardingDetail')}
          onPress={() => navigation.navigate('Onboarding')}
        />
      </Section>
      <Section title={t('settings.iCloud')}>
        <SyncItem />
      </Section>
      <Section title={t('settings.data')}>
        <RuleCounterItem onPress={() => navigation.navigate('Rules')} />
        <ListItem
          icon="file-upload"
          title={t('settings.export.title')}
          subtitle={t('settings.export.detail')}
          onPress={() => exportRules().catch(() => showToast({ tone: 'error', message: t('settings.export.failed') }))}
        />
        <ImportItem />
        <ResetItem onReset={() => navigation.popTo('Home')} />
      </Section>
      <Section title={t('settings.privacy.title')}>
        <ListItemFooter>
          <Text variant="caption" color="textMuted">
            {t('settings.privacy.statement')}
          </Text>
        </ListItemFooter>
      </Section>
      <VersionFooter />
    </SectionsContainer>
  )
}
