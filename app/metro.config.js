const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const {EXPO_PUBLIC_API_URL: apiUrl = '', EXPO_PUBLIC_SENTRY_DSN: sentryDsn, NODE_ENV} = process.env;

const allowedAddress =
  NODE_ENV === 'production' ? /^https:\/\/\S*[^\s/]$/ : /^https?:\/\/\S*[^\s/]$/;
if (!allowedAddress.test(apiUrl)) {
  throw new Error(
    "Set EXPO_PUBLIC_API_URL to the server's address, with no final slash. A release takes https only.",
  );
}

const config = getDefaultConfig(__dirname);
// Both are compiled in, so a cached module must not outlive a change to either.
config.cacheVersion = [apiUrl, sentryDsn].join();

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
