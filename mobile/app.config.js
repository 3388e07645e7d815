const { APP_ID, appLinkPrefixes } = require('../rules/app-links.js');
const { colors } = require('../rules/tokens.js');
const withAndroidBuild = require('./native-config/android-build.js');
const privacyManifests = require('./native-config/privacy-manifest.js');
const { reasonsIn } = require('./native-config/reasons.js');
const { version } = require('./package.json');

// Optional. Without it, Android shows the bundled map.
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

// Shared links are the server's addresses. They open the app once the server's host vouches for it.
const linkHost = process.env.EXPO_PUBLIC_SERVER_URL?.match(/^https:\/\/([^/:]+)/)?.[1];
const linkFilter = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: appLinkPrefixes.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
};

module.exports = () =>
  withAndroidBuild({
    name: 'Goodword',
    slug: 'goodword',
    scheme: 'goodword',
    version,
    icon: './assets/images/icon.png',
    locales: { de: { ios: reasonsIn('de') } },
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      infoPlist: { ...reasonsIn('en'), ITSAppUsesNonExemptEncryption: false },
      privacyManifests,
      associatedDomains: linkHost && [`applinks:${linkHost}`],
    },
    android: {
      package: APP_ID,
      intentFilters: linkHost && [linkFilter],
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: colors.light.brand,
      },
      blockedPermissions: [
        'android.permission.RECORD_AUDIO',
        'android.permission.WRITE_CONTACTS',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    web: { output: 'single', favicon: './assets/images/badge.png', themeColor: colors.light.page },
    experiments: { baseUrl: process.env.GOODWORD_WEB_BASE },
    extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
    plugins: [
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/badge.png',
          imageWidth: 112,
          backgroundColor: colors.light.page,
          dark: { backgroundColor: colors.dark.page },
        },
      ],
      ['expo-localization', { supportedLocales: ['en', 'de'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      'expo-contacts',
      [
        'expo-camera',
        {
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      ['expo-image-picker', { microphonePermission: false }],
      [
        'expo-location',
        {
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
        },
      ],
    ],
  });
