// The app's own config, for the Expo project rooted in dev/.

import { createAppConfig } from '../app.config.js';

export default createAppConfig('../assets');
