/** Stops the bundling of a phone release that could reach no server. */
function requireReleaseAddress({ dev, platform }, address = process.env.EXPO_PUBLIC_SERVER_URL) {
  if (dev || !['ios', 'android'].includes(platform) || /^https:\/\/\S+$/.test(address)) return;
  throw new Error(
    "A release needs your server's https address. Set EXPO_PUBLIC_SERVER_URL in mobile/.env.",
  );
}

module.exports = { requireReleaseAddress };
