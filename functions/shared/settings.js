// The server's settings, read from the environment.

import * as logger from 'firebase-functions/logger';
import { env } from 'node:process';

import { createRefusal } from './refusals.js';

export function createMissingSettingError(name) {
  logger.error(`The environment variable ${name} is not set.`);
  return createRefusal(
    'failed-precondition',
    `This Miterline server is not fully set up: its ${name} setting is missing.`,
    'missing-setting',
  );
}

/** Returns the setting `name`, or throws a refusal that names it. */
export function getSetting(name) {
  const value = env[name]?.trim();
  if (!value) throw createMissingSettingError(name);
  return value;
}

/** Returns the URL of `path`, which starts with a slash, in the web app. */
export function buildAppUrl(path) {
  return getSetting('APP_URL').replace(/\/$/, '') + path;
}
