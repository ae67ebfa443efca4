import { PRODUCT_NAME } from '../core/strings'

import { ALL_WEBSITES } from './websiteAccess'

function listIcons(prefix: string, sizes: readonly number[]): Record<number, string> {
  return Object.fromEntries(sizes.map(size => [size, `icons/${prefix}-${size}.png`]))
}

export function createManifest(version: string): object {
  return {
    manifest_version: 3,
    name: PRODUCT_NAME,
    // Safari cannot enable an extension that has no description.
    description: 'Choose which browser and device each website sees.',
    version,
    icons: listIcons('icon', [48, 96, 128, 256, 512]),
    action: {
      default_title: PRODUCT_NAME,
      default_popup: 'popup/popup.html',
      default_icon: listIcons('toolbar', [16, 19, 32, 38, 48, 72]),
    },
    // iOS can terminate a service worker permanently. Safari prefers `scripts` when both keys are present.
    background: { scripts: ['background.js'], persistent: false, service_worker: 'background.js' },
    commands: { _execute_action: { suggested_key: { default: 'Alt+Shift+U' }, description: `Open ${PRODUCT_NAME}` } },
    permissions: [
      'activeTab',
      'declarativeNetRequestWithHostAccess',
      'nativeMessaging',
      'scripting',
      'storage',
      'unlimitedStorage',
      'webNavigation',
    ],
    host_permissions: [ALL_WEBSITES],
  }
}
