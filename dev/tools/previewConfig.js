const path = require('node:path');
const { getLaunchOptions } = require('./chromium');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** The Playwright configuration that serves the exported preview on `port`, to a phone-sized Chromium. */
function createPreviewConfig(port) {
  const baseURL = `http://127.0.0.1:${port}`;
  return {
    reporter: 'list',
    outputDir: path.join(ROOT_DIRECTORY, 'test-results', String(port)),
    webServer: { command: `node dev/tools/servePreview.js ${port}`, cwd: ROOT_DIRECTORY, url: baseURL },
    use: { baseURL, launchOptions: getLaunchOptions(), locale: 'en-US', viewport: { width: 390, height: 844 } },
  };
}

module.exports = { createPreviewConfig };
