/** Prefixes of the packages that ship untranspiled source or only ES modules. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'p-limit',
  'p-timeout',
  'react-native',
  'standard-navigation',
  'uuid',
  'yocto-queue',
]

/** @type {import('jest').Config} */
module.exports = {
  displayName: 'app',
  rootDir: '../..',
  preset: 'jest-expo/ios',
  testMatch: ['<rootDir>/app/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(build|dist|ios|dev/.data)/'],
  // Metro follows this entry point's `react-native` field. In its `main` build, the gesture callbacks are not worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
  ],
}
