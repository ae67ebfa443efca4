import { html } from 'hono/html'

import { APP_ORIGIN, PRIMARY_DEVICE_ID } from '../addresses'

import { type Html, renderPage } from './pageLayout'
import { renderScenarioLinks } from './testSite'

export function renderControlPage(sitePort: number, hasLoadedSamples: boolean): Html {
  return renderPage(
    'Siteguise dev server',
    html`<section>
        <h2>Simulated devices</h2>
        <ul>
          <li><a href="${APP_ORIGIN}/" target="_blank">Open the app</a>, which shares its data with the extension</li>
          <li><a href="${APP_ORIGIN}/?device=b" target="_blank">Open a second device</a> on the same iCloud account</li>
        </ul>
        <form method="post" action="/devices/${PRIMARY_DEVICE_ID}/samples">
          <button>Load sample rules</button>
          <span role="status">${hasLoadedSamples ? 'Loaded. They are in the app’s Rules list.' : ''}</span>
        </form>
      </section>
      <section>
        <h2>Test sites</h2>
        ${renderScenarioLinks(sitePort)}
      </section>
      <section>
        <h2>Simulated iCloud</h2>
        <iframe title="Simulated iCloud" src="/cloud/controls"></iframe>
      </section>`,
  )
}
