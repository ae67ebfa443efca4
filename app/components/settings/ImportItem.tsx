import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { createFailure } from '../../../core/createResult'
import type { Result } from '../../../core/result'
import type { ImportSummary } from '../../../core/transfer/planImport'
import { useServices } from '../../contexts/services'
import { useAppStore } from '../../store/useAppStore'
import { ListItem } from '../listItems/ListItem'
import { ListItemFooter } from '../listItems/ListItemFooter'
import { ProgressBar } from '../notices/ProgressBar'

import { ImportReport } from './ImportReport'

/** Progress and the report appear inline: iOS cannot present a sheet while the file picker is still closing. */
export function ImportItem(): ReactElement {
  const { t } = useTranslation()
  const { files } = useServices()
  const importProgress = useAppStore(state => state.importProgress)
  const importRules = useAppStore(state => state.importRules)
  const [result, setResult] = useState<Result<ImportSummary> | null>(null)
  const isImporting = importProgress !== null

  async function importFile(): Promise<void> {
    try {
      const file = await files.pickFile()
      if (!file) return
      setResult(null)
      setResult(await importRules(file))
    } catch {
      setResult(createFailure(t('settings.import.unreadable')))
    }
  }

  return (
    <>
      <ListItem
        icon="file-download"
        title={t('settings.import.title')}
        subtitle={t(isImporting ? 'settings.import.progress' : 'settings.import.detail')}
        onPress={isImporting ? undefined : importFile}
      />
      {isImporting && (
        <ListItemFooter>
          <ProgressBar label={t('settings.import.progress')} fraction={importProgress} />
        </ListItemFooter>
      )}
      {result && (
        <ListItemFooter>
          <ImportReport result={result} onDismiss={() => setResult(null)} />
        </ListItemFooter>
      )}
    </>
  )
}
