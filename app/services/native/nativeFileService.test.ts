import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Dimensions } from 'react-native'

import { createNativeFileService, presentShareSheet } from './nativeFileService'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const TEXT = '{"name":"Café 日本"}'

test('an export presents a file with the name and text, and then deletes it', async () => {
  const presentedFiles: object[] = []
  const files = createNativeFileService(async fileUrl => {
    const file = new File(fileUrl)
    presentedFiles.push({ name: file.name, text: await file.text() })
  })
  await files.exportFile('rules.json', TEXT)

  expect(presentedFiles).toEqual([{ name: 'rules.json', text: TEXT }])
  expect(new File(Paths.cache, 'rules.json').exists).toBe(false)
})

test('a failed export rejects and deletes the file', async () => {
  const files = createNativeFileService(() => Promise.reject(new Error('No view controller')))

  await expect(files.exportFile('rules.json', TEXT)).rejects.toThrow('No view controller')
  expect(new File(Paths.cache, 'rules.json').exists).toBe(false)
})

test('the share popover is anchored at the center of the window', async () => {
  jest.spyOn(Dimensions, 'get').mockReturnValueOnce({ width: 800, height: 600, scale: 2, fontScale: 1 })
  await presentShareSheet('file:///rules.json')

  expect(shareAsync).toHaveBeenCalledWith('file:///rules.json', { UTI: 'public.json', anchor: { x: 400, y: 300 } })
})

test('a picked file is read, and its cached copy is deleted', async () => {
  const cachedCopy = new File(Paths.cache, 'copy.json')
  const bytes = new TextEncoder().encode(TEXT)
  cachedCopy.write(bytes)
  const asset = { name: 'My rules.json', uri: cachedCopy.uri, lastModified: 0 }
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] })
  const pickedFile = await createNativeFileService(presentShareSheet).pickFile()

  expect(pickedFile).toMatchObject({ byteCount: bytes.length })
  expect(await pickedFile?.readText()).toBe(TEXT)
  expect(cachedCopy.exists).toBe(false)
})

test('a cancelled picker resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await createNativeFileService(presentShareSheet).pickFile()).toBeNull()
})
