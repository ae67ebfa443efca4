import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

import { getRequestListener } from '@hono/node-server'
import type { Hono } from 'hono'

/** A `port` of 0 selects an ephemeral port. */
export async function listenOnLoopback(routes: Hono, port: number): Promise<{ port: number; close(): void }> {
  const server = createServer(getRequestListener(routes.fetch, { overrideGlobalObjects: false }))
  await once(server.listen(port, '127.0.0.1'), 'listening')
  return { port: (server.address() as AddressInfo).port, close: () => server.close().closeAllConnections() }
}
