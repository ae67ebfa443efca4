import { execFileSync } from 'node:child_process'

import { PROJECT_DIRECTORY } from '../../scripts/bundleOptions'

import { listCaptures, SWIFT_FILES } from './support/swiftSources'

const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'apple', '--json']
const { modules } = JSON.parse(execFileSync(process.execPath, command, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' }))

function listSubclasses(superclass: string) {
  const pattern = new RegExp(`public final class (\\w+): ${superclass} `, 'g')
  return SWIFT_FILES.flatMap(({ source }) => listCaptures(source, pattern))
}

test('autolinking finds the local module and the public classes that it registers', () => {
  expect(modules.find(({ packageName }) => packageName === 'siteguise')).toMatchObject({
    pods: [{ podName: 'SiteguiseNative' }],
    modules: [{ class: 'SiteguiseNativeModule' }],
    appDelegateSubscribers: ['RemoteChangeSubscriber'],
  })
  expect(listSubclasses('Module')).toEqual(['SiteguiseNativeModule'])
  expect(listSubclasses('ExpoAppDelegateSubscriber')).toEqual(['RemoteChangeSubscriber'])
})

test('autolinking omits the unused native module of @bacons/apple-targets', () => {
  expect(modules.map(({ packageName }) => packageName)).not.toContain('@bacons/apple-targets')
})
