import type { BrowserApi } from '../browserApi'

declare global {
  const browser: BrowserApi
}
