import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { startDevServer } from '../../dev/server/startDevServer'

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

/** Returning undefined passes the request on to the dev server's own routes. */
type RouteHandler = (request: Request) => Response | undefined | Promise<Response | undefined>

/** The dev server and the test site on ephemeral ports, with a request log and per-test routes. */
export async function startTestServer() {
  const directory = await mkdtemp(path.join(tmpdir(), 'siteguise-'))
  const devicesDirectory = path.join(directory, 'devices')
  const requests: { url: string; headers: Record<string, string> }[] = []
  const handlersByPath = new Map<string, RouteHandler>()
  const server = await startDevServer({
    devicesDirectory,
    port: 0,
    sitePort: 0,
    middleware: async (context, next) => {
      requests.push({ url: context.req.url, headers: context.req.header() })
      return (await handlersByPath.get(context.req.path)?.(context.req.raw.clone())) ?? next()
    },
  })

  return {
    ...server,
    directory,
    devicesDirectory,
    requests,
    getSiteUrl: (host: string, urlPath = '/') => `http://${host}:${server.sitePort}${urlPath}`,
    /** The User-Agent header of the latest request for `url`. */
    getReceivedUserAgent: (url: string) => requests.findLast(request => request.url === url)?.headers['user-agent'],
    /** Handles `urlPath` on every host. Returns a function that removes the route. */
    addRoute(urlPath: string, handler: RouteHandler) {
      handlersByPath.set(urlPath, handler)
      return () => handlersByPath.delete(urlPath)
    },
    addPage(urlPath: string, html: string, headers: Record<string, string> = {}) {
      const pageHeaders = { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store', ...headers }
      handlersByPath.set(urlPath, () => new Response(html, { headers: pageHeaders }))
    },
    async close() {
      server.close()
      await rm(directory, { recursive: true, force: true, maxRetries: 5 })
    },
  }
}
