import { createMessageContainer } from './sharedContainer'

test('each call sends one JSON request, and absent fields read as a missing file or directory', async () => {
  const sendMessage = jest.fn().mockResolvedValue('{"ok":true}')
  const container = createMessageContainer(sendMessage)
  expect([await container.readFile('a.json'), await container.listFiles('changes')]).toEqual([null, []])
  await container.writeFile('a.json', '"text"')
  await container.deleteFile('a.json')
  expect(sendMessage.mock.calls.map(([json]) => JSON.parse(json))).toEqual([
    { type: 'readFile', path: 'a.json' },
    { type: 'listFiles', path: 'changes' },
    { type: 'writeFile', path: 'a.json', content: '"text"' },
    { type: 'deleteFile', path: 'a.json' },
  ])
})

test('an empty file differs from a missing one', async () => {
  expect(await createMessageContainer(async () => '{"ok":true,"content":""}').readFile('a.json')).toBe('')
})

test('an error response rejects with its code and the path', async () => {
  const container = createMessageContainer(async () => '{"ok":false,"errorCode":"ioFailure","errorMessage":"locked"}')
  const expectedError = { code: 'ioFailure', message: 'readFile failed for a.json: locked' }
  await expect(container.readFile('a.json')).rejects.toMatchObject(expectedError)
})

test.each(['', '{}', '{"ok":true,"content":1}'])('the malformed response %j rejects', async response => {
  await expect(createMessageContainer(async () => response).readFile('a.json')).rejects.toThrow()
})
