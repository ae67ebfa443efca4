import type { Page } from '@playwright/test'

export const getTile = (popup: Page, name: string) => popup.getByRole('button', { name, exact: true })
export const getStatusLine = (popup: Page) => popup.getByRole('status')
