import { once } from 'node:events'
import { mkdir, mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { getRequestListener } from '@hono/node-server'

import { startDriver } from './startDriver'

/** An entry of WebKit's content blocker format. */
export interface ContentRule {
  trigger: { 'url-filter': string; 'url-filter-is-case-sensitive'?: boolean; 'if-domain'?: string[] }
  action: { type: string; [field: string]: unknown }
}

/** Runs at document start, in list order within its world. */
export interface UserScript {
  source: string
  /** The name of an isolated world. Omit it for the page's world. */
  world?: string
  /** Match patterns with an explicit scheme. Omit them for every URL. */
  matches?: string[]
  /** Defaults to true. */
  allFrames?: boolean
}

export interface PageOptions {
  width?: number
  height?: number
  /** Also applies to the pages that are already open. */
  colorScheme?: 'light' | 'dark'
  userScripts?: UserScript[]
  /** A result of `compileRuleList`. */
  ruleListId?: number
}

export type WebKitBrowser = Awaited<ReturnType<typeof launchWebKit>>
export type WebKitPage = Awaited<ReturnType<WebKitBrowser['openPage']>>

export function createHtmlResponse(html: string, headers: Record<string, string> = {}) {
  return new Response(`<!doctype html>${html}`, { headers: { 'Content-Type': 'text/html; charset=utf-8', ...headers } })
}

/**
 * Launches WebKitGTK behind a loopback proxy that forwards nothing: `handleRequest` answers every http request,
 * whatever its host and port, and https requests fail.
 */
export async function launchWebKit(handleRequest: (request: Request) => Response | Promise<Response>) {
  const proxy = createServer(getRequestListener(handleRequest, { overrideGlobalObjects: false }))
  // An idle timeout could close a connection at the moment that WebKit reuses it.
  proxy.keepAliveTimeout = 0
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening')
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'siteguise-webkit-'))
  const proxyUrl = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`
  const { sendCommand, stop } = await startDriver(temporaryDirectory, proxyUrl)

  return {
    /** Resolves to the list's id, and rejects if the engine refuses a rule or crashes. */
    compileRuleList: (rules: readonly ContentRule[]) =>
      sendCommand<number>('compileRuleList', { json: JSON.stringify(rules) }),

    async openPage(options: PageOptions = {}) {
      const pageId = await sendCommand<number>('openPage', options)
      return {
        /** Resolves after the load event. */
        loadUrl: (url: string) => sendCommand('loadUrl', { pageId, url }),
        /** Awaits `expression` in the top frame and returns its value through JSON. */
        evaluate: <Value = unknown>(expression: string, world?: string) =>
          sendCommand<Value>('evaluate', { pageId, expression, world }),
        async saveScreenshot(filePath: string) {
          await mkdir(path.dirname(filePath), { recursive: true })
          await sendCommand('saveScreenshot', { pageId, filePath })
        },
        close: () => sendCommand('closePage', { pageId }),
      }
    },

    async close() {
      await stop()
      proxy.close().closeAllConnections()
      await rm(temporaryDirectory, { recursive: true, force: true })
    },
  }
}
