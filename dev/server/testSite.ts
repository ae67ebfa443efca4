import { type Context, Hono } from 'hono'
import { html } from 'hono/html'

import { type Html, renderPage } from './pageLayout'

const SCENARIOS = [
  ['example.test', '/', 'An ordinary site'],
  ['news.example.test', '/', 'One of its subdomains'],
  ['bank.test', '/', 'An unrelated site'],
  ['video.test', '/header-check', 'Blocks every browser but Chrome, by header'],
  ['docs.test', '/script-check', 'Blocks every browser but Chrome, by script'],
  ['www.shop.test', '/adaptive', 'Redirects between www. and m. by device'],
] as const

const FIRST_SCRIPT = html`<script>
  window.firstScript = Object.fromEntries(
    ['userAgent', 'appVersion', 'platform', 'vendor', 'productSub', 'oscpu', 'maxTouchPoints'].map(name => [
      name,
      navigator[name],
    ]),
  )
</script>`

const getUserAgent = (context: Context): string => context.req.header('User-Agent') ?? ''

export function renderScenarioLinks(sitePort: number | string): Html {
  return html`<ul>
    ${SCENARIOS.map(
      ([host, path, description]) =>
        html`<li><a href="http://${host}:${sitePort}${path}">${host}</a>: ${description}</li>`,
    )}
  </ul>`
}

function renderEchoPage(context: Context, title?: string, script?: Html): Response | Promise<Response> {
  const { hostname, port } = new URL(context.req.url)
  const body = html`<section>
      <h2>What the server received</h2>
      <table>
        <tr>
          <th>User-Agent</th>
          <td id="header">${getUserAgent(context)}</td>
        </tr>
      </table>
    </section>
    <section>
      <h2>What the first script read</h2>
      <table id="values">
        <tr>
          <th>Layout</th>
          <td id="layout"><span class="phone-layout">phone</span><span class="desktop-layout">desktop</span></td>
        </tr>
      </table>
    </section>
    <section>
      <h2>Other test sites</h2>
      ${renderScenarioLinks(port)}
    </section>
    <script>
      for (const [name, value] of Object.entries(firstScript)) {
        const row = document.getElementById('values').insertRow()
        row.appendChild(document.createElement('th')).textContent = name
        row.insertCell().textContent = value
      }
    </script>`
  context.header('Cache-Control', 'no-store')
  return context.html(renderPage(title ?? hostname, body, html`${FIRST_SCRIPT}${script}`))
}

/** Every host and path prints the header and the `navigator` values that it receives. */
export function createTestSiteRoutes(): Hono {
  return new Hono()
    .get('/user-agent', context =>
      context.text(getUserAgent(context), 200, { 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' }),
    )
    .get('/unsupported', context => renderEchoPage(context, 'This browser is not supported'))
    .get('/header-check', context =>
      getUserAgent(context).includes('Chrome/') ? renderEchoPage(context) : context.redirect('/unsupported'),
    )
    .get('/script-check', context =>
      renderEchoPage(
        context,
        undefined,
        html`<script>
          if (!navigator.userAgent.includes('Chrome/') || !window.chrome) location.replace('/unsupported')
        </script>`,
      ),
    )
    .get('/adaptive', context => {
      const label = getUserAgent(context).includes('Mobile') ? 'm' : 'www'
      const expectedUrl = context.req.url.replace(/\/\/(?:www\.|m\.)?/, `//${label}.`)
      return expectedUrl === context.req.url ? renderEchoPage(context) : context.redirect(expectedUrl)
    })
    .get('*', context => renderEchoPage(context))
}
