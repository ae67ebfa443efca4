import { type ReactElement, type ReactNode, useEffect, useState } from 'react'

import type { AppServices } from '../services/appServices'

import { createAppStore } from './createAppStore'
import { AppStoreContext } from './useAppStore'

interface AppStoreProviderProps {
  /** Read once, at mount. */
  services: AppServices
  children: ReactNode
}

/** Loads the data and runs the refresh and sync triggers while mounted. */
export function AppStoreProvider({ services, children }: AppStoreProviderProps): ReactElement {
  const [{ store, start }] = useState(() => createAppStore(services))
  useEffect(() => start(), [start])
  return <AppStoreContext value={store}>{children}</AppStoreContext>
}
