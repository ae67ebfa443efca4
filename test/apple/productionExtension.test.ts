import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { build } from 'esbuild'

import { buildExtension } from '../../scripts/buildExtension'

import { findNetworkApis } from './support/findNetworkApis'
import { listFiles } from './support/listFiles'
import { BUILD_TIMEOUT_MS } from './support/runNpmScript'

// The real bundler, which also reports the inputs of each build.
jest.mock('esbuild', () => ({
  build: jest.fn(options => jest.requireActual('esbuild').build({ ...options, metafile: true })),
}))

let outputDirectory: string

function readOutputs(fileNamePattern: RegExp) {
  const files = listFiles(outputDirectory).filter(file => fileNamePattern.test(file))
  expect(files).not.toEqual([])
  return files.map(file => readFileSync(path.join(outputDirectory, file), 'utf8'))
}

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'siteguise-extension-'))
  await buildExtension(outputDirectory)
}, BUILD_TIMEOUT_MS)
afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }))

test('the extension contains nothing from dev/ or test/', async () => {
  const results = await Promise.all(jest.mocked(build).mock.results.map(({ value }) => value))
  const inputPaths = results.flatMap(({ metafile }) => Object.keys(metafile.inputs))

  expect(inputPaths).toEqual(
    expect.arrayContaining([
      'extension/background/main.ts',
      'extension/content/resolver.ts',
      'extension/popup/main.ts',
    ]),
  )
  expect(inputPaths.filter(file => !/^(core\/|extension\/|<stdin>$)|node_modules\//.test(file))).toEqual([])
  expect(inputPaths.filter(file => file.includes('.test.'))).toEqual([])
})

test('no script refers to a network API', () => {
  expect(readOutputs(/\.js$/).flatMap(findNetworkApis)).toEqual([])
})

test('no page, style sheet or manifest refers to a remote resource', () => {
  for (const content of readOutputs(/\.(css|html|json)$/)) expect(content).not.toMatch(/(https?:|["'(])\/\/|@import/)
})

test.each([
  ['fetch(a)', ['fetch']],
  ['a.b.sendBeacon(c);new WebSocket(d)', ['sendBeacon', 'WebSocket']],
  ['const{fetch}=globalThis', ['fetch']],
  ['a("fetch") // XMLHttpRequest', []],
])('the scanner finds the network APIs in %s', (source, expectedApis) => {
  expect(findNetworkApis(source)).toEqual(expectedApis)
})
