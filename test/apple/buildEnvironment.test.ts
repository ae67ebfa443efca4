import { readBuildEnvironment } from '../../plugins/buildEnvironment'

test('derives every identifier from the bundle id, and normalizes pasted values', () => {
  expect(readBuildEnvironment({ SITEGUISE_BUNDLE_ID: ' org.my-team.App\n', SITEGUISE_TEAM_ID: 'abcde12345 ' })).toEqual(
    {
      isMacCatalyst: false,
      teamId: 'ABCDE12345',
      buildNumber: '1',
      bundleId: 'org.my-team.App',
      extensionBundleId: 'org.my-team.App.extension',
      appGroup: 'group.org.my-team.App',
      cloudContainer: 'iCloud.org.my-team.App',
    },
  )
})

test.each([{}, { SITEGUISE_BUNDLE_ID: '', SITEGUISE_TEAM_ID: '' }])('%j gives an unsigned project', variables => {
  expect(readBuildEnvironment(variables)).toMatchObject({ bundleId: 'com.example.siteguise', teamId: undefined })
})

test('requires a bundle id with a team id', () => {
  expect(() => readBuildEnvironment({ SITEGUISE_TEAM_ID: 'ABCDE12345' })).toThrow('SITEGUISE_BUNDLE_ID must be set')
})

test.each([
  ['SITEGUISE_BUNDLE_ID', 'siteguise'],
  ['SITEGUISE_BUNDLE_ID', 'org.my_team.app'],
  ['SITEGUISE_BUNDLE_ID', 'org..app'],
  ['SITEGUISE_BUNDLE_ID', 'org.team.*'],
  ['SITEGUISE_BUNDLE_ID', 'org.équipe.app'],
  ['SITEGUISE_TEAM_ID', 'ABCDE1234'],
  ['SITEGUISE_TEAM_ID', 'Example Inc'],
  ['SITEGUISE_BUILD_NUMBER', '1-beta'],
  ['SITEGUISE_PLATFORM', 'android'],
])('rejects %s=%s with an error that names both', (name, value) => {
  expect(() => readBuildEnvironment({ [name]: value })).toThrow(`${name} must be`)
  expect(() => readBuildEnvironment({ [name]: value })).toThrow(`received "${value}"`)
})
