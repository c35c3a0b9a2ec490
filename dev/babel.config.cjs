// The app's own Babel config, for the Expo project rooted in dev/.

module.exports = require('../babel.config.cjs');
