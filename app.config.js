const { version } = require('./package.json');

// A development build needs INTERNET to reach Metro. It has its own application id, so it cannot ship as the release.
const isDevelopment = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopment ? 'app.teiban.notebook.dev' : 'app.teiban.notebook';

const USAGE_DESCRIPTIONS = {
  en: {
    NSCameraUsageDescription: 'Take a photo of a shop or an order. It stays in Teiban on this phone.',
    NSPhotoLibraryUsageDescription: 'Choose a photo of a shop or an order. It stays in Teiban on this phone.',
  },
  ja: {
    NSCameraUsageDescription: 'お店や注文の写真を撮影します。写真はこの端末のTeiban内に保存されます。',
    NSPhotoLibraryUsageDescription: 'お店や注文の写真を選びます。写真はこの端末のTeiban内に保存されます。',
  },
};

// The Expo template and expo-image add these. The app uses none of them.
const RELEASE_BLOCKED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

module.exports = {
  name: isDevelopment ? 'Teiban Dev' : 'Teiban',
  slug: 'teiban',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#F4F7FD',
  icon: './src/assets/icon.png',
  locales: { en: { ios: USAGE_DESCRIPTIONS.en }, ja: { ios: USAGE_DESCRIPTIONS.ja } },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: '1',
    supportsTablet: true,
    icon: { light: './src/assets/icon.png', dark: './src/assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: isDevelopment ? [] : RELEASE_BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-foreground.png',
      backgroundImage: './src/assets/adaptive-background.png',
      monochromeImage: './src/assets/adaptive-monochrome.png',
    },
  },
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: USAGE_DESCRIPTIONS.en.NSCameraUsageDescription,
        photosPermission: USAGE_DESCRIPTIONS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash.png',
        imageWidth: 200,
        backgroundColor: '#F4F7FD',
        dark: { image: './src/assets/splash-dark.png', backgroundColor: '#0F1424' },
      },
    ],
  ],
};
