const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

/** @param {string} projectRoot The Expo project that bundles this app's source. */
module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getSentryExpoConfig(projectRoot), {
    input: require.resolve('./src/global.css'),
    configPath: require.resolve('./tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
