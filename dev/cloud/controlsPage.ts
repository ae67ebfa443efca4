import { html, raw } from 'hono/html'

import { PALETTE } from '../../core/palette'
import type { Html } from '../server/pageLayout'

import { CLOUD_MODES, DEFAULT_ACCOUNT_ID, type FakeCloud } from './fakeCloud'

export const CONTROLS_PATH = '/cloud/controls'

/** `action` is the error that the account's devices receive at their next sync. */
export const ZONE_ACTIONS = [
  { action: 'changeTokenExpired', label: 'Expire tokens' },
  { action: 'zoneNotFound', label: 'Remove zone' },
  { action: 'userDeletedZone', label: 'Delete as the user' },
] as const

const ACCOUNT_LABELS = { [DEFAULT_ACCOUNT_ID]: 'First account', 'second-account': 'Second account' }
const DEFAULT_DEVICE_IDS = ['a', 'b']

const { text, textMuted, border, primary, surface } = PALETTE.light

const STYLES = `
  body { margin: 0; font: 16px/1.5 system-ui, sans-serif; color: ${text}; background: ${surface} }
  form { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; padding: 10px 0; border-top: 1px solid ${border} }
  strong { width: 160px }
  select, button { padding: 8px 12px; font: inherit; background: none; border: 2px solid ${border}; border-radius: 4px }
  button { color: ${primary}; border-color: ${primary}; cursor: pointer }
  p { margin: 4px 0 0; color: ${textMuted} }
`

function renderSelect(name: string, label: string, options: Record<string, string>, selectedValue: string): Html {
  return html`<select name="${name}" aria-label="${label}" onchange="this.form.requestSubmit()">
    ${Object.entries(options).map(
      ([value, optionLabel]) =>
        html`<option value="${value}" ${value === selectedValue ? 'selected' : ''}>${optionLabel}</option>`,
    )}
  </select>`
}

function renderDeviceForm(cloud: FakeCloud, deviceId: string): Html {
  const { mode, accountId } = cloud.getDeviceSettings(deviceId)
  return html`<form method="post" action="/cloud/devices/${deviceId}/settings">
    <strong>Device ${deviceId}</strong>
    ${renderSelect('mode', `Mode of device ${deviceId}`, CLOUD_MODES, mode)}
    ${renderSelect('accountId', `Account of device ${deviceId}`, ACCOUNT_LABELS, accountId)}
  </form>`
}

function renderZoneForm([accountId, accountLabel]: [string, string]): Html {
  return html`<form method="post" action="/cloud/accounts/${accountId}/zone" aria-label="${accountLabel}">
    <strong>${accountLabel}</strong>
    ${ZONE_ACTIONS.map(({ action, label }) => html`<button name="action" value="${action}">${label}</button>`)}
  </form>`
}

export function renderControlsPage(cloud: FakeCloud, connectedDeviceIds: readonly string[]): Html {
  const deviceIds = [...new Set([...DEFAULT_DEVICE_IDS, ...connectedDeviceIds])]
  return html`<!doctype html>
    <html lang="en">
      <head>
        <title>Simulated iCloud</title>
        ${raw(`<style>${STYLES}</style>`)}
      </head>
      <body>
        ${deviceIds.map(deviceId => renderDeviceForm(cloud, deviceId))}
        ${Object.entries(ACCOUNT_LABELS).map(renderZoneForm)}
        <p>A device notices an account action at its next sync, within 30 seconds.</p>
      </body>
    </html>`
}
