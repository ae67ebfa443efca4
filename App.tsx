import type { ReactElement } from 'react'
import { ErrorBoundary } from 'react-error-boundary'

import { ToastHost } from './app/components/toast/ToastHost'
import { ServicesContext } from './app/contexts/services'
import { UiProvider } from './app/contexts/UiProvider'
import { RootNavigator } from './app/navigators/RootNavigator'
import { RenderErrorScreen } from './app/screens/RenderErrorScreen'
import type { AppServices } from './app/services/appServices'
import { AppStoreProvider } from './app/store/AppStoreProvider'

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <AppStoreProvider services={services}>
        <UiProvider>
          <ErrorBoundary FallbackComponent={RenderErrorScreen}>
            <RootNavigator />
            <ToastHost />
          </ErrorBoundary>
        </UiProvider>
      </AppStoreProvider>
    </ServicesContext>
  )
}
