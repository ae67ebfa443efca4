import type { KeyValueStorage } from '../../core/storage/keyValueStorage'
import type { SharedContainer } from '../../core/storage/sharedContainer'
import type { SyncTransport } from '../../core/sync/syncTransport'

export type DeviceKind = 'iphone' | 'ipad' | 'mac'

export interface PickedFile {
  byteCount: number
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>
}

export interface FileService {
  /** Lets the user save or share `text` as a file. */
  exportFile(fileName: string, text: string): Promise<void>
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>
}

export interface SafariService {
  /** False where the OS has no API that opens the extension's settings. */
  canOpenSettings: boolean
  openSettings(): Promise<void>
  /** Resolves to null where the OS does not report the state. */
  isExtensionEnabled(): Promise<boolean | null>
}

/** The platform dependencies that an entry point passes to `App`. */
export interface AppServices {
  container: SharedContainer
  localStorage: KeyValueStorage
  syncTransport: SyncTransport
  files: FileService
  safari: SafariService
  deviceKind: DeviceKind
  appVersion: string
}
