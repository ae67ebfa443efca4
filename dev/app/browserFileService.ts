import type { FileService, PickedFile } from '../../app/services/appServices'

async function downloadFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a')
  link.download = fileName
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }))
  link.click()
  URL.revokeObjectURL(link.href)
}

function uploadFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input')
    input.type = 'file'
    input.addEventListener('cancel', () => resolve(null))
    input.addEventListener('change', () => {
      const file = input.files?.[0]
      resolve(file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null)
    })
    input.click()
  })
}

export const browserFileService: FileService = { exportFile: downloadFile, pickFile: uploadFile }
