const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Release transforms inline EXPO_PUBLIC_* values, which Metro's own cache key does not cover.
const publicVariables = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);
config.cacheVersion = JSON.stringify(publicVariables.sort());

module.exports = config;
