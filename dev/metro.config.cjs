// The app's own Metro config, served from dev/. Both entry points thus share one transform cache.

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config.cjs');

const { server } = getDefaultConfig(__dirname);

// A phone's PDF viewer loads "/../node_modules/expo/dom/entry", and a URL drops the "..".
function rewriteRequestUrl(url) {
  return server
    .rewriteRequestUrl(url)
    .replace(/^(https?:\/\/[^/]+)?\/node_modules\//, '$1/[metro-project]/node_modules/');
}

module.exports = { ...appConfig, server: { ...server, rewriteRequestUrl } };
