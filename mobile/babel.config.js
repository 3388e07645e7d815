module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Bundles only the Paper components that are used.
    plugins: ['react-native-paper/babel'],
  };
};
