// Expo's Metro config, extended to see the app's source above dev/.

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
