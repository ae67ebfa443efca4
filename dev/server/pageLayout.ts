import { html, raw } from 'hono/html'

import { PALETTE } from '../../core/palette'

export type Html = ReturnType<typeof html>

const { header, onHeader, background, surface, text, border, primary } = PALETTE.light

const STYLES = `
  body { margin: 0; font: 16px/1.5 system-ui, sans-serif; color: ${text}; background: ${background} }
  h1 { margin: 0; padding: 16px; font-size: 20px; text-align: center; color: ${onHeader}; background: ${header} }
  h2 { margin: 0 0 8px; font-size: 17px; color: ${primary} }
  section { max-width: 760px; margin: 16px auto; padding: 16px; background: ${surface} }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 6px 12px 6px 0; text-align: left; vertical-align: top; border-top: 1px solid ${border} }
  th { width: 10em }
  td { font: 14px/24px ui-monospace, monospace }
  h1, td { overflow-wrap: anywhere }
  a { color: ${primary} }
  button { padding: 10px 16px; font: inherit; color: ${onHeader}; background: ${primary}; border: 0; border-radius: 4px }
  iframe { width: 100%; height: 320px; border: 0 }
  .phone-layout { display: none }
  @media (max-width: 767px) { .phone-layout { display: inline } .desktop-layout { display: none } }
`

export function renderPage(title: string, body: Html, head?: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        ${head}
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${raw(`<style>${STYLES}</style>`)}
      </head>
      <body>
        <h1>${title}</h1>
        ${body}
      </body>
    </html>`
}
