import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { DeviceFrame, type IllustrationProps } from './DeviceFrame'
import { SafariSettingsWindow } from './MacWindow'
import { SettingsApp, SettingsHeading, SettingsRow } from './SettingsApp'
import { Box, Highlight, Label, Panel } from './shapes'

const MENU_TITLES = [
  { name: 'file', x: 96 },
  { name: 'edit', x: 128 },
  { name: 'view', x: 162 },
  { name: 'history', x: 202 },
] as const

export function OpenSettingsIllustration({ deviceKind }: IllustrationProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'onboarding.drawing' })
  if (deviceKind !== 'mac') {
    return (
      <SettingsApp deviceKind={deviceKind} title={t('safari')}>
        <SettingsHeading y={12} text={t('general')} />
        <SettingsRow y={26} text={t('autoFill')} />
        <SettingsRow y={68} text={t('blockPopups')} isOn />
        <SettingsRow y={110} text={t('extensions')} isHighlighted />
        <SettingsRow y={152} text={t('downloads')} />
      </SettingsApp>
    )
  }
  return (
    <DeviceFrame deviceKind="mac">
      <Box x={32} y={42} width={52} height={20} radius={10} fill="border" />
      <Label text={t('safari')} x={58} y={52} size={11} anchor="middle" isBold />
      {MENU_TITLES.map(({ name, x }) => (
        <Label key={name} text={t(name)} x={x} y={52} size={11} color="textMuted" />
      ))}
      <Panel x={32} y={66} width={136} height={86} />
      <Label text={t('aboutSafari')} x={46} y={82} size={11} color="textMuted" />
      <Box x={37} y={96} width={126} height={26} fill="primaryTint" />
      <Label text={t('settingsMenuItem')} x={46} y={109} color="primary" isBold />
      <Highlight x={37} y={96} width={126} height={26} pressNumber={1} />
      <Label text={t('clearHistory')} x={46} y={136} size={11} color="textMuted" />
      <SafariSettingsWindow x={66} y={164} width={264} height={100} tabPressNumber={2} />
      <Box x={80} y={244} width={56} height={6} fill="border" />
      <Box x={156} y={244} width={140} height={6} fill="border" />
    </DeviceFrame>
  )
}
