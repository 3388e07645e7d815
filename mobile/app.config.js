const { withGradleProperties } = require('expo/config-plugins');
const { colors } = require('../rules/tokens.js');
const { version } = require('./package.json');

const APP_ID = 'app.goodword';

// Optional. Without it, Android shows the bundled map.
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

// Shared links are the server's addresses. They open the app once the server's host vouches for it.
const linkHost = process.env.EXPO_PUBLIC_SERVER_URL?.match(/^https:\/\/([^/:]+)/)?.[1];
const linkFilter = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: ['/app/', '/p/'].map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
};

const reasons = {
  camera: 'Goodword uses the camera when you take a photo for a chat or your profile.',
  photos: 'Goodword opens your photos when you pick one for a chat or your profile.',
  contacts: 'Goodword finds friends by scrambled phone numbers. Names never leave your phone.',
  location: 'Goodword uses your location to show professionals near you.',
};

const germanReasons = {
  NSCameraUsageDescription:
    'Goodword nutzt die Kamera, wenn du ein Foto für einen Chat oder dein Profil aufnimmst.',
  NSPhotoLibraryUsageDescription:
    'Goodword öffnet deine Fotos, wenn du eines für einen Chat oder dein Profil auswählst.',
  NSContactsUsageDescription:
    'Goodword findet Freunde über unkenntlich gemachte Nummern. Namen verlassen dein Handy nie.',
  NSLocationWhenInUseUsageDescription:
    'Goodword nutzt deinen Standort, um Profis in deiner Nähe zu zeigen.',
};

// Android caps AsyncStorage at 6 MB, which a long Saved list outgrows.
const withRoomForOfflineData = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = gradle.modResults.filter((entry) => entry.key !== key);
    gradle.modResults.push({ type: 'property', key, value: '100' });
    return gradle;
  });

module.exports = () =>
  withRoomForOfflineData({
    name: 'Goodword',
    slug: 'goodword',
    scheme: 'goodword',
    version,
    icon: './assets/images/icon.png',
    locales: { de: { ios: germanReasons } },
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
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
      ['expo-contacts', { contactsPermission: reasons.contacts }],
      [
        'expo-camera',
        {
          cameraPermission: reasons.camera,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: reasons.photos,
          cameraPermission: reasons.camera,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: reasons.location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
    ],
  });
