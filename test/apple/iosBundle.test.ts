import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import path from 'node:path'

import { PROJECT_DIRECTORY } from '../../scripts/bundleOptions'

import { findNetworkApis } from './support/findNetworkApis'
import { listFiles } from './support/listFiles'
import { BUILD_TIMEOUT_MS, runNpmScript } from './support/runNpmScript'

/** The APIs through which a bundled package makes a request on its caller's behalf. */
const INDIRECT_NETWORK_APIS = /\b(Svg(Css|From)?Uri|downloadFileAsync|create(Download|Upload)Task|uri: ['"`]http)/

let outputDirectory: string
let bundledModules: { modulePath: string; source: string }[]
let projectModules: typeof bundledModules

function findProjectModules(isMatch: (source: string) => boolean) {
  return projectModules.filter(({ source }) => isMatch(source)).map(({ modulePath }) => modulePath)
}

beforeAll(async () => {
  // Expo requires an output directory inside the project.
  mkdirSync(path.join(PROJECT_DIRECTORY, 'build'), { recursive: true })
  outputDirectory = mkdtempSync(path.join(PROJECT_DIRECTORY, 'build/ios-export-'))
  await runNpmScript(PROJECT_DIRECTORY, 'build:ios', ['--output-dir', outputDirectory, '--source-maps'])

  const sourceMapPath = listFiles(outputDirectory).find(file => file.endsWith('.map'))!
  const { sources, sourcesContent } = JSON.parse(readFileSync(path.join(outputDirectory, sourceMapPath), 'utf8'))
  bundledModules = sources.map((modulePath, index) => ({ modulePath, source: sourcesContent[index] ?? '' }))
  // A path that starts with a null character is one of Metro's virtual modules.
  projectModules = bundledModules.filter(({ modulePath }) => !/^\0|\/node_modules\//.test(modulePath))
}, BUILD_TIMEOUT_MS)
afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }))

test('the bundle contains nothing from dev/ or test/', () => {
  const rootEntries = new Set(projectModules.map(({ modulePath }) => modulePath.split('/')[1]))

  expect(rootEntries).toEqual(new Set(['index.ts', 'App.tsx', 'app', 'core', 'modules']))
  expect(projectModules.filter(({ modulePath }) => modulePath.includes('.test.'))).toEqual([])
})

test('the fonts ship as assets', () => {
  const fontNames = bundledModules
    .map(({ modulePath }) => path.basename(modulePath))
    .filter(name => /\.ttf$/.test(name))
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'))

  expect(fontNames).toEqual(expect.arrayContaining(['Inter_400Regular.ttf', 'JetBrainsMono-NoLigatures.ttf']))
  expect(metadata.fileMetadata.ios.assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(fontNames.length)
})

test('no project module uses a network API', () => {
  expect(findProjectModules(source => source.includes('registerRootComponent'))).toEqual(['/index.ts'])
  expect(findProjectModules(source => findNetworkApis(source).length > 0)).toEqual([])
  expect(findProjectModules(source => INDIRECT_NETWORK_APIS.test(source))).toEqual([])
})

test('only reviewed packages refer to a network API', () => {
  const packageNames = bundledModules
    .filter(({ source }) => findNetworkApis(source).length > 0)
    .map(({ modulePath }) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ?? modulePath)

  expect(new Set(packageNames)).toEqual(
    new Set([
      // These implement the APIs.
      'expo',
      'react-native',
      'whatwg-fetch',
      // Only in the components that `INDIRECT_NETWORK_APIS` names.
      'react-native-svg',
      // Only in the reachability check, which reachability.test.ts covers.
      '@react-native-community/netinfo',
    ]),
  )
})

test('only the module that disables the reachability check imports NetInfo', () => {
  const importers = bundledModules.filter(({ source }) => /['"]@react-native-community\/netinfo['"]/.test(source))
  expect(importers.map(({ modulePath }) => modulePath)).toEqual(['/app/store/triggers.ts'])
})
