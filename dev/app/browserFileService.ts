import type { FileService, PickedFile } from '../../app/services/appServices'

async function downloadFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a')
  link.download = fileName
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }))
  link.click()
  URL.revokeObjectURL(link.href)
}

async function uploadFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true })
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input)
  await new Promise(resolve => {
    input.addEventListener('cancel', resolve)
    input.addEventListener('change', resolve)
    input.click()
  })
  input.remove()
  const file = input.files?.[0]
  return file ? { byteCount: file.size, readText: () => file.text() } : null
}

export const browserFileService: FileService = { exportFile: downloadFile, pickFile: uploadFile }
