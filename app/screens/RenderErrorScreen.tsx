import type { ReactElement } from 'react'
import { type FallbackProps, getErrorMessage } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

import { ErrorPage } from '../components/layout/ErrorPage'

export function RenderErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation()
  return (
    <ErrorPage
      title={t('errors.render.title')}
      message={t('errors.render.message')}
      detail={getErrorMessage(error)}
      onRetry={resetErrorBoundary}
    />
  )
}
