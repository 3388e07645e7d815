// Metro's transformer, run once for both phones on each script that doesn't ask which it is on.
const { unstable_transformerPath } = require('expo/metro-config');

const { transform } = require(unstable_transformerPath);
const transformed = new Map();

exports.transform = async (config, root, file, data, options) => {
  const run = () => transform(config, root, file, data, options);
  const { platform, ...others } = options;
  const differs =
    platform === 'web' || others.type !== 'module' || /Platform|EXPO_OS|use dom/.test(data);
  if (differs) return run();
  const key = JSON.stringify([file, others]);
  if (!transformed.has(key)) transformed.set(key, run());
  return transformed.get(key);
};
