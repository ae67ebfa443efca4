import type { Locator, Page } from '@playwright/test'

import { getRuleButton, getRuleHandle } from './appControls'

const STEP_COUNT = 8

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!
  return { x: x + width / 2, y: y + height / 2 }
}

/** Presses the rule's handle and moves the pointer to `y`. The mouse button stays down. */
export async function startRuleDrag(app: Page, pattern: string, y: number) {
  const handle = getRuleHandle(app, pattern)
  await handle.hover()
  const { x } = await getCenter(handle)
  await app.mouse.down()
  await app.mouse.move(x, y, { steps: STEP_COUNT })
  await app.getByTestId('dragged-rule').waitFor()
}

export async function dropRule(app: Page) {
  await app.mouse.up()
  await app.getByTestId('dragged-rule').waitFor({ state: 'detached' })
}

/** Presses the row and moves the pointer `distance` to the left. The mouse button stays down. */
export async function startRuleSwipe(app: Page, pattern: string, distance = 160) {
  const button = getRuleButton(app, pattern)
  await button.hover()
  const { x, y } = await getCenter(button)
  await app.mouse.down()
  await app.mouse.move(x - distance, y, { steps: STEP_COUNT })
}
