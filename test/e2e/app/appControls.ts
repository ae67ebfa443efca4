import { expect, type Page } from '@playwright/test'

interface RuleInput {
  pattern: string
  matchType?: 'DOMAIN' | 'PREFIX' | 'REGEX'
  identityName?: string
}

export const getButton = (app: Page, name: string | RegExp) => app.getByRole('button', { name, exact: true })
export const getTextbox = (app: Page, name: string) => app.getByRole('textbox', { name, exact: true })
export const getHeading = (app: Page, name: string) => app.getByRole('heading', { name, exact: true })
/** A counter, a notice or a toast on the current screen. */
export const getStatus = (app: Page, text: string | RegExp) => app.getByRole('status').filter({ hasText: text })
export const getRuleHandle = (app: Page, pattern: string) => getButton(app, `Move or delete ${pattern}`)
export const getRuleSwitch = (app: Page, pattern: string) =>
  app.getByRole('switch', { name: `Enable ${pattern}`, exact: true })

/** The part of a row that opens the editor. Its name is "pattern, TYPE, identity". */
export function getRuleButton(app: Page, pattern: string) {
  return app
    .getByTestId('rule-row')
    .filter({ has: getRuleHandle(app, pattern) })
    .getByRole('button')
    .last()
}

/** The names of the rendered rows from top to bottom, which is not the DOM order of a recycling list. */
export function readRuleRows(app: Page) {
  return app
    .getByTestId('rule-row')
    .evaluateAll(rows =>
      rows
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map(row => row.querySelectorAll('[role=button]')[1]!.ariaLabel),
    )
}

export async function expectRuleRows(app: Page, expectedNames: string[]) {
  await expect.poll(() => readRuleRows(app)).toEqual(expectedNames)
}

/** Starts on Home. */
export async function openRules(app: Page) {
  await getButton(app, /^Rules,/).click()
  await getHeading(app, 'Rules').waitFor()
}

/** Starts in the rule editor. */
export async function selectIdentity(app: Page, name: string) {
  await getButton(app, /^Identity,/).click()
  await app.getByRole('radio', { name, exact: true }).click()
  await app.getByRole('dialog').waitFor({ state: 'hidden' })
}

/** Starts in the rule editor and ends on Rules. */
export async function saveRule(app: Page) {
  await getButton(app, 'Save').click()
  await getHeading(app, 'Rules').waitFor()
}

/** Starts and ends on Rules. */
export async function addRule(app: Page, { pattern, matchType, identityName }: RuleInput) {
  await getButton(app, 'New rule').click()
  if (matchType) await app.getByRole('radio', { name: matchType }).click()
  await getTextbox(app, 'Pattern').fill(pattern)
  if (identityName) await selectIdentity(app, identityName)
  await saveRule(app)
}
