import type { ReactElement } from 'react'

import { ErrorPage } from '../components/layout/ErrorPage'
import { UiProvider } from '../contexts/UiProvider'
import { i18n } from '../localization/i18n'

/** Rendered in place of `App` when the entry point cannot create its services. */
export function StartupErrorScreen({ error }: { error: Error }): ReactElement {
  return (
    <UiProvider>
      <ErrorPage
        title={i18n.t('errors.startup.title')}
        message={i18n.t('errors.startup.message')}
        detail={error.message}
      />
    </UiProvider>
  )
}
