// Expo's Metro config, with a cache key that covers the build's settings.

const { getDefaultConfig } = require('expo/metro-config');

// Expo inlines these variables, so a file cached under other values would ship those values.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

module.exports = { ...getDefaultConfig(__dirname), cacheVersion: JSON.stringify(settings.sort()) };
