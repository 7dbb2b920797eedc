const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../build/screenshot-results',
  workers: 2,
  timeout: 900000,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
});
