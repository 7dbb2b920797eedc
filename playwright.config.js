const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./dev/chromium');

const PORT = 8082;
/** Set PREVIEW_URL to test a preview that is already running. */
const previewUrl = process.env.PREVIEW_URL;

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 1180, height: 820 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30000,
    launchOptions: getLaunchOptions(),
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run -s dev -- --port ${PORT}`,
        wait: { stdout: /Kithmap is ready/ },
        timeout: 600000,
      },
});
