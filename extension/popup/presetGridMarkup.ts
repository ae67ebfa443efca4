import { PRESET_BROWSERS, PRESET_SYSTEMS, PRESETS } from '../../core/identities/presets'
import { NO_CHANGE_IDENTITY_ID } from '../../core/identities/reservedIds'
import { NO_CHANGE_NAME } from '../../core/strings'

/** `iconClass` selects an icon of styles/tileIcons.css. */
function formatTile(identityId: string, accessibleName: string, iconClass: string, label: string): string {
  const attributes = `value="${identityId}" aria-label="${accessibleName}" aria-pressed="false" tabindex="-1"`
  return `<button ${attributes}><i class="${iconClass}"></i>${label}</button>`
}

/** Runs at build time, so that the grid is in the popup's first frame. */
export function formatPresetGridMarkup(): string {
  return PRESET_BROWSERS.map(({ browser, name: browserName }) => {
    const tiles = PRESET_SYSTEMS.flatMap(({ os, name: osName, deviceClass }) => {
      const preset = PRESETS.find(identity => identity.browser === browser && identity.os === os)
      return preset ? formatTile(preset.id, preset.name, os === 'macos' ? 'laptop' : deviceClass, osName) : []
    })
    if (browser === 'safari') tiles.unshift(formatTile(NO_CHANGE_IDENTITY_ID, NO_CHANGE_NAME, 'none', 'No change'))
    return `<div class="tile-row"><b>${browserName}</b>${tiles.join('')}</div>`
  }).join('')
}
