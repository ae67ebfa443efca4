import type { ReactElement } from 'react'

import type { DeviceKind } from '../../services/appServices'

import { DeviceFrame, type DeviceFrameProps } from './DeviceFrame'
import { WindowButtons } from './MacWindow'
import { type Bounds, Box, Glyph, Label } from './shapes'

export const EXAMPLE_HOST = 'example.com'

const TEXT_LINE_FRACTIONS = [0.55, 1, 0.92, 1, 0.7]
const LAYOUTS: Record<DeviceKind | 'iphoneTop', { page: Bounds; addressBar: Bounds; backX: number; moreX: number }> = {
  iphone: {
    page: { x: 86, y: 20, width: 188, height: 204 },
    addressBar: { x: 108, y: 238, width: 144, height: 32 },
    backX: 92,
    moreX: 268,
  },
  iphoneTop: {
    page: { x: 86, y: 84, width: 188, height: 204 },
    addressBar: { x: 108, y: 42, width: 144, height: 32 },
    backX: 92,
    moreX: 268,
  },
  ipad: {
    page: { x: 28, y: 88, width: 304, height: 184 },
    addressBar: { x: 84, y: 46, width: 192, height: 30 },
    backX: 36,
    moreX: 322,
  },
  mac: {
    page: { x: 32, y: 84, width: 296, height: 180 },
    addressBar: { x: 140, y: 45, width: 160, height: 28 },
    backX: 78,
    moreX: 322,
  },
}

/** Safari showing a web page. */
export function SafariWindow({ deviceKind, phoneHalf = 'top', children }: DeviceFrameProps): ReactElement {
  const { page, addressBar, backX, moreX } =
    LAYOUTS[deviceKind === 'iphone' && phoneHalf === 'top' ? 'iphoneTop' : deviceKind]
  const barY = addressBar.y + addressBar.height / 2
  const textY = page.y + page.height - TEXT_LINE_FRACTIONS.length * 16
  return (
    <DeviceFrame deviceKind={deviceKind} phoneHalf={phoneHalf}>
      <Box {...page} height={textY - page.y - 8} fill="primaryTint" />
      {TEXT_LINE_FRACTIONS.map((fraction, index) => (
        <Box key={index} x={page.x} y={textY + 6 + index * 16} width={page.width * fraction} height={7} fill="border" />
      ))}
      {deviceKind === 'mac' && <WindowButtons x={30} y={barY - 3.5} />}
      <Glyph name="back" x={backX} y={barY} />
      <Box {...addressBar} radius={16} stroke="border" />
      <Glyph name="pageMenu" x={addressBar.x + 17} y={barY} size={15} color="text" />
      {deviceKind === 'ipad' && <Glyph name="extension" x={238} y={barY} color="text" />}
      <Label text={EXAMPLE_HOST} x={addressBar.x + addressBar.width / 2 + 2} y={barY} size={11} anchor="middle" />
      <Glyph name="reload" x={addressBar.x + addressBar.width - 14} y={barY} size={13} />
      <Glyph name="more" x={moreX} y={barY} />
      {children}
    </DeviceFrame>
  )
}
