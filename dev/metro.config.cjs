// Expo's Metro config, extended to see the app's source above dev/.

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// A phone's PDF viewer loads "/../node_modules/expo/dom/entry", and a URL drops the "..".
// Watch folder 0 is dev/, which Expo adds, and 1 is the repository.
function rewriteRequestUrl(url) {
  return defaultConfig.server
    .rewriteRequestUrl(url)
    .replace(/^(https?:\/\/[^/]+)?\/node_modules\//, '$1/[metro-watchFolders]/1/node_modules/');
}

module.exports = {
  ...defaultConfig,
  server: { ...defaultConfig.server, rewriteRequestUrl },
  watchFolders: [path.dirname(__dirname)],
};
