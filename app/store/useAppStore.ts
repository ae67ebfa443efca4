import { createContext, useContext } from 'react'
import { type StoreApi, useStore } from 'zustand'

import type { AppState } from './appState'

export const AppStoreContext = createContext<StoreApi<AppState> | null>(null)

/** `selector` must return a stable value: a field, an action or a primitive. */
export function useAppStore<Selection>(selector: (state: AppState) => Selection): Selection {
  const store = useContext(AppStoreContext)
  if (!store) throw new Error('useAppStore requires an AppStoreProvider ancestor')
  return useStore(store, selector)
}
