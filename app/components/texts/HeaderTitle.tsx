import type { ReactElement } from 'react'

import { Heading } from './Heading'

/** The header has a fixed height. */
const MAX_HEADER_FONT_SCALE = 1.4

export function HeaderTitle({ title }: { title: string }): ReactElement {
  return (
    <Heading aria-level={1} color="onHeader" isCentered numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
      {title}
    </Heading>
  )
}
