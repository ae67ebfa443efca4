import type { Page } from '@playwright/test'

import { getButton } from './appControls'

/** Starts on Settings. */
export async function importFile(app: Page, content: string) {
  const [fileChooser] = await Promise.all([app.waitForEvent('filechooser'), getButton(app, /^Import rules/).click()])
  await fileChooser.setFiles({ name: 'rules.json', mimeType: 'application/json', buffer: Buffer.from(content) })
}
