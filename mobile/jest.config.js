const path = require('node:path');

// Packages that are published as ES modules or as JSX.
const untranspiled = [
  '(@?react-native|@?expo|standard-navigation|nativewind|@shopify/flash-list)',
  '(uuid|country-to-currency|supercluster|kdbush|p-limit|yocto-queue)',
].join('|');

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const [, options] = preset.transform[scripts];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/tests/**/*.test.{js,jsx}'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/native-modules.js',
      '<rootDir>/tests/support/setup.js',
      '<rootDir>/tests/support/thrift.js',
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
      [scripts]: [
        '<rootDir>/tests/support/transformer.js',
        {
          ...options,
          caller: { ...options.caller, engine: 'hermes' },
          // Named, so that it also applies to the shared rules outside this folder.
          configFile: path.join(__dirname, 'babel.config.js'),
        },
      ],
    },
    transformIgnorePatterns: [
      '/server/testing/',
      '/Renderer/implementations/',
      `/node_modules/(?!${untranspiled})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  testSequencer: '<rootDir>/tests/support/sequencer.js',
  globalSetup: '<rootDir>/tests/support/start-server.js',
  globalTeardown: '<rootDir>/tests/support/stop-server.js',
  testTimeout: 300_000,
};
