const { defineConfig } = require('@playwright/test');
const base = require('../playwright.config');

/** Remakes the README's picture: `npx playwright test -c e2e/overview.config.js`. */
module.exports = defineConfig({
  ...base,
  testDir: '.',
  testMatch: 'overview.picture.js',
  use: {
    ...base.use,
    viewport: { width: 412, height: 915 },
    deviceScaleFactor: 2,
  },
  webServer: { ...base.webServer, cwd: '..' },
});
