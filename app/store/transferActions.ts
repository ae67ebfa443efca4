import { v4 as createId } from 'uuid'

import { createFailure, createSuccess } from '../../core/createResult'
import { mergeIncomingRecords } from '../../core/edits/applyRecords'
import { listRecords } from '../../core/storage/recordKeys'
import { createExportFileName, serializeExport } from '../../core/transfer/exportFile'
import { validateImportSize } from '../../core/transfer/importFile'
import { planImport } from '../../core/transfer/planImport'
import type { FileService } from '../services/appServices'

import type { TransferActions } from './appState'
import type { DataLayer } from './dataLayer'

export function createTransferActions(
  getDataLayer: () => DataLayer,
  files: FileService,
  onProgress: (importProgress: number | null) => void,
): TransferActions {
  return {
    async importRules(file) {
      const sizeError = validateImportSize(file.byteCount)
      if (sizeError) return { ok: false, error: sizeError }
      const { replica } = getDataLayer()
      onProgress(0)
      try {
        const content = await file.readText().catch(() => null)
        if (content === null) return createFailure('This file could not be read.')
        const plan = await planImport(content, replica.getData(), { nowMs: Date.now(), createId, onProgress })
        if (!plan.ok) return plan
        const isSaved = await replica.commitData(data => mergeIncomingRecords(data, listRecords(plan.value.records)))
        if (!isSaved) return createFailure('The rules could not be saved. Free up some storage and try again.')
        return createSuccess(plan.value.summary)
      } finally {
        onProgress(null)
      }
    },
    exportRules: async () =>
      files.exportFile(createExportFileName(Date.now()), serializeExport(getDataLayer().replica.getData())),
  }
}
