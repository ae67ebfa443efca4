const ESM_PACKAGES = ['p-limit', 'p-timeout', 'uuid', 'yocto-queue']

/**
 * @param {string} displayName
 * @param {string[]} directories
 * @returns {import('jest').Config}
 */
function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map(directory => `<rootDir>/${directory}/**/*.test.ts`),
    modulePathIgnorePatterns: ['<rootDir>/(build|dist|ios|dev/.data)/'],
    transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  }
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    createNodeProject('logic', ['core', 'dev', 'extension', 'scripts', 'test/simulation']),
    createNodeProject('webkit', ['test/webkit']),
    createNodeProject('apple', ['test/apple']),
    '<rootDir>/test/app/jest.config.js',
  ],
}
