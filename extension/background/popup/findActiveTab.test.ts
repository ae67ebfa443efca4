import { findActiveTab } from './findActiveTab'

const ALL = '*://*/*'

describe('findActiveTab', () => {
  it.each([
    ['https://a.test/', [ALL], { id: 1, url: 'https://a.test/', isPrivate: true }],
    ['http://a.test:8080/x', ['http://a.test/*'], { id: 1, url: 'http://a.test:8080/x', isPrivate: true }],
    ['https://a.test/', ['https://b.test/*'], 'noAccess'],
    ['', [], 'noAccess'],
    ['', [ALL], 'notWebsite'],
    ['favorites://', [], 'notWebsite'],
  ])('for url "%s" with access to %j returns %j', async (url, grantedOrigins, expected) => {
    const browser = {
      tabs: { query: async () => [{ id: 1, url, incognito: true }] },
      permissions: { contains: async ({ origins }: { origins: string[] }) => grantedOrigins.includes(origins[0]!) },
    }
    expect(await findActiveTab(browser as never)).toEqual(expected)
  })
})
