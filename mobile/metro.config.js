const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const inApp = (name) => path.join(__dirname, name);
const config = getDefaultConfig(__dirname);

// The shared rules live beside the app, and take their libraries from the root package.
config.watchFolders = [inApp('../rules'), inApp('../node_modules')];
config.resolver.nodeModulesPaths = [inApp('node_modules')];

// Paper would otherwise bring a second icon font of 1.3 MB.
config.resolver.resolveRequest = (context, name, platform) =>
  name.endsWith('/MaterialCommunityIcons')
    ? { type: 'sourceFile', filePath: inApp('components/PaperIcon.jsx') }
    : context.resolveRequest(context, name, platform);

module.exports = withNativeWind(config, {
  input: inApp('global.css'),
  configPath: inApp('tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
