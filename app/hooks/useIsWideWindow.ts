import { useWindowDimensions } from 'react-native'

import { MAX_COLUMN_WIDTH } from '../theme'

/** True when the column does not reach the window's edges. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width > MAX_COLUMN_WIDTH
}
