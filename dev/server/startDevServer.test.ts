import { get } from 'node:http'

import { createRuleStore } from '../../core/storage/ruleStore'
import { readStoredRules } from '../../test/support/readStoredRules'
import { startTestServer, type TestServer } from '../../test/support/testServer'
import { createHttpContainer } from '../httpContainer'

let server: TestServer

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

describe('the dev server', () => {
  it.each([{ Host: 'other.test:80' }, { Origin: 'https://other.test' }])('refuses a request with %j', async headers => {
    const status = await new Promise(resolve =>
      get(server.origin, { headers }, response => resolve(response.statusCode)),
    )
    expect(status).toBe(403)
  })

  it('keeps a separate container for each device', async () => {
    await createHttpContainer(server.origin, 'a').writeFile('status/one.json', 'content')
    expect(await createHttpContainer(server.origin, 'a').listFiles('status')).toEqual(['one.json'])
    expect(await createHttpContainer(server.origin, 'b').readFile('status/one.json')).toBeNull()
  })

  it('refuses a path outside the container', async () => {
    const read = createHttpContainer(server.origin, 'b').readFile('../a/status/one.json')
    await expect(read).rejects.toMatchObject({ code: 'invalidPath' })
  })

  it('adds the sample rules once however often they are loaded', async () => {
    for (let index = 0; index < 2; index++) await fetch(`${server.origin}/devices/c/samples`, { method: 'POST' })
    expect(await readStoredRules(createRuleStore(createHttpContainer(server.origin, 'c')))).toHaveLength(5)
  })
})
