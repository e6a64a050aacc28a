const { defineConfig } = require('@playwright/test');
const { createPreviewConfig } = require('./dev/tools/previewConfig');

module.exports = defineConfig(createPreviewConfig(4173), { testDir: 'test/e2e', fullyParallel: true, workers: 2 });
