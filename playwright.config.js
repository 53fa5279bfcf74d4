const { defineConfig } = require('@playwright/test');
const {
  BUILD_DIR,
  OUTPUT_DIR,
  PORT,
  findChromium,
} = require('./e2e/support/settings');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.e2e.js',
  outputDir: OUTPUT_DIR,
  preserveOutput: 'failures-only',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // A test that passes only on its retry is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}/`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Storing the whole app would slow every test. The offline tests turn it on.
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  webServer: {
    command: `vite build --logLevel error --outDir "${BUILD_DIR}" && vite preview --outDir "${BUILD_DIR}" --port ${PORT}`,
    port: PORT,
    // A developer's own .env must not make the tests send anything.
    env: { SENTRY_DSN: '' },
    timeout: 300_000,
  },
});
