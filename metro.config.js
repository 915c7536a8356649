const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines BACKEND_URL, so a cached transform is valid for one value.
  cacheVersion: `BACKEND_URL=${process.env.BACKEND_URL ?? ''}`,
});
