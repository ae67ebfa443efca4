import type { ReactElement } from 'react'

import { Text, type TextProps } from './Text'

/** A heading one level below the screen's title. */
export function Heading(props: TextProps): ReactElement {
  return <Text role="heading" aria-level={2} variant="title" {...props} />
}
