import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PRODUCT_NAME } from '../../../core/strings'

import { AppMark } from './AppMark'
import { DeviceFrame, type IllustrationProps } from './DeviceFrame'
import { SafariSettingsWindow } from './MacWindow'
import { SettingsApp, SettingsHeading, SettingsRow } from './SettingsApp'
import { Box, Glyph, Highlight, Label } from './shapes'

const ALLOW_BUTTON = { x: 136, y: 224, width: 188, height: 28 }

export function AllowExtensionIllustration({ deviceKind }: IllustrationProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'onboarding.drawing' })
  if (deviceKind !== 'mac') {
    return (
      <SettingsApp deviceKind={deviceKind} title={PRODUCT_NAME}>
        <SettingsRow y={6} text={t('allowExtension')} isOn isHighlighted />
        <SettingsRow y={50} text={t('privateBrowsing')} isOn={false} />
        <SettingsHeading y={114} text={t('permissions')} />
        <SettingsRow y={129} text={t('allWebsites')} value={t('allow')} isHighlighted />
      </SettingsApp>
    )
  }
  return (
    <DeviceFrame deviceKind="mac">
      <SafariSettingsWindow x={27} y={45} width={306} height={219} />
      <Box x={127} y={111} width={1} height={153} fill="border" />
      <Label text={t('installed')} x={42} y={123} size={10} color="textMuted" />
      <Box x={40} y={145} width={14} height={14} radius={4} fill="primary" />
      <Glyph name="check" x={47} y={152} size={12} color="onPrimary" />
      <Label text={PRODUCT_NAME} x={60} y={152} size={11} isBold />
      <Highlight x={33} y={137} width={88} height={30} pressNumber={1} />
      <AppMark x={138} y={121} size={32} />
      <Label text={PRODUCT_NAME} x={178} y={130} isBold />
      <Box x={178} y={143} width={124} height={6} fill="border" />
      <Label text={t('permissions')} x={138} y={175} size={10} color="textMuted" isBold />
      <Box x={136} y={190} width={96} height={26} fill="background" stroke="border" />
      <Label text={t('editWebsites')} x={184} y={203} size={10} color="textMuted" anchor="middle" />
      <Box {...ALLOW_BUTTON} fill="background" />
      <Label text={t('allowEveryWebsite')} x={230} y={238} size={10.5} anchor="middle" isBold />
      <Highlight {...ALLOW_BUTTON} pressNumber={2} />
    </DeviceFrame>
  )
}
