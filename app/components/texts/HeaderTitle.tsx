import type { ReactElement } from 'react'

import { MAX_HEADER_FONT_SCALE } from '../../theme'

import { Heading } from './Heading'

export function HeaderTitle({ title }: { title: string }): ReactElement {
  return (
    <Heading aria-level={1} color="onHeader" isCentered numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
      {title}
    </Heading>
  )
}
