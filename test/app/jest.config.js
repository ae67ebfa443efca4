/** @type {import('jest').Config} */
module.exports = {
  displayName: 'app',
  rootDir: '../..',
  preset: 'jest-expo/ios',
  testMatch: ['<rootDir>/app/**/*.test.{ts,tsx}'],
}
