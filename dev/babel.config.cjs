// The app's own Babel config, for the Expo project rooted in dev/.

module.exports = { extends: '../babel.config.cjs' };
