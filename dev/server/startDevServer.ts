import { Hono, type MiddlewareHandler } from 'hono'
import { cors } from 'hono/cors'

import { createCloudRoutes } from '../cloud/cloudRoutes'

import { renderControlPage } from './controlPage'
import { createDeviceRoutes } from './deviceRoutes'
import { listenOnLoopback } from './listenOnLoopback'
import { createTestSiteRoutes } from './testSite'

export interface DevServerOptions {
  devicesDirectory: string
  port: number
  sitePort: number
  /** Runs before the routes of both servers. */
  middleware?: MiddlewareHandler
}

export interface DevServer {
  origin: string
  sitePort: number
  close(): void
}

const SERVER_HOST = /^(?:localhost|127\.0\.0\.1):\d+$/
const SITE_HOST = /^(?:localhost|127\.0\.0\.1|\[::1\]|[\w.-]+\.test\.?)(?::\d+)?$/
const ALLOWED_ORIGIN = /^(?:http:\/\/(?:localhost|127\.0\.0\.1):\d+|chrome-extension:\/\/[a-p]{32})$/

/** Refuses a request whose `headerName` is present and does not match, which stops DNS rebinding and other sites. */
function restrictHeader(headerName: string, allowedValue: RegExp): MiddlewareHandler {
  return async (context, next) => {
    const value = context.req.header(headerName)
    if (value !== undefined && !allowedValue.test(value))
      return context.text(`${headerName} ${value} is not allowed`, 403)
    await next()
  }
}

export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { devicesDirectory, middleware = (_context, next) => next() } = options
  const siteRoutes = new Hono().use(restrictHeader('Host', SITE_HOST), middleware).route('/', createTestSiteRoutes())
  const site = await listenOnLoopback(siteRoutes, options.sitePort)
  const serverRoutes = new Hono()
    .use(restrictHeader('Host', SERVER_HOST), restrictHeader('Origin', ALLOWED_ORIGIN), cors(), middleware)
    .get('/', context => context.html(renderControlPage(site.port, context.req.query('samples') === 'loaded')))
    .route('/devices', createDeviceRoutes(devicesDirectory))
    .route('/cloud', createCloudRoutes())
  const server = await listenOnLoopback(serverRoutes, options.port)
  return {
    origin: `http://localhost:${server.port}`,
    sitePort: site.port,
    close() {
      server.close()
      site.close()
    },
  }
}
