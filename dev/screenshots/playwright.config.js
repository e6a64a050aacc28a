const { defineConfig } = require('@playwright/test');
const { createPreviewConfig } = require('../tools/previewConfig');

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

function createProject(deviceName, locale, colorScheme, fontScale = 1) {
  const { viewport, insets } = DEVICES[deviceName];
  return {
    name: [deviceName, locale, colorScheme, fontScale > 1 && 'large-text'].filter(Boolean).join('-'),
    use: { viewport, locale, colorScheme },
    metadata: { insets, fontScale },
  };
}

const projects = Object.keys(DEVICES).flatMap((deviceName) =>
  ['en', 'ja'].flatMap((locale) => ['light', 'dark'].map((scheme) => createProject(deviceName, locale, scheme))),
);

module.exports = defineConfig(createPreviewConfig(4174), {
  testDir: '.',
  reporter: 'dot',
  fullyParallel: true,
  workers: '100%',
  projects: [...projects, createProject('phone', 'en', 'light', 2), createProject('small', 'ja', 'dark', 2)],
});
