import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PRESETS } from '../../core/identities/presets'
import { ExtensionStatus } from '../components/home/ExtensionStatus'
import { SyncFooter } from '../components/home/SyncFooter'
import { Section } from '../components/layout/Section'
import { SectionsContainer } from '../components/layout/SectionsContainer'
import { DefaultIdentityItem } from '../components/listItems/DefaultIdentityItem'
import { ListItem } from '../components/listItems/ListItem'
import { RuleCounterItem } from '../components/listItems/RuleCounterItem'
import type { ScreenProps } from '../navigators/routes'
import { useAppStore } from '../store/useAppStore'

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation()
  const customCount = useAppStore(state => state.customIdentities.length)
  const openRules = (): void => navigation.navigate('Rules')
  return (
    <SectionsContainer>
      <Section>
        <ExtensionStatus
          onOpenSetup={() => navigation.navigate('Onboarding')}
          onAllowWebsites={() => navigation.navigate('Onboarding', { initialStep: 'allowExtension' })}
          onOpenRules={openRules}
        />
      </Section>
      <Section>
        <DefaultIdentityItem />
      </Section>
      <Section>
        <RuleCounterItem onPress={openRules} />
        <ListItem
          icon="badge"
          title={t('identities.title')}
          subtitle={t('home.identityCounter', { presetCount: PRESETS.length, customCount })}
          onPress={() => navigation.navigate('Identities')}
        />
        <ListItem
          icon="settings"
          title={t('settings.title')}
          subtitle={t('home.settingsSummary')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Section>
      <SyncFooter />
    </SectionsContainer>
  )
}
