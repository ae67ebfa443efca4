import type { ReactElement } from 'react'
import { Image } from 'react-native-svg'

import logo from '../../assets/icons/logo.png'

import type { Point } from './shapes'

export function AppMark({ x, y, size }: Point & { size: number }): ReactElement {
  return <Image href={logo} x={x} y={y} width={size} height={size} />
}
