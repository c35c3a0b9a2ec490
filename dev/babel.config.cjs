// The app's own Babel config. Without this file, Expo gives dev/ a transform cache key of its own.

module.exports = { extends: '../babel.config.cjs' };
