const babelJest = require('babel-jest');

const transformed = new Map();

/** Babel, run once for both presets. In development it inlines the platform only as `EXPO_OS`. */
exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    getCacheKey: babel.getCacheKey,
    process(source, file, jestOptions) {
      const key = [file, source.includes('EXPO_OS') && options.caller.platform, source].join();
      if (!transformed.has(key)) transformed.set(key, babel.process(source, file, jestOptions));
      return transformed.get(key);
    },
  };
};
