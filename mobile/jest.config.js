const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

// Packages that are published as ES modules or as JSX.
const untranspiled = [
  '(@?react-native|@?expo|standard-navigation|nativewind|@shopify/flash-list)',
  '(uuid|country-to-currency|supercluster|kdbush|p-limit|yocto-queue)',
].join('|');

// Every file runs on iOS. One runs on Android too if it reads `Platform.OS` or says `@android`.
const tests = path.join(__dirname, 'tests');
const files = readdirSync(tests).filter((file) => /\.test\.jsx?$/.test(file));
const concernsAndroid = (file) =>
  /Platform\.OS|@android/.test(readFileSync(path.join(tests, file), 'utf8'));

function project(platform, chosen) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const [transformer, options] = preset.transform[scripts];
  return {
    ...preset,
    displayName: platform,
    testMatch: chosen.map((file) => `<rootDir>/tests/${file}`),
    testEnvironment: '<rootDir>/tests/support/environment.js',
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/native-modules.js',
      '<rootDir>/tests/support/setup.js',
    ],
    resolver: 'react-native-worklets/jest/resolver',
    modulePaths: ['<rootDir>/node_modules'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/no-styles.js',
      '^#(mobile|rules)/(.*)$': '<rootDir>/../$1/$2',
      '/MaterialCommunityIcons$': '<rootDir>/components/PaperIcon.jsx',
      ...preset.moduleNameMapper,
    },
    transform: {
      ...preset.transform,
      // Named, so that it also applies to the shared rules outside this folder.
      [scripts]: [transformer, { ...options, configFile: path.join(__dirname, 'babel.config.js') }],
    },
    transformIgnorePatterns: [
      '/server/testing/',
      `/node_modules/(?!${untranspiled})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: [project('ios', files), project('android', files.filter(concernsAndroid))],
  globalSetup: '<rootDir>/tests/support/start-server.js',
  globalTeardown: '<rootDir>/tests/support/stop-server.js',
  testTimeout: 300_000,
};
