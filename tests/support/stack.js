// The stack that tests run against: their own, or the running one whose app is at RUNNING_APP_URL.

import { createStackConfig, LOOPBACK_HOST } from '../../dev/stackConfig.js';

const { RUNNING_APP_URL, TEST_PORT = 5200 } = process.env;

export const IS_STACK_RUNNING = Boolean(RUNNING_APP_URL);
export const STACK = createStackConfig(RUNNING_APP_URL || `http://${LOOPBACK_HOST}:${TEST_PORT}`);
