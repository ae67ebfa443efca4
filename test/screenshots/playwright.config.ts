import { defineConfig } from '@playwright/test'

import baseConfig from '../../playwright.config'

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  timeout: 240_000,
  projects: [
    { name: 'app-export', testDir: '../e2e/app', testMatch: '*.setup.ts', timeout: 600_000 },
    { name: 'screenshots', dependencies: ['app-export'] },
  ],
})
