import { Hono } from 'hono'

import { buildRule } from '../../test/support/records'

import { createCloudRoutes } from './cloudRoutes'
import { DEFAULT_ACCOUNT_ID } from './fakeCloud'
import { createRemoteSyncTransport } from './remoteSyncTransport'

afterEach(() => jest.restoreAllMocks())

/** Connects a remote transport to the routes in-process, and uploads one rule. */
async function connectTransport() {
  const routes = new Hono().route('/cloud', createCloudRoutes())
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => routes.request(url, options))
  const transport = createRemoteSyncTransport('http://localhost', 'a')
  await transport.getStatus()
  const { token } = await transport.pullChanges(null)
  await transport.pushChanges({ records: [buildRule()], purgeKeys: [], nowMs: 0 })
  const postForm = (path: string, fields: Record<string, string>) =>
    routes.request(`/cloud${path}`, { method: 'POST', body: new URLSearchParams(fields) })
  return { postForm, pullChanges: () => transport.pullChanges(token).catch(error => error) }
}

test.each([
  ['changeTokenExpired', { isComplete: true, records: [{ pattern: 'example.test' }] }],
  ['zoneNotFound', { isComplete: true, records: [] }],
  ['userDeletedZone', { reason: 'cloudDataDeleted' }],
])('the zone action %s makes the next pull give %j', async (action, expectedOutcome) => {
  const { postForm, pullChanges } = await connectTransport()
  expect(await pullChanges()).toMatchObject({ isComplete: false })
  await postForm(`/accounts/${DEFAULT_ACCOUNT_ID}/zone`, { action })
  expect(await pullChanges()).toMatchObject(expectedOutcome)
})

test.each(['/devices/a/settings', '/devices/a/calls', `/accounts/${DEFAULT_ACCOUNT_ID}/zone`])(
  'an invalid body for %s gets status 400 and changes nothing',
  async path => {
    const { postForm, pullChanges } = await connectTransport()
    expect((await postForm(path, { mode: 'invalid', action: 'invalid' })).status).toBe(400)
    expect(await pullChanges()).toMatchObject({ isComplete: false, error: null })
  },
)

test('a stopped dev server reads as offline', async () => {
  const { pullChanges } = await connectTransport()
  jest.mocked(fetch).mockRejectedValue(new TypeError('fetch failed'))
  expect(await pullChanges()).toMatchObject({ reason: 'offline' })
})
