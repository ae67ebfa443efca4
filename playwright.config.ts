import { defineConfig } from '@playwright/test'

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'test-results/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'extension', testIgnore: 'app/**' },
    { name: 'app-export', testMatch: 'app/*.setup.ts', timeout: 600_000 },
    { name: 'app', testMatch: 'app/*.spec.ts', dependencies: ['app-export'] },
  ],
})
