import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Dimensions } from 'react-native'

import type { FileService, PickedFile } from '../appServices'

export function presentShareSheet(fileUrl: string): Promise<void> {
  // An iPad presents the sheet as a popover, whose default anchor is the bottom edge of the window.
  const { width, height } = Dimensions.get('window')
  return shareAsync(fileUrl, { UTI: 'public.json', anchor: { x: width / 2, y: height / 2 } })
}

/** Deletes `file` after reading it, so that no copy of the user's rules outlives "Reset all data" in the cache. */
async function consumeCachedCopy(file: File): Promise<string> {
  try {
    return await file.text()
  } finally {
    file.delete()
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // Every type is selectable, because a mail client or an editor can change the extension of an export.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
  const asset = assets?.[0]
  if (!asset) return null

  const file = new File(asset.uri)
  return { byteCount: file.size, readText: () => consumeCachedCopy(file) }
}

/** `presentFile` shows the system UI that saves or shares `fileUrl`, and resolves when that UI closes. */
export function createNativeFileService(presentFile: (fileUrl: string) => Promise<void>): FileService {
  return {
    pickFile,
    async exportFile(fileName, text) {
      const file = new File(Paths.cache, fileName)
      try {
        file.write(text)
        await presentFile(file.uri)
      } finally {
        if (file.exists) file.delete()
      }
    },
  }
}
